import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { unwrapOptionalResponse, unwrapResponse, type ApiClient } from './client';
import { queryKeys } from './queryKeys';
import type { InvoiceFilter, QuoteFilter } from './types';

/** The data is null until onboarding creates the company. */
export function getCompanyQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.company,
    queryFn: () => unwrapOptionalResponse(api.GET('/company'), 'company_not_found'),
  });
}

export function getTradesQuery(api: ApiClient) {
  return queryOptions({ queryKey: queryKeys.trades, queryFn: () => unwrapResponse(api.GET('/trades')) });
}

export function getEntitlementQuery(api: ApiClient) {
  return queryOptions({ queryKey: queryKeys.entitlement, queryFn: () => unwrapResponse(api.GET('/entitlement')) });
}

export function getComplianceDocumentsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.complianceDocuments,
    queryFn: () => unwrapResponse(api.GET('/compliance-documents')),
  });
}

export function getClientsQuery(api: ApiClient) {
  return queryOptions({ queryKey: queryKeys.clients, queryFn: () => unwrapResponse(api.GET('/clients')) });
}

export function getLibraryItemsQuery(api: ApiClient) {
  return queryOptions({ queryKey: queryKeys.libraryItems, queryFn: () => unwrapResponse(api.GET('/library-items')) });
}

export function getDictationQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: queryKeys.dictation(id),
    queryFn: () => unwrapResponse(api.GET('/dictations/{id}', { params: { path: { id } } })),
  });
}

/** The data is null when the quote was deleted. */
export function getQuoteQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: queryKeys.quote(id),
    queryFn: () => unwrapOptionalResponse(api.GET('/quotes/{id}', { params: { path: { id } } })),
  });
}

export function getQuoteListQuery(api: ApiClient, filter: QuoteFilter) {
  return infiniteQueryOptions({
    queryKey: queryKeys.quoteList(filter),
    queryFn: ({ pageParam, signal }) =>
      unwrapResponse(api.GET('/quotes', { params: { query: { ...filter, cursor: pageParam } }, signal })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getQuoteSummaryQuery(api: ApiClient) {
  return queryOptions({ queryKey: queryKeys.quoteSummary, queryFn: () => unwrapResponse(api.GET('/quotes/summary')) });
}

export function getInvoiceQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: queryKeys.invoice(id),
    queryFn: () => unwrapResponse(api.GET('/invoices/{id}', { params: { path: { id } } })),
  });
}

export function getInvoiceListQuery(api: ApiClient, filter: InvoiceFilter) {
  return infiniteQueryOptions({
    queryKey: queryKeys.invoiceList(filter),
    queryFn: ({ pageParam, signal }) =>
      unwrapResponse(api.GET('/invoices', { params: { query: { ...filter, cursor: pageParam } }, signal })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getInvoiceSummaryQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.invoiceSummary,
    queryFn: () => unwrapResponse(api.GET('/invoices/summary')),
  });
}
