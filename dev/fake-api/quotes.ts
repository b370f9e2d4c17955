import type { Company, Quote, QuoteFilter, QuoteStatus, Schemas } from '@/api/types';
import { addDays, getToday } from '@/lib/dates';
import { computeLineTotal, type Totals } from '@/lib/totals';
import { computeDraftTotals, createBlankDraft, extractDraft, getDraftVatRegime, type Draft } from '@/sync/draft';
import { filterQuoteRows } from '@/sync/localCopies';
import { toQuoteRow } from '@/sync/queryCache';

import {
  generateId,
  getCompany,
  getNextNumber,
  getRecord,
  insertRecord,
  requireEntitlement,
  saveRecord,
  type FakeAccount,
} from './account';
import { createPdfResponse } from './files';
import { HttpError } from './httpError';
import type { Routes } from './routes';

const LINE_DEFAULTS = {
  kind: 'labour',
  sourceText: null,
  reviewReason: null,
  libraryItemId: null,
  dictationId: null,
} as const;

function createEvent(type: Schemas['QuoteEventType'], delivery: Schemas['DeliveryRead'] | null = null) {
  return { type, occurredAt: new Date().toISOString(), delivery };
}

export function createDelivery(channel: Schemas['DeliveryChannel'], client: Quote['client']): Schemas['DeliveryRead'] {
  const recipient = { sms: client?.phone, email: client?.email, share: '' }[channel];
  if (typeof recipient !== 'string') {
    throw new HttpError(422, channel === 'sms' ? 'client_phone_required' : 'client_email_required');
  }
  return { id: generateId(), channel, recipient, state: 'sent', createdAt: new Date().toISOString() };
}

function computeContent(company: Company, current: Draft, changes: Schemas['QuoteCreate']) {
  const lines = (changes.lines ?? current.lines).map((line, position) => ({
    id: generateId(),
    ...LINE_DEFAULTS,
    ...line,
    position,
    lineHT: computeLineTotal(line),
  }));
  const draft = { ...current, ...changes, lines };
  const totals = computeDraftTotals(draft, company) as Pick<Quote, keyof Totals>;
  const vatRegime = getDraftVatRegime(draft, company);
  return { ...draft, ...totals, vatRegime, balanceTTC: totals.totalTTC, updatedAt: new Date().toISOString() };
}

export function createQuote(company: Company, content: Schemas['QuoteCreate']): Quote {
  return {
    ...computeContent(company, createBlankDraft(company, null), content),
    id: content.id ?? generateId(),
    number: null,
    status: 'draft',
    revision: 1,
    client: null,
    issueDate: null,
    validUntil: null,
    createdAt: new Date().toISOString(),
    revokedAt: null,
    withdrawnAt: null,
    hasUnseenAnswer: false,
    sentAt: null,
    viewedAt: null,
    signedAt: null,
    signatureMode: null,
    signerName: null,
    refusalReason: '',
    supersededById: null,
    events: [createEvent('created')],
    deliveries: [],
    attachments: [],
    pageCount: null,
    signUrl: null,
    invoiceId: null,
    depositInvoiceId: null,
    depositInvoiceAllowedFrom: null,
  };
}

export function getQuote(account: FakeAccount, id: string): Quote {
  const quote = getRecord(account.quotes, id);
  const client = account.clients.get(quote.clientId ?? '') ?? null;
  return { ...quote, client, clientId: client?.id ?? null };
}

export function recordEvent(
  account: FakeAccount,
  quote: Quote,
  type: Schemas['QuoteEventType'],
  changes: Partial<Quote>,
) {
  const events = [createEvent(type, changes.deliveries?.[0]), ...quote.events];
  return saveRecord(account.quotes, { ...quote, ...changes, events });
}

export function insertDraft(account: FakeAccount, content: Schemas['QuoteCreate']): Quote {
  requireEntitlement(account);
  return getQuote(account, insertRecord(account.quotes, createQuote(getCompany(account), content)).id);
}

function getDraft(account: FakeAccount, id: string, revision?: number): Quote {
  const quote = getQuote(account, id);
  if (quote.status !== 'draft') {
    throw new HttpError(409, 'quote_locked');
  }
  if (revision && revision !== quote.revision) {
    throw new HttpError(409, 'revision_conflict');
  }
  return quote;
}

/** Returns the quote with its number and link, without saving it. */
function issueQuote(account: FakeAccount, id: string, revision?: number): Quote {
  if (getQuote(account, id).status !== 'draft') {
    return getQuote(account, id);
  }
  const draft = getDraft(account, id, revision);
  requireEntitlement(account);
  if (!draft.client) {
    throw new HttpError(422, 'client_required');
  }
  return {
    ...draft,
    status: 'sent',
    number: getNextNumber('D', account.quotes),
    issueDate: getToday(),
    validUntil: addDays(getToday(), draft.validityDays),
    pageCount: 1,
    signUrl: `https://example.com/sign/${id}`,
  };
}

export function signQuote(account: FakeAccount, id: string, signature: Partial<Quote>, revision?: number): Quote {
  const quote = issueQuote(account, id, revision);
  const depositInvoiceAllowedFrom = quote.depositTTC > 0 ? getToday() : null;
  const signedAt = new Date().toISOString();
  return recordEvent(account, quote, 'signed', { status: 'signed', signedAt, depositInvoiceAllowedFrom, ...signature });
}

function listRows(account: FakeAccount, filter: QuoteFilter) {
  const rows = [...account.quotes.keys()].reverse().map((id) => toQuoteRow(getQuote(account, id)));
  return filterQuoteRows(rows, filter);
}

function summarizeQuotes(account: FakeAccount): Schemas['QuoteSummary'] {
  const countQuotes = (status: QuoteStatus) => listRows(account, { status }).length;
  const sumTotals = (...statuses: QuoteStatus[]) =>
    statuses.flatMap((status) => listRows(account, { status })).reduce((sum, { totalTTC }) => sum + totalTTC, 0);
  return {
    totalCount: account.quotes.size,
    statusCounts: {
      draft: countQuotes('draft'),
      sent: countQuotes('sent'),
      viewed: countQuotes('viewed'),
      signed: countQuotes('signed'),
      refused: countQuotes('refused'),
      expired: countQuotes('expired'),
      invoiced: countQuotes('invoiced'),
    },
    awaitingSignatureTTC: sumTotals('sent', 'viewed'),
    signedThisMonthTTC: sumTotals('signed', 'invoiced'),
    unseenAnswerCount: listRows(account, {}).filter((row) => row.hasUnseenAnswer).length,
  };
}

export const quoteRoutes: Routes = {
  '/quotes': {
    get: ({ account, query }) => ({ items: listRows(account, query as QuoteFilter), nextCursor: null }),
    post: ({ account, body }) => insertDraft(account, body),
  },
  '/quotes/summary': { get: ({ account }) => summarizeQuotes(account) },
  '/quotes/{id}': {
    get: ({ account, path }) => getQuote(account, path.id),
    patch({ account, path, body }) {
      const quote = getDraft(account, path.id, body.revision);
      const content = computeContent(getCompany(account), extractDraft(quote), body);
      saveRecord(account.quotes, { ...quote, ...content, revision: quote.revision + 1 });
      return getQuote(account, path.id);
    },
    delete: ({ account, path, query }) =>
      void account.quotes.delete(getDraft(account, path.id, Number(query.revision)).id),
  },
  '/quotes/{id}/send': {
    post({ account, path, body }) {
      const quote = issueQuote(account, path.id, body.revision);
      const delivery = createDelivery(body.channel, quote.client);
      const sentAt = quote.sentAt ?? delivery.createdAt;
      return recordEvent(account, quote, 'sent', { sentAt, deliveries: [delivery, ...quote.deliveries] });
    },
  },
  '/quotes/{id}/approval-statements': {
    get: () => ({ statements: ['Devis reçu avant l’exécution des travaux.'], withdrawalNotice: null }),
  },
  '/quotes/{id}/signature': {
    post: ({ account, path, body }) =>
      signQuote(account, path.id, { signatureMode: 'device', signerName: body.signerName }, body.revision),
  },
  '/quotes/{id}/paper-signature': {
    post: ({ account, path }) => signQuote(account, path.id, { signatureMode: 'paper' }),
  },
  '/quotes/{id}/refusal': {
    post: ({ account, path, body }) =>
      recordEvent(account, getQuote(account, path.id), 'refused', {
        status: 'refused',
        refusalReason: body.reason ?? '',
      }),
  },
  '/quotes/{id}/duplicate': {
    post: ({ account, path }) => insertDraft(account, extractDraft(getQuote(account, path.id))),
  },
  '/quotes/{id}/versions': {
    post({ account, path }) {
      const quote = getQuote(account, path.id);
      const draft = insertDraft(account, extractDraft(quote));
      recordEvent(account, quote, 'superseded', { revokedAt: draft.createdAt, supersededById: draft.id });
      return draft;
    },
  },
  '/quotes/{id}/seen': {
    post: ({ account, path }) =>
      void saveRecord(account.quotes, { ...getQuote(account, path.id), hasUnseenAnswer: false }),
  },
  '/quotes/{id}/pdf': { get: createPdfResponse },
  '/quotes/{id}/attachments/{attachment_id}': { get: createPdfResponse },
};
