import { QueryClient } from '@tanstack/react-query';

import { isApiFailure, isRetryable } from './errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A record that no screen shows must still open offline.
        gcTime: Infinity,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isApiFailure(error) && isRetryable(error),
      },
      // Offline, a mutation fails at once. Work that can wait for the network goes through the outbox.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
