import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getQuoteQuery } from '@/api/queries';
import type { Quote } from '@/api/types';
import { getDeliveryPollInterval } from '@/features/documents/deliveryPolling';
import { useApi } from '@/session';

/** Refetches the quote while its screen is focused and the outcome of a message can change. */
export function useDeliveryPolling({ id, deliveries }: Quote): void {
  const refetchInterval = getDeliveryPollInterval(deliveries);
  const isPolling = useIsFocused() && refetchInterval !== false;

  useQuery({ ...getQuoteQuery(useApi(), id), enabled: isPolling, refetchInterval });
}
