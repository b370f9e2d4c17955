// The rules of the queue, as pure functions.

import { isRetryable, type ApiFailure } from '@/api/errors';

import type { Change, Operation, OperationOfType } from './types';

export function createOperation(id: string, change: Change): Operation {
  return { ...change, id, isAttempted: false, failure: null };
}

export function isRejected({ failure }: { failure: ApiFailure | null }): boolean {
  return failure !== null && !isRetryable(failure);
}

export function findLastOperation<Type extends Operation['type']>(
  operations: Operation[],
  recordId: string,
  ...types: Type[]
): OperationOfType<Type> | undefined {
  return operations.findLast(
    (operation): operation is OperationOfType<Type> =>
      operation.recordId === recordId && types.some((type) => type === operation.type),
  );
}

function isSupersededBy(earlier: Operation, later: Operation): boolean {
  const isUnapplied = !earlier.isAttempted || isRejected(earlier);
  const isRequiredBySend = later.type === 'sendQuote' && earlier.type !== 'sendQuote';
  return earlier.recordId === later.recordId && isUnapplied && !isRequiredBySend;
}

function removeSupersededOperations(operations: Operation[]): Operation[] {
  return operations.filter(
    (operation, index) => !operations.slice(index + 1).some((later) => isSupersededBy(operation, later)),
  );
}

export function appendOperation(operations: Operation[], operation: Operation): Operation[] {
  return removeSupersededOperations([...operations, operation]);
}

export function markAttempted(operations: Operation[], operationId: string): Operation[] {
  return operations.map((queued) => (queued.id === operationId ? { ...queued, isAttempted: true } : queued));
}

/** A rejected operation stays, with its reason, unless the record was edited while its request was in flight. */
export function markFailed(operations: Operation[], operationId: string, failure: ApiFailure): Operation[] {
  return removeSupersededOperations(
    operations.map((queued) => (queued.id === operationId ? { ...queued, failure } : queued)),
  );
}

/** Removes `completed`, and bases the later operations of its record on the server's response. */
export function completeOperation(operations: Operation[], completed: Operation, revision?: number): Operation[] {
  function rebaseOperation(operation: Operation): Operation {
    if ('isNew' in operation) {
      return { ...operation, isNew: !('record' in completed) };
    }
    return 'revision' in operation && revision !== undefined ? { ...operation, revision } : operation;
  }

  return operations
    .filter(({ id }) => id !== completed.id)
    .map((operation) => (operation.recordId === completed.recordId ? rebaseOperation(operation) : operation));
}

function dependsOn(operation: Operation, other: Operation): boolean {
  if (operation.type === 'saveDraft' && other.type === 'saveClient') {
    return other.isNew && other.recordId === operation.draft.clientId;
  }
  if (operation.type === 'saveDraft' && other.type === 'saveLibraryItem') {
    // A line has its own label and price, so a rejected item does not hold the draft back.
    const isUsed = operation.draft.lines.some((line) => line.libraryItemId === other.recordId);
    return other.isNew && isUsed && !isRejected(other);
  }
  // The message must go to the phone number or e-mail address that the user last entered.
  return operation.type === 'sendQuote' && other.type === 'saveClient' && other.recordId === operation.clientId;
}

/** Lists the operations that must complete before `operation` is sent. */
export function listPrerequisites(operations: Operation[], operation: Operation): Operation[] {
  const operationIndex = operations.indexOf(operation);
  return operations.filter((other, index) =>
    other.recordId === operation.recordId ? index < operationIndex : dependsOn(operation, other),
  );
}

export function listRunnableOperations(operations: Operation[]): Operation[] {
  return operations.filter(
    (operation) => !isRejected(operation) && listPrerequisites(operations, operation).length === 0,
  );
}
