import { z } from 'zod';

import type { Client } from '@/api/types';
import { shortTextSchema } from '@/features/settings/companySchemas';
import { i18n } from '@/i18n';
import { allowBlank, createTextSchema } from '@/lib/fieldSchemas';
import { formatPhoneNumber } from '@/lib/phone';

// The server normalizes and validates these values. The patterns only catch plain typing errors while offline.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const PHONE_PATTERN = /^(\D*\d){8}/;

const identifierSchema = createTextSchema(254);

export const clientSchema = z
  .object({
    kind: z.custom<Client['kind']>(),
    name: createTextSchema(200),
    phone: allowBlank(identifierSchema.check(z.regex(PHONE_PATTERN, i18n.t('errors:fields.invalid_phone')))),
    email: allowBlank(identifierSchema.check(z.regex(EMAIL_PATTERN, i18n.t('errors:fields.invalid_email')))),
    address: shortTextSchema,
    siren: allowBlank(identifierSchema),
    vatNumber: allowBlank(identifierSchema),
  })
  .transform((client) => (client.kind === 'business' ? client : { ...client, siren: null, vatNumber: null }));

export type ClientFormValues = z.input<typeof clientSchema>;
export type ClientFormOutput = z.output<typeof clientSchema>;

export function toClientFormValues(client?: Partial<Client>): ClientFormValues {
  return {
    kind: client?.kind ?? 'person',
    name: client?.name ?? '',
    phone: formatPhoneNumber(client?.phone ?? ''),
    email: client?.email ?? '',
    address: client?.address ?? '',
    siren: client?.siren ?? '',
    vatNumber: client?.vatNumber ?? '',
  };
}
