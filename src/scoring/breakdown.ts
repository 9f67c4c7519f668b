import { replayMatch } from './engine';
import { listRallies, type Rally } from './rallies';
import { getPointLabels, getPointStake, hasGameEnded } from './scoreboard';
import { getCurrentSet, getGames, getPoints } from './setScores';
import { addToTally, mapSides } from './sides';
import type { BySide, MatchConfig, PointStake, PointValue, ScoreAction, SetScore, Side } from './types';

export type PointBreakdown = {
  winner: Side;
  pointValue: PointValue;
  servingSide: Side | null;
  /** The score after the rally. Null for the rally that won a tennis or padel game. */
  labels: BySide<string> | null;
  /** What each side stood to win with this rally. */
  stakes: BySide<PointStake | null>;
};

export type GameBreakdown = {
  /** The side that served first. */
  servingSide: Side | null;
  /** Null for an unfinished game and for a basketball period. */
  winner: Side | null;
  isTiebreak: boolean;
  /** True if the receiver won a tennis or padel game. */
  isBreak: boolean;
  /** Games in the set after this one. Null outside tennis and padel. */
  gamesAfter: BySide<number> | null;
  points: PointBreakdown[];
};

/** Outside tennis and padel, `games` has one entry, which holds all the points of the set. */
export type SetBreakdown = { set: SetScore; games: GameBreakdown[] };

function getLabelsAfter({ winner, before, after }: Rally): BySide<string> | null {
  const { kind } = before.config.options;
  if (kind === 'periods' || !hasGameEnded(before, after)) return getPointLabels(after);
  const set = getCurrentSet(before);
  if (kind === 'sets' && !set.tiebreak) return null;
  const finalPoints = addToTally(getPoints(set), winner);
  return mapSides((side) => String(finalPoints[side]));
}

function describePoint(rally: Rally): PointBreakdown {
  return {
    winner: rally.winner,
    pointValue: rally.pointValue,
    servingSide: rally.before.servingSide,
    labels: getLabelsAfter(rally),
    stakes: mapSides((side) => getPointStake(rally.before, side)),
  };
}

function describeGame(rallies: Rally[], lastRally: Rally): GameBreakdown {
  const { before, after } = lastRally;
  const { kind } = before.config.options;
  const set = getCurrentSet(before);
  const winner = kind !== 'periods' && hasGameEnded(before, after) ? lastRally.winner : null;
  const games = winner ? addToTally(getGames(set), winner) : getGames(set);
  return {
    servingSide: before.servingSide && before.openingSide,
    winner,
    isTiebreak: set.tiebreak,
    isBreak: kind === 'sets' && !set.tiebreak && winner !== null && winner !== before.servingSide,
    gamesAfter: kind === 'sets' ? games : null,
    points: rallies.map(describePoint),
  };
}

function splitIntoGames(setRallies: Rally[]): GameBreakdown[] {
  const games: GameBreakdown[] = [];
  let startIndex = 0;
  setRallies.forEach((rally, index) => {
    if (index < setRallies.length - 1 && !hasGameEnded(rally.before, rally.after)) return;
    games.push(describeGame(setRallies.slice(startIndex, index + 1), rally));
    startIndex = index + 1;
  });
  return games;
}

/** Every set in which a rally was played, game by game and point by point. */
export function getMatchBreakdown(config: MatchConfig, events: readonly ScoreAction[]): SetBreakdown[] {
  const rallies = listRallies(config, events);
  return replayMatch(config, events).sets.flatMap((set) => {
    const setRallies = rallies.filter(({ before }) => getCurrentSet(before).index === set.index);
    return setRallies.length > 0 ? [{ set, games: splitIntoGames(setRallies) }] : [];
  });
}
