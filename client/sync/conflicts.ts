import { isRetryable, type ApiFailure } from '@/api/errors';

import { createOperation, findLastOperation } from './operationQueue';
import type { Notice, Operation, PersistedOutbox } from './types';

/** A conflict is a refusal that no edit on this phone can fix. */
export function isConflict(operation: Operation, failure: ApiFailure): boolean {
  switch (operation.type) {
    case 'saveClient':
    case 'saveLibraryItem':
      return false;
    case 'saveDraft':
    case 'sendQuote':
      return !isRetryable(failure) && (failure.status === 409 || failure.code === 'not_found');
    case 'deleteClient':
    case 'deleteLibraryItem':
    case 'deleteDraft':
      return !isRetryable(failure);
  }
}

/** Drops every operation of the record, moves unsynced edits of a draft to a new draft, and adds a notice. */
export function resolveConflict(
  { operations, dictations, notices }: PersistedOutbox,
  { id, recordId }: Operation,
  failure: ApiFailure,
  generateId: () => string,
): PersistedOutbox {
  const droppedOperations = operations.filter((operation) => operation.recordId === recordId);
  const lastOperation = droppedOperations.at(-1);
  // The user cancelled the operation while its request was in flight.
  if (!lastOperation || !droppedOperations.some((operation) => operation.id === id)) {
    return { operations, dictations, notices };
  }
  const lastEdit = findLastOperation(operations, recordId, 'saveDraft', 'deleteDraft');
  const copy =
    lastEdit?.type === 'saveDraft'
      ? createOperation(generateId(), { ...lastEdit, recordId: generateId(), revision: null })
      : null;
  const notice: Notice = { id, operationType: lastOperation.type, recordId, failure, copyId: copy?.recordId ?? null };

  return {
    operations: operations.filter((operation) => operation.recordId !== recordId).concat(copy ?? []),
    dictations: dictations.map((dictation) =>
      copy && dictation.quoteId === recordId ? { ...dictation, quoteId: copy.recordId } : dictation,
    ),
    notices: [...notices, notice],
  };
}
