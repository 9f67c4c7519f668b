import type { ContextType, EndReason, MatchStatus } from '@/api/generated';
import type { MatchConfig, ScoreEvent, SetScore, Side } from '@/scoring';

export type Device = ScoreEvent['device'];

/** `userId` is null for a guest and for a deleted account, which the server marks with `isGuest: false`. */
export type MatchPlayer = { userId: string | null; displayName: string; photoUrl?: string | null; isGuest?: boolean };

export type MatchContext = { type: Exclude<ContextType, 'none'>; id: string };

/** What is decided before the first point. `rated` is false for a friendly. */
export type MatchSetup = MatchConfig & {
  sideA: MatchPlayer[];
  sideB: MatchPlayer[];
  rated: boolean;
  context: MatchContext | null;
};

export type MatchEnding = { endReason: EndReason; winner: Side | null };

export type TypedResult = MatchEnding & { sets: SetScore[]; playedAt: string };

/** The server's side of a revision conflict. */
export type ServerResult = {
  revision: number;
  status: MatchStatus;
  sets: SetScore[];
  winner: Side | null;
  isReplaceable: boolean;
};

/** `refused` and `revisionConflict` hold a match back until the user resolves them. `logReplaced` only informs. */
export type SyncIssue =
  | { kind: 'refused'; code: string; fields: Record<string, string[]> }
  | { kind: 'revisionConflict'; serverResult: ServerResult }
  | { kind: 'logReplaced' };

export type LocalMatch = MatchSetup & {
  id: string;
  isDeleted: false;
  status: Exclude<MatchStatus, 'draft'>;
  events: ScoreEvent[];
  typedSets: SetScore[] | null;
  startedAt: string;
  endedAt: string | null;
  endReason: EndReason | null;
  winner: Side | null;
  syncIssue: SyncIssue | null;
  /** True until the server has acknowledged the latest local change. */
  isUnsynced: boolean;
  /** Raised by each local change, so that a reply to an earlier request does not acknowledge a later change. */
  changeCount: number;
  /** The server's revision, status and log length as last seen. `serverStatus` is null before the first reply. */
  revision: number;
  serverStatus: MatchStatus | null;
  acknowledgedSeq: number;
  /** Fingerprints of the submissions and reopenings sent at `revision`, any of which the server may have applied. */
  sentFingerprints: string[];
};

export type MatchDeletion = { id: string; isDeleted: true; isUnsynced: boolean };

export type MatchRecord = LocalMatch | MatchDeletion;

/** The device's records by match id. Each change is published at once and written to storage afterwards. */
export type RecordTable = {
  getAll(): MatchRecord[];
  get(id: string): MatchRecord | undefined;
  put(record: MatchRecord): void;
  remove(id: string): void;
};

export type SyncFailure = 'offline' | 'server' | 'unauthorized';

export type QueueStatus = {
  isLoaded: boolean;
  pendingCount: number;
  failure: SyncFailure | null;
  hasWriteFailure: boolean;
  unreadableCount: number;
};
