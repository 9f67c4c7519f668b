import { parseLog } from '@test/scoreNotation';

import {
  getScoreboard,
  type MatchConfig,
  type MatchFormat,
  type PresetId,
  replayMatch,
  SCORING_PRESETS,
  type Sport,
  SPORT_FORMATS,
} from '..';

export function buildConfig(sport: Sport, presetId: PresetId = 'standard', format?: MatchFormat): MatchConfig {
  const preset = SCORING_PRESETS[sport].find(({ id }) => id === presetId);
  if (!preset) throw new Error(`${sport} has no preset ${presetId}`);
  return { sport, format: format ?? SPORT_FORMATS[sport][0], options: preset.options };
}

export function playLog(config: MatchConfig, log: string) {
  return replayMatch(config, parseLog(log));
}

export function getScoreboardAfter(config: MatchConfig, log: string) {
  return getScoreboard(playLog(config, log));
}

/** The serve before each rally of `rallies` and after the last, once `openingLog` is played. */
export function listServes(config: MatchConfig, rallies: string, openingLog = '') {
  return Array.from(
    { length: rallies.length + 1 },
    (_, count) => getScoreboardAfter(config, `${openingLog} ${rallies.slice(0, count)}`).serve,
  );
}
