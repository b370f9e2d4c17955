import { getDeliveryPollInterval } from './deliveryPolling';

test('polling continues while the latest delivery is failed', () => {
  expect(getDeliveryPollInterval([{ state: 'failed' }])).toBeGreaterThan(0);
});

test('polling stops once a later delivery has succeeded', () => {
  expect(getDeliveryPollInterval([{ state: 'sent' }, { state: 'failed' }])).toBe(false);
});
