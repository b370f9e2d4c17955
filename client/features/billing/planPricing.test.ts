import type { Plan } from '@/services';

import { computeYearlySavingPercent } from './planPricing';

function buildPlan(id: Plan['id'], priceCents: number): Plan {
  return { id, priceCents, displayPrice: '', currency: 'EUR' };
}

test('the saving is rounded down', () => {
  expect(computeYearlySavingPercent([buildPlan('monthly', 1_999), buildPlan('yearly', 19_999)])).toBe(16);
});

test('a dearer yearly plan has no saving', () => {
  expect(computeYearlySavingPercent([buildPlan('monthly', 1_000), buildPlan('yearly', 13_000)])).toBe(0);
});

test('a single plan has no saving', () => {
  expect(computeYearlySavingPercent([buildPlan('yearly', 13_000)])).toBe(0);
});
