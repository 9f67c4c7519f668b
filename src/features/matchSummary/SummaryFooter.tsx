import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { canRematch, getMatchPermissions, isAwaitingUser } from '@/components/match/matchPermissions';
import { getRematchContext, type MatchView, useMatchActions } from '@/sync';

import { ConfirmationButtons } from './ConfirmationButtons';

function RematchButtons({ match, alternative }: { match: MatchView; alternative: ReactNode }): ReactNode {
  const { t } = useTranslation('matchSummary');
  const { createMatch } = useMatchActions();

  function startRematch(): void {
    const id = createMatch({ ...match, context: getRematchContext(match) });
    router.replace(`/matches/${id}/score`);
  }

  return (
    <ButtonRow>
      {alternative}
      <Button label={t('actions.rematch')} icon="restore" onPress={startRematch} />
    </ButtonRow>
  );
}

function OpenLiveMatchButton({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation('matchSummary');
  const { canScore } = getMatchPermissions(match);
  return (
    <Button
      label={t(canScore ? 'actions.continueScoring' : 'actions.follow')}
      icon="play"
      // Live scoring leads back to the summary, which would otherwise be in the stack twice.
      onPress={() => router.replace(canScore ? `/matches/${match.id}/score` : `/matches/${match.id}/follow`)}
    />
  );
}

function EditScoreButton({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation('matchSummary');
  return (
    <Button label={t('actions.edit')} icon="pencil-outline" onPress={() => router.push(`/matches/${match.id}/edit`)} />
  );
}

/** Returns null when the user has nothing to do, so that the screen draws no empty footer. */
export function renderSummaryFooter(
  match: MatchView,
  userId: string,
  rematchAlternative: ReactNode,
): ReactElement | null {
  if (match.serverMatch?.canConfirm) return <ConfirmationButtons match={match.serverMatch} />;
  if (isAwaitingUser(match)) return <EditScoreButton match={match} />;
  if (match.status === 'live' || match.status === 'paused') return <OpenLiveMatchButton match={match} />;
  return canRematch(match, userId) ? <RematchButtons match={match} alternative={rematchAlternative} /> : null;
}
