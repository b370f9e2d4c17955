import vectors from '../../server/tests/pricing/totals_vectors.json';
import { computeLineTotal, computeTotals, type PricedDocument } from './totals';

test.each(vectors)('$name', (vector) => {
  const totals = computeTotals(vector as PricedDocument);

  expect({ ...totals, lineTotals: vector.lines.map(computeLineTotal) }).toEqual(vector.expected);
});
