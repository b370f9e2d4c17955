import { loseResponse } from '@test/fakes/interceptor';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { renderInvoiceDetail } from '@test/invoices';
import { screen } from '@testing-library/react-native';

async function fillCreditNote(amountText?: string) {
  const testContext = await renderInvoiceDetail();
  await pressButton('Plus d’actions');
  await pressButton(/Faire un avoir/);
  await fillField('Motif', 'Geste commercial');
  if (amountText) {
    await selectOption('Une partie');
    await fillField('Montant TTC', amountText);
  }
  return testContext;
}

const findCreditNoteHeading = () => screen.findByRole('heading', { name: /^A-\d{4}-0001$/ });

test('a full credit note cancels the invoice', async () => {
  await fillCreditNote();

  await pressButton('Créer l’avoir');
  await findCreditNoteHeading();
  await pressButton('Retour');

  expect(await screen.findByText('Annulée')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Marquer payée' })).toBeNull();
});

test('a partial credit note takes an amount with a decimal comma', async () => {
  const { getStoredInvoice } = await fillCreditNote('20,5 €');

  await pressButton('Créer l’avoir');

  await findCreditNoteHeading();
  expect(getStoredInvoice()?.creditNotes).toMatchObject([{ totalTTC: -2050, creditReason: 'Geste commercial' }]);
});

test.each(['0', '220,01'])('an amount of %s is refused with the allowed range', async (amountText) => {
  const { listRequests } = await fillCreditNote(amountText);

  await pressButton('Créer l’avoir');

  expect(await screen.findByText('Saisissez un montant entre 0,01 € et 220,00 €.')).toBeOnTheScreen();
  expect(listRequests(/credit-notes$/)).toEqual([]);
});

test('a retry after a lost response credits once', async () => {
  const { getStoredInvoice, stubNextRequest } = await fillCreditNote('150');
  stubNextRequest(/credit-notes$/, loseResponse);
  await pressButton('Créer l’avoir');
  await screen.findByText(/^Connexion requise/);

  await pressButton('Créer l’avoir');

  await findCreditNoteHeading();
  expect(getStoredInvoice()?.creditedTTC).toBe(15_000);
});
