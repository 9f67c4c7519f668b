import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { getMatchQueryKey, getTournamentQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { buildLog } from '@test/scoreNotation';

import { applyScoreChange } from '../scoreUpdates';

const sets = [{ index: 0, gamesA: 0, gamesB: 0, pointsA: 3, pointsB: 1, tiebreak: false }];

function applyScore(topic: string, queryKey: QueryKey, cachedData: object, data: Record<string, unknown>) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(queryKey, cachedData);
  const isApplied = applyScoreChange(queryClient, { type: 'change', topic, change: 'score', data });
  return { isApplied, data: queryClient.getQueryData(queryKey) };
}

test.each([
  ['start an empty log', '', buildLog('A'), true, 'A'],
  ['overlap the log', 'AAB', buildLog('AABBA').slice(2), true, 'AABBA'],
  ['are older than the log', 'AABB', buildLog('AAB').slice(1), true, 'AABB'],
  ['leave a gap', 'A', buildLog('AABBA').slice(2), false, 'A'],
  ['belong to another log', 'AAB', buildLog('BBBB', 'watch').slice(1), false, 'AAB'],
])('published events that %s', (_name, cachedLog, events, isApplied, expectedLog) => {
  const queryKey = getMatchQueryKey({ path: { id: '1' } });

  const result = applyScore('match.1', queryKey, { events: buildLog(cachedLog) }, { sets, events });

  expect(result).toMatchObject({ isApplied, data: { events: buildLog(expectedLog) } });
});

test.each([
  ['scheduled', { status: 'live', matchId: 'm', sets }],
  ['finished', { status: 'finished', sets: [] }],
])('a score for a %s fixture', (status, expectedFixture) => {
  const queryKey = getTournamentQueryKey({ path: { id: '1' } });
  const otherFixture = { id: 'other', status: 'scheduled', sets: [] };
  const draw = { fixtures: [otherFixture, { id: 'f', status, sets: [] }] };

  const { data } = applyScore('tournament.1', queryKey, draw, { fixtureId: 'f', matchId: 'm', sets });

  expect(data).toEqual({ fixtures: [otherFixture, { id: 'f', ...expectedFixture }] });
});
