import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage, Unsubscribe } from '@/services';

import { PERSISTED_KEY_ROOTS } from './queryKeys';

/** Increment when a response changes shape: entries of another version are discarded. */
const CACHE_VERSION = '1';
const KEY_PREFIX = 'query';
const MAX_AGE_MS = 90 * 24 * 60 * 60 * 1000;
// Android cannot read a value over about 2 MB, and an accented character takes two bytes.
const MAX_VALUE_LENGTH = 900_000;

function isPersistedKey(queryKey: QueryKey): boolean {
  const hasSearch = queryKey.some((part) => typeof part === 'object' && part && 'search' in part && part.search);
  return PERSISTED_KEY_ROOTS.includes(String(queryKey[0])) && !hasSearch;
}

/** Stores each query under its own key, so that a change rewrites one small value. */
export function createQueryPersistence(queryClient: QueryClient, storage: KeyValueStorage) {
  const readEntry = async (key: string): Promise<[string, string]> => [key, (await storage.getItem(key)) ?? ''];

  function writeEntry(key: string, value: string): Promise<void> {
    if (value.length <= MAX_VALUE_LENGTH) {
      return storage.setItem(key, value);
    }
    console.warn(`Query key=${key} is not stored: length=${value.length} exceeds ${MAX_VALUE_LENGTH}`);
    return storage.removeItem(key);
  }

  const persister = experimental_createQueryPersister({
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
    prefix: KEY_PREFIX,
    storage: {
      ...storage,
      setItem: writeEntry,
      async entries() {
        const keys = await storage.getAllKeys();
        return Promise.all(keys.filter((key) => key.startsWith(KEY_PREFIX)).map(readEntry));
      },
    },
  });

  return {
    async restoreQueries(): Promise<void> {
      await persister.restoreQueries(queryClient);
      await queryClient.invalidateQueries();
    },

    persistChanges(): Unsubscribe {
      return queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success' && isPersistedKey(event.query.queryKey)) {
          // The server has this data, so a failed write only costs a later fetch.
          persister.persistQuery(event.query).catch((error) => console.warn('Query cache write failed', error));
        }
      });
    },
  };
}
