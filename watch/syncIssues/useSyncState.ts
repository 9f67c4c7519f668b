import { useQueueStatus, useSyncIssueIds } from '@/sync/storeHooks';

import { colors } from '../theme';

export const SYNC_STATE_COLORS = {
  synced: colors.primaryText,
  syncing: colors.textMuted,
  offline: colors.textMuted,
  queued: colors.warningText,
  blocked: colors.warningText,
  unreadable: colors.warningText,
  unsaved: colors.dangerText,
};

type SyncState = keyof typeof SYNC_STATE_COLORS;

/** The most urgent state that applies. */
export function useSyncState(isReachable: boolean): SyncState {
  const { hasWriteFailure, pendingCount, failure, unreadableCount } = useQueueStatus();
  const { blockedId } = useSyncIssueIds();
  if (hasWriteFailure) return 'unsaved';
  if (blockedId) return 'blocked';
  if (pendingCount > 0) return failure ? 'queued' : 'syncing';
  if (unreadableCount > 0) return 'unreadable';
  return isReachable ? 'synced' : 'offline';
}
