import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { toDataResult, type DataResult } from '@/api/dataResult';
import { toPagedResult, toSearchParameter, type PagedResult } from '@/api/pagedList';
import { getInvoiceListQuery, getInvoiceQuery, getInvoiceSummaryQuery } from '@/api/queries';
import { queryKeys } from '@/api/queryKeys';
import type { Invoice, InvoiceFilter, InvoiceRow, InvoiceSummary } from '@/api/types';
import { useClients } from '@/features/clients/queries';
import { getDeliveryPollInterval, PENDING_POLL_INTERVAL_MS } from '@/features/documents/deliveryPolling';
import { createSearchFilter } from '@/lib/text';
import { useAccount, useApi } from '@/session';
import { invalidateQuotes, updateCachedData } from '@/sync/queryCache';

function getPollInterval({ deliveries, reminders }: Invoice): number | false {
  return reminders.some(({ isQueued }) => isQueued) ? PENDING_POLL_INTERVAL_MS : getDeliveryPollInterval(deliveries);
}

/** Polls while the outcome of an e-mail can change. `client` includes unsynced changes. */
export function useInvoice(invoiceId: string): DataResult<Invoice> {
  const { data: clients } = useClients();
  const query = useQuery({
    ...getInvoiceQuery(useApi(), invoiceId),
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => (state.data ? getPollInterval(state.data) : false),
  });
  const invoice = query.data;
  const client = clients?.find(({ id }) => id === invoice?.clientId);
  return toDataResult(query, invoice && client ? { ...invoice, client } : invoice);
}

function filterRows(rows: InvoiceRow[], { status, clientId, search = '' }: InvoiceFilter): InvoiceRow[] {
  const searchMatches = createSearchFilter(rows, (row) => `${row.number} ${row.clientName}`)(search);
  return searchMatches.filter((row) => (!status || row.status === status) && (!clientId || row.clientId === clientId));
}

/**
 * Lists invoices and credit notes, newest first. Until the server answers for this filter, and so offline, the rows
 * come from the cached unfiltered list.
 */
export function useInvoiceList({ status, clientId, search: searchText }: InvoiceFilter = {}): PagedResult<InvoiceRow> {
  const { api, queryClient } = useAccount();
  const search = toSearchParameter(searchText);
  const query = useInfiniteQuery(getInvoiceListQuery(api, { status, clientId, search }));
  const { data, isPaused } = query;

  const rows = useMemo(() => {
    if (data) {
      return data.pages.flatMap((page) => page.items);
    }
    const cachedList = queryClient.getQueryData(getInvoiceListQuery(api, {}).queryKey);
    const cachedRows = cachedList?.pages.flatMap((page) => page.items) ?? [];
    const matchingRows = filterRows(cachedRows, { status, clientId, search });
    const isCacheComplete = cachedList?.pages.at(-1)?.nextCursor === null;
    return matchingRows.length > 0 || (isPaused && isCacheComplete) ? matchingRows : undefined;
  }, [data, isPaused, api, queryClient, status, clientId, search]);

  return toPagedResult(query, rows);
}

export function useInvoiceSummary(): DataResult<InvoiceSummary> {
  const query = useQuery(getInvoiceSummaryQuery(useApi()));
  return toDataResult(query, query.data);
}

/** Caches the invoice that `sendRequest` resolves with, and refreshes the lists and the related documents. */
export function useInvoiceMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<Invoice>,
  onError?: (error: Error) => void,
) {
  const { queryClient } = useAccount();

  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (invoice) => updateCachedData(queryClient, queryKeys.invoice(invoice.id), () => invoice),
    onError,
    // A failure refreshes too: the server may have applied a request whose response was lost.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.invoices });
      invalidateQuotes(queryClient);
    },
  });
}
