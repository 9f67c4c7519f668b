import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Challenge, listChallenges } from '@/api/generated';
import { listChallengesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { fetchAllRows } from '@/api/pagination';
import { OFFLINE_CACHE } from '@/api/queryClient';

/** The user's pending and accepted challenges, soonest first. */
export function useOpenChallenges(): UseQueryResult<Challenge[]> {
  return useQuery({
    queryKey: listChallengesQueryKey(),
    queryFn: () => fetchAllRows(listChallenges),
    ...OFFLINE_CACHE,
  });
}
