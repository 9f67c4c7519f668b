import { getOpponent, type SetScore, type Side, type Sport, sumPoints } from '@/scoring';

import { formatScorePair } from './numbers';

/** One column of a scoreboard. */
export type ScoreColumn = {
  scores: Record<Side, number>;
  leader: Side | null;
  /** Null unless a tiebreak decided the set. */
  tiebreakLoserPoints: number | null;
};

function createColumn(scoreA: number, scoreB: number): ScoreColumn {
  const leader = scoreA > scoreB ? 'A' : 'B';
  return {
    scores: { A: scoreA, B: scoreB },
    leader: scoreA === scoreB ? null : leader,
    tiebreakLoserPoints: null,
  };
}

function createGamesColumn({ gamesA, gamesB, pointsA, pointsB, tiebreak }: SetScore): ScoreColumn {
  // A match tiebreak is stored as 1-0 in games, but players quote its points.
  if (tiebreak && gamesA + gamesB <= 1) return createColumn(pointsA, pointsB);
  const isDecidedByTiebreak = tiebreak && gamesA !== gamesB;
  return {
    ...createColumn(gamesA, gamesB),
    tiebreakLoserPoints: isDecidedByTiebreak ? Math.min(pointsA, pointsB) : null,
  };
}

/** Games per set in tennis and padel, the total in basketball, and otherwise points per game. */
export function getScoreColumns(sport: Sport, sets: readonly SetScore[]): ScoreColumn[] {
  if (sport === 'tennis' || sport === 'padel') return sets.map(createGamesColumn);
  if (sport === 'basketball' && sets.length > 0) {
    const totals = sumPoints(sets);
    return [createColumn(totals.A, totals.B)];
  }
  return sets.map((set) => createColumn(set.pointsA, set.pointsB));
}

/** "6–4, 7–6(5)", with the scores of `side` first. */
export function formatScoreLine(sport: Sport, sets: readonly SetScore[], side: Side = 'A'): string {
  return getScoreColumns(sport, sets)
    .map(({ scores, tiebreakLoserPoints }) => {
      const pair = formatScorePair(scores[side], scores[getOpponent(side)]);
      return tiebreakLoserPoints === null ? pair : `${pair}(${tiebreakLoserPoints})`;
    })
    .join(', ');
}
