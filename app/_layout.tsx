import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenNoticeContext } from '@/components/ScreenNoticeContext';
import { PurchaseCompletion } from '@/features/membership/PurchaseCompletion';
import { DeviceNotificationCleanup, DeviceNotificationSync } from '@/features/notifications/DeviceNotificationSync';
import { TimeZoneSync } from '@/features/settings/TimeZoneSync';
import { AppShell } from '@/features/shell/AppShell';
import { SignInScreen } from '@/features/signIn/SignInScreen';
import { WelcomeScreen } from '@/features/signIn/WelcomeScreen';
import { SyncNotices } from '@/features/syncStatus/SyncNotices';
import { useRunningDraws } from '@/features/tournaments/drawQueries';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

/** A deep link opens on top of the tabs, so Back leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppShell
      signInScreen={
        <>
          <SignInScreen />
          <DeviceNotificationCleanup />
        </>
      }
      welcomeScreen={<WelcomeScreen />}
    >
      <ScreenNoticeContext value={<SyncNotices />}>
        <Stack screenOptions={{ headerShown: false }} />
      </ScreenNoticeContext>
      <PurchaseCompletion />
      <TimeZoneSync />
      <Reminders />
    </AppShell>
  );
}

function Reminders(): ReactNode {
  return <DeviceNotificationSync draws={useRunningDraws()} />;
}
