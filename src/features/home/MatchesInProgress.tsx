import type { ReactNode } from 'react';

import { MatchCard } from '@/components/match/MatchCard';
import { useOpenMatches } from '@/session/useOpenMatches';
import { isInProgress } from '@/sync';

export function MatchesInProgress(): ReactNode {
  return useOpenMatches()
    .filter(isInProgress)
    .map((match) => <MatchCard key={match.id} match={match} />);
}
