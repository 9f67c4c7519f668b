import type { PointsOptions, ScoringOptions, SetsOptions, Sport } from './types';

export type PresetId =
  | 'standard'
  | 'noAd'
  | 'goldenPoint'
  | 'starPoint'
  | 'matchTiebreak'
  | 'advantageFinalSet'
  | 'oneSet'
  | 'shortSets'
  | 'proSet'
  | 'oneGame'
  | 'bestOf3'
  | 'bestOf7'
  | 'to15'
  | 'rallyTo11'
  | 'rallyTo15'
  | 'rallyTo21'
  | 'beach'
  | 'twoHalves'
  | 'firstTo11'
  | 'firstTo15'
  | 'firstTo21';

type ScoringPreset = { id: PresetId; options: ScoringOptions };

const TENNIS: SetsOptions = {
  kind: 'sets',
  bestOf: 3,
  gamesPerSet: 6,
  tiebreakAtGames: 6,
  deuceRule: 'advantage',
  finalSetRule: 'standard',
};

function buildPointsOptions(bestOf: number, target: number, overrides?: Partial<PointsOptions>): PointsOptions {
  return {
    kind: 'points',
    bestOf,
    targetPoints: target,
    finalTargetPoints: target,
    winBy: 2,
    maxPoints: null,
    scoringMode: 'rally',
    ...overrides,
  };
}

/** The first preset of each sport is its default. */
export const SCORING_PRESETS: Record<Sport, readonly [ScoringPreset, ...ScoringPreset[]]> = {
  tennis: [
    { id: 'standard', options: TENNIS },
    { id: 'noAd', options: { ...TENNIS, deuceRule: 'goldenPoint' } },
    { id: 'matchTiebreak', options: { ...TENNIS, finalSetRule: 'matchTiebreak' } },
    { id: 'advantageFinalSet', options: { ...TENNIS, finalSetRule: 'advantage' } },
    { id: 'oneSet', options: { ...TENNIS, bestOf: 1 } },
    { id: 'shortSets', options: { ...TENNIS, gamesPerSet: 4, tiebreakAtGames: 3 } },
    { id: 'proSet', options: { ...TENNIS, bestOf: 1, gamesPerSet: 8, tiebreakAtGames: 8 } },
  ],
  padel: [
    { id: 'standard', options: TENNIS },
    { id: 'goldenPoint', options: { ...TENNIS, deuceRule: 'goldenPoint' } },
    { id: 'starPoint', options: { ...TENNIS, deuceRule: 'starPoint' } },
    { id: 'matchTiebreak', options: { ...TENNIS, finalSetRule: 'matchTiebreak' } },
  ],
  pickleball: [
    { id: 'standard', options: buildPointsOptions(1, 11, { scoringMode: 'sideOut' }) },
    { id: 'bestOf3', options: buildPointsOptions(3, 11, { scoringMode: 'sideOut' }) },
    { id: 'to15', options: buildPointsOptions(1, 15, { scoringMode: 'sideOut' }) },
    { id: 'rallyTo15', options: buildPointsOptions(1, 15) },
    { id: 'rallyTo21', options: buildPointsOptions(1, 21) },
  ],
  badminton: [
    { id: 'standard', options: buildPointsOptions(3, 21, { maxPoints: 30 }) },
    { id: 'to15', options: buildPointsOptions(3, 15, { maxPoints: 21 }) },
    { id: 'oneGame', options: buildPointsOptions(1, 21, { maxPoints: 30 }) },
  ],
  tableTennis: [
    { id: 'standard', options: buildPointsOptions(5, 11) },
    { id: 'bestOf3', options: buildPointsOptions(3, 11) },
    { id: 'bestOf7', options: buildPointsOptions(7, 11) },
  ],
  squash: [
    { id: 'standard', options: buildPointsOptions(5, 11) },
    { id: 'bestOf3', options: buildPointsOptions(3, 11) },
    { id: 'to15', options: buildPointsOptions(5, 15) },
  ],
  racquetball: [
    {
      id: 'standard',
      options: buildPointsOptions(3, 15, { finalTargetPoints: 11, winBy: 1, scoringMode: 'sideOut' }),
    },
    { id: 'rallyTo11', options: buildPointsOptions(5, 11) },
  ],
  basketball: [
    { id: 'standard', options: { kind: 'periods', periodCount: 4 } },
    { id: 'twoHalves', options: { kind: 'periods', periodCount: 2 } },
    { id: 'firstTo11', options: { kind: 'periods', periodCount: 1, targetPoints: 11 } },
    { id: 'firstTo15', options: { kind: 'periods', periodCount: 1, targetPoints: 15 } },
    { id: 'firstTo21', options: { kind: 'periods', periodCount: 1, targetPoints: 21 } },
  ],
  volleyball: [
    { id: 'standard', options: buildPointsOptions(5, 25, { finalTargetPoints: 15 }) },
    { id: 'bestOf3', options: buildPointsOptions(3, 25, { finalTargetPoints: 15 }) },
    { id: 'beach', options: buildPointsOptions(3, 21, { finalTargetPoints: 15 }) },
  ],
};

export function getDefaultOptions(sport: Sport): ScoringOptions {
  return SCORING_PRESETS[sport][0].options;
}

function areOptionsEqual(first: ScoringOptions, second: ScoringOptions): boolean {
  const firstValues: Record<string, unknown> = first;
  const secondValues: Record<string, unknown> = second;
  return Object.keys({ ...first, ...second }).every((key) => firstValues[key] === secondValues[key]);
}

/** The preset that equals `options`, or null for custom options. */
export function findPresetId(sport: Sport, options: ScoringOptions): PresetId | null {
  return SCORING_PRESETS[sport].find((preset) => areOptionsEqual(preset.options, options))?.id ?? null;
}
