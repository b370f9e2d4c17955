// Writes the server's responses into the query cache, so that no screen waits for a refetch.

import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import type { Quote, QuoteFilter, QuotePage, QuoteRow } from '@/api/types';

import { filterQuoteRows, listRowLabels } from './localCopies';

export async function updateCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data | undefined) => Data | undefined,
): Promise<void> {
  const filters = { queryKey, exact: true };
  const state = queryClient.getQueryState(queryKey);
  const needsRefetch = state?.data === undefined || state.isInvalidated || state.fetchStatus !== 'idle';
  // A fetch that started before the change would overwrite it with older data.
  await queryClient.cancelQueries(filters);
  queryClient.setQueryData<Data>(queryKey, updateData);
  if (needsRefetch) {
    void queryClient.invalidateQueries(filters);
  }
}

/** Replaces one record of a cached list, or removes it when `record` is null. */
export function cacheListRecord<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  recordId: string,
  record: Item | null,
): Promise<void> {
  return updateCachedData<Item[]>(queryClient, queryKey, (records = []) =>
    records.filter(({ id }) => id !== recordId).concat(record ?? []),
  );
}

export function toQuoteRow(quote: Quote): QuoteRow {
  return {
    id: quote.id,
    number: quote.number,
    status: quote.status,
    revision: quote.revision,
    clientId: quote.clientId,
    clientName: quote.client?.name ?? null,
    dictatedClientName: quote.dictatedClientName,
    title: quote.title,
    firstLabels: listRowLabels(quote.lines),
    totalTTC: quote.totalTTC,
    issueDate: quote.issueDate,
    validUntil: quote.validUntil,
    createdAt: quote.createdAt,
    updatedAt: quote.updatedAt,
    revokedAt: quote.revokedAt,
    withdrawnAt: quote.withdrawnAt,
    hasUnseenAnswer: quote.hasUnseenAnswer,
    hasFailedDelivery: quote.deliveries[0]?.state === 'failed',
  };
}

function replaceListRow(list: InfiniteData<QuotePage>, quoteId: string, newRows: QuoteRow[]) {
  const pages = list.pages.map((page, index) => ({
    ...page,
    items: [...(index === 0 ? newRows : []), ...page.items.filter(({ id }) => id !== quoteId)],
  }));
  return { ...list, pages };
}

/** Updates the quote and its row in every cached list. `quote` is null after a deletion. */
export async function cacheQuote(queryClient: QueryClient, quoteId: string, quote: Quote | null): Promise<void> {
  const listUpdates = queryClient.getQueriesData({ queryKey: queryKeys.quoteLists }).map(([queryKey]) => {
    const rows = quote ? filterQuoteRows([toQuoteRow(quote)], queryKey.at(-1) as QuoteFilter) : [];
    return updateCachedData<InfiniteData<QuotePage>>(
      queryClient,
      queryKey,
      (list) => list && replaceListRow(list, quoteId, rows),
    );
  });
  await Promise.all([updateCachedData(queryClient, queryKeys.quote(quoteId), () => quote), ...listUpdates]);
}

export function invalidateQuotes(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.quotes });
}

/** Lists the rows of every cached list. A quote can appear several times, the most recent copy last. */
export function listCachedQuoteRows(queryClient: QueryClient): QuoteRow[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.quoteLists })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(({ queryKey }) => queryClient.getQueryData<InfiniteData<QuotePage>>(queryKey)?.pages ?? [])
    .flatMap((page) => page.items);
}
