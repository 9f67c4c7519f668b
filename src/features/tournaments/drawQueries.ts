import { useQueries, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { type Draw, listRunningTournaments, type TournamentSummary } from '@/api/generated';
import {
  getTournamentOptions,
  getTournamentQueryKey,
  listRunningTournamentsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { fetchAllRows } from '@/api/pagination';
import { OFFLINE_CACHE } from '@/api/queryClient';
import { useLiveTopic } from '@/live/liveContext';
import { useCurrentUser } from '@/session/currentUser';
import { useLocalMatches } from '@/sync';

import { buildDrawModel, type DrawModel } from './drawModel';

/** About 1 MB when every fixture has a result. Android refuses a stored query cache of 2 MB. */
const MAX_OFFLINE_FIXTURE_COUNT = 2200;

function countFixtures({ type, entrantCount }: TournamentSummary): number {
  return type === 'roundRobin' ? (entrantCount * (entrantCount - 1)) / 2 : entrantCount;
}

/** Returns the ids of as many draws as fit on the device, smallest first. */
export function selectOfflineIds(tournaments: TournamentSummary[]): string[] {
  let fixtureCount = 0;
  return [...tournaments]
    .sort((first, second) => countFixtures(first) - countFixtures(second))
    .filter((tournament) => (fixtureCount += countFixtures(tournament)) <= MAX_OFFLINE_FIXTURE_COUNT)
    .map(({ id }) => id);
}

/** The running tournaments that the user plays in or organises. */
function useRunningTournaments(): TournamentSummary[] | undefined {
  const queryFn = (): Promise<TournamentSummary[]> => fetchAllRows(listRunningTournaments);
  return useQuery({ queryKey: listRunningTournamentsQueryKey(), queryFn, ...OFFLINE_CACHE }).data;
}

function buildDrawOptions(id: string, running: TournamentSummary[] = []): ReturnType<typeof getTournamentOptions> {
  return { ...getTournamentOptions({ path: { id } }), ...(selectOfflineIds(running).includes(id) && OFFLINE_CACHE) };
}

export function useDraw(id: string): UseQueryResult<Draw> {
  useLiveTopic(`tournament.${id}`);
  return useQuery(buildDrawOptions(id, useRunningTournaments()));
}

/** Fetches the user's running draws, which keeps them on the device, and drops the stored ones that have ended. */
export function useRunningDraws(): Draw[] {
  const queryClient = useQueryClient();
  const running = useRunningTournaments();
  const results = useQueries({ queries: (running ?? []).map(({ id }) => buildDrawOptions(id, running)) });

  useEffect(() => {
    if (!running) return;
    // This hook observes every running draw, so an inactive stored one has ended.
    const [{ _id }] = getTournamentQueryKey({ path: { id: '' } });
    queryClient.removeQueries({
      queryKey: [{ _id }],
      type: 'inactive',
      predicate: (query) => query.meta?.isCachedOffline === true,
    });
  }, [queryClient, running]);

  return results.flatMap(({ data }) => data ?? []);
}

export function useDrawModel(draw: Draw): DrawModel {
  const user = useCurrentUser();
  const localMatches = useLocalMatches();
  // Under Live scoring the model keeps its identity, so that a tap does not render the draw again.
  const visibleMatches = useIsFocused() ? localMatches : undefined;
  return useMemo(() => buildDrawModel(draw, user.id, visibleMatches), [draw, user.id, visibleMatches]);
}
