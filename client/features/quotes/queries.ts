import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { toDataResult, type DataResult } from '@/api/dataResult';
import { toPagedResult, toSearchParameter, type PagedResult } from '@/api/pagedList';
import { getQuoteListQuery, getQuoteQuery, getQuoteSummaryQuery } from '@/api/queries';
import type { Client, Quote, QuoteFilter, QuoteRow, QuoteStatus, QuoteSummary } from '@/api/types';
import { useClients } from '@/features/clients/queries';
import { computeTotals, type Totals } from '@/lib/totals';
import { useAccount, useApi, useCompany } from '@/session';
import { getDraftVatRegime, type Draft, type DraftLine } from '@/sync/draft';
import { useCommands, useItemCache, useOutboxState, useSyncState } from '@/sync/hooks';
import { filterQuoteRows, mergeQuote, mergeQuoteRows, mergeQuoteSummary } from '@/sync/localCopies';
import { findLastOperation } from '@/sync/operationQueue';
import { listCachedQuoteRows } from '@/sync/queryCache';
import { createQuoteCommands } from '@/sync/quoteCommands';
import type { SyncState } from '@/sync/syncState';
import type { SendChannel } from '@/sync/types';

export interface QuoteView {
  id: string;
  status: QuoteStatus;
  /** The content to show, whatever the status. A line keeps its reference until it changes. */
  draft: Draft;
  /** Null until the server has the quote. Its content lags behind `draft` while edits are unsynced. */
  serverQuote: Quote | null;
  /** Null also when `draft.clientId` refers to a deleted client. */
  client: Client | null;
  vatRegime: Quote['vatRegime'];
  totals: Totals;
  /** False once the quote is issued, and while a send is queued. */
  isEditable: boolean;
  /** Set while a send is queued or rejected: `syncState` tells which. */
  queuedSendChannel: SendChannel | null;
  syncState: SyncState;
}

/** The data is null when the quote was deleted. */
export function useQuote(quoteId: string): DataResult<QuoteView | null> {
  const company = useCompany();
  const { data: clients } = useClients();
  const operations = useOutboxState((state) => state.operations.filter(({ recordId }) => recordId === quoteId));
  const blankDrafts = useOutboxState((state) => state.blankDrafts);
  const syncState = useSyncState(quoteId);
  const reuseLines = useItemCache<DraftLine>();
  const isLocalOnly = mergeQuote(quoteId, undefined, { operations, blankDrafts })?.revision === null;
  const query = useQuery({ ...getQuoteQuery(useApi(), quoteId), enabled: !isLocalOnly, refetchOnMount: 'always' });
  const serverQuote = query.data;

  const view = useMemo(() => {
    const localQuote = mergeQuote(quoteId, serverQuote, { operations, blankDrafts });
    if (!localQuote) {
      return localQuote;
    }
    const draft = { ...localQuote.draft, lines: reuseLines(localQuote.draft.lines) };
    // Unsynced edits stay a draft, even if another phone has issued the quote: they will move to a new one.
    const isDraft = serverQuote?.status === 'draft' || findLastOperation(operations, quoteId, 'saveDraft');
    const issuedQuote = isDraft ? null : serverQuote;
    const vatRegime = issuedQuote?.vatRegime ?? getDraftVatRegime(draft, company);
    const knownClients = clients ?? [serverQuote?.client];
    return {
      id: quoteId,
      status: issuedQuote?.status ?? 'draft',
      draft,
      serverQuote: serverQuote ?? null,
      client: knownClients.find((client) => client?.id === draft.clientId) ?? issuedQuote?.client ?? null,
      vatRegime,
      totals: issuedQuote ?? computeTotals({ ...draft, vatRegime }),
      isEditable: !issuedQuote && !localQuote.isLockedBySend,
      queuedSendChannel: findLastOperation(operations, quoteId, 'sendQuote')?.channel ?? null,
      syncState,
    };
  }, [quoteId, serverQuote, operations, blankDrafts, reuseLines, company, clients, syncState]);

  return toDataResult(query, view);
}

/**
 * Lists quotes newest first, unsynced drafts included. A row keeps its reference until it changes. Until the server
 * answers for this filter, and so offline, the rows come from the other cached lists.
 */
export function useQuoteList({ status, clientId, search: searchText }: QuoteFilter = {}): PagedResult<QuoteRow> {
  const { api, queryClient } = useAccount();
  const company = useCompany();
  const { data: clients } = useClients();
  const operations = useOutboxState((state) => state.operations);
  const reuseRows = useItemCache<QuoteRow>();
  const search = toSearchParameter(searchText);
  const query = useInfiniteQuery(getQuoteListQuery(api, { status, clientId, search }));
  const { data, isPaused } = query;

  const rows = useMemo(() => {
    const fetchedRows = data?.pages.flatMap((page) => page.items);
    const mergedRows = mergeQuoteRows(
      fetchedRows ?? listCachedQuoteRows(queryClient),
      operations,
      company,
      clients ?? [],
    );
    // The server searches every label, so the rows that it returned match even when the local search misses them.
    const searchMatches = [...(fetchedRows ?? []), ...filterQuoteRows(mergedRows, { search })];
    const searchMatchIds = new Set(searchMatches.map(({ id }) => id));
    const matchingRows = filterQuoteRows(mergedRows, { status, clientId })
      .filter(({ id }) => searchMatchIds.has(id))
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
    const hasAnswer = fetchedRows || matchingRows.length > 0 || (isPaused && mergedRows.length > 0);
    return hasAnswer ? reuseRows(matchingRows) : undefined;
  }, [data, isPaused, queryClient, operations, company, clients, status, clientId, search, reuseRows]);

  return toPagedResult(query, rows);
}

/** The counts include unsynced drafts. */
export function useQuoteSummary(): DataResult<QuoteSummary> {
  const query = useQuery(getQuoteSummaryQuery(useApi()));
  const operations = useOutboxState((state) => state.operations);
  const summary = useMemo(() => query.data && mergeQuoteSummary(query.data, operations), [query.data, operations]);
  return toDataResult(query, summary);
}

export function useQuoteCommands() {
  return useCommands(createQuoteCommands);
}
