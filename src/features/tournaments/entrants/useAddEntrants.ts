import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listClubMembers } from '@/api/generated';
import { addEntrantsMutation } from '@/api/generated/@tanstack/react-query.gen';
import { fetchAllRows } from '@/api/pagination';
import { toMatchPlayer } from '@/components/players/toMatchPlayer';
import { type MatchPlayer, toPlayerRef } from '@/sync';

type EntrantAdder = { addEntrants: (sides: MatchPlayer[][], onSuccess?: () => void) => void; isPending: boolean };

export function useAddEntrants(tournamentId: string): EntrantAdder {
  const { mutate, isPending } = useMutation(addEntrantsMutation());
  return {
    addEntrants: (sides, onSuccess) =>
      mutate(
        { path: { id: tournamentId }, body: { entrants: sides.map((side) => side.map(toPlayerRef)) } },
        { onSuccess },
      ),
    isPending,
  };
}

/** Every member of the club: those who can be entered under their own account. */
export function useClubPlayers(clubId: string): UseQueryResult<MatchPlayer[]> {
  return useQuery({
    queryKey: ['clubPlayers', clubId],
    queryFn: async () => {
      const members = await fetchAllRows(({ query }) => listClubMembers({ path: { id: clubId }, query }));
      return members.map(({ user }) => toMatchPlayer(user));
    },
  });
}
