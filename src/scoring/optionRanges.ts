import type { PointsOptions, ScoringOptions, SetsOptions } from './types';

type OptionRange = { min: number; max: number; step: number };

export const OPTION_RANGES = {
  bestOf: { min: 1, max: 7, step: 2 },
  gamesPerSet: { min: 2, max: 10, step: 1 },
  /** Also the range of `finalTargetPoints`. */
  targetPoints: { min: 3, max: 99, step: 1 },
  periodCount: { min: 1, max: 8, step: 1 },
} satisfies Record<string, OptionRange>;

export function getTiebreakAtGamesRange({ gamesPerSet }: SetsOptions): OptionRange {
  return { min: gamesPerSet - 1, max: 12, step: 1 };
}

export function getMaxPointsRange({ targetPoints, finalTargetPoints }: PointsOptions): OptionRange {
  return { ...OPTION_RANGES.targetPoints, min: Math.max(targetPoints, finalTargetPoints) };
}

/** After one option is edited, raises those whose range depends on it back into that range. */
export function clampDependentOptions(options: ScoringOptions): ScoringOptions {
  if (options.kind === 'sets') {
    const { min } = getTiebreakAtGamesRange(options);
    return { ...options, tiebreakAtGames: Math.max(options.tiebreakAtGames, min) };
  }
  if (options.kind === 'points' && options.maxPoints !== null) {
    return { ...options, maxPoints: Math.max(options.maxPoints, getMaxPointsRange(options).min) };
  }
  return options;
}
