import i18next from 'i18next';

import { formatRelativeDay } from '@/format/dates';
import { formatScorePair } from '@/format/numbers';
import { getPointLabels, getSetName, replayMatch } from '@/scoring';
import type { MatchView } from '@/sync';

/** Joins the parts that are present: "Tennis · Today". */
export function joinCaption(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatSetName(match: MatchView, setIndex: number): string {
  const { key, number } = getSetName(match, setIndex);
  return i18next.t(`setNames.${key}`, { ns: 'scoring', number });
}

/** Null for a match that was played to its end. */
export function formatEndReason({ endReason }: Pick<MatchView, 'endReason'>): string | null {
  return endReason === null || endReason === 'completed'
    ? null
    : i18next.t(`endReasons.${endReason}`, { ns: 'scoring' });
}

function formatGameScore(match: MatchView): string | null {
  if (!match.events || match.options.kind !== 'sets') return null;
  const state = replayMatch(match, match.events);
  const labels = getPointLabels(state);
  return state.winner ? null : formatScorePair(labels.A, labels.B);
}

/** "Tennis · Set 2 · 30–15" while a match runs, and "Tennis · Today · Retired" otherwise. */
export function formatMatchCaption(match: MatchView): string {
  const sportName = i18next.t(`sports.${match.sport}`);
  if (match.status === 'live' || match.status === 'paused') {
    return joinCaption(sportName, formatSetName(match, Math.max(match.sets.length - 1, 0)), formatGameScore(match));
  }
  return joinCaption(
    sportName,
    formatRelativeDay(match.startedAt),
    match.status !== 'abandoned' && formatEndReason(match),
  );
}
