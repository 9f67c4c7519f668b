import { parseLog, parseScore } from '@test/scoreNotation';
import vectors from '@test/scoring-vectors.json';

import { findScoreErrors, getLeader, type MatchConfig, replayMatch } from '..';

function getConfig(name: string) {
  // A JSON import widens string literals, so the unions in MatchConfig are lost.
  return vectors.configs[name as keyof typeof vectors.configs] as MatchConfig;
}

test.each(vectors.logs)('$name', ({ config: configName, log, score, winner }) => {
  const config = getConfig(configName);

  expect(replayMatch(config, parseLog(log))).toMatchObject({ sets: parseScore(config.options, score), winner });
});

test.each(vectors.typedScores)('typed score: $name', ({ config, score, isPartial, errors }) => {
  const { options } = getConfig(config);

  expect(findScoreErrors(options, parseScore(options, score), { isPartial })).toEqual(errors);
});

test.each(vectors.leaders)('leader: $name', ({ config, score, leader }) => {
  const { options } = getConfig(config);

  expect(getLeader(options, parseScore(options, score))).toBe(leader);
});
