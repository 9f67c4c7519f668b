import { parseRecord, serializeRecord } from './recordSchema';
import type { MatchRecord } from './types';

/** The part of AsyncStorage that the match store uses. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

type RecordStorage = {
  loadRecords(): Promise<{ records: MatchRecord[]; unreadableCount: number }>;
  /** Queues a write, or a removal when `record` is null. A later call for the same id supersedes a waiting one. */
  queueWrite(id: string, record: MatchRecord | null): void;
  retryWrites(): void;
};

function getKeyPrefix(accountId: string): string {
  return `match/${accountId}/`;
}

async function listAccountKeys(storage: KeyValueStorage, accountId: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKeyPrefix(accountId)));
}

/** Stores one key per match. One write runs at a time, so an older state never overwrites a newer one. */
export function createRecordStorage(
  storage: KeyValueStorage,
  accountId: string,
  onWriteFailureChange: (hasWriteFailure: boolean) => void,
): RecordStorage {
  const waitingWrites = new Map<string, MatchRecord | null>();
  const failedWrites = new Map<string, MatchRecord | null>();
  const unreadableKeys = new Set<string>();
  let isWriting = false;

  /** An unreadable record is never overwritten: a copy fetched from the server is stored beside it. */
  function getKey(id: string): string {
    let key = getKeyPrefix(accountId) + id;
    while (unreadableKeys.has(key)) key += '/copy';
    return key;
  }

  async function readRecord(key: string): Promise<MatchRecord[]> {
    try {
      return [parseRecord((await storage.getItem(key)) ?? '')];
    } catch {
      unreadableKeys.add(key);
      return [];
    }
  }

  async function writeRecord(id: string, record: MatchRecord | null): Promise<void> {
    try {
      await (record ? storage.setItem(getKey(id), serializeRecord(record)) : storage.removeItem(getKey(id)));
    } catch {
      failedWrites.set(id, record);
    }
    onWriteFailureChange(failedWrites.size > 0);
  }

  async function drainWrites(): Promise<void> {
    if (isWriting) return;
    isWriting = true;
    // A Map iterator also visits the entries that are added while a write is awaited.
    for (const [id, record] of waitingWrites) {
      waitingWrites.delete(id);
      failedWrites.delete(id);
      await writeRecord(id, record);
    }
    isWriting = false;
  }

  function retryWrites(): void {
    for (const [id, record] of failedWrites) {
      if (!waitingWrites.has(id)) waitingWrites.set(id, record);
    }
    void drainWrites();
  }

  return {
    async loadRecords() {
      const keys = await listAccountKeys(storage, accountId);
      const records = await Promise.all(keys.map(readRecord));
      return { records: records.flat(), unreadableCount: unreadableKeys.size };
    },
    queueWrite(id, record) {
      waitingWrites.set(id, record);
      retryWrites();
    },
    retryWrites,
  };
}
