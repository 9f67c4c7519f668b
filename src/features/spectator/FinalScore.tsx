import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchDetail } from '@/api/generated';
import { Button } from '@/components/Button';
import { Panel, PanelScore } from '@/components/court/Panel';
import { formatEndReason, joinCaption } from '@/components/match/matchCaptions';
import { formatWinner } from '@/liveMatch/scoreText';
import type { ScoreModel } from '@/liveMatch/useScoreModel';

/** The score from the winning point until the result is confirmed. */
export function FinalScore({ match, model }: { match: MatchDetail; model: ScoreModel }): ReactNode {
  const { t } = useTranslation('spectator');
  const { status, sets } = match;
  const outcome = status === 'draft' || status === 'live' || status === 'paused' ? 'unsubmitted' : status;
  const winner = outcome === 'unsubmitted' ? model.state.winner : match.winner;

  return (
    <Panel
      icon={winner ? 'trophy' : 'flag-outline'}
      title={winner ? formatWinner(model, winner) : t('noWinner')}
      message={joinCaption(winner && formatEndReason(match), t(`outcomes.${outcome}`))}
    >
      <PanelScore model={{ ...model, state: { ...model.state, sets, winner } }} />
      {outcome !== 'unsubmitted' && (
        <Button variant="accent" label={t('openSummary')} onPress={() => router.replace(`/matches/${match.id}`)} />
      )}
    </Panel>
  );
}
