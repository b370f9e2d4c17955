import { v4 as generateUuid } from 'uuid';

import type { Client, Company, Dictation, Entitlement, LibraryItem, Quote, Schemas } from '@/api/types';
import { addDays, getToday } from '@/lib/dates';

import { HttpError } from './httpError';

const TRIAL_DAY_COUNT = 7;

/** One user's records. Tests read and change them directly. */
export interface FakeAccount {
  sessionToken: string;
  company: Company | null;
  entitlement: Entitlement;
  clients: Map<string, Client>;
  libraryItems: Map<string, LibraryItem>;
  complianceDocuments: Map<string, Schemas['ComplianceDocumentRead']>;
  dictations: Map<string, Dictation>;
  quotes: Map<string, Quote>;
  invoices: Map<string, Schemas['InvoiceRead']>;
  files: Map<string, Blob>;
  responsesByIdempotencyKey: Map<string, string | undefined>;
}

export function generateId(): string {
  // Hermes has no global `crypto`.
  return generateUuid({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });
}

export function createFakeAccount(): FakeAccount {
  return {
    // An unsigned JWT: the app reads its subject.
    sessionToken: `e30.${btoa(JSON.stringify({ sub: generateId() }))}.`,
    company: null,
    entitlement: {
      state: 'trial',
      trialEndsAt: `${addDays(getToday(), TRIAL_DAY_COUNT)}T12:00:00Z`,
      trialDaysLeft: TRIAL_DAY_COUNT,
      plan: null,
      store: null,
      expiresAt: null,
    },
    clients: new Map(),
    libraryItems: new Map(),
    complianceDocuments: new Map(),
    dictations: new Map(),
    quotes: new Map(),
    invoices: new Map(),
    files: new Map(),
    responsesByIdempotencyKey: new Map(),
  };
}

export function getRecord<Item>(records: Map<string, Item>, id: string): Item {
  const record = records.get(id);
  if (!record) {
    throw new HttpError(404, 'not_found');
  }
  return record;
}

export function saveRecord<Item extends { id: string }>(records: Map<string, Item>, record: NoInfer<Item>): Item {
  records.set(record.id, record);
  return record;
}

export function insertRecord<Item extends { id: string }>(records: Map<string, Item>, record: NoInfer<Item>): Item {
  if (records.has(record.id)) {
    throw new HttpError(409, 'duplicate_id');
  }
  return saveRecord(records, record);
}

export function getCompany({ company }: FakeAccount): Company {
  if (!company) {
    throw new HttpError(404, 'company_not_found');
  }
  return company;
}

export function requireEntitlement({ entitlement }: FakeAccount): void {
  if (entitlement.state === 'expired') {
    throw new HttpError(402, 'subscription_required');
  }
}

export function getNextNumber(series: 'D' | 'F' | 'A', records: Map<string, { number: string | null }>): string {
  const count = [...records.values()].filter(({ number }) => number?.startsWith(series)).length;
  return `${series}-${getToday().slice(0, 4)}-${String(count + 1).padStart(4, '0')}`;
}
