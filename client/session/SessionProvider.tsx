import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import type { ApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import { useServices } from '@/services';

import type { Account } from './account';
import { createSessionStore, type SessionState } from './sessionStore';

const SessionContext = createContext<SessionState | null>(null);

/** Remounts `children` when the account changes, so that no screen or sheet keeps another account's state. */
export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  const [signedOutQueryClient] = useState(createQueryClient);
  const session = useStore(store);
  const { account, restoreSession } = session;

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => services.connectivity.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => services.appState.subscribe(setFocused));
    void restoreSession();
  }, [services, restoreSession]);

  useEffect(() => {
    account?.startSync();
    return () => void account?.stopSync();
  }, [account]);

  return (
    <SessionContext key={account?.userId} value={session}>
      <QueryClientProvider client={account?.queryClient ?? signedOutQueryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): SessionState {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionProvider ancestor');
  }
  return session;
}

export function useAccount(): Account {
  const { account } = useSession();
  if (!account) {
    throw new Error('useAccount requires a signed-in session');
  }
  return account;
}

export function useApi(): ApiClient {
  return useAccount().api;
}
