export { type GameBreakdown, getMatchBreakdown, type PointBreakdown, type SetBreakdown } from './breakdown';
export { applyScoreEvent, createMatchState, replayMatch } from './engine';
export { canUndo, getEffectiveEvents } from './eventLog';
export { createIncrementalReplay } from './incrementalReplay';
export { clampDependentOptions, getMaxPointsRange, getTiebreakAtGamesRange, OPTION_RANGES } from './optionRanges';
export { findPresetId, getDefaultOptions, type PresetId, SCORING_PRESETS } from './presets';
export { findWinner, getLeader, isMatchTiebreak } from './rules';
export {
  ADVANTAGE_LABEL,
  getPointLabels,
  getScoreboard,
  hasGameEnded,
  type Scoreboard,
  type Serve,
} from './scoreboard';
export { getSetName } from './setNames';
export { getCurrentSet, getPlayedSets, getPoints, getSetTally, sumPoints } from './setScores';
export { getOpponent, mapSides, SIDES } from './sides';
export { SPORT_FORMATS, SPORTS } from './sports';
export { getMatchStatistics, type MatchStatistics, type WinRatio } from './statistics';
export { createTapGuard } from './tapGuard';
export { buildTypedSet, findScoreErrors } from './typedScore';
export type * from './types';
