import type { ApiFailure } from '@/api/errors';
import { useAccount } from '@/session';

import { useOutboxState } from './hooks';
import { findLastOperation, isRejected } from './operationQueue';
import { discardRejectedChange } from './recordCommands';

interface RejectedSave {
  failure: ApiFailure;
  /** The server has no version of the record, so `discardChange` removes it. */
  isNew: boolean;
  discardChange(): void;
}

/** Returns the save of a client or a library item that the server refused, if there is one. */
export function useRejectedSave(recordId = ''): RejectedSave | null {
  const { outbox } = useAccount();
  const operation = useOutboxState(({ operations }) =>
    findLastOperation(operations, recordId, 'saveClient', 'saveLibraryItem'),
  );
  if (!operation?.failure || !isRejected(operation)) {
    return null;
  }
  const { failure, isNew } = operation;
  return { failure, isNew, discardChange: () => discardRejectedChange(outbox, recordId) };
}
