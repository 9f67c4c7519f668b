import { findUserSide } from '@/components/match/matchSides';
import { useRecentMatches } from '@/session/useRecentMatches';
import { isInProgress, type MatchSetup } from '@/sync';

/** The setup of the user's last match. It keeps a club or group, but not a fixture or challenge, which takes one result. */
export function useQuickMatch(userId: string): MatchSetup | undefined {
  const lastMatch = useRecentMatches().matches.find((match) => !isInProgress(match) && findUserSide(match, userId));
  if (!lastMatch) return undefined;
  const { context } = lastMatch;
  return { ...lastMatch, context: context?.type === 'club' || context?.type === 'group' ? context : null };
}
