import NetInfo from '@react-native-community/netinfo';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { MatchStore } from './createMatchStore';

const MatchStoreContext = createContext<MatchStore | null>(null);

export function useMatchStore(): MatchStore {
  const store = use(MatchStoreContext);
  if (!store) throw new Error('useMatchStore requires a MatchStoreProvider');
  return store;
}

type Props = { store: MatchStore; children: ReactNode };

/** Runs the store while mounted, and renders `children` once its matches are loaded. */
export function MatchStoreProvider({ store, children }: Props): ReactNode {
  const isLoaded = useStore(store.state, (state) => state.isLoaded);

  useEffect(() => {
    void store.start();
    // NetInfo can report offline while the API is reachable, so it triggers a sync but never blocks one.
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected) store.actions.retrySync();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      store.actions.retryWrites();
      if (appState === 'active') store.actions.retrySync();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      store.stop();
    };
  }, [store]);

  return isLoaded ? <MatchStoreContext value={store}>{children}</MatchStoreContext> : null;
}
