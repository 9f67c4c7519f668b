import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHardwareBack } from '@/components/useHardwareBack';
import { formatCurrentSetName } from '@/liveMatch/scoreText';
import type { LiveMatchModel } from '@/liveMatch/useLiveMatch';
import { canUndo, getLeader, getPlayedSets, type ScoreAction, type Side } from '@/scoring';
import { useMatchActions } from '@/sync/storeHooks';

import { Button } from '../components/Button';
import { RoundScreen } from '../components/RoundScreen';
import { formatShortSideName } from '../matchText';
import { ServerPrompt } from './ServerPrompt';

type PageProps = { model: LiveMatchModel; userId: string; onBack(): void };

export function MatchMenu({ model, userId, onBack, onLeave }: PageProps & { onLeave(): void }): ReactNode {
  const { t } = useTranslation('liveScoring');
  const { appendEvent, pauseMatch } = useMatchActions();
  const [page, setPage] = useState<'options' | 'server' | 'ending'>('options');
  const { match, state } = model;
  useHardwareBack(onBack);

  function recordAction(action: ScoreAction): void {
    appendEvent(match.id, action);
    onBack();
  }

  function pauseAndLeave(): void {
    pauseMatch(match.id);
    onLeave();
  }

  if (page === 'ending') return <EndingPage model={model} userId={userId} onBack={onBack} />;
  if (page === 'server') {
    const changeServer = (side: Side): void => recordAction({ type: 'serve', side });
    return <ServerPrompt match={match} userId={userId} onChoose={changeServer} onCancel={onBack} />;
  }
  return (
    <RoundScreen title={formatCurrentSetName(state)}>
      <Button variant="primary" label={t('ending.cancel')} onPress={onBack} />
      {match.options.kind === 'periods' && !match.options.targetPoints && (
        <Button variant="accent" label={t('controls.endPeriod')} onPress={() => recordAction({ type: 'periodEnd' })} />
      )}
      {canUndo(match.events) && <Button label={t('controls.undo')} onPress={() => recordAction({ type: 'undo' })} />}
      {state.servingSide && <Button label={t('menu.changeServer')} onPress={() => setPage('server')} />}
      <Button label={t('controls.pause')} onPress={pauseAndLeave} />
      <Button label={t('menu.endEarly')} onPress={() => setPage('ending')} />
    </RoundScreen>
  );
}

function EndingPage({ model: { match, state }, userId, onBack }: PageProps): ReactNode {
  const { t } = useTranslation(['liveScoring', 'watch']);
  const { submitMatch } = useMatchActions();
  const leader = getLeader(match.options, getPlayedSets(state));

  return (
    <RoundScreen title={t('watch:ending.title')} message={t('watch:ending.message')}>
      {leader && (
        <Button
          label={t('ending.timeUp')}
          detail={t('watch:ending.winner', { name: formatShortSideName(match, leader, userId) })}
          onPress={() => submitMatch(match.id, { endReason: 'timeUp', winner: leader })}
        />
      )}
      <Button
        variant="danger"
        label={t('ending.abandoned')}
        detail={t('ending.abandonedHint')}
        onPress={() => submitMatch(match.id, { endReason: 'abandoned', winner: null })}
      />
      <Button variant="text" label={t('ending.cancel')} onPress={onBack} />
    </RoundScreen>
  );
}
