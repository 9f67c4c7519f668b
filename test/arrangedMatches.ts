import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import type { Challenge, Person, RecurringFixture } from '@/api/generated';
import { getDefaultOptions } from '@/scoring';

import type { InMemoryServer, TestUser } from './server';

const DAY_MS = 24 * 60 * 60 * 1000;

export function addDaysToNow(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export function toPerson({ id, displayName }: Pick<TestUser, 'id' | 'displayName'>): Person {
  return { id, displayName, photoUrl: null };
}

export function buildChallenge(sender: TestUser, recipient: TestUser, fields: Partial<Challenge> = {}): Challenge {
  return {
    id: randomUUID(),
    status: 'pending',
    sender: toPerson(sender),
    recipient: toPerson(recipient),
    sport: 'tennis',
    ladder: null,
    proposedAt: addDaysToNow(1),
    expiresAt: addDaysToNow(7),
    matchId: null,
    message: '',
    ...fields,
  };
}

export function buildFixture(playerA: TestUser, playerB: TestUser, fields: Partial<RecurringFixture> = {}) {
  const buildSide = ({ id, displayName }: TestUser) => [{ userId: id, displayName, photoUrl: null, isGuest: false }];
  return {
    id: randomUUID(),
    groupId: null,
    groupName: null,
    sport: 'squash',
    format: 'singles',
    options: getDefaultOptions('squash'),
    sideA: buildSide(playerA),
    sideB: buildSide(playerB),
    rated: true,
    status: 'active',
    cadence: 'weekly',
    timeZone: 'Europe/London',
    next: { id: randomUUID(), scheduledAt: addDaysToNow(2), matchId: null },
    canManage: true,
    ...fields,
  } satisfies RecurringFixture;
}

/** Waits for a request to `path` with `method`, and returns the JSON body of the last one. */
export async function waitForRequest(server: InMemoryServer, method: string, path: string): Promise<unknown> {
  const findRequest = () => server.requests.findLast((request) => request.method === method && request.path === path);
  await waitFor(() => expect(findRequest()).toBeDefined());
  return findRequest()?.body;
}
