import type { LocalMatch } from '@/sync';

import { WATCH_PATH } from '../relaunch';
import { buildConflictedResult, buildRefusedResult, buildRunningMatch, buildUnsyncedResult } from '../storedMatches';
import type { ScreenCase, ScreenTable } from './screenCase';

function buildWatchCase(storedMatch: LocalMatch, ...taps: (string | RegExp)[]): ScreenCase {
  return { path: WATCH_PATH, account: 'scorer', storedMatch, taps };
}

const MATCH_BUTTON = / v /;
const MENU_BUTTON = /^Match options/;
const ISSUE_BUTTON = /^Couldn’t sync/;
const PADEL_MATCH = buildRunningMatch('padel', 'doubles', 'serve:A A*20 B*12 A*24 B*8 ABAA');

export const WATCH_SCREENS: ScreenTable = {
  'watch-pairing': { path: WATCH_PATH, account: 'signedOut' },
  'watch-empty': { path: WATCH_PATH, account: 'newcomer' },
  'watch-unpair': { path: WATCH_PATH, account: 'newcomer', taps: ['Unpair'] },
  'watch-home': buildWatchCase(PADEL_MATCH),
  'watch-quick-match': buildWatchCase(buildUnsyncedResult()),
  'watch-server': buildWatchCase(buildUnsyncedResult(), /^Quick match/),
  'watch-score': buildWatchCase(PADEL_MATCH, MATCH_BUTTON),
  'watch-basketball': buildWatchCase(buildRunningMatch('basketball', 'team', 'AB+3*30 end AAB+2*6'), MATCH_BUTTON),
  'watch-menu': buildWatchCase(PADEL_MATCH, MATCH_BUTTON, MENU_BUTTON),
  'watch-ending': buildWatchCase(PADEL_MATCH, MATCH_BUTTON, MENU_BUTTON, 'End match early'),
  'watch-result': buildWatchCase(
    buildRunningMatch('tennis', 'singles', 'serve:A A*20 B*12 A*24 B*8 A*4'),
    MATCH_BUTTON,
  ),
  'watch-result-five-games': buildWatchCase(
    buildRunningMatch('tableTennis', 'doubles', 'serve:A A*11 B*11 A*11 B*11 AB*10 BB'),
    MATCH_BUTTON,
  ),
  'watch-log-replaced': buildWatchCase({ ...PADEL_MATCH, syncIssue: { kind: 'logReplaced' } }),
  'watch-conflict': buildWatchCase(buildConflictedResult(true), ISSUE_BUTTON),
  'watch-refused': buildWatchCase(buildRefusedResult('player_unavailable'), ISSUE_BUTTON),
};
