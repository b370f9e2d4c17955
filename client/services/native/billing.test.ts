import { waitFor } from '@testing-library/react-native';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { createBillingService } from './billing';
import { PRODUCT_IDS } from './storeProducts';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const store = jest.mocked(Iap);

const EXPECTED_PURCHASE = Platform.select<object>({
  ios: { store: 'apple', transactionId: '1001', purchaseToken: 'token' },
  android: { store: 'google', transactionId: '1001', purchaseToken: 'token' },
});

function buildPurchase(overrides: Partial<Iap.PurchaseAndroid> = {}) {
  const purchase = { id: '1001', productId: PRODUCT_IDS.yearly, purchaseState: 'purchased', purchaseToken: 'token' };
  return { ...purchase, isAcknowledgedAndroid: false, ...overrides } as Iap.PurchaseIOS & Iap.PurchaseAndroid;
}

function buildOffer(offerTokenAndroid: string, phaseCount: number) {
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) } };
}

function emitPurchase(purchase: Iap.Purchase) {
  store.purchaseUpdatedListener.mock.lastCall?.[0](purchase);
}

function emitError(code: Iap.ErrorCode) {
  store.purchaseErrorListener.mock.lastCall?.[0](Object.assign(new Error(code), { code }));
}

function stubPurchaseRequest(emitEvent: () => void) {
  store.requestPurchase.mockImplementation(async () => {
    emitEvent();
    return null;
  });
}

function stubStorePurchases(purchases: ReturnType<typeof buildPurchase>[]) {
  store.getAvailablePurchases.mockResolvedValue(purchases);
  store.getPendingTransactionsIOS.mockResolvedValue(purchases);
}

beforeEach(() => {
  jest.clearAllMocks();
  stubStorePurchases([]);
  const subscriptionOffers = [buildOffer('promotion', 2), buildOffer('base', 1)];
  const product = { type: 'subs', displayPrice: '19,99 €', price: 19.99, currency: 'EUR', subscriptionOffers };
  store.fetchProducts.mockImplementation(async ({ skus }) =>
    skus.map((id) => ({ ...product, id }) as Iap.ProductSubscription),
  );
});

test('lists both plans with their prices in cents', async () => {
  const plans = await createBillingService().getPlans();

  expect(plans).toMatchObject([
    { id: 'monthly', priceCents: 1999 },
    { id: 'yearly', priceCents: 1999 },
  ]);
});

test('returns a paid purchase without finishing it', async () => {
  stubPurchaseRequest(() => emitPurchase(buildPurchase()));

  const outcome = await createBillingService().purchase('yearly');

  expect(outcome).toEqual({ status: 'purchased', purchase: EXPECTED_PURCHASE });
  expect(store.finishTransaction).not.toHaveBeenCalled();
});

test('buys the base plan on Google Play', async () => {
  stubPurchaseRequest(() => emitPurchase(buildPurchase()));

  await createBillingService().purchase('yearly');

  expect(store.requestPurchase.mock.lastCall?.[0].request.google).toMatchObject({
    subscriptionOffers: [{ offerToken: 'base' }],
  });
});

test('reports an unpaid purchase as pending', async () => {
  stubPurchaseRequest(() => emitPurchase(buildPurchase({ purchaseState: 'pending' })));

  const outcome = await createBillingService().purchase('yearly');

  expect(outcome).toEqual({ status: 'pending' });
});

test.each([
  [Iap.ErrorCode.UserCancelled, 'cancelled'],
  [Iap.ErrorCode.DeferredPayment, 'pending'],
])('reports the store error %s as %s', async (code, status) => {
  stubPurchaseRequest(() => emitError(code));

  const outcome = await createBillingService().purchase('yearly');

  expect(outcome).toEqual({ status });
});

test('rejects on any other store error', async () => {
  stubPurchaseRequest(() => emitError(Iap.ErrorCode.NetworkError));

  await expect(createBillingService().purchase('yearly')).rejects.toThrow(Iap.ErrorCode.NetworkError);
});

test('delivers a purchase that an earlier launch left unfinished', async () => {
  stubStorePurchases([buildPurchase()]);
  const listener = jest.fn();

  createBillingService().subscribeToPurchases(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(EXPECTED_PURCHASE));
});

test('delivers a purchase that is approved outside a request', () => {
  const listener = jest.fn();
  createBillingService().subscribeToPurchases(listener);

  emitPurchase(buildPurchase());

  expect(listener).toHaveBeenCalledWith(EXPECTED_PURCHASE);
});

test('finishes the transaction behind a restored purchase', async () => {
  stubStorePurchases([buildPurchase()]);
  const billing = createBillingService();
  const [purchase] = await billing.restore();

  await billing.finishPurchase(purchase!);

  expect(store.finishTransaction).toHaveBeenCalledWith({ purchase: buildPurchase(), isConsumable: false });
});
