import type { Plan, PlanId, StorePurchase } from '@/services';

export const SAMPLE_PLANS: Plan[] = [
  { id: 'monthly', displayPrice: '19,99\u00A0€', priceCents: 1999, currency: 'EUR' },
  { id: 'yearly', displayPrice: '199,99\u00A0€', priceCents: 19999, currency: 'EUR' },
];

/** Builds a purchase that the server's dev entry accepts. */
export function buildDevPurchase(planId: PlanId): StorePurchase {
  const randomSuffix = Math.random().toString(36).slice(2);
  return { store: 'apple', transactionId: `dev:${planId}:${randomSuffix}`, purchaseToken: null };
}
