import { getEffectiveEvents } from './eventLog';
import { applyBasket, applyPeriodEnd } from './periodsScoring';
import { applyRally } from './pointsScoring';
import { isMatchTiebreak } from './rules';
import { applyServe, getOpeningServerNumber } from './serve';
import { buildSetScore } from './setScores';
import { applySetsPoint } from './setsScoring';
import { addToTally, EMPTY_TALLY } from './sides';
import type { MatchConfig, MatchState, PointValue, ScoreAction, Side } from './types';

export function createMatchState({ sport, format, options }: MatchConfig): MatchState {
  const config = { sport, format, options };
  return {
    config,
    sets: [buildSetScore(0, EMPTY_TALLY, EMPTY_TALLY, isMatchTiebreak(options, 0))],
    setsWon: EMPTY_TALLY,
    gamePoints: EMPTY_TALLY,
    gameRallyCount: 0,
    winner: null,
    servingSide: options.kind === 'periods' ? null : 'A',
    openingSide: 'A',
    serverIndexes: { A: 0, B: 0 },
    serverNumber: getOpeningServerNumber(config),
    sideOutCourt: 'right',
    isChangeOfEnds: false,
    isTossDue: false,
    timeoutCounts: EMPTY_TALLY,
  };
}

function applyPoint(state: MatchState, side: Side, pointValue: PointValue): MatchState {
  const { options } = state.config;
  switch (options.kind) {
    case 'sets':
      return applySetsPoint(state, options, side);
    case 'points':
      return applyRally(state, options, side);
    case 'periods':
      return applyBasket(state, options, side, pointValue);
  }
}

/** Ignores events after a win. An undo needs the whole log, so pass it to `replayMatch`. */
export function applyScoreEvent(state: MatchState, event: ScoreAction): MatchState {
  if (state.winner) return state;
  switch (event.type) {
    case 'point':
      return applyPoint(state, event.side, event.pointValue);
    case 'serve':
      return applyServe(state, event);
    case 'timeout':
      return { ...state, timeoutCounts: addToTally(state.timeoutCounts, event.side) };
    case 'periodEnd':
      return applyPeriodEnd(state);
    case 'undo':
      throw new Error('applyScoreEvent does not accept event.type "undo"; call replayMatch');
  }
}

export function replayMatch(config: MatchConfig, events: readonly ScoreAction[]): MatchState {
  return getEffectiveEvents(events).reduce(applyScoreEvent, createMatchState(config));
}
