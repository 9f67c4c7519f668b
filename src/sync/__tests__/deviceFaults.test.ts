import { getDefaultOptions, getPointLabels, replayMatch } from '@/scoring';

import {
  createSyncScenario,
  createMemoryStorage,
  flushPromises,
  scorePoints,
  startDevice,
  submitWin,
  syncDevice,
} from './testDevice';

beforeEach(() => jest.useFakeTimers());

async function startOfflineMatch() {
  const { server, maya, tom, setup } = createSyncScenario();
  server.network.isOffline = true;
  const phone = await startDevice({ server, user: maya });
  const id = phone.actions.createMatch(setup);
  scorePoints(phone, id, 'A', 2);
  await flushPromises();

  /** Stops the app and opens it again on the same storage. */
  async function restartApp(user = maya) {
    await flushPromises();
    phone.stop();
    const restarted = await startDevice({ server, user, storage: phone.storage });
    await flushPromises();
    return restarted;
  }
  return { server, maya, tom, setup, phone, id, restartApp };
}

test('killed offline at 4-3, 30-15, the app reopens with the same score, server and undo history', async () => {
  const { server, setup, phone, restartApp } = await startOfflineMatch();
  const id = phone.actions.createMatch({ ...setup, sport: 'tennis', options: getDefaultOptions('tennis') });
  for (const side of ['A', 'B', 'A', 'B', 'A', 'B', 'A'] as const) scorePoints(phone, id, side, 4);
  scorePoints(phone, id, 'A', 2);
  scorePoints(phone, id, 'B', 2);
  phone.actions.undo(id);

  const restarted = await restartApp();

  const match = restarted.getMatch(id);
  const state = match && replayMatch(match, match.events);
  expect(state).toMatchObject({ sets: [{ gamesA: 4, gamesB: 3 }], servingSide: 'B' });
  expect(state && getPointLabels(state)).toEqual({ A: '30', B: '15' });
  server.network.isOffline = false;
  await syncDevice(restarted);
  expect(server.getMatch(id)?.events).toEqual(phone.getMatch(id)?.events);
});

test('killed after every tap, before the reply, the app stores each point once', async () => {
  const { server, maya, setup } = createSyncScenario();
  const options = { server, user: maya, storage: createMemoryStorage(), latencyMs: 100 };
  let phone = await startDevice(options);
  const id = phone.actions.createMatch(setup);
  for (let tapCount = 1; tapCount <= 10; tapCount += 1) {
    scorePoints(phone, id, 'A');
    await flushPromises();
    phone.stop();
    phone = await startDevice(options);
    expect(phone.getMatch(id)?.events).toHaveLength(tapCount);
  }

  await jest.advanceTimersByTimeAsync(1_000);

  expect(server.getMatch(id)).toMatchObject({ highestSeq: 10, sets: [{ pointsA: 10 }] });
});

test('a slow write is never overtaken, and no tap waits for it', async () => {
  const { phone, id, restartApp } = await startOfflineMatch();
  const { setItem } = phone.storage;
  const delaysMs = [500, 1];
  phone.storage.setItem = async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, delaysMs.shift()));
    return setItem(key, value);
  };

  scorePoints(phone, id, 'B', 3);
  expect(phone.getMatch(id)?.events).toHaveLength(5);
  await jest.advanceTimersByTimeAsync(600);

  expect((await restartApp()).getMatch(id)?.events).toHaveLength(5);
});

describe('with storage full', () => {
  test('the failed write is reported, and the match still syncs', async () => {
    const { server, phone, id } = await startOfflineMatch();
    phone.storage.isFull = true;
    server.network.isOffline = false;

    scorePoints(phone, id, 'A');
    await syncDevice(phone);

    expect(phone.state.getState().hasWriteFailure).toBe(true);
    expect(server.getMatch(id)?.highestSeq).toBe(3);
  });

  test('a retry stores the latest state once there is room', async () => {
    const { phone, id, restartApp } = await startOfflineMatch();
    phone.storage.isFull = true;
    scorePoints(phone, id, 'A', 3);
    await flushPromises();

    phone.storage.isFull = false;
    phone.actions.retryWrites();

    expect((await restartApp()).getMatch(id)?.events).toHaveLength(5);
    expect(phone.state.getState().hasWriteFailure).toBe(false);
  });
});

test('a 401 keeps the queue, which drains after the next sign-in', async () => {
  const { server, maya, phone, id, restartApp } = await startOfflineMatch();
  server.network.isOffline = false;
  server.endSessions(maya);
  await syncDevice(phone);
  expect(phone.state.getState().failure).toBe('unauthorized');

  await restartApp({ ...maya, token: server.startSession(maya.id) });

  expect(server.getMatch(id)?.highestSeq).toBe(2);
});

test('another account on the same phone neither sees nor sends the first account’s matches', async () => {
  const { server, maya, tom, id, restartApp } = await startOfflineMatch();
  const tomsPhone = await restartApp(tom);
  server.network.isOffline = false;

  await jest.advanceTimersByTimeAsync(120_000);

  expect(tomsPhone.getMatch(id)).toBeUndefined();
  expect(server.getMatch(id)).toBeUndefined();
  await restartApp(maya);
  expect(server.getMatch(id)?.createdBy).toBe(maya.id);
});

test('a clock set back a year during a match changes neither the order of points nor the result', async () => {
  const { server, phone, id } = await startOfflineMatch();
  jest.setSystemTime(Date.now() - 365 * 86_400_000);
  scorePoints(phone, id, 'A', 9);
  phone.actions.submitMatch(id, { endReason: 'completed', winner: 'A' });

  server.network.isOffline = false;
  await syncDevice(phone);

  const match = server.getMatch(id);
  expect(match).toMatchObject({ status: 'awaitingConfirm', sets: [{ pointsA: 11 }], endedAt: match?.startedAt });
});

test.each([
  ['truncated', (text: string) => text.slice(0, 40)],
  ['from a later format version', (text: string) => text.replace('"formatVersion":1', '"formatVersion":2')],
  ['missing a field', (text: string) => text.replace('"events"', '"log"')],
])('a record that is %s is reported and kept, even when the match is fetched again', async (_description, corrupt) => {
  const { server, phone, id, restartApp } = await startOfflineMatch();
  server.network.isOffline = false;
  await syncDevice(phone);
  const { items } = phone.storage;
  items.forEach((text, key) => items.set(key, corrupt(text)));
  const corruptEntries = [...items];

  const restarted = await restartApp();
  await restarted.actions.adoptServerMatch(id);
  await flushPromises();

  expect(restarted.state.getState().unreadableCount).toBe(1);
  expect([...items]).toEqual([...corruptEntries, expect.anything()]);
});

test('start-up prunes all but the ten newest synced results, and nothing unsynced or running', async () => {
  const { server, setup, phone, id: runningId, restartApp } = await startOfflineMatch();
  const finishedIds = Array.from({ length: 13 }, () => {
    jest.setSystemTime(Date.now() + 60_000);
    const id = phone.actions.createMatch(setup);
    submitWin(phone, id);
    return id;
  });
  server.network.isOffline = false;
  await syncDevice(phone);
  server.network.isOffline = true;
  const [editedId = ''] = finishedIds;
  phone.actions.reopenMatch(editedId);
  phone.actions.submitMatch(editedId, { endReason: 'abandoned', winner: null });

  const restarted = await restartApp();

  const expectedIds = [runningId, editedId, ...finishedIds.slice(3)];
  expect(Object.keys(restarted.state.getState().records).sort()).toEqual(expectedIds.sort());
  expect(phone.storage.items.size).toBe(12);
});
