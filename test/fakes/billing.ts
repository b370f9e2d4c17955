import type { PlanId, PurchaseOutcome, StorePurchase } from '@/services';

import { buildDevPurchase, SAMPLE_PLANS } from '../../dev/storeCatalog';
import { createBufferedEmitter } from './emitter';

export function createFakeBilling() {
  const purchases = createBufferedEmitter<StorePurchase>();
  return {
    getPlans: jest.fn(async () => SAMPLE_PLANS),
    purchase: jest.fn(async (planId: PlanId): Promise<PurchaseOutcome> => ({
      status: 'purchased',
      purchase: buildDevPurchase(planId),
    })),
    restore: jest.fn(async (): Promise<StorePurchase[]> => []),
    finishPurchase: jest.fn(async (_purchase: StorePurchase) => {}),
    subscribeToPurchases: purchases.subscribe,
    openSubscriptionManagement: jest.fn(async () => {}),
    /** Delivers an unfinished or newly approved purchase, and returns it. */
    emitPurchase(planId: PlanId) {
      const purchase = buildDevPurchase(planId);
      purchases.emit(purchase);
      return purchase;
    },
  };
}
