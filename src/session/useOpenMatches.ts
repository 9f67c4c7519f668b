import { useQuery } from '@tanstack/react-query';

import type { Match } from '@/api/generated';
import { listOpenMatchesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { OFFLINE_CACHE } from '@/api/queryClient';
import { type MatchView, useMergedMatchViews } from '@/sync';

const NO_MATCHES: Match[] = [];

/** The user's running, unconfirmed and unsynced matches, newest first. */
export function useOpenMatches(): MatchView[] {
  const { data } = useQuery({ ...listOpenMatchesOptions(), ...OFFLINE_CACHE });
  return useMergedMatchViews(data?.results ?? NO_MATCHES);
}
