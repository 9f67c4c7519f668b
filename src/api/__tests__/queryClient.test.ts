import { MutationObserver, type UseMutationOptions } from '@tanstack/react-query';

import {
  joinClubMutation,
  joinLadderMutation,
  listClubsQueryKey,
  listPeopleQueryKey,
} from '../generated/@tanstack/react-query.gen';
import { createQueryClient } from '../queryClient';

beforeEach(() => jest.useFakeTimers());

/** Completes a mutation with `meta`, and returns which of two cached lists it invalidated. */
async function runMutation({ meta }: Pick<UseMutationOptions, 'meta'>) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(listPeopleQueryKey(), []);
  queryClient.setQueryData(listClubsQueryKey(), []);
  await new MutationObserver(queryClient, { meta, mutationFn: async () => null }).mutate();
  return {
    people: queryClient.getQueryState(listPeopleQueryKey())?.isInvalidated,
    clubs: queryClient.getQueryState(listClubsQueryKey())?.isInvalidated,
  };
}

test('joining a club invalidates the people list too', async () => {
  expect(await runMutation(joinClubMutation())).toEqual({ people: true, clubs: true });
});

test('joining a ladder leaves only the people list valid', async () => {
  expect(await runMutation(joinLadderMutation())).toEqual({ people: false, clubs: true });
});

test('a mutation without meta invalidates the people list too', async () => {
  expect(await runMutation({})).toEqual({ people: true, clubs: true });
});
