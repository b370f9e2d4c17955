import type { LibraryItem } from '@/api/types';
import type { DraftLine } from '@/sync/draft';
import { buildLibraryItem, buildLine } from '@test/builders';

import { applyLineForm, lineSchema, toLineFormValues, type LineFormValues } from './lineForm';

function submitLine(line: DraftLine, changes: Partial<LineFormValues> = {}, libraryItems: LibraryItem[] = []) {
  return applyLineForm(line, lineSchema.parse({ ...toLineFormValues(line, 0), ...changes }), libraryItems);
}

test('an unedited form returns the same line', () => {
  const line = buildLine({ qty: '1200.125', unitPriceHT: 120_450 });

  expect(submitLine(line)).toEqual(line);
});

test('submitting clears the review reason', () => {
  expect(submitLine(buildLine({ reviewReason: 'uncertain_number' })).reviewReason).toBeNull();
});

test('a price left blank keeps the line flagged', () => {
  const line = buildLine({ unitPriceHT: 0, reviewReason: 'unused_number' });

  expect(submitLine(line).reviewReason).toBe('missing_price');
});

test('a typed price of 0 is a free line', () => {
  const line = buildLine({ unitPriceHT: 0, reviewReason: 'missing_price' });

  expect(submitLine(line, { unitPriceHT: '0' })).toMatchObject({ unitPriceHT: 0, reviewReason: null });
});

test('a missing quantity must be typed', () => {
  expect(() => submitLine(buildLine({ reviewReason: 'missing_quantity' }))).toThrow('Ce champ est obligatoire.');
});

test('a line without a price cannot be saved to the library', () => {
  expect(() => submitLine(buildLine(), { unitPriceHT: '', saveToLibrary: true })).toThrow('Il faut un prix');
});

describe('a line priced from the library', () => {
  const item = buildLibraryItem();
  const line = buildLine({ unit: item.unit, unitPriceHT: item.unitPriceHT, libraryItemId: item.id });

  test('stays linked when its quantity changes', () => {
    expect(submitLine(line, { qty: '4' }, [item]).libraryItemId).toBe(item.id);
  });

  test('is unlinked when its price changes', () => {
    expect(submitLine(line, { unitPriceHT: '60' }, [item]).libraryItemId).toBeNull();
  });
});
