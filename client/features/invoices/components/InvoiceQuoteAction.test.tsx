import { setUpAccount } from '@test/account';
import { buildClient, buildSentQuote } from '@test/builders';
import { loseResponse } from '@test/fakes/interceptor';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Company, Quote } from '@/api/types';

async function renderSignedQuote(fields: Partial<Omit<Quote, 'lines'>> = {}, company: Partial<Company> = {}) {
  const client = buildClient();
  const quote = buildSentQuote({ status: 'signed', clientId: client.id, ...fields });
  const testContext = await setUpAccount({ company, clients: [client], quotes: [quote] });
  await renderScreen(testContext.services, 'QuoteDetail', { quoteId: quote.id });
  return { ...testContext, listInvoices: () => [...testContext.backend.invoices.values()] };
}

const findInvoiceHeading = () => screen.findByRole('heading', { name: /^F-\d{4}-0001$/ });

test('the invoice takes the chosen completion date', async () => {
  const { listInvoices } = await renderSignedQuote();
  await pressButton('Facturer');
  await pressButton(/^Fin des travaux/);

  await fireEvent.changeText(screen.getByTestId('date-picker'), '2026-12-18');
  await pressButton('Créer la facture');

  await findInvoiceHeading();
  expect(listInvoices()).toMatchObject([{ completedOn: '2026-12-18' }]);
});

test('a missing IBAN is asked for before the confirmation', async () => {
  const { listInvoices } = await renderSignedQuote({}, { iban: null });
  await pressButton('Facturer');

  await fillField('IBAN', 'FR1420041010050500013M02606');
  await pressButton('Enregistrer et continuer');
  await pressButton('Créer la facture');

  await findInvoiceHeading();
  expect(listInvoices()).toMatchObject([{ iban: 'FR1420041010050500013M02606' }]);
});

test('a retry after a lost response opens the invoice that was created', async () => {
  const { listInvoices, stubNextRequest } = await renderSignedQuote();
  stubNextRequest(/^POST .*invoice$/, loseResponse);
  await pressButton('Facturer');
  await pressButton('Créer la facture');
  await screen.findByText(/^Connexion requise/);

  await pressButton('Créer la facture');

  expect(await findInvoiceHeading()).toBeVisible();
  expect(listInvoices()).toHaveLength(1);
});

test('a deposit that is not allowed yet gives its date instead of a button', async () => {
  await renderSignedQuote({ depositPercent: '30', depositInvoiceAllowedFrom: '2099-03-01' });

  expect(await screen.findByText(/Acompte facturable dès le 1er mars 2099/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Facturer l’acompte' })).toBeNull();
});

test('invoicing waits for the network', async () => {
  const { services } = await renderSignedQuote();
  await screen.findByRole('button', { name: 'Facturer' });

  await act(() => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Facturer' })).toBeDisabled();
  expect(screen.getByText('En attente de connexion')).toBeVisible();
});
