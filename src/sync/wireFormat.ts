import type { Match, MatchDetail, PlayerRef, SyncRequest, SyncStatus } from '@/api/generated';

import { createLocalMatch, getHighestSeq, isInProgress } from './localMatch';
import type { LocalMatch, MatchPlayer, MatchSetup } from './types';

export function toPlayerRef({ userId, displayName }: MatchPlayer): PlayerRef {
  return userId === null ? { guestName: displayName } : { userId };
}

function toSyncStatus({ status }: LocalMatch): SyncStatus {
  return status === 'confirmed' || status === 'disputed' ? 'awaitingConfirm' : status;
}

/** The batch repeats the last acknowledged event, which is how the server detects that its log has diverged. */
export function toSyncRequest(match: LocalMatch): SyncRequest {
  return {
    match: {
      id: match.id,
      sport: match.sport,
      format: match.format,
      options: match.options,
      sideA: match.sideA.map(toPlayerRef),
      sideB: match.sideB.map(toPlayerRef),
      rated: match.rated,
      contextType: match.context?.type ?? 'none',
      contextId: match.context?.id ?? null,
      status: toSyncStatus(match),
      revision: match.revision,
      startedAt: match.startedAt,
      endedAt: match.endedAt,
      endReason: match.endReason,
      winner: match.winner,
      sets: match.typedSets ?? undefined,
    },
    events: match.events.filter((event) => event.seq >= match.acknowledgedSeq),
  };
}

export function getServerSetup(serverMatch: Match): MatchSetup {
  const { sport, format, options, sideA, sideB, isFriendly, contextType, contextId } = serverMatch;
  const context = contextType === 'none' || contextId === null ? null : { type: contextType, id: contextId };
  return { sport, format, options, sideA, sideB, rated: !isFriendly, context };
}

export function toLocalMatch(serverMatch: MatchDetail): LocalMatch {
  const { id, status, events, sets, startedAt, endedAt, endReason, winner, revision } = serverMatch;
  return {
    ...createLocalMatch(id, getServerSetup(serverMatch), startedAt),
    status: status === 'draft' ? 'live' : status,
    events,
    typedSets: events.length === 0 && !isInProgress(serverMatch) ? sets : null,
    endedAt,
    endReason,
    winner,
    isUnsynced: false,
    revision,
    serverStatus: status,
    acknowledgedSeq: getHighestSeq(serverMatch),
  };
}
