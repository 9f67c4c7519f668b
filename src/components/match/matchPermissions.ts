import type { Match } from '@/api/generated';
import { isBlocked, isInProgress, type MatchView } from '@/sync';

import { findUserSide, hasFormerPlayer } from './matchSides';

type MatchPermissions = Pick<Match, 'canScore' | 'canEdit' | 'canReopen' | 'canDelete'>;

/** Without a server copy the match is this account's own, since a device stores only those. */
export function getMatchPermissions(match: MatchView): MatchPermissions {
  if (match.serverMatch) return match.serverMatch;
  const canDelete = match.status !== 'confirmed';
  const canEdit = canDelete && !isInProgress(match);
  return { canScore: isInProgress(match), canEdit, canReopen: canEdit && Boolean(match.events?.length), canDelete };
}

export function canRematch(match: MatchView, userId: string): boolean {
  const isInvolved = match.createdBy === userId || findUserSide(match, userId) !== null;
  return isInvolved && !isInProgress(match) && !isBlocked(match) && !hasFormerPlayer(match);
}

/** Whether the result waits for the user: to confirm it, or to correct it after a dispute. */
export function isAwaitingUser({ serverMatch }: MatchView): boolean {
  if (!serverMatch) return false;
  return serverMatch.canConfirm || (serverMatch.status === 'disputed' && serverMatch.canEdit);
}
