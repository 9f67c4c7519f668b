import { useTranslation } from 'react-i18next';

import { getErrorCodeMessage } from '@/api/errors';
import { formatSideName } from '@/format/names';
import type { MatchSetup, Refusal } from '@/sync';
import { findUnavailablePlayers, isContextRefusal } from '@/sync/refusals';
import { useMatchActions } from '@/sync/storeHooks';

type Remedy = { message: string; action: { label: string; onPress: () => void } };

/** Explains `refusal`, and gives the action that lets `match` sync. `namespace` selects the phone's or watch's text. */
export function useRefusalRemedy(
  match: MatchSetup & { id: string },
  refusal: Refusal,
  namespace: 'matchSummary' | 'watch',
): Remedy {
  const { t } = useTranslation(['common', 'matchSummary', 'watch']);
  const { convertPlayerToGuest, detachContext, dismissSyncIssue } = useMatchActions();
  const players = findUnavailablePlayers(match, refusal);
  if (players.length > 0) {
    const name = formatSideName(players.map(({ displayName }) => displayName));
    const convertPlayers = (): void =>
      players.forEach(({ userId }) => userId && convertPlayerToGuest(match.id, userId));
    return {
      message: t(`${namespace}:refusal.playerUnavailable`, { name }),
      action: { label: t(`${namespace}:refusal.keepAsGuest`), onPress: convertPlayers },
    };
  }
  const action = isContextRefusal(refusal)
    ? { label: t(`${namespace}:refusal.detach`), onPress: () => detachContext(match.id) }
    : { label: t('actions.retry'), onPress: () => dismissSyncIssue(match.id) };
  return { message: getErrorCodeMessage(refusal.code), action };
}
