import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { configureClient } from '@/api/configureClient';
import type { TokenStorage } from '@/services/types';
import type { KeyValueStorage } from '@/sync';

import { createSessionStore, type SessionState } from './sessionStore';

const SessionContext = createContext<StoreApi<SessionState> | null>(null);

type Props = { apiUrl: string; tokenStorage: TokenStorage; storage?: KeyValueStorage; children: ReactNode };

/** Loads the stored session and authenticates the API client with it. */
export function SessionProvider({ apiUrl, tokenStorage, storage, children }: Props): ReactNode {
  const [store] = useState(() => createSessionStore(tokenStorage, storage));

  useEffect(() => {
    configureClient({
      baseUrl: apiUrl,
      getToken: () => store.getState().credentials?.token ?? null,
      onUnauthorized: () => void store.getState().endSession(),
    });
    void store.getState().loadSession();
  }, [apiUrl, store]);

  return <SessionContext value={store}>{children}</SessionContext>;
}

export function useSession(): SessionState {
  const store = use(SessionContext);
  if (!store) throw new Error('useSession requires a SessionProvider');
  return useStore(store);
}
