import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getQuoteQuery } from '@/api/queries';
import type { Quote } from '@/api/types';
import { useApi } from '@/session';

const POLL_INTERVAL_MS = 3000;

/** Refetches the quote while one of its messages is pending, because no push reports the outcome of a delivery. */
export function useDeliveryPolling({ id, deliveries }: Quote): void {
  const isPolling = useIsFocused() && deliveries.some(({ state }) => state === 'pending');

  useQuery({ ...getQuoteQuery(useApi(), id), enabled: isPolling, refetchInterval: POLL_INTERVAL_MS });
}
