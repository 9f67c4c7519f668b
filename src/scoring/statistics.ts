import { listRallies, type Rally } from './rallies';
import { isBreakPoint } from './scoreboard';
import { EMPTY_TALLY, getOpponent, mapSides, replaceSide } from './sides';
import type { BySide, MatchConfig, ScoreAction, Side } from './types';

export type WinRatio = { won: number; played: number };

/** A point here is a rally won, even one that only wins the serve; a basket counts its value. */
export type MatchStatistics = {
  /** Side A's lead in points won: 0, then one entry per rally. */
  momentum: number[];
  pointsWon: BySide<number>;
  /** Null in basketball. */
  servePoints: BySide<WinRatio> | null;
  /** Each side's chances to break. Null outside tennis and padel. */
  breakPoints: BySide<WinRatio> | null;
  /** The most points that each side won in a row. */
  longestRun: BySide<number>;
};

function getMomentum(rallies: Rally[]): number[] {
  const momentum = [0];
  let lead = 0;
  for (const { winner, pointValue } of rallies) {
    lead += winner === 'A' ? pointValue : -pointValue;
    momentum.push(lead);
  }
  return momentum;
}

function getLongestRuns(rallies: Rally[]): BySide<number> {
  let longestRuns = EMPTY_TALLY;
  let runLength = 0;
  rallies.forEach(({ winner, pointValue }, index) => {
    runLength = rallies[index - 1]?.winner === winner ? runLength + pointValue : pointValue;
    if (runLength > longestRuns[winner]) longestRuns = replaceSide(longestRuns, winner, runLength);
  });
  return longestRuns;
}

function sumPointsWon(rallies: Rally[], side: Side): number {
  return rallies.reduce((total, rally) => total + (rally.winner === side ? rally.pointValue : 0), 0);
}

function getWinRatio(rallies: Rally[], side: Side, servingSide: Side): WinRatio {
  const servedRallies = rallies.filter(({ before }) => before.servingSide === servingSide);
  return { won: sumPointsWon(servedRallies, side), played: servedRallies.length };
}

export function getMatchStatistics(config: MatchConfig, events: readonly ScoreAction[]): MatchStatistics {
  const { kind } = config.options;
  const rallies = listRallies(config, events);
  const breakPointRallies = rallies.filter(({ before }) => isBreakPoint(before));
  return {
    momentum: getMomentum(rallies),
    pointsWon: mapSides((side) => sumPointsWon(rallies, side)),
    servePoints: kind === 'periods' ? null : mapSides((side) => getWinRatio(rallies, side, side)),
    breakPoints: kind === 'sets' ? mapSides((side) => getWinRatio(breakPointRallies, side, getOpponent(side))) : null,
    longestRun: getLongestRuns(rallies),
  };
}
