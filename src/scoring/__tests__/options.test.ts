import { buildTypedSet, clampDependentOptions, findPresetId, getDefaultOptions, SCORING_PRESETS, SPORTS } from '..';
import { buildConfig } from './helpers';

const tennis = getDefaultOptions('tennis');

test.each(SPORTS)('each %s preset is found from its options', (sport) => {
  const presets = SCORING_PRESETS[sport];

  expect(presets.map(({ options }) => findPresetId(sport, { ...options }))).toEqual(presets.map(({ id }) => id));
});

test('custom options match no preset', () => {
  expect(findPresetId('basketball', { kind: 'periods', periodCount: 3 })).toBeNull();
});

test('a longer set raises the tiebreak with it', () => {
  const options = { ...tennis, gamesPerSet: 9 };

  expect(clampDependentOptions(options)).toMatchObject({ tiebreakAtGames: 8 });
});

test('a higher target raises the cap with it', () => {
  const options = { ...getDefaultOptions('badminton'), targetPoints: 35 };

  expect(clampDependentOptions(options)).toMatchObject({ maxPoints: 35 });
});

test('a typed match tiebreak is stored as 1-0 in games', () => {
  const set = buildTypedSet(buildConfig('tennis', 'matchTiebreak').options, 2, { A: 8, B: 10 });

  expect(set).toEqual({ index: 2, gamesA: 0, gamesB: 1, pointsA: 8, pointsB: 10, tiebreak: true });
});

test.each([
  [
    { A: 7, B: 6 },
    { pointsA: 7, tiebreak: true },
  ],
  [
    { A: 6, B: 4 },
    { pointsA: 0, tiebreak: false },
  ],
])('typed games %j keep tiebreak points only if they imply a tiebreak', (games, expected) => {
  expect(buildTypedSet(tennis, 0, games, { A: 7, B: 5 })).toMatchObject(expected);
});
