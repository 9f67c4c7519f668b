import { getDefaultOptions, type Sport } from '@/scoring';
import type { LocalMatch, MatchPlayer } from '@/sync';
import { createLocalMatch } from '@/sync/localMatch';
import { buildLog, parseScore } from '@test/scoreNotation';

export const STORED_MATCH_ID = '00000000-0000-4000-8000-000000000000';

const MATCH_DURATION_MS = 47 * 60_000;

function buildPlayers(...names: string[]): MatchPlayer[] {
  return names.map((displayName) => ({ userId: null, displayName }));
}

/** The signed-in user joins side A when the match is stored. */
const LINEUPS = {
  singles: { sideA: [], sideB: buildPlayers('Tom Hartley') },
  doubles: { sideA: buildPlayers('Priya Nair'), sideB: buildPlayers('Alexandria Featherstonehaugh-W', 'Tom Hartley') },
  team: { sideA: buildPlayers('Priya Nair', 'Chen Wei'), sideB: buildPlayers('Northside Thunderbolts') },
};

/** `log` is in the notation of docs/scoring.md. The match counts as synced, so it shows no sync strip. */
export function buildRunningMatch(sport: Sport, format: keyof typeof LINEUPS, log: string): LocalMatch {
  const setup = { sport, format, options: getDefaultOptions(sport), ...LINEUPS[format], rated: true, context: null };
  const startedAt = new Date(Date.now() - MATCH_DURATION_MS).toISOString();
  return { ...createLocalMatch(STORED_MATCH_ID, setup, startedAt), events: buildLog(log), isUnsynced: false };
}

/** A tennis result of 6–3, 6–2 that waits to be sent. */
export function buildUnsyncedResult(syncIssue: LocalMatch['syncIssue'] = null): LocalMatch {
  const match = buildRunningMatch('tennis', 'singles', 'serve:A A*20 B*12 A*24 B*8 A*4');
  const ending = { status: 'awaitingConfirm', endReason: 'completed', endedAt: new Date().toISOString() } as const;
  return { ...match, ...ending, winner: 'A', isUnsynced: true, syncIssue };
}

export function buildConflictedResult(isReplaceable: boolean): LocalMatch {
  const sets = parseScore(getDefaultOptions('tennis'), '6-3 4-6 7-5');
  const status = isReplaceable ? 'awaitingConfirm' : 'confirmed';
  const serverResult = { revision: 2, status, sets, winner: 'A', isReplaceable } as const;
  return buildUnsyncedResult({ kind: 'revisionConflict', serverResult });
}

export function buildRefusedResult(code: string): LocalMatch {
  return buildUnsyncedResult({ kind: 'refused', code, fields: { 'match.sideB.0.userId': [] } });
}
