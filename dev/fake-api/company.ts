import type { Company, Schemas, Trade } from '@/api/types';
import { addDays, getToday } from '@/lib/dates';

import { generateId, getCompany, getRecord, saveRecord, type FakeAccount } from './account';
import { DEMONSTRATION_TRANSCRIPT } from './dictations';
import { createFileResponse, readUpload } from './files';
import type { Routes } from './routes';

const VAT_RATES_BY_TRADE: Record<Trade['code'], Trade['defaultVatRate']> = {
  electrician: 10,
  plumber: 10,
  mason: 10,
  painter: 10,
  tiler: 10,
  joiner: 10,
  roofer: 10,
  drywall_fitter: 10,
  landscaper: 20,
  gardener: 20,
  tree_surgeon: 20,
  pool_installer: 20,
  cleaning: 20,
  handyman: 10,
};

const TRADES = Object.entries(VAT_RATES_BY_TRADE).map(([code, defaultVatRate]): Trade => ({
  code: code as Trade['code'],
  defaultVatRate,
  units: ['m²', 'u', 'h', 'forfait'],
  vocabularyHints: ['pose', 'fourniture', 'main d’œuvre'],
  examplePhrase: DEMONSTRATION_TRANSCRIPT,
  usualItems: [
    { label: 'Main d’œuvre', unit: 'h', kind: 'labour' },
    { label: 'Déplacement', unit: 'forfait', kind: 'labour' },
  ],
}));

export function updateCompany(current: Company, changes: Partial<Company>): Company {
  const defaultVatRate = changes.trade ? VAT_RATES_BY_TRADE[changes.trade] : current.defaultVatRate;
  const company = { ...current, defaultVatRate, ...changes };
  const isFilledByField = {
    legalForm: company.legalForm,
    siret: company.siret || company.siretPending,
    address: company.address,
    vatNumber: company.vatNumber || company.vatExempt || company.siretPending,
  };
  const fields = ['legalForm', 'siret', 'address', 'vatNumber'] as const;
  return { ...company, missingIdentityFields: fields.filter((field) => !isFilledByField[field]) };
}

export function createCompany({ name, trade }: Schemas['CompanyCreate']): Company {
  return {
    id: generateId(),
    createdAt: new Date().toISOString(),
    name,
    legalForm: null,
    siret: null,
    siretPending: false,
    vatNumber: null,
    vatExempt: false,
    shareCapital: null,
    rcsCity: '',
    address: '',
    phone: null,
    email: null,
    logoFileId: null,
    missingIdentityFields: ['legalForm', 'siret', 'address', 'vatNumber'],
    trade,
    defaultVatRate: VAT_RATES_BY_TRADE[trade],
    iban: null,
    bic: null,
    paymentTermsDays: 30,
    firstInvoiceSequence: 1,
    isFirstInvoiceSequenceEditable: true,
    validityDays: 30,
    conditions: '',
    workStart: '',
    workDuration: '',
    wasteManagement: '',
    mediatorName: '',
    mediatorAddress: '',
    mediatorWebsite: '',
    firstQuoteSequence: 1,
    isFirstQuoteSequenceEditable: true,
  };
}

function saveCompanyChanges(account: FakeAccount, changes: Partial<Company>): Company {
  account.company = updateCompany(getCompany(account), changes);
  return account.company;
}

function storeFile({ files }: FakeAccount, file: Blob): string {
  const fileId = generateId();
  files.set(fileId, file);
  return fileId;
}

function saveDocument(account: FakeAccount, document: Omit<Schemas['ComplianceDocumentRead'], 'isExpired'>) {
  const isExpired = document.expiresAt !== null && document.expiresAt < getToday();
  return saveRecord(account.complianceDocuments, { ...document, isExpired });
}

export function activateSubscription(account: FakeAccount, plan: Schemas['Plan']) {
  const expiresAt = `${addDays(getToday(), plan === 'yearly' ? 365 : 30)}T12:00:00Z`;
  account.entitlement = { ...account.entitlement, state: 'active', plan, store: 'apple', expiresAt };
  return account.entitlement;
}

export const companyRoutes: Routes = {
  '/trades': { get: () => TRADES },
  '/company': {
    get: ({ account }) => getCompany(account),
    post({ account, body }) {
      account.company = createCompany(body);
      return account.company;
    },
    patch: ({ account, body }) => saveCompanyChanges(account, body),
  },
  '/company/vat-number-proposal': {
    get({ query }) {
      const siren = query.siret?.replace(/\D/g, '').slice(0, 9);
      const checkDigits = String((12 + 3 * (Number(siren) % 97)) % 97).padStart(2, '0');
      return { vatNumber: siren ? `FR${checkDigits}${siren}` : null };
    },
  },
  '/company/logo': {
    get: ({ account }) => createFileResponse(getRecord(account.files, getCompany(account).logoFileId ?? '')),
    put: ({ account, body }) => saveCompanyChanges(account, { logoFileId: storeFile(account, readUpload(body.file)) }),
    delete: ({ account }) => saveCompanyChanges(account, { logoFileId: null }),
  },
  '/compliance-documents': {
    get: ({ account }) => [...account.complianceDocuments.values()],
    post({ account, body: { file: upload, ...metadata } }) {
      const file = readUpload(upload);
      const otherDocuments = [...account.complianceDocuments].filter(([, { type }]) => type !== metadata.type);
      account.complianceDocuments = new Map(otherDocuments);
      return saveDocument(account, {
        id: storeFile(account, file),
        expiresAt: null,
        insurerName: '',
        policyNumber: '',
        coverageArea: '',
        uploadedAt: new Date().toISOString(),
        fileName: `${metadata.type}.${file.type.split('/')[1]}`,
        mediaType: file.type,
        byteCount: file.size,
        ...metadata,
      });
    },
  },
  '/compliance-documents/{id}': {
    patch: ({ account, path, body }) =>
      saveDocument(account, { ...getRecord(account.complianceDocuments, path.id), ...body }),
    delete: ({ account, path }) => void account.complianceDocuments.delete(path.id),
  },
  '/compliance-documents/{id}/file': {
    get: ({ account, path }) => createFileResponse(getRecord(account.files, path.id)),
  },
  '/entitlement': { get: ({ account }) => account.entitlement },
  '/entitlement/purchases': {
    post: ({ account, body }) =>
      activateSubscription(account, body.transactionId.includes('monthly') ? 'monthly' : 'yearly'),
  },
};
