import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';

import { hasErrorCode } from '@/api/errors';
import type { Match, MatchDetail } from '@/api/generated';
import { getMatchOptions } from '@/api/generated/@tanstack/react-query.gen';

import { useMatchStore } from './MatchStoreProvider';
import { mergeMatch, mergeMatchList, toMatchView, type MatchView } from './matchView';
import { useStoreSelector } from './storeHooks';
import type { MatchRecord } from './types';

/** `match` is undefined while neither the device nor the server has supplied it, and once it is deleted. */
export function useMatchView(id: string): { match: MatchView | undefined; query: UseQueryResult<MatchDetail> } {
  const { accountId } = useMatchStore();
  const record = useStoreSelector(({ records }) => records[id]);
  const isOnServer = !record || record.isDeleted || record.serverStatus !== null;
  const query = useQuery({ ...getMatchOptions({ path: { id } }), enabled: isOnServer });
  // react-query keeps the last data after a failed refetch, even of a match that no longer exists.
  const serverMatch = hasErrorCode(query.error, 'not_found') ? undefined : query.data;

  const match = useMemo(() => {
    if (!record) return serverMatch && toMatchView(serverMatch);
    return record.isDeleted ? undefined : mergeMatch(record, serverMatch, accountId);
  }, [record, serverMatch, accountId]);

  return { match, query };
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** Subscribes only while the screen has focus, so that a tap in Live scoring does not re-render the lists under it. */
function useRecordsWhileFocused(): Record<string, MatchRecord> {
  const { state } = useMatchStore();
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? state.subscribe : subscribeToNothing, () => state.getState().records);
}

function includeAll(): boolean {
  return true;
}

/** Merges the device's unsynced and running matches into a server list, newest first, without queued deletions. */
export function useMergedMatchViews(
  serverMatches: Match[],
  includeLocal: (view: MatchView) => boolean = includeAll,
): MatchView[] {
  const { accountId } = useMatchStore();
  const records = useRecordsWhileFocused();
  return useMemo(
    () => mergeMatchList(serverMatches, { records, accountId, includeLocal }),
    [serverMatches, records, accountId, includeLocal],
  );
}
