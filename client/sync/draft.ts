import type { Company, Quote, Schemas } from '@/api/types';
import { computeTotals, type Totals } from '@/lib/totals';

export const MAX_LINE_COUNT = 200;

export type DraftLine = Required<Schemas['QuoteLineWrite']>;

/** The part of a quote that the user edits. */
export type Draft = Required<Omit<Schemas['QuoteCreate'], 'id' | 'lines'>> & { lines: DraftLine[] };

export function createBlankDraft(company: Company, clientId: string | null): Draft {
  return {
    clientId,
    dictatedClientName: null,
    lines: [],
    title: '',
    siteAddress: '',
    workStart: company.workStart,
    workDuration: company.workDuration,
    wasteManagement: company.wasteManagement,
    urgentRepair: false,
    validityDays: company.validityDays,
    conditions: company.conditions,
    discountPercent: '0',
    depositPercent: '0',
    reverseCharge: false,
  };
}

export function extractDraft(quote: Quote): Draft {
  return {
    clientId: quote.clientId,
    dictatedClientName: quote.dictatedClientName,
    lines: quote.lines.map(({ position, lineHT, ...line }) => line),
    title: quote.title,
    siteAddress: quote.siteAddress,
    workStart: quote.workStart,
    workDuration: quote.workDuration,
    wasteManagement: quote.wasteManagement,
    urgentRepair: quote.urgentRepair,
    validityDays: quote.validityDays,
    conditions: quote.conditions,
    discountPercent: quote.discountPercent,
    depositPercent: quote.depositPercent,
    reverseCharge: quote.reverseCharge,
  };
}

export function getDraftVatRegime(draft: Draft, company: Company): Quote['vatRegime'] {
  if (company.vatExempt) {
    return 'exempt';
  }
  return draft.reverseCharge ? 'reverse_charge' : 'standard';
}

export function computeDraftTotals(draft: Draft, company: Company): Totals {
  return computeTotals({ ...draft, vatRegime: getDraftVatRegime(draft, company) });
}
