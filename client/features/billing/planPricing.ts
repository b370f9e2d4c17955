import type { Plan } from '@/services';

export const MONTHS_PER_YEAR = 12;

/** The saving of the yearly plan over twelve monthly payments, rounded down so that it is never overstated. */
export function computeYearlySavingPercent(plans: readonly Plan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  const yearlyPlan = plans.find(({ id }) => id === 'yearly');
  if (!monthlyPlan || !yearlyPlan) {
    return 0;
  }
  const fullPriceCents = monthlyPlan.priceCents * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor(((fullPriceCents - yearlyPlan.priceCents) * 100) / fullPriceCents));
}
