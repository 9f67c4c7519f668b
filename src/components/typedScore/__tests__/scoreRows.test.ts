import { getDefaultOptions, SCORING_PRESETS, type Sport } from '@/scoring';
import { parseScore } from '@test/scoreNotation';

import { countVisibleRows, EMPTY_ROW, formatScoreRows, parseScoreRows } from '../scoreRows';

test.each<[Sport, string, number]>([
  ['tennis', '6-4', 2],
  ['tennis', '6-4 6-4', 2],
  ['tennis', '6-4 4-6', 3],
  ['tennis', '6-4 4-6 2-1', 3],
  ['basketball', '10-8', 4],
  ['basketball', '10-8 8-10 5-5 5-5', 5],
])('%s at %s shows %i rows', (sport, score, expectedCount) => {
  const options = getDefaultOptions(sport);

  expect(countVisibleRows(options, parseScore(options, score))).toBe(expectedCount);
});

test('a stored score with both kinds of tiebreak survives editing', () => {
  const { options } = SCORING_PRESETS.tennis.find(({ id }) => id === 'matchTiebreak')!;
  const sets = parseScore(options, '7-6(7-5) 3-6 1-0(11-9)');

  expect(parseScoreRows(options, formatScoreRows(options, sets))).toEqual(sets);
});

test('blank rows at the end are not sets', () => {
  const rows = [{ ...EMPTY_ROW, score: { A: ' 11', B: '' } }, EMPTY_ROW];

  expect(parseScoreRows(getDefaultOptions('squash'), rows)).toMatchObject([{ pointsA: 11, pointsB: 0 }]);
});
