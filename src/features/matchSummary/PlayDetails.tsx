import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { formatSetName } from '@/components/match/matchCaptions';
import { findUserSide, getSideNames } from '@/components/match/matchSides';
import { Text } from '@/components/Text';
import { formatScoreLine } from '@/format/scores';
import { getMatchBreakdown, getMatchStatistics, type SetBreakdown } from '@/scoring';
import { useCurrentUser } from '@/session/currentUser';
import type { MatchView } from '@/sync';

import { GamePoints } from './GamePoints';
import { StatisticsCard } from './StatisticsCard';

function SetCard({ match, breakdown: { set, games } }: { match: MatchView; breakdown: SetBreakdown }): ReactNode {
  const { t } = useTranslation('matchSummary');
  const [isExpanded, setIsExpanded] = useState(false);
  const names = getSideNames(match);

  return (
    <ListCard>
      <ListRow
        title={t(games.length > 1 ? 'breakdown.byGame' : 'breakdown.byPoint', { set: formatSetName(match, set.index) })}
        value={formatScoreLine(match.sport, [set])}
        isValueStrong
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && games.map((game, index) => <GamePoints key={index} game={game} names={names} />)}
    </ListCard>
  );
}

function TypedSets({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation('matchSummary');
  return (
    <>
      <ListCard>
        {match.sets.map((set) => (
          <ListRow
            key={set.index}
            title={formatSetName(match, set.index)}
            value={formatScoreLine(match.sport, [set])}
            isValueStrong
          />
        ))}
      </ListCard>
      <Text variant="caption" tone="muted" align="center">
        {t('notes.typed')}
      </Text>
    </>
  );
}

/** Momentum, statistics, and every set, game and point. A typed score has only its sets. */
export function PlayDetails({ match }: { match: MatchView }): ReactNode {
  const user = useCurrentUser();
  const { breakdowns, statistics } = useMemo(() => {
    const events = match.events ?? [];
    return { breakdowns: getMatchBreakdown(match, events), statistics: getMatchStatistics(match, events) };
  }, [match]);

  if (breakdowns.length === 0) return match.endReason && match.sets.length > 0 ? <TypedSets match={match} /> : null;
  return (
    <>
      <StatisticsCard
        statistics={statistics}
        names={getSideNames(match)}
        chartSide={findUserSide(match, user.id) ?? 'A'}
      />
      {breakdowns.map((breakdown) => (
        <SetCard key={breakdown.set.index} match={match} breakdown={breakdown} />
      ))}
    </>
  );
}
