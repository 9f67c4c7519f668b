import type { MatchDetail, MatchPlayer, PlayerRef, RatingChange, SyncMatch, SyncRequest } from '@/api/generated';
import { buildTypedSet, getDefaultOptions, getPlayedSets, replayMatch } from '@/scoring';

import type { Accounts } from './accounts';
import type { Clubs } from './clubs';
import { buildPageReply, HttpError, type Router } from './router';
import {
  AUTO_CONFIRM_DELAY_MS,
  buildGuest,
  buildStoredMatch,
  findSide,
  isOpen,
  isRated,
  listConfirmerIds,
  serializeMatch,
  type StoredMatch,
} from './storedMatch';
import { applySync } from './syncRules';

/** A string is a guest's name. */
type TestPlayer = { id: string } | string;

/** By default, a tennis result of 6-4 6-3 to side A that awaits confirmation. */
export type MatchOptions = Partial<Omit<StoredMatch, 'sideA' | 'sideB'>> & {
  creator: { id: string };
  sideA: TestPlayer[];
  sideB: TestPlayer[];
};

/** Elo is the real server's. Here every rated match is treated as the first of two new players. */
function buildRatingChanges(match: StoredMatch): RatingChange[] {
  if (!isRated(match)) return [];
  return [...match.sideA, ...match.sideB].flatMap(({ userId }) => {
    if (userId === null) return [];
    const change = findSide(match, userId) === match.winner ? 20 : -20;
    return { userId, change, rating: 1200 + change, tierBefore: 'baseline', tierAfter: 'baseline' } as const;
  });
}

function buildDefaultResult(match: StoredMatch): Partial<StoredMatch> {
  const state = replayMatch(match, match.events);
  if (isOpen(match)) return { sets: state.sets };
  const tennisOptions = getDefaultOptions('tennis');
  const typedSets = [4, 3].map((gamesB, index) => buildTypedSet(tennisOptions, index, { A: 6, B: gamesB }));
  const isAbandoned = match.status === 'abandoned';
  return {
    revision: 1,
    sets: match.events.length > 0 ? getPlayedSets(state) : typedSets,
    winner: isAbandoned ? null : (state.winner ?? 'A'),
    endReason: isAbandoned ? 'abandoned' : 'completed',
    endedAt: match.startedAt,
    confirmedAt: match.status === 'confirmed' ? match.startedAt : null,
    autoConfirmAt: match.status === 'awaitingConfirm' ? new Date(Date.now() + AUTO_CONFIRM_DELAY_MS).toISOString() : null,
  };
}

export function createMatches(accounts: Accounts, clubs: Clubs) {
  const matches = new Map<string, StoredMatch>();
  const deletedIds = new Set<string>();

  function buildPlayer(player: TestPlayer): MatchPlayer {
    if (typeof player === 'string') return buildGuest(player);
    const { id, displayName, photoUrl } = accounts.getUser(player.id);
    return { userId: id, displayName, photoUrl, isGuest: false };
  }

  function addMatch({ creator, sideA, sideB, ...fields }: MatchOptions): string {
    const players = { createdBy: creator.id, sideA: sideA.map(buildPlayer), sideB: sideB.map(buildPlayer) };
    const base = buildStoredMatch({ status: 'awaitingConfirm', ...players, ...fields });
    const match = { ...base, ...buildDefaultResult(base), ...fields };
    const ratingChanges = fields.ratingChanges ?? (match.status === 'confirmed' ? buildRatingChanges(match) : []);
    matches.set(match.id, { ...match, ratingChanges });
    return match.id;
  }

  function requireMatch(id: string | undefined): StoredMatch {
    const match = matches.get(id ?? '');
    if (!match) throw new HttpError(404, 'not_found');
    return match;
  }

  function resolveSide(creatorId: string, sideName: string, refs: PlayerRef[]): MatchPlayer[] {
    const availableIds = clubs.listAvailablePlayerIds(creatorId);
    return refs.map(({ userId, guestName = '' }, index) => {
      if (userId && !availableIds.includes(userId)) {
        throw new HttpError(400, 'player_unavailable', { [`match.${sideName}.${index}.userId`]: ['Unavailable.'] });
      }
      return buildPlayer(userId ? { id: userId } : guestName);
    });
  }

  function resolveSetup(creatorId: string, match: SyncMatch): Partial<StoredMatch> {
    const { id, sport, format, options, startedAt, contextId = null } = match;
    const contextType = match.contextType ?? 'none';
    const sideA = resolveSide(creatorId, 'sideA', match.sideA);
    const sideB = resolveSide(creatorId, 'sideB', match.sideB);
    return { id, sport, format, options, startedAt, contextType, contextId, sideA, sideB, createdBy: creatorId };
  }

  function syncMatch(userId: string, request: SyncRequest): StoredMatch {
    const { id, rated = true } = request.match;
    if (deletedIds.has(id)) throw new HttpError(410, 'match_deleted');
    const stored = matches.get(id);
    if (stored && stored.createdBy !== userId) throw new HttpError(403, 'not_match_scorer');
    const candidate = buildStoredMatch({ isFriendly: !rated, ...stored, ...resolveSetup(userId, request.match) });
    const synced = applySync(candidate, request);
    if (synced !== candidate) matches.set(id, synced);
    return requireMatch(id);
  }

  function deleteMatch(userId: string, id = '') {
    const stored = matches.get(id);
    if (stored && stored.createdBy !== userId) throw new HttpError(403, 'not_match_scorer');
    if (stored?.status === 'confirmed') throw new HttpError(409, 'match_confirmed');
    matches.delete(id);
    deletedIds.add(id);
  }

  function requirePendingResult(userId: string, id: string | undefined, revision: number): StoredMatch {
    const match = requireMatch(id);
    if (!listConfirmerIds(match).includes(userId)) throw new HttpError(403, 'not_match_opponent');
    if (revision !== match.revision) throw new HttpError(409, 'stale_revision');
    if (match.status !== 'awaitingConfirm') throw new HttpError(409, 'result_not_pending');
    return match;
  }

  function updateMatch(id: string, fields: Partial<StoredMatch>): StoredMatch {
    matches.set(id, { ...requireMatch(id), ...fields });
    return requireMatch(id);
  }

  function confirmMatch(id: string): StoredMatch {
    const ratingChanges = buildRatingChanges(requireMatch(id));
    const confirmedAt = new Date().toISOString();
    return updateMatch(id, { status: 'confirmed', confirmedAt, autoConfirmAt: null, ratingChanges });
  }

  function disputeMatch(id: string, opponent: { id: string }, disputeReason = ''): StoredMatch {
    return updateMatch(id, { status: 'disputed', disputedBy: opponent.id, disputeReason, autoConfirmAt: null });
  }

  function listMatches(userId: string, isListed: (match: StoredMatch) => boolean): MatchDetail[] {
    return [...matches.values()]
      .filter((match) => (match.createdBy === userId || findSide(match, userId) !== null) && isListed(match))
      .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt))
      .map((match) => serializeMatch(match, userId));
  }

  function registerRoutes({ addRoute }: Router) {
    addRoute('GET', '/matches/:id', ({ user, params }) => ({ body: serializeMatch(requireMatch(params.id), user.id) }));
    addRoute('GET', '/matches', ({ user }) => buildPageReply(listMatches(user.id, (match) => !isOpen(match))));
    addRoute('GET', '/matches/open', ({ user }) =>
      buildPageReply(listMatches(user.id, ({ status }) => status !== 'confirmed' && status !== 'abandoned')),
    );
    addRoute('GET', '/matches/results', ({ user, query }) => {
      const results = [...matches.values()].filter((match) => match.contextId === query.contextId && match.winner);
      return buildPageReply(results.map((match) => serializeMatch(match, user.id)));
    });
    addRoute<SyncRequest>('POST', '/matches/sync', ({ user, body }) => ({
      body: serializeMatch(syncMatch(user.id, body), user.id),
    }));
    addRoute('DELETE', '/matches/:id', ({ user, params }) => {
      deleteMatch(user.id, params.id);
      return { status: 204 };
    });
    addRoute<{ revision: number }>('POST', '/matches/:id/confirm', ({ user, params, body }) => {
      const { id } = requirePendingResult(user.id, params.id, body.revision);
      return { body: serializeMatch(confirmMatch(id), user.id) };
    });
    addRoute<{ revision: number; reason?: string }>('POST', '/matches/:id/dispute', ({ user, params, body }) => {
      const { id } = requirePendingResult(user.id, params.id, body.revision);
      return { body: serializeMatch(disputeMatch(id, user, body.reason), user.id) };
    });
  }

  function getMatch(id: string, viewer?: { id: string }): MatchDetail | undefined {
    const match = matches.get(id);
    return match && serializeMatch(match, viewer?.id ?? match.createdBy ?? '');
  }

  return { addMatch, getMatch, updateMatch, confirmMatch, disputeMatch, registerRoutes };
}
