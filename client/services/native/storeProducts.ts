import { fetchProducts, type ProductSubscription, type RequestPurchaseProps } from 'expo-iap';

import type { Plan, PlanId } from '../types';

/** The subscriptions' identifiers, the same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = { monthly: 'aussitot.pro.monthly', yearly: 'aussitot.pro.yearly' };

const PLAN_IDS: PlanId[] = ['monthly', 'yearly'];

async function fetchSubscription(planId: PlanId): Promise<ProductSubscription> {
  const products = await fetchProducts({ skus: [PRODUCT_IDS[planId]], type: 'subs' });
  const product = products?.[0];
  if (product?.type !== 'subs') {
    throw new Error(`The store has no subscription with productId=${PRODUCT_IDS[planId]}`);
  }
  return product;
}

async function fetchPlan(planId: PlanId): Promise<Plan> {
  const { id, displayPrice, price, currency } = await fetchSubscription(planId);
  if (!price) {
    throw new Error(`The store returned no price for productId=${id}`);
  }
  return { id: planId, displayPrice, priceCents: Math.round(price * 100), currency };
}

export function fetchPlans(): Promise<Plan[]> {
  return Promise.all(PLAN_IDS.map(fetchPlan));
}

export async function buildPurchaseRequest(planId: PlanId): Promise<RequestPurchaseProps> {
  const { id: sku, subscriptionOffers } = await fetchSubscription(planId);
  // Google Play sells a subscription through an offer. The base plan's offer is the one with a single pricing phase.
  const baseOffer = subscriptionOffers?.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);
  const offerToken = baseOffer?.offerTokenAndroid;
  return {
    type: 'subs',
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] } },
  };
}
