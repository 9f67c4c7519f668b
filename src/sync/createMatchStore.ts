import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Client } from '@/api/generated/client';

import { createLocalActions, type LocalActions } from './localActions';
import { compareNewestFirst, isInProgress, isLocalMatch } from './localMatch';
import { downloadMatch, uploadRecord, type TransferContext } from './matchTransfer';
import { createRecordStorage, type KeyValueStorage } from './recordStorage';
import type { Device, LocalMatch, MatchRecord, QueueStatus, RecordTable } from './types';
import { createUploadQueue, type UploadQueue } from './uploadQueue';

/** How many synced, finished matches stay on the device, so that their summaries open offline. */
const RETAINED_MATCH_COUNT = 10;

type MatchStoreOptions = {
  accountId: string;
  device: Device;
  storage: KeyValueStorage;
  client: Client;
  createId(): string;
  /** Called when a match is created, deleted or changes status or revision on the server, but not for each point. */
  onServerChange(matchId: string): void;
};

export type MatchActions = LocalActions & {
  /** Fetches the server's copy and its log, to take over from another device. Keeps unsynced local changes. */
  adoptServerMatch(id: string): Promise<void>;
  /** Uploads every unsynced match now, and fetches those in progress, which another device may have advanced. */
  retrySync(): void;
  retryWrites(): void;
  /** Stops reporting unreadable records until the next start. They stay in storage. */
  dismissUnreadableRecords(): void;
};

export type MatchStoreState = Omit<QueueStatus, 'pendingCount'> & { records: Record<string, MatchRecord> };

export type MatchStore = {
  accountId: string;
  state: StoreApi<MatchStoreState>;
  actions: MatchActions;
  getMatch(id: string): LocalMatch | undefined;
  /** Loads the stored matches and starts the queue. Actions are valid once it resolves. */
  start(): Promise<void>;
  stop(): void;
};

function findPrunableRecords(records: MatchRecord[]): MatchRecord[] {
  const synced = records.filter((record) => !record.isUnsynced);
  const finished = synced.filter(isLocalMatch).filter((match) => !isInProgress(match) && match.syncIssue === null);
  const deleted = synced.filter((record) => record.isDeleted);
  return [...deleted, ...finished.sort(compareNewestFirst).slice(RETAINED_MATCH_COUNT)];
}

/** Creates the match store and upload queue of one account on one device. */
export function createMatchStore(options: MatchStoreOptions): MatchStore {
  const { accountId, device, client, createId, onServerChange } = options;
  const state = createStore<MatchStoreState>(() => ({
    records: {},
    isLoaded: false,
    failure: null,
    hasWriteFailure: false,
    unreadableCount: 0,
  }));
  const storage = createRecordStorage(options.storage, accountId, (hasWriteFailure) => {
    // Each `setState` runs every subscriber's selector, and this is called after each write.
    if (hasWriteFailure !== state.getState().hasWriteFailure) state.setState({ hasWriteFailure });
  });
  let abortController = new AbortController();
  let queue: UploadQueue | undefined;
  let loading: Promise<void> | undefined;

  const table: RecordTable = {
    getAll: () => Object.values(state.getState().records),
    get: (id) => state.getState().records[id],
    put(record) {
      state.setState(({ records }) => ({ records: { ...records, [record.id]: record } }));
      storage.queueWrite(record.id, record);
      queue?.scheduleUpload(record.id);
    },
    remove(id) {
      state.setState(({ records: { [id]: _removed, ...records } }) => ({ records }));
      storage.queueWrite(id, null);
      queue?.scheduleUpload(id);
    },
  };

  function getTransferContext(): TransferContext {
    return { client, table, signal: abortController.signal, onServerChange };
  }

  async function loadRecords(): Promise<void> {
    // Scoring must work even when the keys cannot be listed, so that is reported like one unreadable record.
    const { records, unreadableCount } = await storage.loadRecords().catch(() => ({ records: [], unreadableCount: 1 }));
    state.setState({ records: Object.fromEntries(records.map((record) => [record.id, record])), unreadableCount });
    findPrunableRecords(records).forEach(({ id }) => table.remove(id));
  }

  function retrySync(): void {
    queue?.retryUploads();
    const openMatches = table.getAll().filter(isLocalMatch).filter(isInProgress);
    // A failed download loses nothing: the next upload detects a diverged log too.
    void Promise.allSettled(openMatches.map(({ id }) => downloadMatch(getTransferContext(), id)));
  }

  return {
    accountId,
    state,
    actions: {
      ...createLocalActions(table, device, createId),
      adoptServerMatch: (id) => downloadMatch(getTransferContext(), id),
      retrySync,
      retryWrites: storage.retryWrites,
      dismissUnreadableRecords: () => state.setState({ unreadableCount: 0 }),
    },
    getMatch(id) {
      const record = table.get(id);
      return isLocalMatch(record) ? record : undefined;
    },
    async start() {
      abortController = new AbortController();
      const context = getTransferContext();
      await (loading ??= loadRecords());
      if (context.signal.aborted) return;
      queue = createUploadQueue({
        table,
        signal: context.signal,
        upload: (record) => uploadRecord(context, record),
        onFailureChange: (failure) => state.setState({ failure }),
      });
      state.setState({ isLoaded: true });
      retrySync();
    },
    stop: () => abortController.abort(),
  };
}
