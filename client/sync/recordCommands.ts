import { ApiError } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';
import type { Client, LibraryItem } from '@/api/types';
import { normalizeSearchText } from '@/lib/text';

import { enqueueChange } from './changes';
import { mergeClients, mergeLibraryItems } from './localCopies';
import { isRejected } from './operationQueue';
import { listCachedQuoteRows } from './queryCache';
import { waitForSync } from './syncState';
import type { Change, Outbox } from './types';

/** On a slow network a form closes after this delay, and the record syncs in the background. */
const FORM_WAIT_TIMEOUT_MS = 2000;
/** Longer than the toast that offers to undo. */
const UNDO_DELAY_MS = 10_000;

const CLIENT_DEFAULTS = {
  kind: 'person',
  email: null,
  phone: null,
  address: '',
  siren: null,
  vatNumber: null,
} as const;

type ClientInput = Pick<Client, 'name'> & Partial<Omit<Client, 'id' | 'createdAt'>>;
export type LibraryItemInput = Omit<LibraryItem, 'id' | 'usageCount'>;

/** When the server refuses `change` at once, the form still holds the input: the record returns to its former state. */
async function submitFormChange(outbox: Outbox, change: Change): Promise<void> {
  const { store } = outbox;
  const previousOperations = store.getState().operations;
  enqueueChange(outbox, change);
  const queuedIds = new Set(store.getState().operations.map(({ id }) => id));
  const replacedOperations = previousOperations.filter(({ id }) => !queuedIds.has(id));

  const { status, failure } = await waitForSync(outbox, change.recordId, FORM_WAIT_TIMEOUT_MS);
  if (status === 'rejected') {
    store.setState(({ operations }) => ({
      operations: [...operations.filter(({ recordId }) => recordId !== change.recordId), ...replacedOperations],
    }));
    throw new ApiError(failure);
  }
}

/** The record returns to the server's version, or disappears if the server never had it. */
export function discardRejectedChange({ store }: Outbox, recordId: string): void {
  store.setState(({ operations }) => ({
    operations: operations.filter((operation) => operation.recordId !== recordId || !isRejected(operation)),
  }));
}

/** Items with equal keys price the same work. */
export function getLibraryItemKey({ label, unit }: Pick<LibraryItem, 'label' | 'unit'>): string {
  return `${unit} ${normalizeSearchText(label)}`;
}

export function createClientCommands(outbox: Outbox) {
  const { store, services, queryClient } = outbox;

  /** Omitted fields keep their value. Rejects with an `ApiError` when the server refuses the client at once. */
  async function saveClient(input: ClientInput, clientId = services.generateId()): Promise<Client> {
    const serverClients = queryClient.getQueryData<Client[]>(queryKeys.clients) ?? [];
    const currentClient = mergeClients(serverClients, store.getState().operations).find(({ id }) => id === clientId);
    const createdAt = new Date().toISOString();
    const record = { ...CLIENT_DEFAULTS, createdAt, ...currentClient, ...input, id: clientId };
    const isNew = !serverClients.some(({ id }) => id === clientId);
    await submitFormChange(outbox, { type: 'saveClient', recordId: clientId, record, isNew });
    return record;
  }

  function isClientInUse(clientId: string): boolean {
    return (
      store.getState().operations.some((queued) => queued.type === 'sendQuote' && queued.clientId === clientId) ||
      listCachedQuoteRows(queryClient).some((row) => row.clientId === clientId && row.status !== 'draft')
    );
  }

  /** Throws `client_in_use` when the phone knows of an issued quote. A later refusal by the server becomes a notice. */
  function deleteClient(clientId: string): void {
    if (isClientInUse(clientId)) {
      throw new ApiError({ status: 409, code: 'client_in_use', fieldErrors: [] });
    }
    enqueueChange(outbox, { type: 'deleteClient', recordId: clientId });
  }

  return { saveClient, isClientInUse, deleteClient };
}

export function createLibraryCommands(outbox: Outbox) {
  const { store, services, queryClient } = outbox;
  const listServerItems = () => queryClient.getQueryData<LibraryItem[]>(queryKeys.libraryItems) ?? [];
  const listItems = () => mergeLibraryItems(listServerItems(), store.getState().operations);
  const findItem = (itemId: string) => listItems().find(({ id }) => id === itemId);

  function createItemChange({ label, unit, unitPriceHT, vatRate, kind }: LibraryItemInput, id: string): Change {
    const serverItem = listServerItems().find((item) => item.id === id);
    const record = { id, label, unit, unitPriceHT, vatRate, kind, usageCount: serverItem?.usageCount ?? 0 };
    return { type: 'saveLibraryItem', recordId: id, record, isNew: !serverItem };
  }

  /** Resolves with the item's id. Rejects with an `ApiError` when the server refuses the item at once. */
  async function saveLibraryItem(input: LibraryItemInput, itemId = services.generateId()): Promise<string> {
    await submitFormChange(outbox, createItemChange(input, itemId));
    return itemId;
  }

  /** Updates the item that has the line's label and unit, or creates one. Returns its id. */
  function saveLineToLibrary(line: LibraryItemInput): string {
    const lineKey = getLibraryItemKey(line);
    const matchingItem = listItems().find((item) => getLibraryItemKey(item) === lineKey);
    const itemId = matchingItem?.id ?? services.generateId();
    enqueueChange(outbox, createItemChange(line, itemId));
    return itemId;
  }

  /** Returns the function that undoes the deletion. The request is deferred so that an undo keeps `usageCount`. */
  function deleteLibraryItem(itemId: string): () => void {
    const item = findItem(itemId);
    enqueueChange(outbox, { type: 'deleteLibraryItem', recordId: itemId, notBefore: Date.now() + UNDO_DELAY_MS });
    return () => item && enqueueChange(outbox, createItemChange(item, itemId));
  }

  return { saveLibraryItem, saveLineToLibrary, deleteLibraryItem };
}
