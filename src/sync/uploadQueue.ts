import { ApiError, isNetworkError } from '@/api/errors';
import { getRetryDelayMs } from '@/api/retryDelay';

import { runAfterPaint } from './afterPaint';
import { isBlocked } from './localMatch';
import type { MatchRecord, RecordTable, SyncFailure } from './types';

export type UploadQueue = {
  /** Uploads the record after the next paint, unless a request for it is in flight or it is waiting to be retried. */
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
      runAfterPaint(() => {
        if (!backoffs.has(id) || !needsUpload(table.get(id))) void drainRecord(id);
      });
    },
    retryUploads() {
      table.getAll().forEach(({ id }) => void drainRecord(id));
    },
  };
}
