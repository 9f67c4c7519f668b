import type { ScoreAction, Side } from '@/scoring';

import {
  applyEnding,
  applyTypedResult,
  clearEnding,
  createLocalMatch,
  getHighestSeq,
  isInProgress,
  isLocalMatch,
} from './localMatch';
import { rebaseMatch } from './reconciliation';
import type { Device, LocalMatch, MatchEnding, MatchPlayer, MatchSetup, RecordTable, TypedResult } from './types';

/** Changes to the device's copy. None waits for storage or the network. */
export type LocalActions = {
  /** Returns the id of the new match. */
  createMatch(setup: MatchSetup & { firstServer?: Side }): string;
  /** Returns the id of the new match, which is already submitted. */
  createTypedMatch(setup: MatchSetup, result: TypedResult): string;
  /** Resumes a paused match. Does nothing to a submitted one. */
  appendEvent(id: string, action: ScoreAction): void;
  undo(id: string): void;
  pauseMatch(id: string): void;
  resumeMatch(id: string): void;
  submitMatch(id: string, ending: MatchEnding): void;
  /** Replaces the result, and the log if there is one. */
  editTypedResult(id: string, result: TypedResult): void;
  reopenMatch(id: string): void;
  /** Also accepts the id of a match that only the server holds. */
  deleteMatch(id: string): void;
  convertPlayerToGuest(id: string, userId: string): void;
  detachContext(id: string): void;
  /** Removes the device's copy. The server's copy, if there is one, stays. */
  discardLocalChanges(id: string): void;
  /** Resolves a revision conflict by sending the device's copy over the server's. */
  keepLocalResult(id: string): void;
  /** Clears the issue. An unsynced match is then sent again as it is. */
  dismissSyncIssue(id: string): void;
};

function getCurrentTime(): string {
  return new Date().toISOString();
}

function convertToGuest(side: MatchPlayer[], userId: string): MatchPlayer[] {
  return side.map((player) => (player.userId === userId ? { userId: null, displayName: player.displayName } : player));
}

export function createLocalActions(table: RecordTable, device: Device, createId: () => string): LocalActions {
  function requireMatch(id: string): LocalMatch {
    const record = table.get(id);
    if (!isLocalMatch(record)) throw new Error(`Match ${id} is not on this device: call adoptServerMatch first`);
    return record;
  }

  function updateMatch(id: string, update: (match: LocalMatch) => LocalMatch): void {
    const match = requireMatch(id);
    table.put({ ...update(match), isUnsynced: true, changeCount: match.changeCount + 1 });
  }

  function updateIfInProgress(id: string, update: (match: LocalMatch) => LocalMatch): void {
    if (isInProgress(requireMatch(id))) updateMatch(id, update);
  }

  function addEvent(match: LocalMatch, action: ScoreAction): LocalMatch {
    const event = { ...action, seq: getHighestSeq(match) + 1, device, at: getCurrentTime() };
    return { ...match, status: 'live', events: [...match.events, event] };
  }

  return {
    createMatch({ firstServer, ...setup }) {
      const match = createLocalMatch(createId(), setup, getCurrentTime());
      table.put(firstServer ? addEvent(match, { type: 'serve', side: firstServer }) : match);
      return match.id;
    },
    createTypedMatch(setup, result) {
      const match = createLocalMatch(createId(), setup, result.playedAt);
      table.put(applyTypedResult(match, result));
      return match.id;
    },
    appendEvent: (id, action) => updateIfInProgress(id, (match) => addEvent(match, action)),
    undo: (id) => updateIfInProgress(id, (match) => addEvent(match, { type: 'undo' })),
    pauseMatch: (id) => updateIfInProgress(id, (match) => ({ ...match, status: 'paused' })),
    resumeMatch: (id) => updateIfInProgress(id, (match) => ({ ...match, status: 'live' })),
    submitMatch: (id, ending) => updateIfInProgress(id, (match) => applyEnding(match, ending, getCurrentTime())),
    editTypedResult: (id, result) => updateMatch(id, (match) => applyTypedResult(match, result)),
    reopenMatch: (id) => updateMatch(id, clearEnding),
    deleteMatch: (id) => table.put({ id, isDeleted: true, isUnsynced: true }),
    convertPlayerToGuest: (id, userId) =>
      updateMatch(id, (match) => ({
        ...match,
        sideA: convertToGuest(match.sideA, userId),
        sideB: convertToGuest(match.sideB, userId),
        syncIssue: null,
      })),
    detachContext: (id) => updateMatch(id, (match) => ({ ...match, context: null, syncIssue: null })),
    discardLocalChanges: (id) => table.remove(id),
    keepLocalResult: (id) =>
      updateMatch(id, (match) =>
        match.syncIssue?.kind === 'revisionConflict' ? rebaseMatch(match, match.syncIssue.serverResult) : match,
      ),
    dismissSyncIssue: (id) => table.put({ ...requireMatch(id), syncIssue: null }),
  };
}
