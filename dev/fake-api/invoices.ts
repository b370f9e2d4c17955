import type { Schemas } from '@/api/types';
import { addDays, getToday } from '@/lib/dates';
import { createSearchFilter } from '@/lib/text';

import { generateId, getCompany, getNextNumber, getRecord, saveRecord, type FakeAccount } from './account';
import { createPdfResponse } from './files';
import { createDelivery, getQuote, recordEvent } from './quotes';
import { HttpError } from './httpError';
import type { Routes } from './routes';

type Invoice = Schemas['InvoiceRead'];

/** Approximates the VAT of a partial amount in proportion. Only the real server computes it exactly. */
function scaleTotals(totals: Schemas['TotalsRead'], totalTTC: number): Schemas['TotalsRead'] {
  const scaleAmount = (cents: number) => Math.round((cents * totalTTC) / (totals.totalTTC || 1));
  return {
    vatBreakdown: totals.vatBreakdown.map(({ rate, base, vat }) => ({
      rate,
      base: scaleAmount(base),
      vat: scaleAmount(vat),
    })),
    discountHT: scaleAmount(totals.discountHT),
    totalHT: scaleAmount(totals.totalHT),
    totalVAT: totalTTC - scaleAmount(totals.totalHT),
    totalTTC,
  };
}

function insertInvoice(account: FakeAccount, quoteId: string, totalTTC: number, fields: Partial<Invoice>): Invoice {
  const { iban, bic, paymentTermsDays } = getCompany(account);
  const quote = getQuote(account, quoteId);
  const client = getRecord(account.clients, quote.clientId ?? '');
  return saveRecord(account.invoices, {
    ...scaleTotals(quote, totalTTC),
    id: generateId(),
    number: getNextNumber(fields.kind === 'credit_note' ? 'A' : 'F', account.invoices),
    kind: 'final',
    status: 'draft',
    quoteId,
    quoteNumber: quote.number ?? '',
    quoteWithdrawnAt: null,
    client,
    clientId: client.id,
    title: quote.title,
    createdAt: new Date().toISOString(),
    issueDate: getToday(),
    dueDate: addDays(getToday(), paymentTermsDays),
    completedOn: null,
    sentAt: null,
    paidAt: null,
    paymentMethod: null,
    amountDue: Math.max(totalTTC, 0),
    iban,
    bic,
    pageCount: 1,
    lines: quote.lines,
    lineTotals: scaleTotals(quote, quote.totalTTC),
    vatRegime: quote.vatRegime,
    discountPercent: quote.discountPercent,
    deductedDepositTTC: 0,
    depositInvoice: null,
    creditReason: '',
    creditedTTC: 0,
    creditedInvoice: null,
    creditNotes: [],
    deliveries: [],
    reminders: [],
    remindersPaused: false,
    ...fields,
  });
}

function getSignedQuote(account: FakeAccount, quoteId: string) {
  const quote = getQuote(account, quoteId);
  if (quote.status !== 'signed') {
    throw new HttpError(409, quote.status === 'invoiced' ? 'quote_already_invoiced' : 'quote_not_signed');
  }
  return quote;
}

export function createFinalInvoice(account: FakeAccount, quoteId: string, completedOn = getToday()): Invoice {
  const quote = getSignedQuote(account, quoteId);
  const invoice = insertInvoice(account, quoteId, quote.balanceTTC, {
    completedOn,
    deductedDepositTTC: quote.totalTTC - quote.balanceTTC,
    depositInvoice: account.invoices.get(quote.depositInvoiceId ?? '') ?? null,
  });
  recordEvent(account, quote, 'invoiced', {
    status: 'invoiced',
    invoiceId: invoice.id,
    depositInvoiceAllowedFrom: null,
  });
  return invoice;
}

function createDepositInvoice(account: FakeAccount, quoteId: string): Invoice {
  const quote = getSignedQuote(account, quoteId);
  if (quote.depositInvoiceId) {
    throw new HttpError(409, 'deposit_already_invoiced');
  }
  const invoice = insertInvoice(account, quoteId, quote.depositTTC, { kind: 'deposit' });
  recordEvent(account, quote, 'deposit_invoiced', {
    depositInvoiceId: invoice.id,
    depositInvoiceAllowedFrom: null,
    balanceTTC: quote.totalTTC - quote.depositTTC,
  });
  return invoice;
}

function getInvoice(account: FakeAccount, id: string): Invoice {
  const invoice = getRecord(account.invoices, id);
  return { ...invoice, client: getRecord(account.clients, invoice.clientId) };
}

function updateInvoice(account: FakeAccount, id: string, getChanges: (invoice: Invoice) => Partial<Invoice>): Invoice {
  const invoice = getInvoice(account, id);
  return saveRecord(account.invoices, { ...invoice, ...getChanges(invoice) });
}

function createCreditNote(account: FakeAccount, id: string, { reason, amountTTC }: Schemas['CreditNoteCreate']) {
  const invoice = getInvoice(account, id);
  const amount = amountTTC ?? invoice.totalTTC - invoice.creditedTTC;
  const creditNote = insertInvoice(account, invoice.quoteId, -amount, {
    kind: 'credit_note',
    dueDate: null,
    creditReason: reason,
    creditedInvoice: invoice,
  });
  updateInvoice(account, id, ({ amountDue, creditedTTC, creditNotes, status, totalTTC }) => ({
    amountDue: Math.max(amountDue - amount, 0),
    creditedTTC: creditedTTC + amount,
    creditNotes: [...creditNotes, creditNote],
    status: creditedTTC + amount >= totalTTC ? 'cancelled' : status,
  }));
  return creditNote;
}

function listRows(account: FakeAccount, { status, clientId, search = '' }: Partial<Record<string, string>>) {
  const rows = [...account.invoices.keys()]
    .reverse()
    .map((id) => getInvoice(account, id))
    .filter((invoice) => (!status || invoice.status === status) && (!clientId || invoice.clientId === clientId))
    .map((invoice) => ({
      ...invoice,
      clientName: invoice.client.name,
      lastReminderAt: null,
      hasFailedDelivery: false,
    }));
  return createSearchFilter(rows, ({ number, clientName }) => `${number} ${clientName}`)(search);
}

function summarizeInvoices(account: FakeAccount): Schemas['InvoiceSummary'] {
  const countInvoices = (status: Invoice['status']) => listRows(account, { status }).length;
  const sumAmountsDue = (status?: Invoice['status']) =>
    listRows(account, { status }).reduce((sum, { amountDue }) => sum + amountDue, 0);
  return {
    totalCount: account.invoices.size,
    statusCounts: {
      draft: countInvoices('draft'),
      sent: countInvoices('sent'),
      overdue: countInvoices('overdue'),
      paid: countInvoices('paid'),
      cancelled: countInvoices('cancelled'),
    },
    unpaidCount: listRows(account, {}).filter(({ amountDue }) => amountDue > 0).length,
    unpaidTTC: sumAmountsDue(),
    overdueTTC: sumAmountsDue('overdue'),
  };
}

export const invoiceRoutes: Routes = {
  '/quotes/{id}/invoice': {
    post: ({ account, path, body }) => createFinalInvoice(account, path.id, body.completedOn ?? undefined),
  },
  '/quotes/{id}/deposit-invoice': { post: ({ account, path }) => createDepositInvoice(account, path.id) },
  '/invoices': { get: ({ account, query }) => ({ items: listRows(account, query), nextCursor: null }) },
  '/invoices/summary': { get: ({ account }) => summarizeInvoices(account) },
  '/invoices/{id}': {
    get: ({ account, path }) => getInvoice(account, path.id),
    patch: ({ account, path, body }) => updateInvoice(account, path.id, () => body),
  },
  '/invoices/{id}/pdf': { get: createPdfResponse },
  '/invoices/{id}/send': {
    post: ({ account, path, body }) =>
      updateInvoice(account, path.id, ({ client, deliveries, status }) => ({
        deliveries: [createDelivery(body.channel ?? 'email', client), ...deliveries],
        sentAt: new Date().toISOString(),
        status: status === 'draft' ? 'sent' : status,
      })),
  },
  '/invoices/{id}/payment': {
    post: ({ account, path, body }) =>
      updateInvoice(account, path.id, () => ({
        status: 'paid',
        amountDue: 0,
        paidAt: body.paidAt ?? getToday(),
        paymentMethod: body.method ?? null,
      })),
    delete: ({ account, path }) =>
      updateInvoice(account, path.id, ({ creditedTTC, sentAt, totalTTC }) => ({
        status: sentAt ? 'sent' : 'draft',
        amountDue: totalTTC - creditedTTC,
        paidAt: null,
        paymentMethod: null,
      })),
  },
  '/invoices/{id}/credit-notes': { post: ({ account, path, body }) => createCreditNote(account, path.id, body) },
};
