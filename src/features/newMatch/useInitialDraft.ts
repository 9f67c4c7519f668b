import { toMatchPlayer } from '@/components/players/toMatchPlayer';
import { SPORTS } from '@/scoring';
import { useClubs, useCurrentClub } from '@/session/currentClub';
import { useCurrentUser } from '@/session/currentUser';
import { usePeople } from '@/session/usePeople';
import { useRecentMatches } from '@/session/useRecentMatches';
import type { MatchSetup } from '@/sync';

import { changeSport, copyMatch, createBlankDraft, type MatchDraft } from './matchDraft';

export type NewMatchParams = { sport?: string; opponentId?: string; groupId?: string };

/**
 * Starts from `rematchOf`, else from the user's last match, and applies the route's parameters. It reads only what is
 * already cached, so that a weak signal never delays the form.
 */
export function useInitialDraft(params: NewMatchParams, rematchOf?: MatchSetup): MatchDraft {
  const user = useCurrentUser();
  const { matches } = useRecentMatches();
  const { club: currentClub } = useCurrentClub();
  const requestedClub = useClubs().data?.find(({ id }) => id === params.groupId);
  const opponent = usePeople().data?.find(({ id }) => id === params.opponentId && id !== user.id);

  const club = requestedClub ?? currentClub;
  const context = club ? { type: club.kind, id: club.id } : null;
  if (rematchOf) return { ...copyMatch(rematchOf, user.id, context), rated: rematchOf.rated };

  const [lastMatch] = matches;
  const sport = SPORTS.find((id) => id === params.sport) ?? lastMatch?.sport ?? user.homeSports[0] ?? SPORTS[0];
  if (lastMatch?.sport === sport && !opponent) return copyMatch(lastMatch, user.id, context);

  const draft = changeSport(createBlankDraft(sport, toMatchPlayer(user), context), sport, matches);
  return opponent ? { ...draft, sides: { ...draft.sides, B: [toMatchPlayer(opponent)] } } : draft;
}
