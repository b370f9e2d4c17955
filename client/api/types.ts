import type { components } from './schema';

export type Schemas = components['schemas'];

export type Client = Schemas['ClientRead'];
export type Company = Schemas['CompanyRead'];
export type Dictation = Schemas['DictationRead'];
export type Entitlement = Schemas['EntitlementRead'];
export type Invoice = Schemas['InvoiceRead'];
export type InvoiceRow = Schemas['InvoiceRow'];
export type InvoiceStatus = Schemas['InvoiceStatus'];
export type InvoiceSummary = Schemas['InvoiceSummary'];
export type LibraryItem = Schemas['LibraryItemRead'];
export type Quote = Schemas['QuoteRead'];
export type QuotePage = Schemas['Page_QuoteRow_'];
export type QuoteRow = Schemas['QuoteRow'];
export type QuoteStatus = Schemas['QuoteStatus'];
export type QuoteSummary = Schemas['QuoteSummary'];
export type Trade = Schemas['TradeRead'];

export interface QuoteFilter {
  status?: QuoteStatus;
  clientId?: string;
  search?: string;
}

export interface InvoiceFilter extends Omit<QuoteFilter, 'status'> {
  status?: InvoiceStatus;
}
