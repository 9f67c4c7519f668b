import type { LeaderboardRow } from '@/api/generated';
import { formatPercent } from '@/format/numbers';

export const PERIODS = ['allTime', 'last30Days', 'season'] as const;
export const SORTS = ['rating', 'winRate', 'matchesPlayed'] as const;

export type LeaderboardFilter = { period: (typeof PERIODS)[number]; sort: (typeof SORTS)[number] };

/** The only filter that the server allows a free user. */
export const DEFAULT_FILTER: LeaderboardFilter = { period: 'allTime', sort: 'rating' };

/** Returns the figure that a ranked row is sorted by. */
export function formatSortValue(row: LeaderboardRow, sort: LeaderboardFilter['sort']): string {
  if (sort === 'winRate') return formatPercent(row.wins / row.matchesPlayed);
  return String(row[sort]);
}
