import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, selectOption } from '../interactions';
import { unwrapData } from '../server/client';
import { createAccountWithSignedQuote } from '../server/invoicing';
import { launchApp, setUpServer } from './harness';

const PAYMENT_TERMS_DAYS = 30;

const server = setUpServer();

async function listEmails(recipient: string | null) {
  return (await server.listMessages()).filter((message) => message.recipient === recipient);
}

async function listReminderEmails(recipient: string | null) {
  return (await listEmails(recipient)).filter(({ body }) => body.includes('Si votre règlement est déjà parti'));
}

async function openInvoiceFromList() {
  await userEvent.press(await screen.findByRole('tab', { name: 'Factures' }));
  await pressButton(/F-\d{4}-0001/);
}

describe('check 9: invoice conversion', () => {
  test('a signed quote becomes an invoice that shows the IBAN', async () => {
    const { account } = await createAccountWithSignedQuote(server);
    await launchApp(server, account);
    await pressButton(/Claire Martin/);

    await pressButton('Facturer');
    await pressButton('Créer la facture');

    expect(await screen.findByRole('heading', { name: /^F-\d{4}-0001$/ })).toBeVisible();
    expect(screen.getByText('FR14 2004 1010 0505 0001 3M02 606')).toBeVisible();
    expect(screen.getByText('À envoyer')).toBeVisible();
  });

  test('a second attempt is refused and opens the existing invoice', async () => {
    const { account, createInvoice } = await createAccountWithSignedQuote(server);
    await launchApp(server, account);
    await pressButton(/Claire Martin/);
    await pressButton('Facturer');
    const existingInvoice = await createInvoice();

    await pressButton('Créer la facture');

    expect(await screen.findByText('Ce devis est déjà facturé.')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: existingInvoice.number })).toBeVisible();
    expect((await unwrapData(account.api.GET('/invoices'))).items).toHaveLength(1);
  });
});

describe('check 10: reminder and payment', () => {
  async function openRemindedInvoice() {
    const { account, client, createInvoice } = await createAccountWithSignedQuote(server);
    await createInvoice();
    await server.moveClock(PAYMENT_TERMS_DAYS + 3);
    await launchApp(server, account);
    await openInvoiceFromList();
    await screen.findByText('Relance 1 envoyée');
    return client;
  }

  test('an invoice that is 3 days overdue gets one reminder e-mail', async () => {
    const client = await openRemindedInvoice();

    expect(screen.getByText('En retard')).toBeVisible();
    expect(await listReminderEmails(client.email)).toHaveLength(1);
  });

  test('marking it paid cancels the other reminders', async () => {
    const unpaidAccount = await createAccountWithSignedQuote(server);
    await unpaidAccount.createInvoice();
    const client = await openRemindedInvoice();

    await pressButton('Marquer payée');
    await selectOption('Virement');
    await pressButton('Enregistrer le paiement');

    expect(await screen.findByText('Relance 2 annulée')).toBeOnTheScreen();
    expect(screen.getByText('Relance 3 annulée')).toBeOnTheScreen();
    // The next reminder of an unpaid invoice shows that the daily job and the worker have run.
    await server.moveClock(PAYMENT_TERMS_DAYS + 15);
    await waitFor(async () => expect(await listReminderEmails(unpaidAccount.client.email)).toHaveLength(2));
    expect(await listReminderEmails(client.email)).toHaveLength(1);
  });
});

test('an invoice sent by e-mail reaches the client', async () => {
  const { account, client, createInvoice } = await createAccountWithSignedQuote(server);
  const { number } = await createInvoice();
  await launchApp(server, account);
  await openInvoiceFromList();

  await pressButton('Envoyer');
  await pressButton(/E-mail/);

  expect(await screen.findByText('Envoi par e-mail')).toBeOnTheScreen();
  expect((await listEmails(client.email)).filter(({ body }) => body.includes(number))).toHaveLength(1);
});

test('the final invoice deducts the deposit invoice', async () => {
  const { account } = await createAccountWithSignedQuote(server, { depositPercent: '30', urgentRepair: true });
  await launchApp(server, account);
  await pressButton(/Claire Martin/);
  await pressButton('Facturer l’acompte');
  await pressButton('Créer la facture');
  await screen.findByRole('heading', { name: /^F-\d{4}-0001$/ });
  await pressButton('Retour');

  await pressButton('Facturer le solde');
  await pressButton('Créer la facture');

  expect(await screen.findByRole('heading', { name: /^F-\d{4}-0002$/ })).toBeVisible();
  expect(screen.getByText('−1 050,00 €')).toBeVisible();
  expect((await unwrapData(account.api.GET('/invoices'))).items).toMatchObject([
    { kind: 'final', totalTTC: 245_000 },
    { kind: 'deposit', totalTTC: 105_000 },
  ]);
});

describe('corrections', () => {
  async function openNewInvoice() {
    const { account, createInvoice } = await createAccountWithSignedQuote(server);
    const { id } = await createInvoice();
    await launchApp(server, account);
    await openInvoiceFromList();
    return { fetchInvoice: () => unwrapData(account.api.GET('/invoices/{id}', { params: { path: { id } } })) };
  }

  test('a partial credit note lowers the amount due', async () => {
    const { fetchInvoice } = await openNewInvoice();
    await pressButton('Plus d’actions');
    await pressButton(/Faire un avoir/);
    await selectOption('Une partie');
    await fillField('Montant TTC', '500,50');
    await fillField('Motif', 'Geste commercial');

    await pressButton('Créer l’avoir');

    await screen.findByRole('heading', { name: /^A-\d{4}-0001$/ });
    expect(await fetchInvoice()).toMatchObject({ amountDue: 299_950 });
  });

  test('undoing a payment restores the amount due and the reminders', async () => {
    const { fetchInvoice } = await openNewInvoice();
    await pressButton('Marquer payée');
    await pressButton('Enregistrer le paiement');
    await screen.findByText('Paiement reçu');

    await pressButton('Plus d’actions');
    await pressButton(/Annuler le paiement/);

    expect(await screen.findByText('Relance 1 prévue')).toBeOnTheScreen();
    expect(await fetchInvoice()).toMatchObject({ amountDue: 350_000, paidAt: null });
  });
});
