import '@/i18n';

import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useFonts } from 'expo-font';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { client } from '@/api/generated/client.gen';
import type { TokenStorage } from '@/services/types';
import { QueryCacheProvider } from '@/session/QueryCacheProvider';
import { SessionProvider, useSession } from '@/session/SessionProvider';
import { useRefetchTriggers } from '@/session/useRefetchTriggers';
import type { KeyValueStorage } from '@/sync';
import { createMatchStore } from '@/sync/createMatchStore';
import { MatchStoreProvider } from '@/sync/MatchStoreProvider';
import { fontAssets } from '@/theme/fontAssets';

import { Button } from './components/Button';
import { RoundScreen } from './components/RoundScreen';
import { Navigator } from './Navigator';
import { PairingScreen } from './pairing/PairingScreen';
import { colors } from './theme';

export type WatchServices = { apiUrl: string; tokenStorage: TokenStorage; storage: KeyValueStorage };

export function WatchApp({ apiUrl, tokenStorage, storage }: WatchServices): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  useRefetchTriggers(apiUrl);

  return (
    <View style={styles.page}>
      {(areFontsLoaded || fontError !== null) && (
        <SessionProvider apiUrl={apiUrl} tokenStorage={tokenStorage} storage={storage}>
          <SessionContent storage={storage} />
        </SessionProvider>
      )}
    </View>
  );
}

function SessionContent({ storage }: { storage: KeyValueStorage }): ReactNode {
  const { t } = useTranslation(['watch', 'common']);
  const { status, credentials, loadSession } = useSession();
  const accountId = credentials?.accountId;

  if (status === 'loading') return null;
  if (status === 'unreadable') {
    return (
      <RoundScreen message={t('sessionUnreadable')}>
        <Button label={t('common:actions.retry')} onPress={loadSession} />
      </RoundScreen>
    );
  }
  return (
    <QueryCacheProvider key={accountId} accountId={accountId} storage={storage}>
      {accountId ? <AccountScope accountId={accountId} storage={storage} /> : <PairingScreen />}
    </QueryCacheProvider>
  );
}

function AccountScope({ accountId, storage }: { accountId: string; storage: KeyValueStorage }): ReactNode {
  const queryClient = useQueryClient();
  const [store] = useState(() =>
    createMatchStore({
      accountId,
      device: 'watch',
      storage,
      client,
      createId: randomUUID,
      onServerChange: () => void queryClient.invalidateQueries(),
    }),
  );

  return (
    <MatchStoreProvider store={store}>
      <Navigator store={store} />
    </MatchStoreProvider>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
