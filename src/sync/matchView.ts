import type { EndReason, Match, MatchDetail, MatchStatus } from '@/api/generated';
import { getPlayedSets, replayMatch, type ScoreEvent, type SetScore, type Side } from '@/scoring';

import { compareNewestFirst, getHighestSeq, isInProgress, isLocalMatch } from './localMatch';
import type { LocalMatch, MatchRecord, MatchSetup, SyncIssue } from './types';
import { getServerSetup } from './wireFormat';

/** A match as a screen shows it, whether the device or the server holds its latest state. */
export type MatchView = MatchSetup & {
  id: string;
  status: MatchStatus;
  sets: SetScore[];
  winner: Side | null;
  endReason: EndReason | null;
  startedAt: string;
  endedAt: string | null;
  createdBy: string | null;
  isUnsynced: boolean;
  syncIssue: SyncIssue | null;
  /** Null when the match comes from a server list, which carries no logs, and the device lacks its log. */
  events: ScoreEvent[] | null;
  /** Null while the device's copy is the newer one. */
  serverMatch: Match | null;
};

export function toMatchView(serverMatch: Match | MatchDetail): MatchView {
  const { id, status, sets, winner, endReason, startedAt, endedAt, createdBy } = serverMatch;
  return {
    ...getServerSetup(serverMatch),
    id,
    status,
    sets,
    winner,
    endReason,
    startedAt,
    endedAt,
    createdBy,
    isUnsynced: false,
    syncIssue: null,
    events: 'events' in serverMatch ? serverMatch.events : null,
    serverMatch,
  };
}

function getLocalSets(match: LocalMatch): SetScore[] {
  if (match.typedSets) return match.typedSets;
  const state = replayMatch(match, match.events);
  return isInProgress(match) ? state.sets : getPlayedSets(state);
}

function isLocalNewer(match: LocalMatch, serverMatch: Match): boolean {
  if (match.isUnsynced || match.revision > serverMatch.revision) return true;
  return match.revision === serverMatch.revision && getHighestSeq(match) > serverMatch.highestSeq;
}

/** Returns the view of whichever copy is newer. `accountId` is the creator of a match that the server lacks. */
export function mergeMatch(match: LocalMatch, serverMatch: Match | undefined, accountId: string): MatchView {
  if (serverMatch && !isLocalNewer(match, serverMatch)) {
    const view = toMatchView(serverMatch);
    const isSameLog = match.revision === serverMatch.revision && getHighestSeq(match) === serverMatch.highestSeq;
    return { ...view, events: view.events ?? (isSameLog ? match.events : null), syncIssue: match.syncIssue };
  }
  return { ...match, sets: getLocalSets(match), createdBy: serverMatch?.createdBy ?? accountId, serverMatch: null };
}

type MergeOptions = {
  records: Record<string, MatchRecord>;
  accountId: string;
  includeLocal(view: MatchView): boolean;
};

/**
 * A synced, finished match that `serverMatches` omits stays out, since the server filtered, hid or paged it.
 * `includeLocal` applies the list's own filter to each view that comes from the device.
 */
export function mergeMatchList(
  serverMatches: Match[],
  { records, accountId, includeLocal }: MergeOptions,
): MatchView[] {
  const listedIds = new Set(serverMatches.map(({ id }) => id));
  const listedViews = serverMatches.flatMap((serverMatch) => {
    const record = records[serverMatch.id];
    if (!record) return toMatchView(serverMatch);
    return record.isDeleted ? [] : mergeMatch(record, serverMatch, accountId);
  });
  const unlistedViews = Object.values(records)
    .filter(isLocalMatch)
    .filter((match) => !listedIds.has(match.id) && (match.isUnsynced || isInProgress(match)))
    .map((match) => mergeMatch(match, undefined, accountId));
  return [...unlistedViews, ...listedViews]
    .filter((view) => view.serverMatch !== null || includeLocal(view))
    .sort(compareNewestFirst);
}
