import { getPlayedSets, getSetName, type PresetId, type Sport } from '..';
import { buildConfig, getScoreboardAfter, playLog } from './helpers';

test.each<[Sport, string, string, string]>([
  ['tennis', 'AAB', '30', '15'],
  ['tennis', 'AB*4', '40', '40'],
  ['tennis', 'AB*4 B', '40', 'AD'],
  ['tennis', 'AAAABBBB*6 AAB', '2', '1'],
  ['badminton', 'A*21 B', '0', '1'],
  ['basketball', 'A+3 end A+2 B', '5', '1'],
])('%s after %s shows %s-%s', (sport, log, A, B) => {
  expect(getScoreboardAfter(buildConfig(sport), log).pointLabels).toEqual({ A, B });
});

test.each<[Sport, string, string | null, string | null]>([
  ['tennis', 'AAA', 'gamePoint', null],
  ['tennis', 'BBB', null, 'breakPoint'],
  ['tennis', 'A*23', 'setPoint', null],
  ['tennis', 'A*47', 'matchPoint', null],
  ['tennis', 'A*48', null, null],
  ['badminton', 'A*21 AB*29', 'matchPoint', 'gamePoint'],
  ['volleyball', 'A*24', 'setPoint', null],
  ['pickleball', 'A*10', 'matchPoint', null],
  ['pickleball', 'A*10 B', null, null],
])('%s after %s has stakes %s and %s', (sport, log, A, B) => {
  expect(getScoreboardAfter(buildConfig(sport), log).stakes).toEqual({ A, B });
});

test.each<[PresetId, string, boolean]>([
  ['standard', 'AB*3', false],
  ['goldenPoint', 'AB*3', true],
  ['starPoint', 'AB*4', false],
  ['starPoint', 'AB*5', true],
])('padel %s after %s has isDecidingPoint %s', (presetId, log, expected) => {
  expect(getScoreboardAfter(buildConfig('padel', presetId), log).isDecidingPoint).toBe(expected);
});

test.each<[Sport, PresetId, string, boolean]>([
  ['tennis', 'standard', 'A*4', true],
  ['tennis', 'standard', 'A*5', false],
  ['tennis', 'standard', 'A*8', false],
  ['tennis', 'standard', 'A*24', false],
  ['tennis', 'standard', 'B*4 A*24', true],
  ['tennis', 'standard', 'AAAABBBB*6 AB*3', true],
  ['tennis', 'standard', 'AAAABBBB*6 AB*2', false],
  ['pickleball', 'standard', 'A*6', true],
  ['pickleball', 'standard', 'A*6 B', false],
  ['badminton', 'standard', 'A*11', false],
  ['badminton', 'standard', 'A*21', true],
  ['badminton', 'standard', 'A*21 B*21 A*11', true],
  ['badminton', 'standard', 'A*21 B*21 A*11 B*11', false],
  ['badminton', 'to15', 'A*15 B*15 A*8', true],
  ['tableTennis', 'bestOf3', 'A*11 B*11 A*5', true],
  ['volleyball', 'standard', 'A*50 B*50 B*8', true],
  ['squash', 'standard', 'A*11', false],
  ['racquetball', 'standard', 'A*15', false],
])('%s %s after %s has isChangeOfEnds %s', (sport, presetId, log, expected) => {
  expect(playLog(buildConfig(sport, presetId), log).isChangeOfEnds).toBe(expected);
});

test('a partial score leaves out a set that has not started', () => {
  expect(getPlayedSets(playLog(buildConfig('badminton'), 'A*21'))).toHaveLength(1);
});

test.each<[Sport, PresetId, number, string, number]>([
  ['volleyball', 'standard', 1, 'set', 2],
  ['squash', 'standard', 0, 'game', 1],
  ['tennis', 'matchTiebreak', 2, 'matchTiebreak', 3],
  ['basketball', 'standard', 3, 'quarter', 4],
  ['basketball', 'twoHalves', 2, 'overtime', 1],
  ['basketball', 'twoHalves', 3, 'laterOvertime', 2],
  ['basketball', 'firstTo15', 0, 'firstTo', 15],
])('%s %s names set index %i "%s" %i', (sport, presetId, setIndex, key, number) => {
  expect(getSetName(buildConfig(sport, presetId), setIndex)).toEqual({ key, number });
});
