import { createStore, type StoreApi } from 'zustand';

import { createApiClient, unwrapResponse } from '@/api/client';
import type { ApiErrorCode } from '@/api/errors';
import type { IdentityCredential, Services } from '@/services';

import { openAccount, type Account } from './account';

export interface SessionState {
  /** `expired` is signed out by a 401, with the local data kept. `failed` means that storage could not be read. */
  status: 'loading' | 'failed' | 'signedOut' | 'expired' | 'signedIn';
  account: Account | null;
  restoreSession(): Promise<void>;
  /** Rejects with an `ApiError` when the network is down or the identity token is refused. */
  signIn(credential: IdentityCredential): Promise<void>;
  /** Deletes the account's local data, unsynced work included. It does not need the network. */
  signOut(): Promise<void>;
}

type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: Services): SessionStore {
  return createStore<SessionState>()((setState, getState) => {
    async function activateSession(sessionToken: string) {
      const account = await openAccount(services, sessionToken, (code) => void endSession(sessionToken, code));
      setState({ status: 'signedIn', account });
    }

    async function endSession(sessionToken: string, code: ApiErrorCode) {
      // A late response to an earlier session must not end the current one.
      if (getState().account?.sessionToken !== sessionToken) {
        return;
      }
      if (code === 'account_deleted') {
        await getState().signOut();
      } else {
        setState({ status: 'expired', account: null });
        await services.tokenStorage.deleteToken();
      }
    }

    return {
      status: 'loading',
      account: null,

      async restoreSession() {
        setState({ status: 'loading' });
        try {
          const sessionToken = await services.tokenStorage.getToken();
          if (sessionToken) {
            await activateSession(sessionToken);
          } else {
            setState({ status: 'signedOut' });
          }
        } catch (error) {
          console.warn('Session restoration failed', error);
          setState({ status: 'failed' });
        }
      },

      async signIn(credential) {
        const api = createApiClient(services);
        const { sessionToken } = await unwrapResponse(api.POST('/auth/session', { body: credential }));
        await services.tokenStorage.setToken(sessionToken);
        await activateSession(sessionToken);
      },

      async signOut() {
        const { account } = getState();
        if (!account) {
          return;
        }
        await services.tokenStorage.deleteToken();
        setState({ status: 'loading', account: null });
        // Offline, the server's session is left to expire: the phone no longer has its token.
        account.api.DELETE('/auth/session').catch(() => undefined);
        try {
          await account.stopSync();
          await account.deleteLocalData();
        } finally {
          setState({ status: 'signedOut' });
        }
      },
    };
  });
}
