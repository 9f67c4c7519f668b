import { finishSet } from './finishSet';
import { findSetWinner, getSetCondition, isDecidingSet } from './rules';
import { advanceSideOutServe, passServe, startGame } from './serve';
import { buildSetScore, getCurrentSet, getPoints, replaceCurrentSet, sumPoints } from './setScores';
import { addToTally, EMPTY_TALLY, findTallyLeader, getOpponent } from './sides';
import type { MatchState, PointsOptions, SetScore, Side, Sport } from './types';

const SPORTS_WITHOUT_ENDS: readonly Sport[] = ['squash', 'racquetball'];
const SPORTS_OPENED_BY_GAME_WINNER: readonly Sport[] = ['badminton', 'squash'];

/** Two serves each, then one each once both sides are a point short of `target`. */
function getTableTennisServer(openingSide: Side, rallyCount: number, target: number): Side {
  const deuceRallyCount = 2 * (target - 1);
  const turnIndex =
    rallyCount < deuceRallyCount ? Math.floor(rallyCount / 2) : target - 1 + rallyCount - deuceRallyCount;
  return turnIndex % 2 === 0 ? openingSide : getOpponent(openingSide);
}

function advanceServe(state: MatchState, options: PointsOptions, rallyWinner: Side): MatchState {
  if (options.scoringMode === 'sideOut') return advanceSideOutServe(state, rallyWinner);
  if (state.config.sport !== 'tableTennis') return passServe(state, rallyWinner);
  const { target } = getSetCondition(options, getCurrentSet(state).index);
  return passServe(state, getTableTennisServer(state.openingSide, state.gameRallyCount, target));
}

/** True if `scorer` has just become the first side to reach the middle of the deciding game. */
function isDeciderMidpoint(sport: Sport, options: PointsOptions, set: SetScore, scorer: Side): boolean {
  if (SPORTS_WITHOUT_ENDS.includes(sport) || !isDecidingSet(options, set.index)) return false;
  const halfTarget = getSetCondition(options, set.index).target / 2;
  const midpoint = sport === 'tableTennis' ? Math.floor(halfTarget) : Math.ceil(halfTarget);
  const points = getPoints(set);
  return points[scorer] === midpoint && points[getOpponent(scorer)] < midpoint;
}

function startNextGame(state: MatchState, options: PointsOptions, gameWinner: Side): MatchState {
  const { sport } = state.config;
  const isDecider = isDecidingSet(options, getCurrentSet(state).index);
  const isRacquetballDecider = isDecider && sport === 'racquetball';
  const pointsLeader = isRacquetballDecider ? findTallyLeader(sumPoints(state.sets)) : null;
  const defaultOpener = SPORTS_OPENED_BY_GAME_WINNER.includes(sport) ? gameWinner : getOpponent(state.openingSide);
  return {
    ...startGame(state, pointsLeader ?? defaultOpener),
    isChangeOfEnds: !SPORTS_WITHOUT_ENDS.includes(sport),
    isTossDue: (isDecider && sport === 'volleyball') || (isRacquetballDecider && !pointsLeader),
  };
}

/** Pickleball, badminton, table tennis, squash, racquetball and volleyball. */
export function applyRally(state: MatchState, options: PointsOptions, side: Side): MatchState {
  const rallyState = {
    ...state,
    gameRallyCount: state.gameRallyCount + 1,
    isChangeOfEnds: false,
    isTossDue: false,
  };
  if (options.scoringMode === 'sideOut' && side !== state.servingSide) {
    return advanceServe(rallyState, options, side);
  }
  const currentSet = getCurrentSet(state);
  const set = buildSetScore(currentSet.index, EMPTY_TALLY, addToTally(getPoints(currentSet), side));
  const scoredState = {
    ...rallyState,
    sets: replaceCurrentSet(state, set),
    isChangeOfEnds: isDeciderMidpoint(state.config.sport, options, set, side),
  };
  if (!findSetWinner(options, set)) return advanceServe(scoredState, options, side);
  const finishedState = finishSet(scoredState, options, side);
  return finishedState.winner ? finishedState : startNextGame(finishedState, options, side);
}
