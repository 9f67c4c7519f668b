import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefusalRemedy } from '@/liveMatch/useRefusalRemedy';
import { getPlayedSets, replayMatch } from '@/scoring';
import type { LocalMatch, Refusal, ServerResult } from '@/sync';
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

function RefusalScreen({ match, refusal, onClose }: Props & { refusal: Refusal }): ReactNode {
  const { t } = useTranslation(['watch', 'common']);
  const { discardLocalChanges } = useMatchActions();
  const { message, action } = useRefusalRemedy(match, refusal, 'watch');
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
    <RoundScreen title={t('refusal.title')} message={message}>
      <Button variant="primary" {...action} />
      <Button label={t('refusal.discard')} onPress={() => setIsDiscarding(true)} />
      <Button variant="text" label={t('common:actions.back')} onPress={onClose} />
    </RoundScreen>
  );
}
