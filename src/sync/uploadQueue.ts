import { ApiError, isNetworkError } from '@/api/errors';

import { isBlocked } from './localMatch';
import type { MatchRecord, RecordTable, SyncFailure } from './types';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

export type UploadQueue = {
  /** Uploads the record now, unless a request for it is in flight or it is waiting to be retried. */
  scheduleUpload(id: string): void;
  /** Uploads every unsynced record now, whatever its backoff. */
  retryUploads(): void;
};

type UploadQueueOptions = {
  table: RecordTable;
  signal: AbortSignal;
  upload(record: MatchRecord): Promise<void>;
  onFailureChange(failure: SyncFailure | null): void;
};

type Backoff = { failure: SyncFailure; failureCount: number; timer?: ReturnType<typeof setTimeout> };

/** Exponential backoff with equal jitter, so that a club's phones do not all retry at the same moment. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

function classifyFailure(error: unknown): SyncFailure {
  if (isNetworkError(error)) return 'offline';
  return error instanceof ApiError && error.status === 401 ? 'unauthorized' : 'server';
}

function needsUpload(record: MatchRecord | undefined): record is MatchRecord {
  return record !== undefined && record.isUnsynced && (record.isDeleted || !isBlocked(record));
}

/** Each match has its own request and backoff, so one that keeps failing never delays another. */
export function createUploadQueue({ table, signal, upload, onFailureChange }: UploadQueueOptions): UploadQueue {
  const inFlightIds = new Set<string>();
  const backoffs = new Map<string, Backoff>();

  function publishFailure(): void {
    onFailureChange([...backoffs.values()].at(-1)?.failure ?? null);
  }

  function scheduleRetry(id: string, failure: SyncFailure): void {
    const failureCount = (backoffs.get(id)?.failureCount ?? 0) + 1;
    // An expired session does not recover with time: the queue waits for the next sign-in.
    const timer =
      failure === 'unauthorized' ? undefined : setTimeout(() => void drainRecord(id), getRetryDelayMs(failureCount));
    backoffs.delete(id);
    backoffs.set(id, { failure, failureCount, timer });
  }

  async function drainRecord(id: string): Promise<void> {
    if (inFlightIds.has(id)) return;
    clearTimeout(backoffs.get(id)?.timer);
    inFlightIds.add(id);
    try {
      for (let record = table.get(id); needsUpload(record) && !signal.aborted; record = table.get(id)) {
        await upload(record);
      }
      backoffs.delete(id);
    } catch (error) {
      if (!signal.aborted) scheduleRetry(id, classifyFailure(error));
    }
    inFlightIds.delete(id);
    if (!signal.aborted) publishFailure();
  }

  signal.addEventListener('abort', () => backoffs.forEach(({ timer }) => clearTimeout(timer)));

  return {
    scheduleUpload(id) {
      if (!backoffs.has(id) || !needsUpload(table.get(id))) void drainRecord(id);
    },
    retryUploads() {
      table.getAll().forEach(({ id }) => void drainRecord(id));
    },
  };
}
