import { useQuery } from '@tanstack/react-query';

import { listMatchesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { OFFLINE_CACHE } from '@/api/queryClient';
import { findUserSide, hasFormerPlayer } from '@/components/match/matchSides';
import type { MatchSetup } from '@/sync';
import { compareNewestFirst, getRematchContext, isInProgress } from '@/sync/localMatch';
import { toMatchView } from '@/sync/matchView';
import { useLocalMatches } from '@/sync/storeHooks';

/** The setup of the user's last match. A match against a deleted account is skipped. */
export function useQuickMatch(userId: string): MatchSetup | undefined {
  const serverMatches = useQuery({ ...listMatchesOptions(), ...OFFLINE_CACHE }).data?.results ?? [];
  const lastMatch = [...useLocalMatches(), ...serverMatches.map(toMatchView)]
    .sort(compareNewestFirst)
    .find((match) => !isInProgress(match) && findUserSide(match, userId) !== null && !hasFormerPlayer(match));
  return lastMatch && { ...lastMatch, context: getRematchContext(lastMatch) };
}
