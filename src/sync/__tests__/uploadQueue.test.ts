import { buildErrorReply } from '@test/server';

import { createSyncScenario, flushPromises, scorePoints, startDevice, submitWin, syncDevice } from './testDevice';

beforeEach(() => jest.useFakeTimers());

async function startMatch(latencyMs?: number) {
  const { server, maya, tom, setup } = createSyncScenario();
  const phone = await startDevice({ server, user: maya, latencyMs });
  const id = phone.actions.createMatch(setup);
  await flushPromises();
  await jest.advanceTimersByTimeAsync(latencyMs ?? 0);
  server.requests.length = 0;
  return { server, maya, tom, setup, phone, id };
}

test('a match scored and submitted offline is stored, and reaches the server once online', async () => {
  const { server, maya, setup } = createSyncScenario();
  server.network.isOffline = true;
  const phone = await startDevice({ server, user: maya });
  const id = phone.actions.createMatch(setup);
  submitWin(phone, id);
  await flushPromises();
  expect(phone.storage.items.size).toBe(1);
  expect(phone.state.getState().failure).toBe('offline');
  expect(server.getMatch(id)).toBeUndefined();

  server.network.isOffline = false;
  await syncDevice(phone);

  expect(server.getMatch(id)).toMatchObject({ status: 'awaitingConfirm', winner: 'A', highestSeq: 11 });
  expect(phone.getMatch(id)?.isUnsynced).toBe(false);
  expect(phone.state.getState().failure).toBeNull();
});

test('a tap is sent after the paint, starting at the last acknowledged event', async () => {
  const { server, phone, id } = await startMatch();
  scorePoints(phone, id, 'A', 3);
  await flushPromises();

  scorePoints(phone, id, 'B');
  await flushPromises();

  expect(server.requests.at(-1)?.body).toMatchObject({ events: [{ seq: 3 }, { seq: 4 }] });
});

test('taps made while a request is in flight go in one later request', async () => {
  const { server, phone, id } = await startMatch(500);
  scorePoints(phone, id, 'A');
  await flushPromises();
  scorePoints(phone, id, 'A', 4);
  await flushPromises();
  expect(server.requests).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(1_000);

  expect(server.requests).toHaveLength(2);
  expect(server.getMatch(id)?.highestSeq).toBe(5);
});

test('onServerChange is called for a change of status but not for a point', async () => {
  const { server, phone, id } = await startMatch();
  phone.onServerChange.mockClear();
  scorePoints(phone, id, 'A');
  await flushPromises();
  expect(phone.onServerChange).not.toHaveBeenCalled();

  phone.actions.pauseMatch(id);
  await flushPromises();

  expect(server.getMatch(id)?.status).toBe('paused');
  expect(phone.onServerChange).toHaveBeenCalledWith(id);
});

test.each([429, 503])('status %i is retried with a doubling, jittered delay', async (status) => {
  const { server, phone, id } = await startMatch();
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
  server.network.failureStatus = status;
  scorePoints(phone, id, 'A');
  await flushPromises();
  expect(phone.state.getState().failure).toBe('server');

  for (const [index, delayMs] of [750, 1_500, 3_000].entries()) {
    await jest.advanceTimersByTimeAsync(delayMs - 1);
    expect(server.requests).toHaveLength(index + 1);
    await jest.advanceTimersByTimeAsync(1);
    expect(server.requests).toHaveLength(index + 2);
  }
  random.mockRestore();
});

test('taps during the backoff send nothing', async () => {
  const { server, phone, id } = await startMatch();
  server.network.failureStatus = 503;
  scorePoints(phone, id, 'A');
  await flushPromises();

  scorePoints(phone, id, 'A', 3);
  await flushPromises();

  expect(server.requests).toHaveLength(1);
});

test.each([
  ['a 200 that is not a match', { body: '<html>Sign in to the Wi-Fi</html>' }],
  ['a 403 that is not the API’s', { status: 403, body: '<html>Blocked</html>' }],
])('%s keeps the match queued for a retry', async (_description, reply) => {
  const { server, phone, id } = await startMatch();
  server.addRoute('POST', '/matches/sync', () => reply);

  scorePoints(phone, id, 'A');
  await flushPromises();

  expect(phone.getMatch(id)).toMatchObject({ isUnsynced: true, syncIssue: null });
  expect(phone.state.getState().failure).toBe('server');
});

describe('a refused match', () => {
  async function startRefusedMatch() {
    const { server, setup, phone } = await startMatch();
    const unrelatedUser = server.addUser({ displayName: 'Priya' });
    const id = phone.actions.createMatch({ ...setup, sideB: [{ userId: unrelatedUser.id, displayName: 'Priya' }] });
    submitWin(phone, id);
    await flushPromises();
    return { server, setup, phone, unrelatedUser, id };
  }

  test('stays on the phone with the reason, and is not retried', async () => {
    const { server, phone, id } = await startRefusedMatch();
    const countUploads = () => server.requests.filter(({ method }) => method === 'POST').length;
    const uploadCount = countUploads();

    await syncDevice(phone);

    expect(phone.getMatch(id)?.syncIssue).toMatchObject({ kind: 'refused', code: 'player_unavailable' });
    expect(countUploads()).toBe(uploadCount);
  });

  test('does not block another match', async () => {
    const { server, setup, phone } = await startRefusedMatch();

    const otherId = phone.actions.createMatch(setup);
    await flushPromises();

    expect(server.getMatch(otherId)?.status).toBe('live');
  });

  test('syncs once the player is kept as a guest', async () => {
    const { server, phone, unrelatedUser, id } = await startRefusedMatch();

    phone.actions.convertPlayerToGuest(id, unrelatedUser.id);
    await flushPromises();

    expect(server.getMatch(id)).toMatchObject({
      status: 'confirmed',
      sideB: [{ displayName: 'Priya', isGuest: true }],
    });
  });

  test('is sent without its context once detached', async () => {
    const { server, setup, phone, id: contextId } = await startMatch();
    server.addRoute('POST', '/matches/sync', () => buildErrorReply(400, 'context_unavailable'));
    const id = phone.actions.createMatch({ ...setup, context: { type: 'fixture', id: contextId } });
    await flushPromises();

    phone.actions.detachContext(id);
    await flushPromises();

    expect(server.requests.at(-1)?.body).toMatchObject({ match: { contextType: 'none', contextId: null } });
  });
});

describe('deletion', () => {
  test('that overtakes the first sync keeps the match from ever appearing', async () => {
    const { server, setup, phone } = await startMatch();
    server.network.queueFault('delay');
    const id = phone.actions.createMatch(setup);
    await flushPromises();
    phone.actions.deleteMatch(id);
    await syncDevice(phone);

    server.network.deliverDelayedRequests();

    expect(server.getMatch(id)).toBeUndefined();
  });

  test('works for a match that only the server holds', async () => {
    const { server, maya, tom, phone } = await startMatch();
    const id = server.addMatch({ creator: maya, sideA: [maya], sideB: [tom] });

    phone.actions.deleteMatch(id);
    await flushPromises();

    expect(server.getMatch(id)).toBeUndefined();
  });

  test('of a match confirmed in the meantime brings it back with the reason', async () => {
    const { server, phone, id } = await startMatch();
    submitWin(phone, id);
    await flushPromises();
    server.confirmMatch(id);

    phone.actions.deleteMatch(id);
    await flushPromises();

    expect(phone.getMatch(id)).toMatchObject({ status: 'confirmed', syncIssue: { code: 'match_confirmed' } });
  });
});

test('a point scored just before the app stops is stored without the upload delay, and sent at the next start', async () => {
  const { server, maya, phone, id } = await startMatch();
  scorePoints(phone, id, 'A');
  await jest.advanceTimersByTimeAsync(0);
  phone.stop();
  jest.clearAllTimers();
  expect(server.requests).toEqual([]);

  await startDevice({ server, user: maya, storage: phone.storage });
  await flushPromises();

  expect(server.getMatch(id)).toMatchObject({ highestSeq: 1 });
});
