import { useQuery } from '@tanstack/react-query';

import { listMatchesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { OFFLINE_CACHE } from '@/api/queryClient';
import { findUserSide } from '@/components/match/matchSides';
import type { MatchSetup } from '@/sync';
import { compareNewestFirst, isInProgress } from '@/sync/localMatch';
import { toMatchView } from '@/sync/matchView';
import { useLocalMatches } from '@/sync/storeHooks';

/** The setup of the user's last match. It keeps a club or group, but not a fixture or challenge, which takes one result. */
export function useQuickMatch(userId: string): MatchSetup | undefined {
  const serverMatches = useQuery({ ...listMatchesOptions(), ...OFFLINE_CACHE }).data?.results ?? [];
  const lastMatch = [...useLocalMatches(), ...serverMatches.map(toMatchView)]
    .sort(compareNewestFirst)
    .find((match) => !isInProgress(match) && findUserSide(match, userId) !== null);
  if (!lastMatch) return undefined;
  const { context } = lastMatch;
  return { ...lastMatch, context: context?.type === 'club' || context?.type === 'group' ? context : null };
}
