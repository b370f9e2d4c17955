import { matchQuery, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { isRetryable, type ApiFailure } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';
import type { Entitlement } from '@/api/types';
import type { KeyValueStorage, Unsubscribe } from '@/services';

import { listRunnableOperations } from './operationQueue';
import { createOutboxStorage } from './outboxStorage';
import { listRunnableDictations, runDictation } from './runDictation';
import { runOperation } from './runOperation';
import { createTaskRunner } from './taskRunner';
import type { Outbox, OutboxContext, OutboxState, PersistedOutbox } from './types';

// Dictations run beside the operations and each other, so that a long upload delays nothing.
const DICTATION_CONCURRENCY = 2;

function selectPersistedState({ operations, dictations, notices }: PersistedOutbox): PersistedOutbox {
  return { operations, dictations, notices };
}

function isPaymentRequired(failure: ApiFailure | null): boolean {
  return failure?.code === 'subscription_required';
}

function countPaymentFailures({ operations, dictations }: PersistedOutbox): number {
  return [...operations, ...dictations].filter(({ failure }) => isPaymentRequired(failure)).length;
}

/** Restores the outbox from `storage`. Nothing is sent or written outside `startSync` and `stopSync`. */
export async function openOutbox(
  { services, api, queryClient }: Pick<OutboxContext, 'services' | 'api' | 'queryClient'>,
  storage: KeyValueStorage,
): Promise<Outbox> {
  const outboxStorage = createOutboxStorage(storage, services.generateId);
  let storedState = await outboxStorage.readOutbox();
  let lastWrite = Promise.resolve();
  let subscriptions: Unsubscribe[] = [];
  let isStarted = false;

  const store = createStore<OutboxState>(() => ({
    ...storedState,
    // A dictation that is still recording was interrupted when the app was killed.
    dictations: storedState.dictations.map((dictation) =>
      dictation.stage === 'recording' ? { ...dictation, stage: 'queued' } : dictation,
    ),
    isOnline: false,
    failedWriteCount: 0,
    blankDrafts: {},
    dictatedQuoteIds: {},
  }));
  const context: OutboxContext = { store, services, api, queryClient, flushStorage };
  const canSend = () => isStarted && store.getState().isOnline;
  const runners = [
    createTaskRunner({
      concurrency: 1,
      listTasks: () => (canSend() ? listRunnableOperations(store.getState().operations) : []),
      runTask: (operation) => runOperation(context, operation),
    }),
    createTaskRunner({
      concurrency: DICTATION_CONCURRENCY,
      listTasks: () => (canSend() ? listRunnableDictations(store.getState()) : []),
      runTask: (dictation) => runDictation(context, dictation),
    }),
  ];
  const scheduleTasks = () => runners.forEach((runner) => runner.scheduleTasks());

  async function writeLatestState() {
    const state = selectPersistedState(store.getState());
    if (shallow(state, storedState)) {
      return;
    }
    try {
      await outboxStorage.writeOutbox(state);
      storedState = state;
      store.setState({ failedWriteCount: 0 });
    } catch (error) {
      // Sending goes on: the server is then the only place where the work is safe.
      console.warn('Outbox write failed', error);
      store.setState(({ failedWriteCount }) => ({ failedWriteCount: failedWriteCount + 1 }));
    }
  }

  function flushStorage(): Promise<void> {
    if (isStarted) {
      lastWrite = lastWrite.then(writeLatestState);
    }
    return lastWrite;
  }

  function retryFailures(shouldRetry: (failure: ApiFailure) => boolean) {
    const clearFailure = <Entry extends { failure: ApiFailure | null }>(entry: Entry): Entry =>
      entry.failure && shouldRetry(entry.failure) ? { ...entry, failure: null } : entry;

    runners.forEach((runner) => runner.clearRetryDelays());
    store.setState(({ operations, dictations }) => ({
      operations: operations.map(clearFailure),
      dictations: dictations.map(clearFailure),
    }));
  }

  const resetBackoff = () => retryFailures(isRetryable);

  function handleStateChange(state: OutboxState, previousState: OutboxState) {
    if (!shallow(selectPersistedState(state), selectPersistedState(previousState))) {
      void flushStorage();
    }
    if (countPaymentFailures(state) > countPaymentFailures(previousState)) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.entitlement });
    }
    scheduleTasks();
  }

  function handleConnectivityChange(isOnline: boolean) {
    resetBackoff();
    store.setState({ isOnline });
  }

  function resumeAfterPurchase(event: QueryCacheNotifyEvent) {
    const isEntitlementUpdate =
      event.type === 'updated' &&
      event.action.type === 'success' &&
      matchQuery({ queryKey: queryKeys.entitlement }, event.query);
    if (isEntitlementUpdate && queryClient.getQueryData<Entitlement>(queryKeys.entitlement)?.state === 'active') {
      retryFailures(isPaymentRequired);
    }
  }

  return {
    ...context,
    resetBackoff,
    startSync() {
      isStarted = true;
      subscriptions = [
        store.subscribe(handleStateChange),
        queryClient.getQueryCache().subscribe(resumeAfterPurchase),
        services.appState.subscribe(resetBackoff),
        services.connectivity.subscribe(handleConnectivityChange),
      ];
    },
    async stopSync() {
      isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      scheduleTasks();
      await lastWrite;
    },
  };
}
