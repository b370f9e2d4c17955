import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { toDataResult, type DataResult } from './dataResult';

const MAX_SEARCH_LENGTH = 100;

export type PagedResult<Row> = DataResult<Row[]> & { isFetchingNextPage: boolean; fetchNextPage(): void };

/** Returns undefined for a blank text, so that it shares the query key of the unfiltered list. */
export function toSearchParameter(searchText = ''): string | undefined {
  return searchText.trim().slice(0, MAX_SEARCH_LENGTH) || undefined;
}

export function toPagedResult<Row>(query: UseInfiniteQueryResult, rows: Row[] | undefined): PagedResult<Row> {
  const { hasNextPage, isFetching, isFetchingNextPage } = query;

  function fetchNextPage() {
    if (hasNextPage && !isFetching) {
      void query.fetchNextPage();
    }
  }

  return { ...toDataResult(query, rows), isFetchingNextPage, fetchNextPage };
}
