import { createErrorResponse } from '@test/account';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { buildReminder, renderInvoiceDetail } from '@test/invoices';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

const findRemindersSwitch = () => screen.findByRole('switch', { name: 'Relances automatiques' });

test('the IBAN is copied without spaces', async () => {
  const { services } = await renderInvoiceDetail({ iban: 'FR1420041010050500013M02606' });

  await pressButton('Copier l’IBAN');

  expect(services.sharing.copyText).toHaveBeenCalledWith('FR1420041010050500013M02606');
});

test('the PDF row opens the preview of the invoice', async () => {
  const { invoice, getCurrentRoute } = await renderInvoiceDetail();

  await pressButton(/PDF · 1 page/);

  expect(getCurrentRoute()).toMatchObject({ name: 'PdfPreview', params: { path: `/invoices/${invoice.id}/pdf` } });
});

test('a withdrawal after invoicing offers a credit note', async () => {
  await renderInvoiceDetail({ quoteWithdrawnAt: '2027-01-08T23:30:00Z' });

  expect(await screen.findByText('Le client s’est rétracté le 9 janvier 2027')).toBeVisible();
  expect(screen.getByRole('button', { name: /Faire un avoir/ })).toBeVisible();
});

describe('sending', () => {
  test('sharing hands the PDF to the share sheet and records the send', async () => {
    const { services, invoice } = await renderInvoiceDetail();

    await pressButton('Envoyer');
    await pressButton(/Partager le PDF/);
    await pressButton('Oui, c’est envoyé');

    expect(await screen.findByText('Envoyée')).toBeVisible();
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: `Facture-${invoice.number}.pdf` }),
    );
  });

  test('an invoice stays unsent when the share sheet was dismissed', async () => {
    const { listRequests } = await renderInvoiceDetail();
    await pressButton('Envoyer');
    await pressButton(/Partager le PDF/);

    await pressButton('Pas encore');

    await screen.findByRole('button', { name: 'Envoyer', disabled: false });
    expect(listRequests(/send$/)).toEqual([]);
  });

  test('no e-mail is requested until the server has the new address', async () => {
    const { stubRequests, listRequests } = await renderInvoiceDetail({}, { email: null });
    stubRequests(/^PATCH \/clients/, () => createErrorResponse(503, 'service_unavailable'));
    await pressButton('Envoyer');
    await pressButton(/Ajouter un e-mail/);
    await fillField('E-mail', 'claire@example.com');

    await fireEvent(screen.getByLabelText('E-mail'), 'submitEditing');

    expect(await screen.findByText(/indisponible/)).toBeOnTheScreen();
    expect(listRequests(/send$/)).toEqual([]);
  });

  test('an invoice whose PDF fails to download stays unsent', async () => {
    const { stubRequests, getStoredInvoice } = await renderInvoiceDetail();
    stubRequests(/pdf$/, () => createErrorResponse(503, 'service_unavailable'));

    await pressButton('Envoyer');
    await pressButton(/Partager le PDF/);

    expect(await screen.findByText(/momentanément indisponible/)).toBeOnTheScreen();
    expect(getStoredInvoice()?.status).toBe('draft');
  });

  test('a missing e-mail address is typed in place', async () => {
    const { getStoredInvoice } = await renderInvoiceDetail({}, { email: null });
    await pressButton('Envoyer');
    await pressButton(/E-mail/);

    await fillField('E-mail', 'marc@example.com');
    await fireEvent(screen.getByLabelText('E-mail'), 'submitEditing');

    await screen.findByText('Envoyée');
    expect(getStoredInvoice()?.deliveries).toMatchObject([{ recipient: 'marc@example.com' }]);
  });

  test('a failed delivery is sent again', async () => {
    const { getStoredInvoice } = await renderInvoiceDetail({
      deliveries: [
        { id: 'delivery-1', channel: 'email', recipient: '', state: 'failed', createdAt: '2027-01-08T09:00:00Z' },
      ],
    });

    await pressButton(/Réessayer/);

    await screen.findByText('Envoyée');
    expect(screen.queryByText('L’e-mail n’est pas parti')).toBeNull();
    expect(getStoredInvoice()?.deliveries).toHaveLength(2);
  });
});

describe('payment', () => {
  test('the payment takes the chosen date and method', async () => {
    const { getStoredInvoice } = await renderInvoiceDetail();
    await pressButton('Marquer payée');

    await pressButton(/^Date du paiement/);
    await fireEvent.changeText(screen.getByTestId('date-picker'), '2026-12-18');
    await selectOption('Chèque');
    await pressButton('Enregistrer le paiement');

    expect(await screen.findByText('Payée')).toBeVisible();
    expect(getStoredInvoice()).toMatchObject({ paidAt: '2026-12-18', paymentMethod: 'cheque' });
  });

  test('the toast undoes the payment', async () => {
    const { getStoredInvoice } = await renderInvoiceDetail();
    await pressButton('Marquer payée');
    await pressButton('Enregistrer le paiement');

    await pressButton('Annuler');

    expect(await screen.findByText('La facture est de nouveau à encaisser')).toBeOnTheScreen();
    expect(getStoredInvoice()?.paidAt).toBeNull();
  });

  test('the menu undoes an older payment', async () => {
    await renderInvoiceDetail({ status: 'paid', amountDue: 0, paidAt: '2026-12-18' });

    await pressButton('Plus d’actions');
    await pressButton(/Annuler le paiement/);

    expect(await screen.findByRole('button', { name: 'Marquer payée' })).toBeVisible();
  });
});

describe('reminders', () => {
  test.each([
    { remindersPaused: false, expectedText: 'Relance 1 suspendue' },
    { remindersPaused: true, expectedText: 'Relance 1 prévue' },
  ])('the switch inverts remindersPaused=$remindersPaused', async ({ remindersPaused, expectedText }) => {
    const { getStoredInvoice } = await renderInvoiceDetail({ remindersPaused, reminders: [buildReminder()] });

    await userEvent.press(await findRemindersSwitch());

    expect(await screen.findByText(expectedText)).toBeVisible();
    await screen.findByRole('switch', { disabled: false });
    expect(getStoredInvoice()?.remindersPaused).toBe(!remindersPaused);
  });

  test('the switch returns to its position when the request fails', async () => {
    const { stubRequests } = await renderInvoiceDetail({ reminders: [buildReminder()] });
    stubRequests(/^PATCH .invoices/, () => createErrorResponse(503, 'service_unavailable'));

    await userEvent.press(await findRemindersSwitch());

    expect(await screen.findByText(/momentanément indisponible/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { disabled: false })).toBeChecked();
  });

  test('a failed reminder is queued again', async () => {
    const reminders = [buildReminder({ state: 'failed', isRetryable: true })];
    const { backend, invoice, stubRequests } = await renderInvoiceDetail({ reminders });
    stubRequests(/^POST .*reminders.reminder-1.retry$/, () => {
      backend.invoices.set(invoice.id, { ...invoice, reminders: [buildReminder({ isQueued: true })] });
      return Response.json(backend.invoices.get(invoice.id));
    });

    await pressButton(/Réessayer/);

    expect(await screen.findByText('Relance 1 en cours d’envoi')).toBeVisible();
  });

  test('adding the missing e-mail address removes the warning', async () => {
    await renderInvoiceDetail({ reminders: [buildReminder()] }, { email: null });
    await screen.findByText('Relance 1 sans destinataire');

    await pressButton(/Ajouter son e-mail/);
    await fillField('E-mail', 'marc@example.com');
    await pressButton('Enregistrer');

    expect(await screen.findByText('Relance 1 prévue')).toBeVisible();
    expect(screen.queryByText('Ce client n’a pas d’adresse e-mail')).toBeNull();
  });
});
