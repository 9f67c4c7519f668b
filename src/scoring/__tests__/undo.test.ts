import fc from 'fast-check';

import { parseLog } from '@test/scoreNotation';

import {
  canUndo,
  createIncrementalReplay,
  findScoreErrors,
  getPlayedSets,
  getScoreboard,
  replayMatch,
  SCORING_PRESETS,
  SPORT_FORMATS,
  SPORTS,
} from '..';
import { buildConfig, playLog } from './helpers';

const tennis = buildConfig('tennis');

test('undoing the point that took the set restores 5-4, 40-30 and the server', () => {
  const state = playLog(tennis, 'AAAABBBB*4 AAAA AABBA A undo');

  expect(state).toMatchObject({ sets: [{ gamesA: 5, gamesB: 4 }], servingSide: 'B' });
  expect(getScoreboard(state).pointLabels).toEqual({ A: '40', B: '30' });
});

test('an undo keeps a timeout taken after the point', () => {
  expect(playLog(tennis, 'A timeout:B undo').timeoutCounts).toEqual({ A: 0, B: 1 });
});

test.each([
  ['', false],
  ['serve:B timeout:A', false],
  ['A undo', false],
  ['AB undo', true],
  ['end', true],
])('canUndo after "%s" is %s', (log, expected) => {
  expect(canUndo(parseLog(log))).toBe(expected);
});

describe('for any sport, preset, format and log', () => {
  const RUN_PARAMETERS = { seed: 20270111, numRuns: 300 };
  const configArbitrary = fc.constantFrom(
    ...SPORTS.flatMap((sport) =>
      SPORT_FORMATS[sport].flatMap((format) =>
        SCORING_PRESETS[sport].map(({ options }) => ({ sport, format, options })),
      ),
    ),
  );
  const pointArbitrary = fc.constantFrom('A', 'B', 'A+2', 'B+3');
  const otherTokenArbitrary = fc.constantFrom('undo', 'end', 'serve:A', 'serve:B:1', 'timeout:A');
  const logArbitrary = fc
    .array(fc.oneof({ arbitrary: pointArbitrary, weight: 9 }, otherTokenArbitrary), { maxLength: 400, size: 'max' })
    .map((tokens) => tokens.join(' '));

  test('a point then an undo restores the state', () => {
    const property = fc.property(configArbitrary, logArbitrary, pointArbitrary, (config, log, point) => {
      expect(playLog(config, `${log} ${point} undo`)).toEqual(playLog(config, log));
    });

    fc.assert(property, RUN_PARAMETERS);
  });

  test('an incremental replay equals a full replay, as the log grows and shrinks', () => {
    const property = fc.property(configArbitrary, logArbitrary, fc.array(fc.nat(400)), (config, log, lengths) => {
      const events = parseLog(log);
      const replayIncrementally = createIncrementalReplay(config);
      for (const length of lengths.flatMap((value) => [value, value + 1])) {
        expect(replayIncrementally(events.slice(0, length))).toEqual(replayMatch(config, events.slice(0, length)));
      }
    });

    fc.assert(property, RUN_PARAMETERS);
  });

  test('the typed-score check accepts the score that the log reaches', () => {
    const property = fc.property(configArbitrary, logArbitrary, (config, log) => {
      const state = playLog(config, log);

      expect(findScoreErrors(config.options, getPlayedSets(state), { isPartial: !state.winner })).toEqual([]);
    });

    fc.assert(property, RUN_PARAMETERS);
  });
});
