import { unwrapOptionalResponse, unwrapResponse, type ApiClient } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';

import { cacheListRecord, cacheQuote } from './queryCache';
import type { Operation, OperationOfType, OutboxContext } from './types';

/** The server binds a key to one method and path, and a save can use both POST and PATCH. */
function getCreateParams(operation: Operation) {
  return { header: { 'Idempotency-Key': `${operation.id}:create` } };
}

function getRecordParams(operation: Operation) {
  return { path: { id: operation.recordId }, header: { 'Idempotency-Key': operation.id } };
}

/** The last write wins, even over a deletion from another phone. */
async function upsertRecord<Item>(isNew: boolean, create: () => Promise<Item>, update: () => Promise<Item>) {
  try {
    return await (isNew ? create() : update());
  } catch (error) {
    if (hasErrorCode(error, 'duplicate_id', 'not_found')) {
      return isNew ? update() : create();
    }
    throw error;
  }
}

function saveClient(api: ApiClient, operation: OperationOfType<'saveClient'>) {
  const { createdAt, ...body } = operation.record;
  return upsertRecord(
    operation.isNew,
    () => unwrapResponse(api.POST('/clients', { params: getCreateParams(operation), body })),
    () => unwrapResponse(api.PATCH('/clients/{id}', { params: getRecordParams(operation), body })),
  );
}

function saveLibraryItem(api: ApiClient, operation: OperationOfType<'saveLibraryItem'>) {
  const { usageCount, ...body } = operation.record;
  return upsertRecord(
    operation.isNew,
    () => unwrapResponse(api.POST('/library-items', { params: getCreateParams(operation), body })),
    () => unwrapResponse(api.PATCH('/library-items/{id}', { params: getRecordParams(operation), body })),
  );
}

function saveDraft(api: ApiClient, operation: OperationOfType<'saveDraft'>) {
  const { draft, recordId: id, revision } = operation;
  return unwrapResponse(
    revision === null
      ? api.POST('/quotes', { params: getCreateParams(operation), body: { ...draft, id } })
      : api.PATCH('/quotes/{id}', { params: getRecordParams(operation), body: { ...draft, revision } }),
  );
}

function sendQuote(api: ApiClient, operation: OperationOfType<'sendQuote'>) {
  const { channel, recordId, revision } = operation;
  if (revision === null) {
    throw new Error(`quoteId=${recordId} is sent before it is created`);
  }
  const params = getRecordParams(operation);
  return unwrapResponse(api.POST('/quotes/{id}/send', { params, body: { channel, revision } }));
}

/** Sends `operation` and caches the response. For a saved draft, it resolves with the new revision. */
export async function sendOperation(
  { api, queryClient }: OutboxContext,
  operation: Operation,
): Promise<number | undefined> {
  const { recordId } = operation;
  const params = getRecordParams(operation);
  switch (operation.type) {
    case 'saveClient':
      await cacheListRecord(queryClient, queryKeys.clients, recordId, await saveClient(api, operation));
      return;
    case 'deleteClient':
      await unwrapOptionalResponse(api.DELETE('/clients/{id}', { params }));
      await cacheListRecord(queryClient, queryKeys.clients, recordId, null);
      return;
    case 'saveLibraryItem':
      await cacheListRecord(queryClient, queryKeys.libraryItems, recordId, await saveLibraryItem(api, operation));
      return;
    case 'deleteLibraryItem':
      await unwrapOptionalResponse(api.DELETE('/library-items/{id}', { params }));
      await cacheListRecord(queryClient, queryKeys.libraryItems, recordId, null);
      return;
    case 'saveDraft': {
      const quote = await saveDraft(api, operation);
      await cacheQuote(queryClient, recordId, quote);
      return quote.revision;
    }
    case 'deleteDraft': {
      const query = { revision: operation.revision };
      await unwrapOptionalResponse(api.DELETE('/quotes/{id}', { params: { ...params, query } }));
      await cacheQuote(queryClient, recordId, null);
      return;
    }
    case 'sendQuote':
      await cacheQuote(queryClient, recordId, await sendQuote(api, operation));
      return;
  }
}
