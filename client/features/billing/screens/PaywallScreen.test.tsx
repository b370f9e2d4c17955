import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, setUpAccount } from '@test/account';
import { pressButton, selectOption } from '@test/interactions';
import { renderScreen } from '@test/render';

const PURCHASE_REQUEST = /^POST \/entitlement\/purchases/;
const STORED_PURCHASE = { store: 'apple', transactionId: '2000000001', purchaseToken: null } as const;

async function renderPaywall() {
  const testContext = await setUpAccount({ entitlement: { state: 'expired', trialDaysLeft: 0 } });
  await renderScreen(testContext.services, 'Paywall');
  return { ...testContext, billing: testContext.services.billing };
}

const findSuccessTitle = () => screen.findByText('Bienvenue dans Aussitôt Pro');

test('the yearly plan is selected first, at the store’s price', async () => {
  await renderPaywall();

  expect(await screen.findByRole('button', { name: 'S’abonner · 199,99 € par an' })).toBeOnTheScreen();
});

test('the selected plan is bought, activated and finished', async () => {
  const { billing, backend } = await renderPaywall();
  await selectOption(/Mensuel/);

  await pressButton(/S’abonner/);

  await findSuccessTitle();
  expect(backend.entitlement.plan).toBe('monthly');
  expect(billing.finishPurchase).toHaveBeenCalledTimes(1);
});

test('unavailable plans can be loaded again', async () => {
  const { services } = await setUpAccount();
  services.billing.getPlans.mockRejectedValueOnce(new Error('Store unreachable'));
  await renderScreen(services, 'Paywall');
  await screen.findByText('Formules indisponibles');

  await pressButton(/Réessayer/);

  expect(await screen.findByRole('radio', { name: /Annuel/ })).toBeChecked();
});

test('a cancelled purchase says that nothing was charged', async () => {
  const { billing } = await renderPaywall();
  billing.purchase.mockResolvedValue({ status: 'cancelled' });

  await pressButton(/S’abonner/);

  expect(await screen.findByText('Aucun montant n’a été débité.')).toBeOnTheScreen();
});

test('a store failure is shown', async () => {
  const { billing } = await renderPaywall();
  billing.purchase.mockRejectedValue(new Error('Payment declined'));

  await pressButton(/S’abonner/);

  expect(await screen.findByText('L’achat n’a pas abouti')).toBeOnTheScreen();
});

test('a pending payment succeeds when the store delivers it', async () => {
  const { billing } = await renderPaywall();
  billing.purchase.mockResolvedValue({ status: 'pending' });
  await pressButton(/S’abonner/);
  await screen.findByText('Paiement en attente');

  await act(() => billing.emitPurchase('yearly'));

  expect(await findSuccessTitle()).toBeOnTheScreen();
});

test('a purchase that the server refuses is not finished', async () => {
  const { billing, stubRequests } = await renderPaywall();
  stubRequests(PURCHASE_REQUEST, () => createErrorResponse(422, 'invalid_purchase'));

  await pressButton(/S’abonner/);

  await screen.findByText('Abonnement non activé');
  expect(billing.finishPurchase).not.toHaveBeenCalled();
});

test('a server outage delays the activation without a second payment', async () => {
  const { billing, stubRequests } = await renderPaywall();
  const removeStub = stubRequests(PURCHASE_REQUEST, () => createErrorResponse(503, 'service_unavailable'));
  await pressButton(/S’abonner/);
  await screen.findByText('Paiement reçu');

  removeStub();

  await findSuccessTitle();
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test('a purchase left unfinished is activated at the next launch', async () => {
  const { services, backend } = await setUpAccount();
  const purchase = services.billing.emitPurchase('yearly');

  await renderScreen(services, 'Tabs');

  await waitFor(() => expect(services.billing.finishPurchase).toHaveBeenCalledWith(purchase));
  expect(backend.entitlement.state).toBe('active');
});

test('a restored subscription is activated', async () => {
  const { billing } = await renderPaywall();
  billing.restore.mockResolvedValue([STORED_PURCHASE]);

  await pressButton('Restaurer mes achats');

  expect(await findSuccessTitle()).toBeOnTheScreen();
});

test('an ended subscription leaves nothing to restore', async () => {
  const { billing, stubRequests } = await renderPaywall();
  billing.restore.mockResolvedValue([STORED_PURCHASE]);
  stubRequests(PURCHASE_REQUEST, () => createErrorResponse(422, 'purchase_inactive'));

  await pressButton('Restaurer mes achats');

  expect(await screen.findByText(/Aucun abonnement en cours/)).toBeOnTheScreen();
});
