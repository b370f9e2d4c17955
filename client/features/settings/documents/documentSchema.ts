import { z } from 'zod';

import { i18n } from '@/i18n';
import type { LocalFile } from '@/services';

import { shortTextSchema } from '../companySchemas';

const MAX_DOCUMENT_BYTES = 10_000_000;

/** A null `file` keeps the stored one. */
export const documentSchema = z.object({
  file: z
    .custom<LocalFile | null>()
    .refine((file) => !file || file.size <= MAX_DOCUMENT_BYTES, i18n.t('settings:documents.fileTooLarge')),
  expiresAt: z.string().nullable(),
  insurerName: shortTextSchema,
  policyNumber: shortTextSchema,
  coverageArea: shortTextSchema,
});

export const newDocumentSchema = documentSchema.refine(({ file }) => file, {
  path: ['file'],
  error: i18n.t('settings:documents.fileRequired'),
});

export type DocumentValues = z.output<typeof documentSchema>;
