import type { Client, Invoice, Schemas } from '@/api/types';

import { saveRecord, type FakeAccount } from '../dev/fake-api/account';
import { createFinalInvoice } from '../dev/fake-api/invoices';
import { setUpAccount } from './account';
import { buildClient, buildSentQuote } from './builders';
import { renderScreen } from './render';

/** Adds an unsent invoice of 220,00 € TTC to the fake API, with its client and its quote. */
export function addInvoice(backend: FakeAccount, fields: Partial<Invoice> = {}, clientFields: Partial<Client> = {}) {
  const client = saveRecord(backend.clients, buildClient(clientFields));
  const quote = saveRecord(backend.quotes, buildSentQuote({ status: 'signed', clientId: client.id }));
  return saveRecord(backend.invoices, { ...createFinalInvoice(backend, quote.id), ...fields });
}

export function buildReminder(fields: Partial<Schemas['ReminderRead']> = {}): Schemas['ReminderRead'] {
  return {
    id: 'reminder-1',
    level: 1,
    scheduledFor: '2027-02-11',
    state: 'scheduled',
    isQueued: false,
    sentAt: null,
    isRetryable: false,
    ...fields,
  };
}

export async function renderInvoiceDetail(fields?: Partial<Invoice>, clientFields?: Partial<Client>) {
  const testContext = await setUpAccount();
  const invoice = addInvoice(testContext.backend, fields, clientFields);
  const view = await renderScreen(testContext.services, 'InvoiceDetail', { invoiceId: invoice.id });
  return { ...testContext, ...view, invoice, getStoredInvoice: () => testContext.backend.invoices.get(invoice.id) };
}
