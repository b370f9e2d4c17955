import { onlineManager, type UseQueryResult } from '@tanstack/react-query';

/** `status` selects what a screen draws. It is `ready` whenever there is data, even after a failed refetch. */
export type DataResult<Data> = { error: Error | null; refetch(): Promise<void> } & (
  { status: 'ready'; data: Data } | { status: 'loading' | 'offline' | 'error'; data: undefined }
);

type QueryState = Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch(): Promise<unknown> };

export function toDataResult<Data>(query: QueryState, data: Data | undefined): DataResult<Data> {
  const { error, isPaused } = query;

  async function refetchWhenOnline() {
    // Offline, the promise of a refetch stays pending, and a pull to refresh would spin until the network returns.
    if (onlineManager.isOnline()) {
      await query.refetch();
    }
  }

  if (data !== undefined) {
    return { status: 'ready', data, error, refetch: refetchWhenOnline };
  }
  const onlineStatus = error ? 'error' : 'loading';
  return { status: isPaused ? 'offline' : onlineStatus, data: undefined, error, refetch: refetchWhenOnline };
}
