import { randomInt, randomUUID } from 'node:crypto';

import type { Me } from '@/api/generated';

import { HttpError, type Router } from './router';

export type TestUser = { id: string; email: string; token: string; displayName: string };

type UserOptions = Partial<Me> & { email?: string };

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function createAccounts() {
  const users = new Map<string, Me>();
  const userIdsByEmail = new Map<string, string>();
  const userIdsByToken = new Map<string, string>();
  const codesByEmail = new Map<string, string>();

  function getUser(id: string): Me {
    const user = users.get(id);
    if (!user) throw new HttpError(404, 'not_found');
    return user;
  }

  function startSession(userId: string): string {
    const token = randomUUID();
    userIdsByToken.set(token, userId);
    return token;
  }

  function addUser({ email = `${randomUUID()}@example.com`, ...fields }: UserOptions = {}): TestUser {
    const user: Me = {
      id: randomUUID(),
      displayName: 'Maya Okafor',
      photoUrl: null,
      ratings: [],
      homeSports: ['tennis'],
      timeZone: 'Europe/London',
      contactEmail: null,
      isMember: false,
      memberUntil: null,
      ...fields,
    };
    users.set(user.id, user);
    userIdsByEmail.set(email, user.id);
    return { id: user.id, email, token: startSession(user.id), displayName: user.displayName };
  }

  function authenticate(token: string | undefined): Me {
    const user = users.get(userIdsByToken.get(token ?? '') ?? '');
    if (!user) throw new HttpError(401, 'not_authenticated');
    return user;
  }

  function endSessions(user: { id: string }) {
    userIdsByToken.forEach((userId, token) => userId === user.id && userIdsByToken.delete(token));
  }

  function verifyCode(email: string, code: string) {
    if (codesByEmail.get(email) !== code.replace(/[\s-]/g, '')) throw new HttpError(400, 'invalid_code');
    codesByEmail.delete(email);
    const userId = userIdsByEmail.get(email) ?? addUser({ email, displayName: '', homeSports: [] }).id;
    return { token: startSession(userId), user: getUser(userId) };
  }

  function registerRoutes({ addRoute, addPublicRoute }: Router) {
    addPublicRoute<{ email: string }>('POST', '/auth/request', ({ email }) => {
      codesByEmail.set(normalizeEmail(email), String(randomInt(100_000, 1_000_000)));
      return { status: 204 };
    });
    addPublicRoute<{ email: string; code: string }>('POST', '/auth/verify', ({ email, code }) => ({
      body: verifyCode(normalizeEmail(email), code),
    }));
    addRoute('POST', '/auth/sign-out', ({ user }) => {
      endSessions(user);
      return { status: 204 };
    });
    addRoute('GET', '/me', ({ user }) => ({ body: user }));
    addRoute<Partial<Me>>('PATCH', '/me', ({ user, body }) => ({ body: Object.assign(user, body) }));
  }

  return {
    addUser,
    getUser,
    authenticate,
    startSession,
    endSessions,
    registerRoutes,
    getSignInCode: (email: string) => codesByEmail.get(normalizeEmail(email)),
  };
}

export type Accounts = ReturnType<typeof createAccounts>;
