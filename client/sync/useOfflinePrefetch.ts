import { useInfiniteQuery, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  getClientsQuery,
  getComplianceDocumentsQuery,
  getEntitlementQuery,
  getInvoiceListQuery,
  getInvoiceSummaryQuery,
  getLibraryItemsQuery,
  getQuoteListQuery,
  getQuoteQuery,
  getTradesQuery,
} from '@/api/queries';
import { useAccount } from '@/session';

function useDraftPrefetch() {
  const { api, queryClient } = useAccount();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useInfiniteQuery(
    getQuoteListQuery(api, { status: 'draft' }),
  );

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);

  useEffect(() => {
    let isCancelled = isFetching;

    async function prefetchChangedDrafts() {
      // One request at a time leaves a weak connection to the screen that the user is on.
      for (const row of data?.pages.flatMap((page) => page.items) ?? []) {
        const query = getQuoteQuery(api, row.id);
        const cachedRevision = queryClient.getQueryData(query.queryKey)?.revision ?? 0;
        if (!isCancelled && cachedRevision < row.revision) {
          await queryClient.prefetchQuery({ ...query, staleTime: 0 });
        }
      }
    }

    void prefetchChangedDrafts();
    return () => {
      isCancelled = true;
    };
  }, [api, queryClient, data, isFetching]);
}

/** Keeps in the cache what a day without a network needs, whichever screens the user opens. */
export function useOfflinePrefetch(): void {
  const { api } = useAccount();
  useQueries({
    queries: [
      getTradesQuery(api),
      getEntitlementQuery(api),
      getComplianceDocumentsQuery(api),
      getClientsQuery(api),
      getLibraryItemsQuery(api),
      getInvoiceSummaryQuery(api),
    ],
  });
  useInfiniteQuery(getInvoiceListQuery(api, {}));
  useDraftPrefetch();
}
