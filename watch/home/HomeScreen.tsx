import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canUndo, replayMatch } from '@/scoring';
import type { LocalMatch, MatchSetup } from '@/sync';
import { isBlocked, isInProgress } from '@/sync/localMatch';
import { useLocalMatches } from '@/sync/storeHooks';

import { Button } from '../components/Button';
import { RoundScreen } from '../components/RoundScreen';
import { Text } from '../components/Text';
import { formatMatchTitle, formatShortScore } from '../matchText';
import { SYNC_STATE_COLORS, useSyncState } from '../syncIssues/useSyncState';
import { useQuickMatch } from './useQuickMatch';

type Props = {
  userId: string;
  isReachable: boolean;
  onOpenMatch(matchId: string): void;
  onOpenIssue(matchId: string): void;
  onQuickMatch(setup: MatchSetup): void;
  onUnpair(): void;
};

export function HomeScreen({
  userId,
  isReachable,
  onOpenMatch,
  onOpenIssue,
  onQuickMatch,
  onUnpair,
}: Props): ReactNode {
  const { t } = useTranslation(['watch', 'common']);
  const matches = useLocalMatches();
  const quickMatch = useQuickMatch(userId);
  const syncState = useSyncState(isReachable);
  const openMatches = matches.filter(isInProgress);
  const isEmpty = openMatches.length === 0 && !quickMatch;

  function formatProgress(match: LocalMatch): string {
    if (!canUndo(match.events)) return t(match.events[0]?.device === 'watch' ? 'home.notStarted' : 'home.fromPhone');
    return formatShortScore(match, replayMatch(match, match.events).sets, userId);
  }

  return (
    <RoundScreen title={t('common:appName')} message={isEmpty ? t('home.empty') : undefined}>
      {matches.filter(isBlocked).map((match) => (
        <Button
          key={match.id}
          variant="warning"
          label={t('home.issue')}
          detail={formatMatchTitle(match, userId)}
          onPress={() => onOpenIssue(match.id)}
        />
      ))}
      {openMatches.map((match) => (
        <Button
          key={match.id}
          variant="primary"
          label={formatMatchTitle(match, userId)}
          detail={formatProgress(match)}
          onPress={() => onOpenMatch(match.id)}
        />
      ))}
      {quickMatch && (
        <Button
          label={t('home.quickMatch')}
          detail={formatMatchTitle(quickMatch, userId)}
          onPress={() => onQuickMatch(quickMatch)}
        />
      )}
      <Text aria-live="polite" color={SYNC_STATE_COLORS[syncState]}>
        {t(`syncStates.${syncState}`)}
      </Text>
      <Button variant="text" label={t('unpairing.action')} onPress={onUnpair} />
    </RoundScreen>
  );
}
