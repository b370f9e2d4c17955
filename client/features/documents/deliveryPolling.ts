import type { Schemas } from '@/api/types';

export const PENDING_POLL_INTERVAL_MS = 2000;
const FAILED_POLL_INTERVAL_MS = 15_000;

/**
 * Returns the `refetchInterval` of a document, because no push reports the outcome of a delivery.
 * The server keeps retrying a failed delivery, so the latest one can still succeed.
 */
export function getDeliveryPollInterval(deliveries: Pick<Schemas['DeliveryRead'], 'state'>[]): number | false {
  if (deliveries.some(({ state }) => state === 'pending')) {
    return PENDING_POLL_INTERVAL_MS;
  }
  return deliveries[0]?.state === 'failed' && FAILED_POLL_INTERVAL_MS;
}
