import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { MatchActions, MatchStoreState } from './createMatchStore';
import { compareNewestFirst, isBlocked, isLocalMatch } from './localMatch';
import { useMatchStore } from './MatchStoreProvider';
import type { LocalMatch, QueueStatus } from './types';

/** Re-renders only when the selected value changes, compared one level deep. */
export function useStoreSelector<Value>(select: (state: MatchStoreState) => Value): Value {
  return useStore(useMatchStore().state, useShallow(select));
}

function listMatches({ records }: MatchStoreState): LocalMatch[] {
  return Object.values(records).filter(isLocalMatch).sort(compareNewestFirst);
}

export function useMatchActions(): MatchActions {
  return useMatchStore().actions;
}

/** Undefined if the device does not hold the match. */
export function useMatchSelector<Value>(id: string, select: (match: LocalMatch) => Value): Value | undefined {
  return useStoreSelector(({ records: { [id]: record } }) => (isLocalMatch(record) ? select(record) : undefined));
}

export function useLocalMatch(id: string): LocalMatch | undefined {
  return useMatchSelector(id, (match) => match);
}

/** Newest first. */
export function useLocalMatches(): LocalMatch[] {
  return useStoreSelector(listMatches);
}

/** The ids of the fixtures and challenges that this device has a match for. A point does not re-render the caller. */
export function useContextIds(): string[] {
  return useStoreSelector((state) =>
    listMatches(state).flatMap(({ context, status, isUnsynced }) =>
      context && status !== 'abandoned' && (isUnsynced || status === 'live' || status === 'paused') ? context.id : [],
    ),
  );
}

/** Unlike `useQueueStatus`, whose `pendingCount` changes with each point, it does not re-render the caller on a tap. */
export function useStoreFailures(): Omit<MatchStoreState, 'records'> {
  return useStoreSelector(({ records: _records, ...failures }) => failures);
}

export function useQueueStatus(): QueueStatus {
  return useStoreSelector(({ records, ...status }) => ({
    ...status,
    pendingCount: Object.values(records).filter((record) => record.isUnsynced).length,
  }));
}

/** The newest match that waits for the user to resolve an issue, and the newest whose log was replaced. */
export function useSyncIssueIds(): { blockedId: string | undefined; replacedId: string | undefined } {
  return useStoreSelector((state) => {
    const matches = listMatches(state);
    return {
      blockedId: matches.find(isBlocked)?.id,
      replacedId: matches.find((match) => match.syncIssue?.kind === 'logReplaced')?.id,
    };
  });
}
