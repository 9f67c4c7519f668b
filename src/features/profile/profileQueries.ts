import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PlayerProfile, PlayerStanding } from '@/api/generated';
import { getPlayerProfileOptions, getPlayerStandingsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { OFFLINE_CACHE } from '@/api/queryClient';
import { useCurrentClub } from '@/session/currentClub';
import { useCurrentUser } from '@/session/currentUser';

/** Only the user's own profile is kept for offline use. */
function useCacheOptions(playerId: string): Partial<typeof OFFLINE_CACHE> {
  return useCurrentUser().id === playerId ? OFFLINE_CACHE : {};
}

export function usePlayerProfile(playerId: string): UseQueryResult<PlayerProfile, unknown> {
  return useQuery({ ...getPlayerProfileOptions({ path: { id: playerId } }), ...useCacheOptions(playerId) });
}

/** The player's rank in the current club for each rated sport. Empty until it has loaded. */
export function useStandings(playerId: string): PlayerStanding[] {
  const { club } = useCurrentClub();
  const { data } = useQuery({
    ...getPlayerStandingsOptions({ path: { id: playerId }, query: { clubId: club?.id ?? '' } }),
    ...useCacheOptions(playerId),
    enabled: club !== undefined,
  });
  return data?.results ?? [];
}
