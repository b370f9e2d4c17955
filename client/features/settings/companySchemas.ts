import { z } from 'zod';

import type { Company, Schemas } from '@/api/types';
import { i18n } from '@/i18n';
import { allowBlank, amountSchema, createIntegerSchema, createTextSchema } from '@/lib/fieldSchemas';
import { formatIban } from '@/lib/format';

/** The legal forms that have no share capital and no RCS registration to print. */
export const SOLE_TRADER_FORMS: Schemas['LegalForm'][] = ['micro', 'EI'];

function createOptionalTextSchema(maxLength: number): z.ZodType<string, string> {
  return allowBlank(createTextSchema(maxLength)).transform((text) => text ?? '');
}

export const shortTextSchema = createOptionalTextSchema(500);
export const companyNameSchema = createTextSchema(200);

// The server normalizes identifiers and checks their format and checksum.
const identifierSchema = createTextSchema(254);
const firstSequenceSchema = createIntegerSchema(1, 999_999);

const identityFieldsSchema = z.object({
  legalForm: z.custom<Company['legalForm']>(),
  siret: allowBlank(identifierSchema),
  siretPending: z.boolean(),
  address: shortTextSchema,
  /** Null until the user answers. */
  vatExempt: z.boolean().nullable(),
  vatNumber: allowBlank(identifierSchema),
});

export type IdentityValues = z.input<typeof identityFieldsSchema>;
type Identity = z.output<typeof identityFieldsSchema>;

/** A VAT number derives from the SIRET, so a company that waits for its SIRET has none. */
export function needsVatNumber({ vatExempt, siretPending }: Pick<Identity, 'vatExempt' | 'siretPending'>): boolean {
  return vatExempt === false && !siretPending;
}

function clearHiddenFields<Values extends Identity>({ siret, vatExempt, vatNumber, ...otherValues }: Values) {
  const { siretPending } = otherValues;
  return {
    ...otherValues,
    siret: siretPending ? null : siret,
    vatExempt: vatExempt ?? undefined,
    vatNumber: needsVatNumber({ vatExempt, siretPending }) ? vatNumber : null,
  };
}

/** The identity that a quote must carry. */
export const requiredIdentitySchema = identityFieldsSchema
  .refine(({ legalForm }) => legalForm, { path: ['legalForm'], error: i18n.t('settings:identity.legalFormRequired') })
  .refine(({ siret, siretPending }) => siret || siretPending, {
    path: ['siret'],
    error: i18n.t('settings:identity.siretRequired'),
  })
  .refine(({ address }) => address, { path: ['address'], error: i18n.t('validation.required') })
  .refine(({ vatExempt }) => vatExempt !== null, {
    path: ['vatExempt'],
    error: i18n.t('settings:identity.vatAnswerRequired'),
  })
  .refine((identity) => identity.vatNumber || !needsVatNumber(identity), {
    path: ['vatNumber'],
    error: i18n.t('validation.required'),
  })
  .transform(clearHiddenFields);

/** Accepts a partial identity, so that the name can change before the SIRET is at hand. */
export const companyProfileSchema = identityFieldsSchema
  .extend({
    name: companyNameSchema,
    shareCapital: allowBlank(amountSchema),
    rcsCity: shortTextSchema,
    phone: allowBlank(identifierSchema),
    email: allowBlank(identifierSchema),
  })
  .transform(clearHiddenFields);

export function getIdentityValues(company: Company): IdentityValues {
  return {
    legalForm: company.legalForm,
    siret: company.siret?.replace(/^(\d{3})(\d{3})(\d{3})/, '$1 $2 $3 ') ?? '',
    siretPending: company.siretPending,
    address: company.address,
    vatExempt: company.missingIdentityFields.includes('vatNumber') ? null : company.vatExempt,
    vatNumber: company.vatNumber ?? '',
  };
}

export const requiredBankAccountSchema = z.object({ iban: identifierSchema, bic: allowBlank(identifierSchema) });

export type BankAccountValues = z.input<typeof requiredBankAccountSchema>;

export const paymentSettingsSchema = requiredBankAccountSchema.extend({
  iban: allowBlank(identifierSchema),
  paymentTermsDays: createIntegerSchema(0, 365),
  firstInvoiceSequence: firstSequenceSchema,
});

export function getBankAccountValues({ iban, bic }: Company): BankAccountValues {
  return { iban: formatIban(iban ?? ''), bic: bic ?? '' };
}

export const quoteSettingsSchema = z.object({
  validityDays: createIntegerSchema(1, 365),
  conditions: createOptionalTextSchema(10_000),
  workStart: shortTextSchema,
  workDuration: shortTextSchema,
  wasteManagement: createOptionalTextSchema(2_000),
  mediatorName: shortTextSchema,
  mediatorAddress: shortTextSchema,
  mediatorWebsite: shortTextSchema,
  firstQuoteSequence: firstSequenceSchema,
});

export const tradeSettingsSchema = z.object({
  trade: z.custom<Schemas['TradeCode']>(),
  defaultVatRate: z.custom<Company['defaultVatRate']>(),
});
