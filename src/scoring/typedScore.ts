import {
  findTallyWinner,
  findWinner,
  getFirstToCondition,
  getSetCondition,
  getTiebreakCondition,
  hasTiebreak,
  isMatchTiebreak,
  type WinCondition,
} from './rules';
import { buildSetScore, getGames, getPoints, getSetTally } from './setScores';
import { addToTally, EMPTY_TALLY, findTallyLeader, type Tally } from './sides';
import type { ScoreError, ScoreErrorCode, ScoringOptions, SetScore, SetsOptions } from './types';

const MAX_TYPED_NUMBER = 999;
const MAX_BASKET_VALUE = 3;

/**
 * Builds a set from what the user typed. `score` is games in tennis and padel, but points in a
 * match tiebreak and in other sports. `tiebreakPoints` is kept only if the games imply a tiebreak.
 */
export function buildTypedSet(
  options: ScoringOptions,
  setIndex: number,
  score: Tally,
  tiebreakPoints: Tally = EMPTY_TALLY,
): SetScore {
  if (options.kind !== 'sets') return buildSetScore(setIndex, EMPTY_TALLY, score);
  if (isMatchTiebreak(options, setIndex)) {
    const winner = findTallyWinner(getTiebreakCondition(options, setIndex), score);
    return buildSetScore(setIndex, winner ? addToTally(EMPTY_TALLY, winner) : EMPTY_TALLY, score, true);
  }
  const tiebreak = hasTiebreak(options, setIndex, score);
  return buildSetScore(setIndex, score, tiebreak ? tiebreakPoints : EMPTY_TALLY, tiebreak);
}

/** A final tally is reachable if nobody had won before the last step of at most `maxStep`. */
function findTallyError(condition: WinCondition, tally: Tally, maxStep = 1): ScoreErrorCode | null {
  if (condition.cap !== null && Math.min(tally.A, tally.B) >= condition.cap) return 'unreachableSet';
  const winner = findTallyWinner(condition, tally);
  if (!winner) return 'unfinishedSet';
  return findTallyWinner(condition, addToTally(tally, winner, -maxStep)) ? 'unreachableSet' : null;
}

function findSetTallyError(options: ScoringOptions, setIndex: number, set: SetScore): ScoreErrorCode | null {
  if (options.kind !== 'sets' && set.gamesA + set.gamesB > 0) return 'unreachableSet';
  const tally = getSetTally(options, set);
  if (options.kind !== 'periods') return findTallyError(getSetCondition(options, setIndex), tally);
  if (!options.targetPoints) return null;
  return findTallyError(getFirstToCondition(options.targetPoints), tally, MAX_BASKET_VALUE);
}

function isTiebreakValid(options: SetsOptions, setIndex: number, set: SetScore): boolean {
  const points = getPoints(set);
  const setWinner = findTallyLeader(getGames(set));
  // The points of a tiebreak are optional, except those of a finished match tiebreak.
  if (points.A + points.B === 0) return !(setWinner && isMatchTiebreak(options, setIndex));
  if (!hasTiebreak(options, setIndex, getGames(set))) return false;
  const code = findTallyError(getTiebreakCondition(options, setIndex), points);
  return setWinner ? !code && findTallyLeader(points) === setWinner : code === 'unfinishedSet';
}

function isTypedNumber(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= MAX_TYPED_NUMBER;
}

function findSetError(
  options: ScoringOptions,
  setIndex: number,
  set: SetScore,
  mayBeUnfinished: boolean,
): ScoreErrorCode | null {
  if (![set.gamesA, set.gamesB, set.pointsA, set.pointsB].every(isTypedNumber)) return 'invalidNumber';
  const code = findSetTallyError(options, setIndex, set);
  if (code && !(code === 'unfinishedSet' && mayBeUnfinished)) return code;
  return options.kind === 'sets' && !isTiebreakValid(options, setIndex, set) ? 'invalidTiebreak' : null;
}

function findMatchErrors(options: ScoringOptions, sets: readonly SetScore[], isPartial: boolean): ScoreError[] {
  const hasWinner = findWinner(options, sets) !== null;
  if (!isPartial) return hasWinner ? [] : [{ setIndex: sets.length, code: 'missingSet' }];
  // The score of a timed period does not show whether the period ended.
  const isTimed = options.kind === 'periods' && !options.targetPoints;
  return hasWinner && !isTimed ? [{ setIndex: sets.length - 1, code: 'matchFinished' }] : [];
}

/**
 * Returns at most one error per set; an empty array means that `sets` is reachable under `options`.
 * With `isPartial` (an early ending) the last set may be unfinished and nobody may have won.
 */
export function findScoreErrors(
  options: ScoringOptions,
  sets: readonly SetScore[],
  { isPartial = false }: { isPartial?: boolean } = {},
): ScoreError[] {
  const errors: ScoreError[] = [];
  sets.forEach((set, setIndex) => {
    const isExtra = errors.length === 0 && findWinner(options, sets.slice(0, setIndex)) !== null;
    const mayBeUnfinished = isPartial && setIndex === sets.length - 1;
    const code = isExtra ? 'extraSet' : findSetError(options, setIndex, set, mayBeUnfinished);
    if (code) errors.push({ setIndex, code });
  });
  return errors.length > 0 ? errors : findMatchErrors(options, sets, isPartial);
}
