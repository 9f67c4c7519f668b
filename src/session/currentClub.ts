import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Club, listClubs } from '@/api/generated';
import { listClubsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { fetchAllRows } from '@/api/pagination';
import { OFFLINE_CACHE } from '@/api/queryClient';

import { usePreference } from './usePreference';

/** All of the user's clubs and groups. */
export function useClubs(): UseQueryResult<Club[]> {
  return useQuery({ queryKey: listClubsQueryKey(), queryFn: () => fetchAllRows(listClubs), ...OFFLINE_CACHE });
}

/** The club chosen in the header, or else the user's largest. */
export function useCurrentClub(): { club: Club | undefined; selectClub(clubId: string): void } {
  const { data: clubs = [] } = useClubs();
  const [clubId, selectClub] = usePreference('currentClubId');
  const [largestClub] = [...clubs].sort((first, second) => second.memberCount - first.memberCount);
  return { club: clubs.find(({ id }) => id === clubId) ?? largestClub, selectClub };
}
