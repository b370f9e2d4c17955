// What screens show: the server's records, overlaid with the changes that wait in the outbox.

import type { Client, Company, LibraryItem, Quote, QuoteFilter, QuoteRow, QuoteSummary } from '@/api/types';
import { createSearchFilter } from '@/lib/text';

import { computeDraftTotals, extractDraft, type Draft } from './draft';
import { findLastOperation, isRejected } from './operationQueue';
import type { Operation, OperationOfType, OutboxState } from './types';

const ROW_LABEL_COUNT = 3;

interface LocalQuote {
  draft: Draft;
  /** The revision that the next change is based on; null until the server has the quote. */
  revision: number | null;
  /** A send waits for the network, so the content must not change. */
  isLockedBySend: boolean;
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function mergeClients(serverClients: Client[], operations: Operation[]): Client[] {
  const clients = indexById(serverClients);
  for (const operation of operations) {
    if (operation.type === 'saveClient') {
      clients.set(operation.recordId, operation.record);
    } else if (operation.type === 'deleteClient') {
      clients.delete(operation.recordId);
    }
  }
  return [...clients.values()];
}

export function mergeLibraryItems(serverItems: LibraryItem[], operations: Operation[]): LibraryItem[] {
  const items = indexById(serverItems);
  for (const operation of operations) {
    if (operation.type === 'saveLibraryItem') {
      items.set(operation.recordId, operation.record);
    } else if (operation.type === 'deleteLibraryItem') {
      items.delete(operation.recordId);
    }
  }
  return [...items.values()];
}

/** Returns null for a deleted quote, and undefined for one that the phone does not have. */
export function mergeQuote(
  quoteId: string,
  serverQuote: Quote | null | undefined,
  { operations, blankDrafts }: Pick<OutboxState, 'operations' | 'blankDrafts'>,
): LocalQuote | null | undefined {
  const lastOperation = findLastOperation(operations, quoteId, 'saveDraft', 'deleteDraft', 'sendQuote');
  if (lastOperation?.type === 'deleteDraft') {
    return null;
  }
  const localDraft = findLastOperation(operations, quoteId, 'saveDraft')?.draft ?? blankDrafts[quoteId];
  const draft = localDraft ?? (serverQuote && extractDraft(serverQuote));
  return (
    draft && {
      draft,
      revision: (lastOperation ?? serverQuote)?.revision ?? null,
      isLockedBySend: lastOperation?.type === 'sendQuote' && !isRejected(lastOperation),
    }
  );
}

export function listRowLabels(lines: { label: string }[]): string[] {
  return lines.slice(0, ROW_LABEL_COUNT).map(({ label }) => label);
}

function buildDraftRow(operation: OperationOfType<'saveDraft'>, company: Company): QuoteRow {
  const { recordId, draft, revision, updatedAt } = operation;
  return {
    id: recordId,
    number: null,
    status: 'draft',
    revision: revision ?? 0,
    clientId: draft.clientId,
    clientName: null,
    dictatedClientName: draft.dictatedClientName,
    title: draft.title,
    firstLabels: listRowLabels(draft.lines),
    totalTTC: computeDraftTotals(draft, company).totalTTC,
    issueDate: null,
    validUntil: null,
    createdAt: updatedAt,
    updatedAt,
    revokedAt: null,
    withdrawnAt: null,
    hasUnseenAnswer: false,
    hasFailedDelivery: false,
  };
}

export function mergeQuoteRows(
  serverRows: QuoteRow[],
  operations: Operation[],
  company: Company,
  clients: Client[],
): QuoteRow[] {
  const rows = indexById(serverRows);
  for (const operation of operations) {
    if (operation.type === 'saveDraft') {
      rows.set(operation.recordId, buildDraftRow(operation, company));
    } else if (operation.type === 'deleteDraft') {
      rows.delete(operation.recordId);
    }
  }
  const clientsById = indexById(clients);

  function getClientName({ clientId, clientName }: QuoteRow): string | null {
    if (clientId === null || findLastOperation(operations, clientId, 'deleteClient')) {
      return null;
    }
    return clientsById.get(clientId)?.name ?? clientName;
  }

  return [...rows.values()].map((row) => ({ ...row, clientName: getClientName(row) }));
}

/** Mirrors the server's filters, except that the search sees only the first labels of a quote. */
export function filterQuoteRows(rows: QuoteRow[], { status, clientId, search }: QuoteFilter): QuoteRow[] {
  const matchingRows = rows
    .filter((row) => !status || (row.status === status && !row.revokedAt && !row.withdrawnAt))
    .filter((row) => !clientId || row.clientId === clientId);
  const getText = (row: QuoteRow) => [row.number, row.clientName, row.title, ...row.firstLabels].join(' ');
  return search ? createSearchFilter(matchingRows, getText)(search) : matchingRows;
}

export function getDraftCountChange(operation: Operation): number {
  if (operation.type === 'saveDraft' && operation.revision === null) {
    return 1;
  }
  return operation.type === 'deleteDraft' && operation.revision !== null ? -1 : 0;
}

export function mergeQuoteSummary(summary: QuoteSummary, operations: Operation[]): QuoteSummary {
  const lastChanges = new Map(
    operations.filter(({ type }) => type !== 'sendQuote').map((operation) => [operation.recordId, operation]),
  );
  const countChange = [...lastChanges.values()].reduce((sum, operation) => sum + getDraftCountChange(operation), 0);
  return {
    ...summary,
    totalCount: summary.totalCount + countChange,
    statusCounts: { ...summary.statusCounts, draft: summary.statusCounts.draft + countChange },
  };
}
