import { randomUUID } from 'node:crypto';

import type { MatchDetail, MatchPlayer, MatchStatus, Side } from '@/api/generated';
import { getDefaultOptions } from '@/scoring';

type ViewerField = 'canScore' | 'canConfirm' | 'canDispute' | 'canEdit' | 'canReopen' | 'canDelete';

export type StoredMatch = Omit<MatchDetail, ViewerField | 'highestSeq' | 'rated'>;

export const AUTO_CONFIRM_DELAY_MS = 72 * 3_600_000;

export const FORMER_PLAYER: MatchPlayer = { userId: null, displayName: 'Former player', photoUrl: null, isGuest: false };

export function isOpen({ status }: { status: MatchStatus }): boolean {
  return status === 'draft' || status === 'live' || status === 'paused';
}

export function buildGuest(displayName: string): MatchPlayer {
  return { userId: null, displayName, photoUrl: null, isGuest: true };
}

export function buildStoredMatch(fields: Partial<StoredMatch>): StoredMatch {
  const now = new Date().toISOString();
  const sport = fields.sport ?? 'tennis';
  return {
    id: randomUUID(),
    sport,
    format: 'singles',
    options: getDefaultOptions(sport),
    sideA: [],
    sideB: [],
    status: 'live',
    revision: 0,
    isFriendly: false,
    isHidden: false,
    winner: null,
    endReason: null,
    sets: [],
    events: [],
    createdBy: null,
    contextType: 'none',
    contextId: null,
    clubId: null,
    startedAt: now,
    endedAt: null,
    confirmedAt: null,
    autoConfirmAt: null,
    updatedAt: now,
    disputeReason: '',
    disputedBy: null,
    ratingChanges: [],
    ...fields,
  };
}

export function findSide(match: StoredMatch, userId: string | null): Side | null {
  if (match.sideA.some((player) => player.userId === userId)) return 'A';
  return match.sideB.some((player) => player.userId === userId) ? 'B' : null;
}

/** The creator's opponents, or the losing side when the creator did not play. */
export function listConfirmerIds(match: StoredMatch): string[] {
  const reportingSide = findSide(match, match.createdBy) ?? match.winner;
  return (reportingSide === 'A' ? match.sideB : match.sideA).flatMap(({ userId }) => userId ?? []);
}

export function isRated(match: StoredMatch): boolean {
  const hasGuest = [...match.sideA, ...match.sideB].some(({ isGuest }) => isGuest);
  return !match.isFriendly && !hasGuest && (match.endReason ?? 'completed') === 'completed';
}

export function isCorrectable(match: StoredMatch): boolean {
  return match.status !== 'confirmed' || listConfirmerIds(match).length === 0;
}

export function serializeMatch(match: StoredMatch, viewerId: string): MatchDetail {
  const isCreator = match.createdBy === viewerId;
  const canConfirm = match.status === 'awaitingConfirm' && listConfirmerIds(match).includes(viewerId);
  const canDelete = isCreator && match.status !== 'confirmed';
  return {
    ...match,
    rated: isRated(match),
    highestSeq: match.events.length,
    canScore: isCreator && isOpen(match),
    canConfirm,
    canDispute: canConfirm,
    canEdit: isCreator && !isOpen(match) && isCorrectable(match),
    canReopen: canDelete && !isOpen(match) && match.events.length > 0,
    canDelete,
  };
}
