import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Streak } from '@/api/generated';
import { getStreakOptions } from '@/api/generated/@tanstack/react-query.gen';
import { OFFLINE_CACHE } from '@/api/queryClient';

export function useStreak(): UseQueryResult<Streak, unknown> {
  return useQuery({ ...getStreakOptions(), ...OFFLINE_CACHE });
}
