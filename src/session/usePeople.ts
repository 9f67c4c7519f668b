import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listPeople, type RatedPerson } from '@/api/generated';
import { listPeopleQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { fetchAllRows } from '@/api/pagination';
import { OFFLINE_CACHE } from '@/api/queryClient';

/** Everyone whom the user may name in a match: themself, their friends and their club mates. */
export function usePeople(): UseQueryResult<RatedPerson[]> {
  return useQuery({ queryKey: listPeopleQueryKey(), queryFn: () => fetchAllRows(listPeople), ...OFFLINE_CACHE });
}
