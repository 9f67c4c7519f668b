import type { LocalMatch } from '@/sync';

import {
  buildConflictedResult,
  buildRefusedResult,
  buildRunningMatch,
  buildUnsyncedResult,
  STORED_MATCH_ID,
} from '../storedMatches';
import type { ScreenCase, ScreenTable } from './screenCase';

function buildLiveCase(storedMatch: LocalMatch, taps?: ScreenCase['taps']): ScreenCase {
  return { path: `/matches/${STORED_MATCH_ID}/score`, account: 'scorer', storedMatch, taps };
}

function buildSummaryCase(storedMatch: LocalMatch, taps?: ScreenCase['taps']): ScreenCase {
  return { path: `/matches/${STORED_MATCH_ID}`, account: 'scorer', storedMatch, taps };
}

const PADEL_MATCH = buildRunningMatch('padel', 'doubles', 'serve:A A*20 B*12 A*24 B*8 ABAA');

export const SCORING_SCREENS: ScreenTable = {
  'live-start': buildLiveCase(buildRunningMatch('badminton', 'singles', 'serve:A')),
  'live-match-point': buildLiveCase(PADEL_MATCH),
  'live-change-ends': buildLiveCase(buildRunningMatch('tennis', 'singles', 'serve:A A*20 B*24 A*4 AB*3')),
  'live-side-out': buildLiveCase(buildRunningMatch('pickleball', 'doubles', 'serve:A A*4 B*4 A')),
  'live-basketball': buildLiveCase(
    buildRunningMatch('basketball', 'team', 'AB+2*14 end AAB+3*6 end ABB+2*9 end AB+3*7'),
  ),
  'live-toss': buildLiveCase(buildRunningMatch('volleyball', 'team', 'serve:A A*25 B*25 A*25 B*25')),
  'live-paused': buildLiveCase({ ...PADEL_MATCH, status: 'paused' }),
  'live-timeout': buildLiveCase(PADEL_MATCH, ['More', /^Timeout/]),
  'live-server': buildLiveCase(PADEL_MATCH, ['More', 'Change server']),
  'live-abandon': buildLiveCase(PADEL_MATCH, ['More', 'End match early', /^Abandon/]),
  'live-finished': buildLiveCase(buildRunningMatch('tennis', 'singles', 'serve:A A*20 B*12 A*24 B*8 A*4')),
  'live-finished-five-games': buildLiveCase(
    buildRunningMatch('tableTennis', 'doubles', 'serve:A A*11 B*11 A*11 B*11 AB*10 BB'),
  ),
  'live-log-replaced': buildLiveCase({ ...PADEL_MATCH, syncIssue: { kind: 'logReplaced' } }),
  'live-storage-full': { ...buildLiveCase(PADEL_MATCH, [/^Point to Alexandria/]), storageFault: 'full' },

  'sync-unsynced': buildSummaryCase(buildUnsyncedResult()),
  'sync-conflict': buildSummaryCase(buildConflictedResult(true)),
  'sync-conflict-confirmed': buildSummaryCase(buildConflictedResult(false)),
  'sync-refused-player': buildSummaryCase(buildRefusedResult('player_unavailable')),
  'sync-refused-context': buildSummaryCase(buildRefusedResult('context_unavailable')),
  'sync-discard': buildSummaryCase(buildRefusedResult('context_unavailable'), ['Discard']),
  'sync-home': { path: '/', account: 'scorer', storedMatch: buildConflictedResult(true) },
  'sync-unreadable': { path: '/', account: 'scorer', storedMatch: PADEL_MATCH, storageFault: 'unreadable' },
  crash: buildSummaryCase({ ...buildUnsyncedResult(), startedAt: 'not a date' }),
  'launch-error': { path: '/', account: 'scorer', storedMatch: buildUnsyncedResult(), fault: 'serverError' },
  'sync-sign-out': { path: '/settings', account: 'scorer', storedMatch: buildUnsyncedResult(), taps: ['Sign out'] },
};
