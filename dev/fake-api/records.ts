import type { Client, Schemas } from '@/api/types';

import { generateId, getRecord, insertRecord, saveRecord } from './account';
import { HttpError } from './httpError';
import type { Routes } from './routes';

export function createClient(fields: Schemas['ClientCreate']): Client {
  return {
    id: generateId(),
    createdAt: new Date().toISOString(),
    kind: 'person',
    email: null,
    phone: null,
    address: '',
    siren: null,
    vatNumber: null,
    ...fields,
  };
}

export const recordRoutes: Routes = {
  '/clients': {
    get: ({ account }) => [...account.clients.values()],
    post: ({ account, body }) => insertRecord(account.clients, createClient(body)),
  },
  '/clients/{id}': {
    patch: ({ account, path, body }) =>
      saveRecord(account.clients, { ...getRecord(account.clients, path.id), ...body }),
    delete({ account, path }) {
      if ([...account.quotes.values()].some(({ clientId, status }) => clientId === path.id && status !== 'draft')) {
        throw new HttpError(409, 'client_in_use');
      }
      account.clients.delete(path.id);
    },
  },
  '/library-items': {
    get: ({ account }) => [...account.libraryItems.values()],
    post: ({ account, body }) =>
      insertRecord(account.libraryItems, { id: generateId(), kind: 'labour', usageCount: 0, ...body }),
  },
  '/library-items/{id}': {
    patch: ({ account, path, body }) =>
      saveRecord(account.libraryItems, { ...getRecord(account.libraryItems, path.id), ...body }),
    delete: ({ account, path }) => void account.libraryItems.delete(path.id),
  },
};
