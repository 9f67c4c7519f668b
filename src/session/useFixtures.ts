import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listFixtures, type RecurringFixture } from '@/api/generated';
import { listFixturesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { fetchAllRows } from '@/api/pagination';
import { OFFLINE_CACHE } from '@/api/queryClient';

/** The user's active and paused recurring fixtures, soonest first. */
export function useFixtures(): UseQueryResult<RecurringFixture[]> {
  return useQuery({ queryKey: listFixturesQueryKey(), queryFn: () => fetchAllRows(listFixtures), ...OFFLINE_CACHE });
}
