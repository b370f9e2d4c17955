/** A query whose key starts with one of these is stored on the phone, unless its filter has a `search`. */
export const PERSISTED_KEY_ROOTS = [
  'company',
  'trades',
  'entitlement',
  'complianceDocuments',
  'clients',
  'libraryItems',
  'dictations',
  'quotes',
  'invoices',
];

export const queryKeys = {
  company: ['company'],
  trades: ['trades'],
  entitlement: ['entitlement'],
  complianceDocuments: ['complianceDocuments'],
  clients: ['clients'],
  libraryItems: ['libraryItems'],
  dictation: (dictationId: string) => ['dictations', dictationId],
  quotes: ['quotes'],
  quoteLists: ['quotes', 'list'],
  quoteList: (filter: object) => ['quotes', 'list', filter],
  quoteSummary: ['quotes', 'summary'],
  quote: (quoteId: string) => ['quotes', 'detail', quoteId],
  invoices: ['invoices'],
  invoiceList: (filter: object) => ['invoices', 'list', filter],
  invoiceSummary: ['invoices', 'summary'],
  invoice: (invoiceId: string) => ['invoices', 'detail', invoiceId],
};
