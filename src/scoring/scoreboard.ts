import { applyScoreEvent } from './engine';
import { getServiceCourt } from './serve';
import { getCurrentSet, getPoints, sumPoints } from './setScores';
import { getOpponent, mapSides, type Tally } from './sides';
import type { BySide, MatchState, PlayerIndex, PointStake, ServiceCourt, Side } from './types';

export type Serve = {
  side: Side;
  /** Null outside doubles. */
  playerIndex: PlayerIndex | null;
  court: ServiceCourt | null;
  /** Pickleball's call, such as [4, 2, 1]: server's points, receiver's points, server number. */
  call: number[] | null;
};

export type Scoreboard = {
  /** The large digits: "15" or "AD" in a tennis game, the total in basketball, else points. */
  pointLabels: BySide<string>;
  serve: Serve | null;
  stakes: BySide<PointStake | null>;
  /** True if the next rally wins the game for whichever side takes it. */
  isDecidingPoint: boolean;
  isDeuce: boolean;
};

const GAME_POINT_LABELS = ['0', '15', '30'];
export const ADVANTAGE_LABEL = 'AD';

function isInTennisGame(state: MatchState): boolean {
  return state.config.options.kind === 'sets' && !getCurrentSet(state).tiebreak;
}

function getGamePointLabel(points: Tally, side: Side): string {
  const hasAdvantage = points[side] > 3 && points[side] > points[getOpponent(side)];
  return GAME_POINT_LABELS[points[side]] ?? (hasAdvantage ? ADVANTAGE_LABEL : '40');
}

export function getPointLabels(state: MatchState): BySide<string> {
  if (isInTennisGame(state)) return mapSides((side) => getGamePointLabel(state.gamePoints, side));
  const isBasketball = state.config.options.kind === 'periods';
  const points = isBasketball ? sumPoints(state.sets) : getPoints(getCurrentSet(state));
  return mapSides((side) => String(points[side]));
}

/** True if the step from `before` to `after` finished a game, tiebreak, set or period. */
export function hasGameEnded(before: MatchState, after: MatchState): boolean {
  if (after.winner !== before.winner || after.sets.length !== before.sets.length) return true;
  const setBefore = getCurrentSet(before);
  const setAfter = getCurrentSet(after);
  return setAfter.gamesA !== setBefore.gamesA || setAfter.gamesB !== setBefore.gamesB;
}

export function getPointStake(state: MatchState, side: Side): PointStake | null {
  const { sport, options } = state.config;
  const nextState = applyScoreEvent(state, { type: 'point', side, pointValue: 1 });
  if (!hasGameEnded(state, nextState)) return null;
  if (nextState.winner) return 'matchPoint';
  if (options.kind === 'points') return sport === 'volleyball' ? 'setPoint' : 'gamePoint';
  if (nextState.sets.length > state.sets.length) return 'setPoint';
  return side === state.servingSide ? 'gamePoint' : 'breakPoint';
}

/** True if the receiver wins a tennis or padel game with the next rally, whatever else it wins. */
export function isBreakPoint(state: MatchState): boolean {
  if (!state.servingSide || !isInTennisGame(state)) return false;
  return getPointStake(state, getOpponent(state.servingSide)) !== null;
}

function getPickleballCall(state: MatchState, servingSide: Side): number[] {
  const points = getPoints(getCurrentSet(state));
  const scores = [points[servingSide], points[getOpponent(servingSide)]];
  return state.serverNumber === null ? scores : [...scores, state.serverNumber];
}

function getServe(state: MatchState, isDecidingPoint: boolean): Serve | null {
  const { servingSide: side, config } = state;
  if (!side) return null;
  // The receivers choose the court for a golden or star point.
  const isReceiversChoice = isDecidingPoint && isInTennisGame(state);
  return {
    side,
    playerIndex: config.format === 'doubles' ? state.serverIndexes[side] : null,
    court: isReceiversChoice ? null : getServiceCourt(state),
    call: config.sport === 'pickleball' ? getPickleballCall(state, side) : null,
  };
}

/** What a screen shows of `state`. Derived on demand, so that a replay does not pay for it. */
export function getScoreboard(state: MatchState): Scoreboard {
  const stakes = mapSides((side) => getPointStake(state, side));
  const isDecidingPoint = stakes.A !== null && stakes.B !== null;
  const { A: pointsA, B: pointsB } = state.gamePoints;
  return {
    pointLabels: getPointLabels(state),
    serve: getServe(state, isDecidingPoint),
    stakes,
    isDecidingPoint,
    isDeuce: pointsA >= 3 && pointsA === pointsB,
  };
}
