import { useCallback, useMemo } from 'react';

import { listMatchesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import type { InfiniteQueryState } from '@/components/PagedList';
import { flattenPages } from '@/components/QueryList';
import { formatMonth } from '@/format/dates';
import { useCurrentUser } from '@/session/currentUser';
import { useRecentMatches } from '@/session/useRecentMatches';
import { type MatchView, useMergedMatchViews } from '@/sync';

import { buildHistoryQuery, type HistoryFilters, isInHistory } from './historyFilters';

export type HistoryItem =
  { type: 'month'; key: string } | { type: 'match'; key: string; match: MatchView; isFirst: boolean; isLast: boolean };

function groupByMonth(matches: MatchView[]): HistoryItem[] {
  const months = matches.map((match) => formatMonth(match.startedAt));
  return matches.flatMap((match, index): HistoryItem[] => {
    const month = months[index] ?? '';
    const isFirst = month !== months[index - 1];
    const item: HistoryItem = { type: 'match', key: match.id, match, isFirst, isLast: month !== months[index + 1] };
    return isFirst ? [{ type: 'month', key: month }, item] : [item];
  });
}

/** Until the first page arrives, as when offline, the items come from the cached recent matches. */
export function useHistory(filters: HistoryFilters): { items: HistoryItem[]; query: InfiniteQueryState<unknown> } {
  const { id: userId } = useCurrentUser();
  const query = usePagedQuery(listMatchesInfiniteOptions({ query: buildHistoryQuery(filters) }));
  const isIncluded = useCallback((match: MatchView) => isInHistory(match, filters, userId), [filters, userId]);
  const pages = query.data;
  const serverMatches = useMemo(() => flattenPages(pages), [pages]);
  const matches = useMergedMatchViews(serverMatches, isIncluded);
  const recentMatches = useRecentMatches().matches;

  const items = useMemo(
    () => groupByMonth(pages ? matches : recentMatches.filter(isIncluded)),
    [pages, matches, recentMatches, isIncluded],
  );
  return { items, query };
}
