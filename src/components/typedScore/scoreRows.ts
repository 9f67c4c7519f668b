import {
  buildTypedSet,
  type BySide,
  findWinner,
  getPoints,
  getSetTally,
  isMatchTiebreak,
  mapSides,
  type ScoringOptions,
  type SetScore,
} from '@/scoring';

/** The text typed for one set. */
export type ScoreRow = { score: BySide<string>; tiebreak: BySide<string> };

export const EMPTY_ROW: ScoreRow = { score: { A: '', B: '' }, tiebreak: { A: '', B: '' } };

function isBlank({ score }: ScoreRow): boolean {
  return score.A.trim() === '' && score.B.trim() === '';
}

/** A blank input counts as 0. Text that is not a number becomes NaN, which `findScoreErrors` reports. */
function parseTally(texts: BySide<string>): BySide<number> {
  return mapSides((side) => Number(texts[side]));
}

/** Returns a set for each row up to the last one that has a score. */
export function parseScoreRows(options: ScoringOptions, rows: ScoreRow[]): SetScore[] {
  const setCount = rows.findLastIndex((row) => !isBlank(row)) + 1;
  return rows
    .slice(0, setCount)
    .map((row, index) => buildTypedSet(options, index, parseTally(row.score), parseTally(row.tiebreak)));
}

export function formatScoreRows(options: ScoringOptions, sets: SetScore[]): ScoreRow[] {
  return sets.map((set, index) => {
    const points = mapSides((side) => String(getPoints(set)[side]));
    if (isMatchTiebreak(options, index)) return { ...EMPTY_ROW, score: points };
    const hasTiebreakPoints = set.tiebreak && set.pointsA + set.pointsB > 0;
    return {
      score: mapSides((side) => String(getSetTally(options, set)[side])),
      tiebreak: hasTiebreakPoints ? points : EMPTY_ROW.tiebreak,
    };
  });
}

/** The fewest rows that can finish the match, and one more than `sets` while nobody has won. */
export function countVisibleRows(options: ScoringOptions, sets: SetScore[]): number {
  const neededCount = findWinner(options, sets) ? sets.length : sets.length + 1;
  if (options.kind === 'periods') return options.targetPoints ? 1 : Math.max(options.periodCount, neededCount);
  const minCount = Math.ceil(options.bestOf / 2);
  return Math.max(minCount, sets.length, Math.min(neededCount, options.bestOf));
}
