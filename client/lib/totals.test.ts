import vectors from '../../server/tests/pricing/totals_vectors.json';
import { computeLineTotal, computeTotals, type PricedDocument } from './totals';

test.each(vectors)('$name', (vector) => {
  const totals = computeTotals(vector as PricedDocument);

  expect({ ...totals, lineTotals: vector.lines.map(computeLineTotal) }).toEqual(vector.expected);
});

test('the negative line of a credit note keeps its exact amount', () => {
  expect(computeLineTotal({ qty: '1', unitPriceHT: -15_000 })).toBe(-15_000);
});
