import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { ListMatchesData, Opponent } from '@/api/generated';
import { findUserSide, getSidePlayers } from '@/components/match/matchSides';
import { getOpponent, type Sport } from '@/scoring';
import { isInProgress, type MatchView } from '@/sync';

/** Both days are included, in the device's time zone. */
export type DateRange = { firstDay: Date; lastDay: Date };

export type HistoryFilters = {
  sport: Sport | null;
  opponent: Opponent | null;
  dateRange: DateRange | null;
  isHidden: boolean;
};

export const NO_FILTERS: HistoryFilters = { sport: null, opponent: null, dateRange: null, isHidden: false };

export function hasSearchFilter({ sport, opponent, dateRange }: HistoryFilters): boolean {
  return Boolean(sport ?? opponent ?? dateRange);
}

function getInterval({ firstDay, lastDay }: DateRange): { start: Date; end: Date } {
  return { start: startOfDay(firstDay), end: startOfDay(addDays(lastDay, 1)) };
}

export function buildHistoryQuery({ sport, opponent, dateRange, isHidden }: HistoryFilters): ListMatchesData['query'] {
  const interval = dateRange && getInterval(dateRange);
  return {
    sport: sport ?? undefined,
    opponentId: opponent?.userId ?? undefined,
    guestName: opponent?.userId === null ? opponent.displayName : undefined,
    playedFrom: interval?.start.toISOString(),
    playedBefore: interval?.end.toISOString(),
    isHidden,
  };
}

function isWithinRange(match: MatchView, dateRange: DateRange): boolean {
  const { start, end } = getInterval(dateRange);
  const startedAt = new Date(match.startedAt);
  return start <= startedAt && startedAt < end;
}

/** Applies `filters` to a match that the server has not filtered: an unsynced or cached one. */
export function isInHistory(match: MatchView, filters: HistoryFilters, userId: string): boolean {
  const { sport, opponent, dateRange, isHidden } = filters;
  const side = findUserSide(match, userId);
  if (!side || isInProgress(match) || isHidden !== (match.serverMatch?.isHidden ?? false)) return false;
  const isAgainstOpponent = getSidePlayers(match, getOpponent(side)).some(
    (player) => player.userId === opponent?.userId && (player.userId ?? player.displayName === opponent.displayName),
  );
  return (
    (!sport || match.sport === sport) &&
    (!opponent || isAgainstOpponent) &&
    (!dateRange || isWithinRange(match, dateRange))
  );
}
