import { finishSet } from './finishSet';
import { findSetWinner, findTallyWinner, GAME_CONDITIONS, getTiebreakCondition, hasTiebreak } from './rules';
import { passServe, startGame } from './serve';
import { buildSetScore, getCurrentSet, getGames, getPoints, replaceCurrentSet } from './setScores';
import { addToTally, EMPTY_TALLY, getOpponent, type Tally } from './sides';
import type { MatchState, SetsOptions, Side } from './types';

const TIEBREAK_POINTS_PER_END = 6;

function finishGame(state: MatchState, options: SetsOptions, gameWinner: Side, tiebreakPoints: Tally): MatchState {
  const currentSet = getCurrentSet(state);
  const games = addToTally(getGames(currentSet), gameWinner);
  const tiebreak = hasTiebreak(options, currentSet.index, games);
  const set = buildSetScore(currentSet.index, games, tiebreakPoints, tiebreak);
  // A tiebreak counts as one game, so its opener receives first in the next set.
  const nextState = {
    ...startGame(state, getOpponent(state.openingSide)),
    sets: replaceCurrentSet(state, set),
    gamePoints: EMPTY_TALLY,
    isChangeOfEnds: (games.A + games.B) % 2 === 1,
  };
  return findSetWinner(options, set) ? finishSet(nextState, options, gameWinner) : nextState;
}

function applyTiebreakPoint(state: MatchState, options: SetsOptions, side: Side): MatchState {
  const set = getCurrentSet(state);
  const points = addToTally(getPoints(set), side);
  if (findTallyWinner(getTiebreakCondition(options, set.index), points)) {
    return finishGame(state, options, side, points);
  }
  // The opener serves one point, then each side serves two.
  const gameRallyCount = state.gameRallyCount + 1;
  const isOpenerServing = Math.ceil(gameRallyCount / 2) % 2 === 0;
  return {
    ...passServe(state, isOpenerServing ? state.openingSide : getOpponent(state.openingSide)),
    sets: replaceCurrentSet(state, buildSetScore(set.index, getGames(set), points, true)),
    gameRallyCount,
    isChangeOfEnds: gameRallyCount % TIEBREAK_POINTS_PER_END === 0,
  };
}

/** Tennis and padel. */
export function applySetsPoint(state: MatchState, options: SetsOptions, side: Side): MatchState {
  if (getCurrentSet(state).tiebreak) return applyTiebreakPoint(state, options, side);
  const gamePoints = addToTally(state.gamePoints, side);
  if (findTallyWinner(GAME_CONDITIONS[options.deuceRule], gamePoints)) {
    return finishGame(state, options, side, EMPTY_TALLY);
  }
  return { ...state, gamePoints, gameRallyCount: state.gameRallyCount + 1, isChangeOfEnds: false };
}
