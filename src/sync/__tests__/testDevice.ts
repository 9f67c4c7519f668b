import { randomUUID } from 'node:crypto';

import { createInMemoryServer, type InMemoryServer, type TestUser } from '@test/server';

import { convertAxiosError } from '@/api/errors';
import { createClient } from '@/api/generated/client';
import type { Side } from '@/scoring';

import { AFTER_PAINT_DELAY_MS } from '../afterPaint';
import { createMatchStore, type MatchStore } from '../createMatchStore';
import type { Device, MatchSetup } from '../types';

/** One game to 11, so that a test finishes a match in a few taps. */
const ONE_GAME = {
  kind: 'points',
  bestOf: 1,
  targetPoints: 11,
  finalTargetPoints: 11,
  winBy: 2,
  maxPoints: null,
  scoringMode: 'rally',
} as const;

export const WIN_FOR_A = { endReason: 'completed', winner: 'A' } as const;

export function createMemoryStorage() {
  const items = new Map<string, string>();
  const storage = {
    items,
    isFull: false,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key: string) => items.get(key) ?? null,
    removeItem: async (key: string) => void items.delete(key),
    async setItem(key: string, value: string) {
      if (storage.isFull) throw new Error('database or disk is full');
      items.set(key, value);
    },
  };
  return storage;
}

type DeviceOptions = {
  server: InMemoryServer;
  user: TestUser;
  device?: Device;
  storage?: ReturnType<typeof createMemoryStorage>;
  /** How long a reply takes after the server has handled the request. */
  latencyMs?: number;
};

export function createDevice({
  server,
  user,
  device = 'phone',
  storage = createMemoryStorage(),
  latencyMs,
}: DeviceOptions) {
  const client = createClient({ baseURL: 'https://api.rallybook.test', auth: user.token, throwOnError: true });
  client.setConfig({
    async adapter(config) {
      const response = await server.adapter(config);
      if (latencyMs) await new Promise((resolve) => setTimeout(resolve, latencyMs));
      return response;
    },
  });
  client.instance.interceptors.response.use(undefined, (error) => Promise.reject(convertAxiosError(error)));
  const onServerChange = jest.fn();
  const store = createMatchStore({ accountId: user.id, device, storage, client, createId: randomUUID, onServerChange });
  return { ...store, storage, onServerChange };
}

export async function startDevice(options: DeviceOptions) {
  const device = createDevice(options);
  await device.start();
  return device;
}

/** Maya and Tom share a club. `setup` is their squash match, with Maya on side A. */
export function createSyncScenario() {
  const server = createInMemoryServer();
  const maya = server.addUser({ displayName: 'Maya' });
  const tom = server.addUser({ displayName: 'Tom' });
  server.addClub({ members: [maya, tom] });
  const setup: MatchSetup = {
    sport: 'squash',
    format: 'singles',
    options: ONE_GAME,
    sideA: [{ userId: maya.id, displayName: 'Maya' }],
    sideB: [{ userId: tom.id, displayName: 'Tom' }],
    rated: true,
    context: null,
  };
  return { server, maya, tom, setup };
}

export function scorePoints({ actions }: MatchStore, id: string, side: Side, count = 1) {
  for (let index = 0; index < count; index += 1) actions.appendEvent(id, { type: 'point', side, pointValue: 1 });
}

export function submitWin(store: MatchStore, id: string) {
  scorePoints(store, id, 'A', 11);
  store.actions.submitMatch(id, WIN_FOR_A);
}

/** Runs every pending write and request, but no retry timer. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(AFTER_PAINT_DELAY_MS);
}

export async function syncDevice({ actions }: MatchStore) {
  await flushPromises();
  actions.retrySync();
  await flushPromises();
}
