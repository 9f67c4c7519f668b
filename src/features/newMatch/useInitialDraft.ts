import { toMatchPlayer } from '@/components/players/toMatchPlayer';
import { usePlayerAvailability } from '@/components/players/usePlayerAvailability';
import { mapSides, SPORTS } from '@/scoring';
import { useClubs, useCurrentClub } from '@/session/currentClub';
import { useCurrentUser } from '@/session/currentUser';
import { usePeople } from '@/session/usePeople';
import { useRecentMatches } from '@/session/useRecentMatches';
import { getRematchContext, type MatchContext, type MatchSetup } from '@/sync';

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
  const isAvailable = usePlayerAvailability();

  function copyWithAvailablePlayers(match: MatchSetup, context: MatchContext | null): MatchDraft {
    const draft = copyMatch(match, user.id, context);
    return { ...draft, sides: mapSides((side) => draft.sides[side].filter(isAvailable)) };
  }

  if (rematchOf)
    return { ...copyWithAvailablePlayers(rematchOf, getRematchContext(rematchOf)), rated: rematchOf.rated };

  const club = requestedClub ?? currentClub;
  const context = club ? { type: club.kind, id: club.id } : null;
  const [lastMatch] = matches;
  const sport = SPORTS.find((id) => id === params.sport) ?? lastMatch?.sport ?? user.homeSports[0] ?? SPORTS[0];
  if (lastMatch?.sport === sport && !opponent) return copyWithAvailablePlayers(lastMatch, context);

  const draft = changeSport(createBlankDraft(sport, toMatchPlayer(user), context), sport, matches);
  return opponent ? { ...draft, sides: { ...draft.sides, B: [toMatchPlayer(opponent)] } } : draft;
}
