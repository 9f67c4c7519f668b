import { type BestOfOptions, findTallyWinner, getMatchCondition, isMatchTiebreak } from './rules';
import { buildSetScore } from './setScores';
import { addToTally, EMPTY_TALLY } from './sides';
import type { MatchState, Side } from './types';

/** Credits the current set to `setWinner`, then ends the match or appends the next set. */
export function finishSet(state: MatchState, options: BestOfOptions, setWinner: Side): MatchState {
  const setsWon = addToTally(state.setsWon, setWinner);
  const winner = findTallyWinner(getMatchCondition(options), setsWon);
  if (winner) {
    return { ...state, setsWon, winner, servingSide: null, isChangeOfEnds: false, isTossDue: false };
  }
  const index = state.sets.length;
  const nextSet = buildSetScore(index, EMPTY_TALLY, EMPTY_TALLY, isMatchTiebreak(options, index));
  return { ...state, setsWon, sets: [...state.sets, nextSet] };
}
