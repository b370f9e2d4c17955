import { z } from 'zod';

import type { LibraryItem } from '@/api/types';
import { pricedItemSchema } from '@/features/library/pricedItemSchema';
import { i18n } from '@/i18n';
import { allowBlank, priceSchema, quantitySchema } from '@/lib/fieldSchemas';
import { formatDecimal, formatPriceInput } from '@/lib/format';
import type { DraftLine } from '@/sync/draft';

export const lineSchema = pricedItemSchema
  .extend({
    qty: quantitySchema,
    /** Null leaves the line flagged, whereas 0 is a free line. */
    unitPriceHT: allowBlank(priceSchema),
    libraryItemId: z.string().nullable(),
    index: z.number(),
    saveToLibrary: z.boolean(),
  })
  .refine(({ unitPriceHT, saveToLibrary }) => unitPriceHT !== null || !saveToLibrary, {
    path: ['unitPriceHT'],
    error: i18n.t('editor:lineSheet.libraryPriceRequired'),
  });

export const lineAmountSchema = z.object({ qty: quantitySchema, unitPriceHT: priceSchema });

export type LineFormValues = z.input<typeof lineSchema>;
export type LineFormOutput = z.output<typeof lineSchema>;

export function createBlankLine(fields: Pick<DraftLine, 'id' | 'unit' | 'vatRate'>): DraftLine {
  return {
    label: '',
    qty: '1',
    unitPriceHT: 0,
    kind: 'labour',
    sourceText: null,
    reviewReason: 'missing_price',
    libraryItemId: null,
    dictationId: null,
    ...fields,
  };
}

/** A missing price or quantity is blank, so that its stored default cannot be confirmed by mistake. */
export function toLineFormValues(line: DraftLine, index: number): LineFormValues {
  const { label, unit, vatRate, kind, libraryItemId, reviewReason } = line;
  return {
    label,
    qty: reviewReason === 'missing_quantity' ? '' : formatDecimal(line.qty),
    unit,
    unitPriceHT: reviewReason && line.unitPriceHT === 0 ? '' : formatPriceInput(line.unitPriceHT),
    vatRate,
    kind,
    libraryItemId,
    index,
    saveToLibrary: false,
  };
}

/** Submitting counts as a review. The line stays linked to a library item only while it has its unit and price. */
export function applyLineForm(line: DraftLine, values: LineFormOutput, libraryItems: LibraryItem[]): DraftLine {
  const { label, qty, unit, unitPriceHT, vatRate, kind } = values;
  const libraryItem = libraryItems.find(
    (item) => item.id === values.libraryItemId && item.unit === unit && item.unitPriceHT === unitPriceHT,
  );
  return {
    ...line,
    label,
    qty,
    unit,
    unitPriceHT: unitPriceHT ?? 0,
    vatRate,
    kind,
    reviewReason: unitPriceHT === null ? 'missing_price' : null,
    libraryItemId: libraryItem?.id ?? null,
  };
}
