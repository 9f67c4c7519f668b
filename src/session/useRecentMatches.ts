import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Match } from '@/api/generated';
import { listMatchesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { OFFLINE_CACHE } from '@/api/queryClient';
import { type MatchView, useMergedMatchViews } from '@/sync';

const NO_MATCHES: Match[] = [];

/** The first page of the user's matches, newest first, with this device's running and unsynced ones. */
export function useRecentMatches(): { matches: MatchView[]; query: UseQueryResult<unknown, unknown> } {
  const query = useQuery({ ...listMatchesOptions(), ...OFFLINE_CACHE });
  return { matches: useMergedMatchViews(query.data?.results ?? NO_MATCHES), query };
}
