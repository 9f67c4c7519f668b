import { ApiError, hasErrorCode, isRetryableError } from '@/api/errors';
import { deleteMatch, getMatch, syncMatch, type MatchDetail } from '@/api/generated';
import type { Client } from '@/api/generated/client';

import { isLocalMatch } from './localMatch';
import { applyAcknowledgement, isAccepted, reconcileMatch, recordAttempt } from './reconciliation';
import type { LocalMatch, MatchRecord, RecordTable, SyncIssue } from './types';
import { toLocalMatch, toSyncRequest } from './wireFormat';

export type TransferContext = {
  client: Client;
  table: RecordTable;
  /** Aborted when the store stops, so that no request is sent with the next account's token. */
  signal: AbortSignal;
  onServerChange(matchId: string): void;
};

const CONFLICT_CODES = ['log_conflict', 'stale_revision', 'match_confirmed'];

/** True when the API itself rejected the request, as opposed to a proxy, an expired session or an outage. */
function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !isRetryableError(error) && error.status !== 401 && error.code !== 'server_error';
}

function toRefusalIssue({ code, fields }: ApiError): SyncIssue {
  return { kind: 'refused', code, fields };
}

async function fetchMatch({ client, signal }: TransferContext, id: string): Promise<MatchDetail> {
  const { data } = await getMatch({ client, signal, path: { id } });
  return data;
}

/** Skips `update` if the user changed the match after `sent`: the next upload then decides afresh. */
function updateIfUnchanged(table: RecordTable, sent: LocalMatch, update: (match: LocalMatch) => LocalMatch): void {
  const current = table.get(sent.id);
  if (isLocalMatch(current) && current.changeCount === sent.changeCount) table.put(update(current));
}

/** Returns false if the server's copy has diverged and must be fetched. */
async function sendMatch(context: TransferContext, sent: LocalMatch): Promise<boolean> {
  const { client, signal, table } = context;
  try {
    const { data: reply } = await syncMatch({ client, signal, body: toSyncRequest(sent) });
    if (!isAccepted(sent, reply)) return false;
    const current = table.get(sent.id);
    if (isLocalMatch(current)) table.put(applyAcknowledgement(current, sent, reply));
    if (reply.status !== sent.serverStatus || reply.revision !== sent.revision) context.onServerChange(sent.id);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'log_conflict') && sent.acknowledgedSeq > 1) {
      return sendMatch(context, { ...sent, acknowledgedSeq: 0 });
    }
    if (CONFLICT_CODES.some((code) => hasErrorCode(error, code))) return false;
    throw error;
  }
}

async function uploadMatch(context: TransferContext, match: LocalMatch): Promise<void> {
  const sent = recordAttempt(match);
  if (sent !== match) context.table.put(sent);
  try {
    if (await sendMatch(context, sent)) return;
    const serverMatch = await fetchMatch(context, sent.id);
    updateIfUnchanged(context.table, sent, (current) => reconcileMatch(current, serverMatch));
    context.onServerChange(sent.id);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    updateIfUnchanged(context.table, sent, (current) => ({ ...current, syncIssue: toRefusalIssue(error) }));
  }
}

/** Brings back a match whose deletion was refused, so that the user sees the reason. */
async function restoreMatch(context: TransferContext, id: string, refusal: ApiError): Promise<void> {
  try {
    context.table.put({ ...toLocalMatch(await fetchMatch(context, id)), syncIssue: toRefusalIssue(refusal) });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    context.table.remove(id);
  }
}

async function uploadDeletion(context: TransferContext, id: string): Promise<void> {
  const { client, signal, table } = context;
  try {
    await deleteMatch({ client, signal, path: { id } });
    table.put({ id, isDeleted: true, isUnsynced: false });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await restoreMatch(context, id, error);
  }
  context.onServerChange(id);
}

/** Sends the record's current state and stores the outcome. Rejects only when the upload should be retried. */
export function uploadRecord(context: TransferContext, record: MatchRecord): Promise<void> {
  return record.isDeleted ? uploadDeletion(context, record.id) : uploadMatch(context, record);
}

/** Replaces the local copy with the server's, unless it has changes that the server has not acknowledged. */
export async function downloadMatch(context: TransferContext, id: string): Promise<void> {
  const { table } = context;
  const record = table.get(id);
  if (record?.isUnsynced || record?.isDeleted) return;
  try {
    const serverMatch = await fetchMatch(context, id);
    if (table.get(id) !== record) return;
    table.put(record ? reconcileMatch(record, serverMatch) : toLocalMatch(serverMatch));
  } catch (error) {
    const isDeletedElsewhere = record && table.get(id) === record && hasErrorCode(error, 'not_found');
    if (isDeletedElsewhere) table.remove(id);
    throw error;
  }
}
