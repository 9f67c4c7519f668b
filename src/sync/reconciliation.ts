import type { Match, MatchDetail } from '@/api/generated';
import type { ScoreEvent } from '@/scoring';

import { getHighestSeq, isInProgress, isReopened } from './localMatch';
import type { LocalMatch } from './types';
import { toLocalMatch } from './wireFormat';

function getEventKey(event: ScoreEvent | undefined): string | undefined {
  return event && `${event.seq} ${event.device} ${event.type} ${Date.parse(event.at)}`;
}

/** Identifies a submission or a reopening, equally in the local match and in the server's copy of it. */
function getFingerprint(match: LocalMatch): string {
  if (isInProgress(match)) return 'reopened';
  const typedScores = (match.typedSets ?? []).map((set) => [set.gamesA, set.gamesB, set.pointsA, set.pointsB]);
  return JSON.stringify([match.endReason, match.winner, getEventKey(match.events.at(-1)), typedScores]);
}

function raisesRevision(match: LocalMatch): boolean {
  return !isInProgress(match) || isReopened(match);
}

/** Records a request that raises the revision before it is sent, since its reply may never arrive. */
export function recordAttempt(match: LocalMatch): LocalMatch {
  const fingerprint = getFingerprint(match);
  if (!raisesRevision(match) || match.sentFingerprints.includes(fingerprint)) return match;
  return { ...match, sentFingerprints: [...match.sentFingerprints, fingerprint] };
}

/** False for a 200 reply to a batch that changed nothing because the other device is ahead or has submitted. */
export function isAccepted(sent: LocalMatch, reply: Match): boolean {
  return !isInProgress(sent) || (isInProgress(reply) && reply.highestSeq === getHighestSeq(sent));
}

export function applyAcknowledgement(current: LocalMatch, sent: LocalMatch, reply: Match): LocalMatch {
  const isUnsynced = current.changeCount !== sent.changeCount;
  return {
    ...current,
    isUnsynced,
    status: isUnsynced || reply.status === 'draft' ? current.status : reply.status,
    revision: reply.revision,
    serverStatus: reply.status,
    acknowledgedSeq: Math.min(getHighestSeq(sent), getHighestSeq(current)),
    sentFingerprints: reply.revision === current.revision ? current.sentFingerprints : [],
  };
}

/** Queues the whole local match again, over the given revision. */
export function rebaseMatch(match: LocalMatch, { revision, status }: Pick<Match, 'revision' | 'status'>): LocalMatch {
  return {
    ...match,
    revision,
    serverStatus: status,
    acknowledgedSeq: 0,
    sentFingerprints: [],
    syncIssue: null,
    isUnsynced: true,
  };
}

/** Decides what the device keeps, given a server copy that may differ from the local match. */
export function reconcileMatch(match: LocalMatch, serverMatch: MatchDetail): LocalMatch {
  const serverCopy = toLocalMatch(serverMatch);

  // The server applied this device's own request, whose reply was lost, and the user has changed the match since.
  const isOwnRevision =
    serverMatch.revision === match.revision + 1 && match.sentFingerprints.includes(getFingerprint(serverCopy));
  if (isOwnRevision) return rebaseMatch(match, serverMatch);

  if (match.isUnsynced && raisesRevision(match)) {
    const { revision, status, sets, winner, canEdit } = serverMatch;
    const isReplaceable = status !== 'confirmed' || (canEdit && !isInProgress(match));
    const serverResult = { revision, status, sets, winner, isReplaceable };
    return { ...match, syncIssue: { kind: 'revisionConflict', serverResult } };
  }

  const isLogKept = match.events.every((event, index) => getEventKey(event) === getEventKey(serverCopy.events[index]));
  return {
    ...serverCopy,
    changeCount: match.changeCount + 1,
    sentFingerprints: serverMatch.revision === match.revision ? match.sentFingerprints : [],
    syncIssue: isInProgress(match) && !isLogKept ? { kind: 'logReplaced' } : match.syncIssue,
  };
}
