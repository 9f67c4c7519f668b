import type { MatchStatus } from '@/api/generated';
import type { ScoreEvent } from '@/scoring';

import type { LocalMatch, MatchContext, MatchEnding, MatchRecord, MatchSetup, TypedResult } from './types';

export function isInProgress({ status }: { status: MatchStatus }): boolean {
  return status === 'live' || status === 'paused' || status === 'draft';
}

export function isLocalMatch(record: MatchRecord | undefined): record is LocalMatch {
  return record !== undefined && !record.isDeleted;
}

export function getHighestSeq({ events }: { events: ScoreEvent[] }): number {
  return events.at(-1)?.seq ?? 0;
}

/** True when the user reopened a result that the server still holds as submitted. */
export function isReopened(match: LocalMatch): boolean {
  return isInProgress(match) && match.serverStatus !== null && !isInProgress({ status: match.serverStatus });
}

/** True when uploads of the match wait for the user to resolve a refusal or a conflict. */
export function isBlocked({ syncIssue }: Pick<LocalMatch, 'syncIssue'>): boolean {
  return syncIssue !== null && syncIssue.kind !== 'logReplaced';
}

export function compareNewestFirst(first: { startedAt: string }, second: { startedAt: string }): number {
  return Date.parse(second.startedAt) - Date.parse(first.startedAt);
}

/** A fixture, challenge or tournament slot takes one result, so only a club or group carries over to a rematch. */
export function getRematchContext({ context }: MatchSetup): MatchContext | null {
  return context?.type === 'club' || context?.type === 'group' ? context : null;
}

/** Copies only the setup's fields, so that a whole match can be passed as the setup of its rematch. */
export function createLocalMatch(id: string, setup: MatchSetup, startedAt: string): LocalMatch {
  const { sport, format, options, sideA, sideB, rated, context } = setup;
  return {
    id,
    sport,
    format,
    options,
    sideA,
    sideB,
    rated,
    context,
    isDeleted: false,
    status: 'live',
    events: [],
    typedSets: null,
    startedAt,
    endedAt: null,
    endReason: null,
    winner: null,
    syncIssue: null,
    isUnsynced: true,
    changeCount: 0,
    revision: 0,
    serverStatus: null,
    acknowledgedSeq: 0,
    sentFingerprints: [],
  };
}

export function applyEnding(match: LocalMatch, { endReason, winner }: MatchEnding, now: string): LocalMatch {
  const status = endReason === 'abandoned' ? 'abandoned' : 'awaitingConfirm';
  // The clock can be set back during a match.
  const endedAt = Date.parse(now) < Date.parse(match.startedAt) ? match.startedAt : now;
  return { ...match, status, endReason, winner, endedAt, syncIssue: null };
}

export function applyTypedResult(match: LocalMatch, result: TypedResult): LocalMatch {
  const typedMatch = { ...match, events: [], acknowledgedSeq: 0, typedSets: result.sets, startedAt: result.playedAt };
  return applyEnding(typedMatch, result, result.playedAt);
}

export function clearEnding(match: LocalMatch): LocalMatch {
  return { ...match, status: 'live', endReason: null, winner: null, endedAt: null, typedSets: null, syncIssue: null };
}
