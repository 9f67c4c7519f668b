import '@/i18n';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { getErrorMessage } from '@/api/errors';
import { showToast, ToastHost } from '@/components/Toast';
import { useServices } from '@/services/context';
import { QueryCacheProvider } from '@/session/QueryCacheProvider';
import { SessionProvider, useSession } from '@/session/SessionProvider';
import { useRefetchTriggers } from '@/session/useRefetchTriggers';
import { fontAssets, ThemeProvider } from '@/theme';

import { AccountScope } from './AccountScope';
import { LaunchScreen } from './LaunchScreen';

void SplashScreen.preventAutoHideAsync();

type Props = { signInScreen: ReactNode; welcomeScreen: ReactNode; children: ReactNode };

/**
 * Provides the theme and the session, and shows `children` once a user has signed in and chosen a name. Sign-in is not
 * a route, so a link that opened the app is still the current route when it ends.
 */
export function AppShell(props: Props): ReactNode {
  const { apiUrl, tokenStorage } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;
  useRefetchTriggers(apiUrl);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <SessionProvider apiUrl={apiUrl} tokenStorage={tokenStorage}>
          <SessionContent {...props} />
        </SessionProvider>
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

function SessionContent({ signInScreen, welcomeScreen, children }: Props): ReactNode {
  const { t } = useTranslation('shell');
  const { status, credentials, loadSession } = useSession();
  const accountId = credentials?.accountId;

  if (status === 'loading') return <LaunchScreen />;
  if (status === 'unreadable') return <LaunchScreen error={{ message: t('sessionUnreadable'), retry: loadSession }} />;
  return (
    <QueryCacheProvider key={accountId} accountId={accountId} onMutationError={showErrorToast}>
      {accountId ? (
        <AccountScope accountId={accountId} welcomeScreen={welcomeScreen}>
          {children}
        </AccountScope>
      ) : (
        signInScreen
      )}
    </QueryCacheProvider>
  );
}

function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}
