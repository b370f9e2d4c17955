import type { Page } from '@playwright/test';
import { unwrapData } from '@test/server/client';
import { createAccountWithSignedQuote } from '@test/server/invoicing';

import type { Invoice } from '@/api/types';

import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/network';

const INVOICE_LIST_URL = /\/invoices(\/summary)?(\?|$)/;
const INVOICE_URL = /\/invoices\/[\da-f-]{36}$/;

async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).first().click();
}

async function openInvoiceList(page: Page) {
  await page.getByRole('tab', { name: 'Factures' }).click();
}

async function openInvoice(page: Page, rowName: RegExp) {
  await openInvoiceList(page);
  await clickButton(page, rowName);
  await page.getByRole('heading', { name: 'Documents' }).waitFor();
}

async function scrollToSection(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('invoice list', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await server.createProAccount());
  await openInvoiceList(page);
  await page.getByRole('button', { name: /Bâti Loire/ }).hover();
  await captureScreen('invoices/list');

  await page.mouse.wheel(0, 900);
  await captureScreen('invoices/list-scrolled');
});

test('empty invoice list', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await server.createAccount());
  await openInvoiceList(page);
  await expect(page.getByText('Pas encore de facture')).toBeVisible();
  await captureScreen('invoices/empty');
});

test('invoice list that loads, then fails', async ({ page, server, openApp, captureScreen }) => {
  const failRequests = await holdRequests(page, INVOICE_LIST_URL);
  await openApp(await server.createAccount());
  await openInvoiceList(page);
  await captureScreen('invoices/loading');

  failRequests();
  await expect(page.getByText('Chargement impossible')).toBeVisible();
  await captureScreen('invoices/error');
});

test('invoice that loads, then fails', async ({ page, server, openApp, captureScreen }) => {
  const failRequests = await holdRequests(page, INVOICE_URL);
  await openApp(await server.createProAccount());
  await openInvoiceList(page);
  await clickButton(page, /Bâti Loire/);
  await captureScreen('invoices/detail-loading');

  failRequests();
  await expect(page.getByText('Chargement impossible')).toBeVisible();
  await captureScreen('invoices/detail-error');
});

test('deposit invoice, then final invoice', async ({ page, server, openApp, captureScreen }) => {
  const { account } = await createAccountWithSignedQuote(server, { depositPercent: '30', urgentRepair: true });
  await openApp(account);
  await clickButton(page, /Claire Martin/);
  await captureScreen('invoices/quote-with-deposit');

  await clickButton(page, 'Facturer l’acompte');
  await captureScreen('invoices/issue-deposit');

  await clickButton(page, 'Créer la facture');
  await page.getByRole('heading', { name: /^F-/ }).waitFor();
  await captureScreen('invoices/deposit');

  await clickButton(page, 'Retour');
  await clickButton(page, 'Facturer le solde');
  await captureScreen('invoices/issue-final');

  await clickButton(page, 'Créer la facture');
  await scrollToSection(page, 'Détail');
  await captureScreen('invoices/final-totals');
});

test('deposit that is not allowed yet', async ({ page, server, openApp, captureScreen }) => {
  const { account } = await createAccountWithSignedQuote(server, { depositPercent: '30' });
  await openApp(account);
  await clickButton(page, /Claire Martin/);
  await expect(page.getByText(/Acompte facturable/)).toBeVisible();
  await captureScreen('invoices/quote-deposit-too-early');
});

test('overdue invoice that gets paid', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await server.createProAccount());
  await openInvoiceList(page);
  await page.getByRole('radio', { name: /En retard/ }).click();
  await openInvoice(page, /Yann Guérin/);
  await captureScreen('invoices/overdue');

  await scrollToSection(page, 'Relances');
  await captureScreen('invoices/reminders');

  await clickButton(page, 'Marquer payée');
  await page.getByRole('radio', { name: 'Virement' }).click();
  await captureScreen('invoices/payment');

  await clickButton(page, 'Enregistrer le paiement');
  await page.getByText(/HT\s+Payée le/).scrollIntoViewIfNeeded();
  await captureScreen('invoices/paid');
});

test('credit note', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await server.createProAccount());
  await openInvoice(page, /Bâti Loire/);
  await clickButton(page, 'Plus d’actions');
  await clickButton(page, /Faire un avoir/);
  await page.getByRole('radio', { name: 'Une partie' }).click();
  await page.getByRole('textbox', { name: 'Montant TTC' }).fill('150');
  await page.getByRole('textbox', { name: 'Motif' }).fill('Plinthes du hall non posées');
  await captureScreen('invoices/credit-note-form');

  await clickButton(page, 'Créer l’avoir');
  await page.getByRole('heading', { name: /^A-/ }).waitFor();
  await captureScreen('invoices/credit-note');

  await clickButton(page, 'Retour');
  await clickButton(page, 'Envoyer');
  await captureScreen('invoices/send');
});

test('large invoice without an e-mail address, offline', async ({ page, context, server, openApp, captureScreen }) => {
  const { account, client, createInvoice } = await createAccountWithSignedQuote(server, {
    lines: [{ label: 'Ravalement des façades', qty: '9999', unit: 'm²', unitPriceHT: 123_456, vatRate: 20 }],
  });
  const body = { name: 'Syndicat des copropriétaires de la résidence Les Hauts de Saint-Sébastien', email: null };
  await unwrapData(account.api.PATCH('/clients/{id}', { params: { path: { id: client.id } }, body }));
  await createInvoice();
  await openApp(account);
  await openInvoiceList(page);
  await captureScreen('invoices/list-large-amount');

  await openInvoice(page, /Syndicat/);
  await context.setOffline(true);
  await captureScreen('invoices/no-email-offline');
});

test('withdrawn invoice with a failed reminder', async ({ page, server, openApp, captureScreen }) => {
  const { account, createInvoice } = await createAccountWithSignedQuote(server);
  const invoice = await createInvoice();
  const json: Invoice = {
    ...invoice,
    quoteWithdrawnAt: invoice.createdAt,
    reminders: invoice.reminders.map((reminder) =>
      reminder.level === 1 ? { ...reminder, state: 'failed', isRetryable: true } : reminder,
    ),
  };
  await page.route(INVOICE_URL, (route) => route.fulfill({ json }));
  await openApp(account);
  await openInvoice(page, /Claire Martin/);
  await captureScreen('invoices/notices');
});
