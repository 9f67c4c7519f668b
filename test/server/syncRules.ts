import { isDeepStrictEqual } from 'node:util';

import type { ScoreEvent, SyncRequest } from '@/api/generated';
import { findScoreErrors, findWinner, getPlayedSets, replayMatch } from '@/scoring';

import { HttpError } from './router';
import { AUTO_CONFIRM_DELAY_MS, isCorrectable, isOpen, listConfirmerIds, type StoredMatch } from './storedMatch';

type Result = Pick<StoredMatch, 'events' | 'sets' | 'winner' | 'endReason'>;

function isStored(log: ScoreEvent[], event: ScoreEvent): boolean {
  return isDeepStrictEqual(log[event.seq - 1], event);
}

function agreesWithLog(log: ScoreEvent[], batch: ScoreEvent[]): boolean {
  const hasGap = (batch[0]?.seq ?? 1) > Math.max(log.length, 1);
  return !hasGap && batch.every((event) => event.seq > log.length || isStored(log, event));
}

/** Returns the sender's whole log, or null if the batch does not join the stored one. */
function buildSenderLog(log: ScoreEvent[], batch: ScoreEvent[]): ScoreEvent[] | null {
  const firstSeq = batch[0]?.seq ?? 1;
  return firstSeq === 1 || agreesWithLog(log, batch) ? [...log.slice(0, firstSeq - 1), ...batch] : null;
}

function outranksLog(batch: ScoreEvent[], log: ScoreEvent[]): boolean {
  if (batch[0]?.seq !== 1) return false;
  if (batch.length !== log.length) return batch.length > log.length;
  return batch.at(-1)?.device === 'phone' && log.at(-1)?.device === 'watch';
}

function deriveResult(stored: StoredMatch, { match, events: batch }: SyncRequest): Result | null {
  const endReason = match.endReason ?? (match.status === 'abandoned' ? 'abandoned' : 'completed');
  const typedSets = batch.length === 0 && match.sets?.length ? match.sets : null;
  const events = batch.length === 0 && !typedSets ? stored.events : buildSenderLog(stored.events, batch);
  if (!events) return null;
  if (typedSets && findScoreErrors(match.options, typedSets, { isPartial: endReason !== 'completed' }).length > 0) {
    throw new HttpError(400, 'invalid_score', { 'match.sets': ['The score is unreachable.'] });
  }
  const state = replayMatch(match, events);
  const sets = typedSets ?? getPlayedSets(state);
  if (endReason !== 'completed') return { events, sets, endReason, winner: match.winner ?? null };
  const winner = typedSets ? findWinner(match.options, typedSets) : state.winner;
  if (!winner) throw new HttpError(400, 'invalid_score', { events: ['The match is not finished.'] });
  return { events, sets, endReason, winner };
}

function applySubmission(stored: StoredMatch, request: SyncRequest): StoredMatch {
  const result = deriveResult(stored, request);
  const isStale = (request.match.revision ?? 0) !== stored.revision;
  if (isStale || !isCorrectable(stored)) {
    if (result && isDeepStrictEqual(stored, { ...stored, ...result })) return stored;
    throw new HttpError(409, isStale ? 'stale_revision' : 'match_confirmed');
  }
  if (!result) throw new HttpError(409, 'log_conflict');
  const needsConfirmation = listConfirmerIds({ ...stored, ...result }).length > 0;
  const status = request.match.status === 'abandoned' || needsConfirmation ? request.match.status : 'confirmed';
  return {
    ...stored,
    ...result,
    status,
    revision: stored.revision + 1,
    endedAt: request.match.endedAt ?? null,
    autoConfirmAt: status === 'awaitingConfirm' ? new Date(Date.now() + AUTO_CONFIRM_DELAY_MS).toISOString() : null,
    disputeReason: '',
    disputedBy: null,
  };
}

function storeOpenLog(stored: StoredMatch, { match }: SyncRequest, events: ScoreEvent[]): StoredMatch {
  return { ...stored, events, status: match.status, sets: replayMatch(match, events).sets };
}

function applyBatchToOpenMatch(stored: StoredMatch, request: SyncRequest): StoredMatch {
  const batch = request.events;
  const events = buildSenderLog(stored.events, batch);
  if (events && agreesWithLog(stored.events, batch)) {
    return events.length < stored.events.length ? stored : storeOpenLog(stored, request, events);
  }
  if (outranksLog(batch, stored.events)) return storeOpenLog(stored, request, batch);
  throw new HttpError(409, 'log_conflict');
}

function applyBatchToResult(stored: StoredMatch, request: SyncRequest): StoredMatch {
  if ((request.match.revision ?? 0) !== stored.revision) {
    if (request.events.every((event) => isStored(stored.events, event))) return stored;
    throw new HttpError(409, 'stale_revision');
  }
  if (stored.status === 'confirmed') throw new HttpError(409, 'match_confirmed');
  const events = buildSenderLog(stored.events, request.events);
  if (!events) throw new HttpError(409, 'log_conflict');
  const ending = { winner: null, endReason: null, endedAt: null, autoConfirmAt: null };
  return { ...storeOpenLog(stored, request, events), ...ending, revision: stored.revision + 1 };
}

/** The server's rules for `POST /matches/sync`. Returns `stored` itself when the request changes nothing. */
export function applySync(stored: StoredMatch, request: SyncRequest): StoredMatch {
  if (!isOpen(request.match)) return applySubmission(stored, request);
  return isOpen(stored) ? applyBatchToOpenMatch(stored, request) : applyBatchToResult(stored, request);
}
