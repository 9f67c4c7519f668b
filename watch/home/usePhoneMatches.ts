import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listOpenMatches, type Match } from '@/api/generated';
import type { LocalMatch, MatchStore } from '@/sync';
import { isInProgress } from '@/sync/localMatch';

/** Shorter than the time between two points: a tap on a score that the phone has since advanced is discarded. */
const POLL_INTERVAL_MS = 5_000;

function isUpToDate(match: LocalMatch | undefined, serverMatch: Match): boolean {
  return match?.acknowledgedSeq === serverMatch.highestSeq && match.serverStatus === serverMatch.status;
}

async function downloadChangedMatches({ actions, getMatch, state }: MatchStore): Promise<null> {
  const { data } = await listOpenMatches();
  // A draft is a scheduled fixture that nobody has started.
  const serverMatches = data.results.filter(({ canScore, status }) => canScore && status !== 'draft');
  const changedMatches = serverMatches.filter((serverMatch) => !isUpToDate(getMatch(serverMatch.id), serverMatch));
  const endedMatches = Object.values(state.getState().records).filter(
    (record) => !record.isDeleted && isInProgress(record) && !serverMatches.some(({ id }) => id === record.id),
  );
  await Promise.allSettled([...changedMatches, ...endedMatches].map(({ id }) => actions.adoptServerMatch(id)));
  return null;
}

/**
 * While the app is in the foreground, copies the phone's matches in progress to the watch, so that they can be scored
 * out of range. Returns false if the last attempt failed.
 */
export function usePhoneMatches(store: MatchStore): boolean {
  const { errorUpdatedAt, dataUpdatedAt } = useQuery({
    queryKey: ['phoneMatches'],
    queryFn: () => downloadChangedMatches(store),
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
    retry: false,
  });
  const isReachable = errorUpdatedAt <= dataUpdatedAt;
  const hasRecovered = isReachable && errorUpdatedAt > 0;

  // The phone can regain its internet with no network event on the watch, and the screen may sleep before a backoff ends.
  useEffect(() => {
    if (hasRecovered) store.actions.retrySync();
  }, [hasRecovered, store]);

  return isReachable;
}
