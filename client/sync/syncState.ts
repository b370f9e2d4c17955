import { ApiError, NETWORK_FAILURE, type ApiFailure } from '@/api/errors';

import { isRejected, listPrerequisites } from './operationQueue';
import type { Outbox, OutboxState } from './types';

/**
 * - `waiting`: offline, or retrying after `failure`. It completes by itself.
 * - `rejected`: refused for `failure`. The local copy stays until the user edits, retries or deletes it.
 * - `conflict`: changed from another phone. A notice tells the user, so screens need not.
 */
export type SyncState =
  | { status: 'synced' | 'syncing'; failure: null }
  | { status: 'waiting' | 'conflict'; failure: ApiFailure }
  | { status: 'rejected'; failure: ApiFailure; rejectedRecordId: string };

export type SyncSnapshot = Pick<OutboxState, 'operations' | 'notices' | 'isOnline'>;

const SYNCED: SyncState = { status: 'synced', failure: null };

/** Returns why requests do not reach the server, if that is the case. */
export function getNetworkFailure({ operations, isOnline }: SyncSnapshot): ApiFailure | null {
  const isReachable = isOnline && !operations.some(({ failure }) => failure?.code === 'network_error');
  return isReachable ? null : NETWORK_FAILURE;
}

/** A quote held back by its client has the client's failure, and the client's id as `rejectedRecordId`. */
export function getSyncState(snapshot: SyncSnapshot, recordId: string): SyncState {
  const { operations, notices } = snapshot;
  const relatedOperations = operations
    .filter((operation) => operation.recordId === recordId)
    .flatMap((operation) => [...listPrerequisites(operations, operation), operation]);
  if (relatedOperations.length === 0) {
    const notice = notices.find((candidate) => candidate.recordId === recordId);
    return notice ? { status: 'conflict', failure: notice.failure } : SYNCED;
  }
  const rejectedOperation = relatedOperations.find(isRejected);
  if (rejectedOperation?.failure) {
    return { status: 'rejected', failure: rejectedOperation.failure, rejectedRecordId: rejectedOperation.recordId };
  }
  const failure = getNetworkFailure(snapshot) ?? relatedOperations.find((operation) => operation.failure)?.failure;
  return failure ? { status: 'waiting', failure } : { status: 'syncing', failure: null };
}

/** Resolves when the record is no longer `syncing`, which is at once when offline, or after `timeoutMs`. */
export function waitForSync(outbox: Outbox, recordId: string, timeoutMs?: number): Promise<SyncState> {
  const readSyncState = () => getSyncState(outbox.store.getState(), recordId);
  outbox.resetBackoff();

  return new Promise((resolve) => {
    const timer = timeoutMs === undefined ? undefined : setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = outbox.store.subscribe(checkSyncState);
    checkSyncState();

    function checkSyncState() {
      if (readSyncState().status !== 'syncing') {
        stopWaiting();
      }
    }

    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve(readSyncState());
    }
  });
}

/** Resolves once the server has every change of the record, and rejects with an `ApiError` when one cannot be sent. */
export async function requireSync(outbox: Outbox, recordId: string): Promise<void> {
  const { failure } = await waitForSync(outbox, recordId);
  if (failure) {
    throw new ApiError(failure);
  }
}
