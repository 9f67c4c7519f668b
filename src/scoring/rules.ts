import { getPoints, getSetTally, sumPoints } from './setScores';
import { findTallyLeader, mapSides, type Tally } from './sides';
import type { PeriodsOptions, PointsOptions, ScoringOptions, SetScore, SetsOptions, Side } from './types';

/** A side wins on reaching `target` with a lead of `winBy`, or on reaching `cap`. */
export type WinCondition = { target: number; winBy: number; cap: number | null };

export type BestOfOptions = SetsOptions | PointsOptions;

// The golden point is played at 3-3 in points, the star point at 5-5 (the third deuce).
export const GAME_CONDITIONS: Record<SetsOptions['deuceRule'], WinCondition> = {
  advantage: { target: 4, winBy: 2, cap: null },
  goldenPoint: { target: 4, winBy: 2, cap: 4 },
  starPoint: { target: 4, winBy: 2, cap: 6 },
};

export function findTallyWinner({ target, winBy, cap }: WinCondition, tally: Tally): Side | null {
  const highScore = Math.max(tally.A, tally.B);
  const isCapped = cap !== null && highScore >= cap;
  const isWon = isCapped || (highScore >= target && Math.abs(tally.A - tally.B) >= winBy);
  return isWon ? findTallyLeader(tally) : null;
}

export function isDecidingSet(options: BestOfOptions, setIndex: number): boolean {
  return setIndex === options.bestOf - 1;
}

/** The games all at which a set goes to a tiebreak: 0 in a match tiebreak, null in an advantage set. */
function getTiebreakGames(options: SetsOptions, setIndex: number): number | null {
  if (isDecidingSet(options, setIndex)) {
    if (options.finalSetRule === 'advantage') return null;
    if (options.finalSetRule === 'matchTiebreak') return 0;
  }
  return options.tiebreakAtGames;
}

export function isMatchTiebreak(options: ScoringOptions, setIndex: number): boolean {
  return options.kind === 'sets' && getTiebreakGames(options, setIndex) === 0;
}

/** True if a set with these `games` is in its tiebreak or was decided by one. */
export function hasTiebreak(options: SetsOptions, setIndex: number, games: Tally): boolean {
  return Math.min(games.A, games.B) === getTiebreakGames(options, setIndex);
}

export function getTiebreakCondition(options: SetsOptions, setIndex: number): WinCondition {
  const isLong = isDecidingSet(options, setIndex) && options.finalSetRule !== 'standard';
  return { target: isLong ? 10 : 7, winBy: 2, cap: null };
}

/** The condition on games for `sets` options, and on points for `points` options. */
export function getSetCondition(options: BestOfOptions, setIndex: number): WinCondition {
  if (options.kind === 'sets') {
    const tiebreakGames = getTiebreakGames(options, setIndex);
    const cap = tiebreakGames === null ? null : tiebreakGames + 1;
    return { target: options.gamesPerSet, winBy: 2, cap };
  }
  const isDecider = setIndex > 0 && isDecidingSet(options, setIndex);
  const target = isDecider ? options.finalTargetPoints : options.targetPoints;
  return { target, winBy: options.winBy, cap: options.maxPoints };
}

/** The condition of a race with no margin, such as pickup basketball or the sets of a match. */
export function getFirstToCondition(target: number): WinCondition {
  return { target, winBy: 1, cap: target };
}

export function getMatchCondition(options: BestOfOptions): WinCondition {
  return getFirstToCondition(Math.floor(options.bestOf / 2) + 1);
}

/** Null for an unfinished set, and for a basketball period, which nobody wins. */
export function findSetWinner(options: ScoringOptions, set: SetScore, setIndex = set.index): Side | null {
  if (options.kind === 'periods') return null;
  return findTallyWinner(getSetCondition(options, setIndex), getSetTally(options, set));
}

function countSetsWon(options: BestOfOptions, sets: readonly SetScore[]): Tally {
  const setWinners = sets.map((set, setIndex) => findSetWinner(options, set, setIndex));
  return mapSides((side) => setWinners.filter((winner) => winner === side).length);
}

function findPeriodsWinner(options: PeriodsOptions, periods: readonly SetScore[]): Side | null {
  const totals = sumPoints(periods);
  if (options.targetPoints) return findTallyWinner(getFirstToCondition(options.targetPoints), totals);
  return periods.length >= options.periodCount ? findTallyLeader(totals) : null;
}

/** The side that has won the match with `sets`. Every basketball period in `sets` has ended. */
export function findWinner(options: ScoringOptions, sets: readonly SetScore[]): Side | null {
  if (options.kind === 'periods') return findPeriodsWinner(options, sets);
  return findTallyWinner(getMatchCondition(options), countSetsWon(options, sets));
}

/**
 * Who wins when time is up: the side ahead on sets, else in the unfinished set. Null when level.
 * Points of an unfinished tennis game do not count, because the stored score does not hold them.
 */
export function getLeader(options: ScoringOptions, sets: readonly SetScore[]): Side | null {
  if (options.kind === 'periods') return findTallyLeader(sumPoints(sets));
  const setsLeader = findTallyLeader(countSetsWon(options, sets));
  const lastSet = sets[sets.length - 1];
  if (setsLeader || !lastSet || findSetWinner(options, lastSet)) return setsLeader;
  return findTallyLeader(getSetTally(options, lastSet)) ?? findTallyLeader(getPoints(lastSet));
}
