import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import type { BillingService, PlanId, PurchaseOutcome, StorePurchase } from '../types';
import { getErrorCode } from './errorCode';
import { buildPurchaseRequest, fetchPlans, PRODUCT_IDS } from './storeProducts';

type PurchaseRequest = { productId: string; resolve(outcome: PurchaseOutcome): void; reject(error: unknown): void };

/** The stores report these outcomes as errors. */
const OUTCOMES_BY_ERROR_CODE = new Map<unknown, PurchaseOutcome>([
  [Iap.ErrorCode.UserCancelled, { status: 'cancelled' }],
  [Iap.ErrorCode.DeferredPayment, { status: 'pending' }],
  [Iap.ErrorCode.Pending, { status: 'pending' }],
]);

function isPaid(purchase: Iap.Purchase): boolean {
  return purchase.purchaseState === 'purchased';
}

async function listUnfinishedPurchases(): Promise<Iap.Purchase[]> {
  if (Platform.OS === 'ios') {
    return Iap.getPendingTransactionsIOS();
  }
  const purchases = await Iap.getAvailablePurchases();
  return purchases.filter((purchase) => 'isAcknowledgedAndroid' in purchase && !purchase.isAcknowledgedAndroid);
}

export function createBillingService(): BillingService {
  const nativePurchases = new Map<string, Iap.Purchase>();
  const listeners = new Set<(purchase: StorePurchase) => void>();
  let activeRequest: PurchaseRequest | null = null;

  function registerPurchase(purchase: Iap.Purchase): StorePurchase {
    nativePurchases.set(purchase.id, purchase);
    // On iOS the token is the signed transaction, which the server requires as proof of possession.
    const store = Platform.OS === 'ios' ? 'apple' : 'google';
    return { store, transactionId: purchase.id, purchaseToken: purchase.purchaseToken ?? null };
  }

  // The store answers through these two listeners, whether or not a request is in progress.
  Iap.purchaseUpdatedListener((purchase) => {
    if (activeRequest?.productId === purchase.productId) {
      activeRequest.resolve(
        isPaid(purchase) ? { status: 'purchased', purchase: registerPurchase(purchase) } : { status: 'pending' },
      );
    } else {
      notifyListeners(purchase);
    }
  });
  Iap.purchaseErrorListener((error) => activeRequest?.reject(error));

  function notifyListeners(purchase: Iap.Purchase): void {
    if (isPaid(purchase)) {
      listeners.forEach((listener) => listener(registerPurchase(purchase)));
    }
  }

  async function purchasePlan(planId: PlanId): Promise<PurchaseOutcome> {
    await Iap.initConnection();
    const request = await buildPurchaseRequest(planId);
    try {
      return await new Promise((resolve, reject) => {
        activeRequest = { productId: PRODUCT_IDS[planId], resolve, reject };
        Iap.requestPurchase(request).catch(reject);
      });
    } catch (error) {
      const outcome = OUTCOMES_BY_ERROR_CODE.get(getErrorCode(error));
      if (!outcome) {
        throw error;
      }
      return outcome;
    } finally {
      activeRequest = null;
    }
  }

  return {
    purchase: purchasePlan,
    async getPlans() {
      await Iap.initConnection();
      return fetchPlans();
    },
    async restore() {
      await Iap.initConnection();
      await Iap.restorePurchases();
      const purchases = await Iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: true });
      return purchases.filter(isPaid).map(registerPurchase);
    },
    async finishPurchase({ transactionId }) {
      const purchase = nativePurchases.get(transactionId);
      if (!purchase) {
        throw new Error(`The store did not deliver transactionId=${transactionId}`);
      }
      await Iap.finishTransaction({ purchase, isConsumable: false });
    },
    subscribeToPurchases(listener) {
      listeners.add(listener);
      Iap.initConnection()
        .then(listUnfinishedPurchases)
        .then((purchases) => purchases.forEach(notifyListeners))
        // The store keeps unfinished purchases, so the next launch or a restore delivers them.
        .catch((error: unknown) => console.warn('Listing unfinished purchases failed', error));
      return () => void listeners.delete(listener);
    },
    async openSubscriptionManagement() {
      await Iap.initConnection();
      const [purchase] = await Iap.getAvailablePurchases();
      await Iap.deepLinkToSubscriptions({
        skuAndroid: purchase?.productId ?? PRODUCT_IDS.monthly,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}
