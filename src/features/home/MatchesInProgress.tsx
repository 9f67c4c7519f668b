import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getMatchOptions } from '@/api/generated/@tanstack/react-query.gen';
import { MatchCard } from '@/components/match/MatchCard';
import { useOpenMatches } from '@/session/useOpenMatches';
import { isInProgress, type MatchView } from '@/sync';

export function MatchesInProgress(): ReactNode {
  return useOpenMatches()
    .filter(isInProgress)
    .map((match) => <MatchInProgress key={match.id} match={match} />);
}

/** The points of a game come from the log, which is fetched for a match that another device is scoring. */
function MatchInProgress({ match }: { match: MatchView }): ReactNode {
  const needsLog = match.events === null && match.options.kind === 'sets' && match.status !== 'draft';
  const { data: detail } = useQuery({ ...getMatchOptions({ path: { id: match.id } }), enabled: needsLog });
  const isLogCurrent = needsLog && detail !== undefined && detail.highestSeq === match.serverMatch?.highestSeq;

  return <MatchCard match={isLogCurrent ? { ...match, events: detail.events } : match} />;
}
