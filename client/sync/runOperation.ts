import { toApiFailure, type ApiFailure } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';
import type { QuoteSummary } from '@/api/types';

import { isConflict, resolveConflict } from './conflicts';
import { getDraftCountChange, mergeQuoteSummary } from './localCopies';
import { completeOperation, markAttempted, markFailed } from './operationQueue';
import { sendOperation } from './operationRequests';
import { invalidateQuotes, updateCachedData } from './queryCache';
import type { TaskOutcome } from './taskRunner';
import type { Operation, OutboxContext } from './types';

async function updateDependentQueries({ queryClient }: OutboxContext, operation: Operation) {
  const changesDraftCount = getDraftCountChange(operation) !== 0;
  if (changesDraftCount) {
    await updateCachedData<QuoteSummary>(
      queryClient,
      queryKeys.quoteSummary,
      (summary) => summary && mergeQuoteSummary(summary, [operation]),
    );
  }
  if (operation.isAttempted || operation.type === 'sendQuote') {
    // A replay returns the first response, which may be out of date. A send changes usage counts and the numbering.
    for (const queryKey of [queryKeys.quotes, queryKeys.clients, queryKeys.libraryItems, queryKeys.company]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  } else if (changesDraftCount || operation.type === 'deleteClient') {
    invalidateQuotes(queryClient);
  }
}

function recordFailure({ store, services, queryClient }: OutboxContext, operation: Operation, failure: ApiFailure) {
  if (isConflict(operation, failure)) {
    store.setState((state) => resolveConflict(state, operation, failure, services.generateId));
    invalidateQuotes(queryClient);
  } else {
    store.setState(({ operations }) => ({ operations: markFailed(operations, operation.id, failure) }));
  }
}

export async function runOperation(context: OutboxContext, operation: Operation): Promise<TaskOutcome> {
  const { store } = context;
  // Stored before the request leaves: after a crash, no edit may replace an operation that the server has applied.
  store.setState(({ operations }) => ({ operations: markAttempted(operations, operation.id) }));
  await context.flushStorage();
  try {
    const revision = await sendOperation(context, operation);
    await updateDependentQueries(context, operation);
    store.setState(({ operations }) => ({ operations: completeOperation(operations, operation, revision) }));
    return 'finished';
  } catch (error) {
    recordFailure(context, operation, toApiFailure(error));
    return 'failed';
  }
}
