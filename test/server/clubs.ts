import { randomUUID } from 'node:crypto';

import type { Club } from '@/api/generated';

import type { Accounts } from './accounts';
import { buildPageReply, HttpError, type Router } from './router';

/** The first of `members` is the owner. */
type ClubOptions = Partial<Club> & { members: { id: string }[] };

type StoredClub = { club: Club; memberIds: string[] };

function serializeClub({ club, memberIds }: StoredClub, viewerId: string | undefined): Club {
  return { ...club, role: memberIds[0] === viewerId ? 'owner' : 'member', memberCount: memberIds.length };
}

export function createClubs(accounts: Accounts) {
  const storedClubs: StoredClub[] = [];

  function addClub({ members, ...fields }: ClubOptions): Club {
    const club: Club = {
      id: randomUUID(),
      kind: 'club',
      name: 'Riverside Racket Club',
      sports: ['tennis'],
      inviteCode: randomUUID().slice(0, 8).toUpperCase(),
      logoUrl: null,
      seasonStart: null,
      role: 'owner',
      memberCount: members.length,
      createdAt: new Date().toISOString(),
      ...fields,
    };
    storedClubs.push({ club, memberIds: members.map(({ id }) => id) });
    return club;
  }

  function listClubs(userId: string): StoredClub[] {
    return storedClubs.filter(({ memberIds }) => memberIds.includes(userId));
  }

  function getClub(userId: string, clubId: string | undefined): StoredClub {
    const stored = listClubs(userId).find(({ club }) => club.id === clubId);
    if (!stored) throw new HttpError(404, 'not_found');
    return stored;
  }

  function listAvailablePlayerIds(userId: string): string[] {
    return [...new Set([userId, ...listClubs(userId).flatMap(({ memberIds }) => memberIds)])];
  }

  function serializePerson(userId: string) {
    const { id, displayName, photoUrl, ratings } = accounts.getUser(userId);
    return { id, displayName, photoUrl, ratings };
  }

  function joinClub(userId: string, typedCode: string): Club {
    const inviteCode = typedCode.replace(/[\s-]/g, '').toUpperCase();
    const stored = storedClubs.find(({ club }) => club.inviteCode === inviteCode);
    if (!stored) throw new HttpError(404, 'invite_not_found', { inviteCode: ['No club has this code.'] });
    if (!stored.memberIds.includes(userId)) stored.memberIds.push(userId);
    return serializeClub(stored, userId);
  }

  function listMembers({ club, memberIds }: StoredClub) {
    return memberIds.map((id, index) => ({
      user: serializePerson(id),
      role: index === 0 ? 'owner' : 'member',
      joinedAt: club.createdAt,
    }));
  }

  function registerRoutes({ addRoute }: Router) {
    addRoute('GET', '/people', ({ user }) => buildPageReply(listAvailablePlayerIds(user.id).map(serializePerson)));
    addRoute('GET', '/clubs', ({ user }) =>
      buildPageReply(listClubs(user.id).map((stored) => serializeClub(stored, user.id))),
    );
    addRoute<Partial<Club>>('POST', '/clubs', ({ user, body }) => ({
      status: 201,
      body: storedClubs.find(({ club }) => club.id === body.id)?.club ?? addClub({ ...body, members: [user] }),
    }));
    addRoute<{ inviteCode: string }>('POST', '/clubs/join', ({ user, body }) => ({
      body: joinClub(user.id, body.inviteCode),
    }));
    addRoute('GET', '/clubs/:id', ({ user, params }) => ({ body: serializeClub(getClub(user.id, params.id), user.id) }));
    addRoute('GET', '/clubs/:id/members', ({ user, params }) => buildPageReply(listMembers(getClub(user.id, params.id))));
  }

  return { addClub, listAvailablePlayerIds, registerRoutes };
}

export type Clubs = ReturnType<typeof createClubs>;
