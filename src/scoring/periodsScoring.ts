import { findWinner } from './rules';
import { buildSetScore, getCurrentSet, getPoints, replaceCurrentSet } from './setScores';
import { addToTally, EMPTY_TALLY } from './sides';
import type { MatchState, PeriodsOptions, PointValue, Side } from './types';

export function applyBasket(
  state: MatchState,
  options: PeriodsOptions,
  side: Side,
  pointValue: PointValue,
): MatchState {
  const period = getCurrentSet(state);
  const points = addToTally(getPoints(period), side, pointValue);
  const sets = replaceCurrentSet(state, buildSetScore(period.index, EMPTY_TALLY, points));
  return { ...state, sets, winner: options.targetPoints ? findWinner(options, sets) : null };
}

/** A level total after the last period appends another, which is overtime. */
export function applyPeriodEnd(state: MatchState): MatchState {
  const { options } = state.config;
  if (options.kind !== 'periods' || options.targetPoints) return state;
  const winner = findWinner(options, state.sets);
  if (winner) return { ...state, winner };
  return { ...state, sets: [...state.sets, buildSetScore(state.sets.length)] };
}
