import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import type { SheetAction } from '@/components/ActionSheet';
import { CardSkeleton } from '@/components/CardSkeleton';
import { findRatingChange } from '@/components/match/matchSides';
import { MessageCard } from '@/components/MessageCard';
import { QueryFallback, type QueryState } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useCurrentUser } from '@/session/currentUser';
import { isInProgress, type MatchView, useMatchActions, useMatchView } from '@/sync';

import { ConflictCard } from './ConflictCard';
import { DisputeCard } from './DisputeCard';
import { MatchMenu } from './MatchMenu';
import { isPromotion, NewTierCard } from './NewTierCard';
import { PlayDetails } from './PlayDetails';
import { PlayerTiles } from './PlayerTiles';
import { RefusalCard } from './RefusalCard';
import { ResultHero } from './ResultHero';
import { ResultNotice } from './ResultNotice';
import { ShareResultButton } from './ShareResultButton';
import { renderSummaryFooter } from './SummaryFooter';
import { WinCelebration } from './WinCelebration';

function MissingMatch({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation('matchSummary');
  // With data and no match, its deletion is queued on this device.
  if (hasErrorCode(query.error, 'not_found') || query.data) {
    return (
      <MessageCard
        icon="help-circle-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: () => router.dismissTo('/history') }}
      />
    );
  }
  const skeleton = [168, 72, 280].map((height) => <CardSkeleton key={height} height={height} />);
  return <QueryFallback query={query} skeleton={skeleton} />;
}

function MatchStateCard({ match, hasServerResult }: { match: MatchView; hasServerResult: boolean }): ReactNode {
  const { syncIssue, serverMatch } = match;
  if (syncIssue?.kind === 'refused')
    return <RefusalCard match={match} refusal={syncIssue} hasServerResult={hasServerResult} />;
  if (syncIssue?.kind === 'revisionConflict')
    return <ConflictCard match={match} serverResult={syncIssue.serverResult} />;
  return serverMatch?.status === 'disputed' ? <DisputeCard match={serverMatch} /> : <ResultNotice match={match} />;
}

type Props = {
  matchId: string;
  /** Other features' sections, shown between the rating changes and the statistics. */
  renderSections?: (match: MatchView) => ReactNode;
  /** The button beside Rematch. */
  renderRematchAlternative: (match: MatchView) => ReactNode;
  /** Other features' entries in the options menu. */
  menuActions?: readonly (SheetAction | false)[];
};

export function MatchSummaryScreen({
  matchId,
  renderSections,
  renderRematchAlternative,
  menuActions = [],
}: Props): ReactNode {
  const { t } = useTranslation('matchSummary');
  const user = useCurrentUser();
  const { retrySync } = useMatchActions();
  const { match, query } = useMatchView(matchId);

  if (!match) {
    return (
      <Screen title={t('title')}>
        <MissingMatch query={query} />
      </Screen>
    );
  }

  function refresh(): Promise<unknown> {
    retrySync();
    return query.refetch();
  }

  const ratingChange = findRatingChange(match, user.id);
  const headerButtons = (
    <>
      {match.winner && <ShareResultButton match={match} />}
      <MatchMenu match={match} extraActions={menuActions} />
    </>
  );
  return (
    <>
      <Screen
        title={t('title')}
        headerRight={headerButtons}
        onRefresh={refresh}
        footer={renderSummaryFooter(match, user.id, renderRematchAlternative(match))}
      >
        <ResultHero match={match} />
        <MatchStateCard match={match} hasServerResult={query.data !== undefined && !isInProgress(query.data)} />
        <PlayerTiles match={match} />
        {isPromotion(ratingChange) && <NewTierCard ratingChange={ratingChange} />}
        {renderSections?.(match)}
        <PlayDetails match={match} />
      </Screen>
      <WinCelebration match={match} />
    </>
  );
}
