import { randomUUID } from 'node:crypto';

import type { Client, Company, LibraryItem, Quote } from '@/api/types';
import type { DraftLine } from '@/sync/draft';

import { updateCompany } from '../dev/fake-api/company';
import { createQuote } from '../dev/fake-api/quotes';
import { createClient } from '../dev/fake-api/records';
import { createSampleCompany } from '../dev/fake-api/seed';

type QuoteFields = Partial<Omit<Quote, 'lines'>> & { lines?: DraftLine[] };

/** Its identity and IBAN are complete. */
export function buildCompany(fields: Partial<Company> = {}): Company {
  return updateCompany(createSampleCompany(), fields);
}

export function buildClient(fields: Partial<Client> = {}): Client {
  return createClient({ name: 'Claire Martin', phone: '+33639980001', email: 'claire.martin@example.com', ...fields });
}

export function buildLibraryItem(fields: Partial<LibraryItem> = {}): LibraryItem {
  return {
    id: randomUUID(),
    label: 'Main d’œuvre',
    unit: 'h',
    unitPriceHT: 5500,
    vatRate: 10,
    kind: 'labour',
    usageCount: 0,
    ...fields,
  };
}

export function buildLine(fields: Partial<DraftLine> = {}): DraftLine {
  return {
    id: randomUUID(),
    label: 'Peinture des murs',
    qty: '10',
    unit: 'm²',
    unitPriceHT: 2000,
    vatRate: 10,
    kind: 'labour',
    sourceText: null,
    reviewReason: null,
    libraryItemId: null,
    dictationId: null,
    ...fields,
  };
}

/** A draft whose totals are computed from its lines. The default line gives 220,00 € TTC. */
export function buildQuote({ lines = [buildLine()], ...fields }: QuoteFields = {}): Quote {
  return { ...createQuote(buildCompany(), { ...fields, lines }), ...fields };
}

export function buildSentQuote(fields: QuoteFields = {}): Quote {
  return buildQuote({
    status: 'sent',
    number: 'D-2027-0001',
    issueDate: '2027-01-08',
    validUntil: '2027-02-07',
    sentAt: '2027-01-08T09:00:00Z',
    pageCount: 1,
    signUrl: 'https://example.com/sign/token',
    ...fields,
  });
}
