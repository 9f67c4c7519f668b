import type { SetScore } from '@/scoring';

import { formatScoreLine } from '../scores';

function buildSet(fields: Partial<SetScore>): SetScore {
  return { index: 0, gamesA: 0, gamesB: 0, pointsA: 0, pointsB: 0, tiebreak: false, ...fields };
}

const POINT_SETS = [buildSet({ pointsA: 21, pointsB: 15 }), buildSet({ pointsA: 19, pointsB: 21 })];

test('a tiebreak set shows the points of the loser', () => {
  const set = buildSet({ gamesA: 7, gamesB: 6, pointsA: 7, pointsB: 5, tiebreak: true });

  expect(formatScoreLine('tennis', [set])).toBe('7–6(5)');
});

test('a tiebreak in play shows games only', () => {
  const set = buildSet({ gamesA: 6, gamesB: 6, pointsA: 3, pointsB: 2, tiebreak: true });

  expect(formatScoreLine('tennis', [set])).toBe('6–6');
});

test('a match tiebreak shows its points', () => {
  const set = buildSet({ gamesA: 1, pointsA: 10, pointsB: 7, tiebreak: true });

  expect(formatScoreLine('padel', [set])).toBe('10–7');
});

test('the scores of the given side come first', () => {
  expect(formatScoreLine('badminton', POINT_SETS, 'B')).toBe('15–21, 21–19');
});

test('basketball shows the total of all periods', () => {
  expect(formatScoreLine('basketball', POINT_SETS)).toBe('40–36');
});
