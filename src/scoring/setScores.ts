import { EMPTY_TALLY, mapSides, type Tally } from './sides';
import type { MatchState, ScoringOptions, SetScore } from './types';

export function buildSetScore(
  index: number,
  games: Tally = EMPTY_TALLY,
  points: Tally = EMPTY_TALLY,
  tiebreak = false,
): SetScore {
  return { index, gamesA: games.A, gamesB: games.B, pointsA: points.A, pointsB: points.B, tiebreak };
}

export function getGames(set: SetScore): Tally {
  return { A: set.gamesA, B: set.gamesB };
}

export function getPoints(set: SetScore): Tally {
  return { A: set.pointsA, B: set.pointsB };
}

/** The numbers that decide a set: games in tennis and padel, points elsewhere. */
export function getSetTally(options: ScoringOptions, set: SetScore): Tally {
  return options.kind === 'sets' ? getGames(set) : getPoints(set);
}

export function sumPoints(sets: readonly SetScore[]): Tally {
  return mapSides((side) => sets.reduce((total, set) => total + getPoints(set)[side], 0));
}

/** The set in play, or the last set of a finished match. */
export function getCurrentSet({ sets }: MatchState): SetScore {
  const currentSet = sets[sets.length - 1];
  if (!currentSet) throw new Error('MatchState.sets must not be empty');
  return currentSet;
}

export function replaceCurrentSet({ sets }: MatchState, set: SetScore): SetScore[] {
  return [...sets.slice(0, -1), set];
}

/** The partial score of an early ending: `state.sets` without a set in play that has no score. */
export function getPlayedSets(state: MatchState): SetScore[] {
  const { gamesA, gamesB, pointsA, pointsB } = getCurrentSet(state);
  const isEmpty = gamesA + gamesB + pointsA + pointsB === 0;
  return isEmpty && !state.winner ? state.sets.slice(0, -1) : state.sets;
}
