import { useNetInfo } from '@react-native-community/netinfo';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useMatchActions, useStoreFailures, useSyncIssueIds } from '@/sync';

function ConnectionNotice(): ReactNode {
  const { t } = useTranslation('sync');
  const { failure } = useStoreFailures();
  const { retrySync } = useMatchActions();
  const { isConnected } = useNetInfo();
  const retry = { label: t('retry'), onPress: retrySync };

  if (failure === 'server') {
    return <Notice isStrip tone="warning" icon="cloud-alert-outline" message={t('serverTrouble')} action={retry} />;
  }
  if (failure === 'offline') {
    return <Notice isStrip tone="neutral" icon="cloud-off-outline" message={t('offlineWithQueue')} action={retry} />;
  }
  if (isConnected === false) return <Notice isStrip tone="neutral" icon="cloud-off-outline" message={t('offline')} />;
  return null;
}

type FallbackProps = { fallback: ReactNode };

function StorageNotice({ fallback }: FallbackProps): ReactNode {
  const { t } = useTranslation('sync');
  const { hasWriteFailure, unreadableCount } = useStoreFailures();
  const { retryWrites, dismissUnreadableRecords } = useMatchActions();

  if (hasWriteFailure) {
    const retry = { label: t('retry'), onPress: retryWrites };
    return <Notice isStrip tone="danger" icon="content-save-alert-outline" message={t('writeFailed')} action={retry} />;
  }
  if (unreadableCount === 0) return fallback;
  const dismiss = { label: t('dismiss'), onPress: dismissUnreadableRecords };
  return <Notice isStrip tone="warning" icon="file-alert-outline" message={t('unreadable')} action={dismiss} />;
}

function MatchIssueNotice({ fallback }: FallbackProps): ReactNode {
  const { t } = useTranslation('sync');
  const { blockedId, replacedId } = useSyncIssueIds();
  const { dismissSyncIssue } = useMatchActions();
  const pathname = usePathname();

  if (replacedId) {
    const dismiss = { label: t('dismiss'), onPress: () => dismissSyncIssue(replacedId) };
    return <Notice isStrip tone="warning" icon="swap-horizontal" message={t('logReplaced')} action={dismiss} />;
  }
  // The match's own summary already shows the issue in full.
  if (!blockedId || pathname === `/matches/${blockedId}`) return fallback;
  const review = { label: t('review'), onPress: () => router.push(`/matches/${blockedId}`) };
  return <Notice isStrip tone="danger" icon="sync-alert" message={t('blocked')} action={review} />;
}

/** The strip under a screen's header. Only the most urgent problem shows, or strips would crowd out the score. */
export function SyncNotices(): ReactNode {
  return <StorageNotice fallback={<MatchIssueNotice fallback={<ConnectionNotice />} />} />;
}
