import { selectOfflineIds } from '../drawQueries';
import { buildTournament } from './testDraws';

test('keeps the smallest draws on the device until the storage budget is spent', () => {
  const tournaments = [
    buildTournament({ id: 'large', type: 'roundRobin', entrantCount: 64 }),
    buildTournament({ id: 'knockout', entrantCount: 64 }),
    buildTournament({ id: 'medium', type: 'roundRobin', entrantCount: 32 }),
  ];

  expect(selectOfflineIds(tournaments)).toEqual(['knockout', 'medium']);
});
