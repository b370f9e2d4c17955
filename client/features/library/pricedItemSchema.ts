import { z } from 'zod';

import type { LibraryItem } from '@/api/types';
import { createTextSchema, priceSchema } from '@/lib/fieldSchemas';

/** The fields that a library item and a quote line have in common. */
export const pricedItemSchema = z.object({
  label: createTextSchema(2_000),
  unit: z.custom<LibraryItem['unit']>(),
  unitPriceHT: priceSchema,
  vatRate: z.custom<LibraryItem['vatRate']>(),
  kind: z.custom<LibraryItem['kind']>(),
});

export type PricedItemValues = z.input<typeof pricedItemSchema>;

const SINGLE_LINE_LABEL_LENGTH = 36;

export function isMultilineLabel(label: string): boolean {
  return label.length > SINGLE_LINE_LABEL_LENGTH || label.includes('\n');
}
