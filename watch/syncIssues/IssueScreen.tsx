import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCodeMessage } from '@/api/errors';
import { formatSideName } from '@/format/names';
import { getPlayedSets, replayMatch } from '@/scoring';
import type { LocalMatch, Refusal, ServerResult } from '@/sync';
import { findUnavailablePlayers, isContextRefusal } from '@/sync/refusals';
import { useMatchActions } from '@/sync/storeHooks';

import { Button } from '../components/Button';
import { RoundScreen } from '../components/RoundScreen';
import { formatShortScore } from '../matchText';

type Props = { match: LocalMatch; userId: string; onClose(): void };

/** Offers the ways out for a match that the server did not accept. */
export function IssueScreen(props: Props): ReactNode {
  const { syncIssue } = props.match;
  if (syncIssue?.kind === 'revisionConflict')
    return <ConflictScreen {...props} serverResult={syncIssue.serverResult} />;
  return syncIssue?.kind === 'refused' && <RefusalScreen {...props} refusal={syncIssue} />;
}

export function LogReplacedScreen({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation('watch');
  const { dismissSyncIssue } = useMatchActions();
  return (
    <RoundScreen title={t('logReplaced.title')} message={t('logReplaced.message')}>
      <Button label={t('logReplaced.dismiss')} onPress={() => dismissSyncIssue(matchId)} />
    </RoundScreen>
  );
}

function ConflictScreen({ match, userId, serverResult, onClose }: Props & { serverResult: ServerResult }): ReactNode {
  const { t } = useTranslation(['watch', 'common']);
  const { keepLocalResult, discardLocalChanges } = useMatchActions();
  const localScore = formatShortScore(match, getPlayedSets(replayMatch(match, match.events)), userId);

  return (
    <RoundScreen
      title={t('conflict.title')}
      message={serverResult.isReplaceable ? undefined : t('conflict.confirmed', { score: localScore })}
    >
      {serverResult.isReplaceable && (
        <Button label={t('conflict.keepLocal')} detail={localScore} onPress={() => keepLocalResult(match.id)} />
      )}
      <Button
        label={t('conflict.keepServer')}
        detail={formatShortScore(match, serverResult.sets, userId)}
        onPress={() => discardLocalChanges(match.id)}
      />
      <Button variant="text" label={t('common:actions.back')} onPress={onClose} />
    </RoundScreen>
  );
}

function useRemedy(match: LocalMatch, refusal: Refusal): { message: string; label: string; apply(): void } {
  const { t } = useTranslation(['watch', 'common']);
  const { convertPlayerToGuest, detachContext, dismissSyncIssue } = useMatchActions();
  const players = findUnavailablePlayers(match, refusal);
  if (players.length > 0) {
    return {
      message: t('refusal.playerUnavailable', { name: formatSideName(players.map(({ displayName }) => displayName)) }),
      label: t('refusal.keepAsGuest'),
      apply: () => players.forEach(({ userId }) => userId && convertPlayerToGuest(match.id, userId)),
    };
  }
  const message = getErrorCodeMessage(refusal.code);
  return isContextRefusal(refusal)
    ? { message, label: t('refusal.detach'), apply: () => detachContext(match.id) }
    : { message, label: t('common:actions.retry'), apply: () => dismissSyncIssue(match.id) };
}

function RefusalScreen({ match, refusal, onClose }: Props & { refusal: Refusal }): ReactNode {
  const { t } = useTranslation(['watch', 'common']);
  const { discardLocalChanges } = useMatchActions();
  const remedy = useRemedy(match, refusal);
  const [isDiscarding, setIsDiscarding] = useState(false);

  if (isDiscarding) {
    return (
      <RoundScreen title={t('refusal.discardTitle')} message={t('refusal.discardMessage')}>
        <Button variant="danger" label={t('refusal.discard')} onPress={() => discardLocalChanges(match.id)} />
        <Button variant="text" label={t('common:actions.cancel')} onPress={() => setIsDiscarding(false)} />
      </RoundScreen>
    );
  }
  return (
    <RoundScreen title={t('refusal.title')} message={remedy.message}>
      <Button variant="primary" label={remedy.label} onPress={remedy.apply} />
      <Button label={t('refusal.discard')} onPress={() => setIsDiscarding(true)} />
      <Button variant="text" label={t('common:actions.back')} onPress={onClose} />
    </RoundScreen>
  );
}
