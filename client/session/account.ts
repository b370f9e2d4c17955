import type { QueryClient } from '@tanstack/react-query';

import { createApiClient, type ApiClient } from '@/api/client';
import type { ApiErrorCode } from '@/api/errors';
import { createQueryClient } from '@/api/queryClient';
import { createQueryPersistence } from '@/api/queryPersistence';
import type { Services, Unsubscribe } from '@/services';
import { openOutbox } from '@/sync/outbox';
import type { Outbox } from '@/sync/types';

import { createAccountStorage, hasAccountData } from './accountStorage';

/** Everything that belongs to the signed-in user. Nothing in it is shared with another account. */
export interface Account {
  userId: string;
  sessionToken: string;
  api: ApiClient;
  queryClient: QueryClient;
  outbox: Outbox;
  startSync(): void;
  stopSync(): Promise<void>;
  deleteLocalData(): Promise<void>;
}

/** Reads the JWT's subject without verifying it: it only selects the local data to open. */
function readUserId(sessionToken: string): string {
  const payload = (sessionToken.split('.')[1] ?? '').replaceAll('-', '+').replaceAll('_', '/');
  const claims: { sub: string } = JSON.parse(atob(payload.padEnd(Math.ceil(payload.length / 4) * 4, '=')));
  return claims.sub;
}

/** Restores the account's local data. It makes no request, so it works offline. */
export async function openAccount(
  services: Services,
  sessionToken: string,
  onUnauthorized: (code: ApiErrorCode) => void,
): Promise<Account> {
  const userId = readUserId(sessionToken);
  const storage = createAccountStorage(services.storage, userId);
  const api = createApiClient(services, { sessionToken, onUnauthorized });
  const queryClient = createQueryClient();
  const queryPersistence = createQueryPersistence(queryClient, storage);
  await queryPersistence.restoreQueries();
  const outbox = await openOutbox({ services, api, queryClient }, storage);
  let stopPersistingQueries: Unsubscribe | undefined;

  return {
    userId,
    sessionToken,
    api,
    queryClient,
    outbox,
    startSync() {
      stopPersistingQueries = queryPersistence.persistChanges();
      outbox.startSync();
    },
    async stopSync() {
      stopPersistingQueries?.();
      await outbox.stopSync();
    },
    async deleteLocalData() {
      await storage.multiRemove(await storage.getAllKeys());
      if (await hasAccountData(services.storage)) {
        // Another account, whose session expired, may still have recordings to upload.
        const fileNames = outbox.store.getState().dictations.flatMap(({ fileName }) => fileName ?? []);
        await Promise.all(fileNames.map((fileName) => services.files.deleteRecording(fileName)));
      } else {
        await services.files.clearFiles();
      }
    },
  };
}
