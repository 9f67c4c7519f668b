import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type ReactNode, useEffect, useState } from 'react';

import { createQueryClient } from '@/api/queryClient';
import type { KeyValueStorage } from '@/sync';

import { serializeCache } from './serializeCache';
import { skipUnchangedWrites } from './skipUnchangedWrites';

type Props = {
  accountId: string | undefined;
  storage?: KeyValueStorage;
  onMutationError?(error: unknown): void;
  children: ReactNode;
};

type GuardedStorage = Omit<KeyValueStorage, 'getAllKeys'> & { allowWrites(): () => void };

/** The persister delays its writes, so without the guard it would store the account's data again after sign-out. */
function createGuardedStorage(storage: KeyValueStorage): GuardedStorage {
  let isWritable = false;
  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    setItem: async (key, value) => (isWritable ? storage.setItem(key, value) : undefined),
    allowWrites() {
      isWritable = true;
      return () => void (isWritable = false);
    },
  };
}

/**
 * Holds one account's server data, and keeps the queries marked OFFLINE_CACHE on the device. Mount it with
 * `key={accountId}`: the stored cache is discarded when the account or the release differs, and on sign-out.
 */
export function QueryCacheProvider({ accountId, storage = AsyncStorage, onMutationError, children }: Props): ReactNode {
  const [queryClient] = useState(() => createQueryClient(onMutationError));
  const [guardedStorage] = useState(() => createGuardedStorage(storage));
  const [persister] = useState(() =>
    skipUnchangedWrites(
      createAsyncStoragePersister({ storage: guardedStorage, key: 'queryCache', serialize: serializeCache }),
    ),
  );
  useEffect(() => guardedStorage.allowWrites(), [guardedStorage]);
  return (
    <PersistQueryClientProvider
      client={queryClient}
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
      persistOptions={{
        persister,
        buster: `${accountId}:${Constants.expoConfig?.version}`,
        maxAge: Infinity,
        dehydrateOptions: {
          // The default keeps only queries whose last fetch succeeded, which would empty the cache while offline.
          shouldDehydrateQuery: (query) => query.meta?.isCachedOffline === true && query.state.data !== undefined,
          shouldDehydrateMutation: () => false,
        },
        hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
