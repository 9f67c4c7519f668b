import { buildTypedSet } from '@/scoring';

import type { MatchSetup, TypedResult } from '../types';
import {
  createSyncScenario,
  flushPromises,
  scorePoints,
  startDevice,
  submitWin,
  syncDevice,
  WIN_FOR_A,
} from './testDevice';

beforeEach(() => jest.useFakeTimers());

async function startOnBothDevices() {
  const { server, maya, tom, setup } = createSyncScenario();
  const phone = await startDevice({ server, user: maya });
  const watch = await startDevice({ server, user: maya, device: 'watch' });
  const id = phone.actions.createMatch({ ...setup, firstServer: 'B' });
  await flushPromises();
  await watch.actions.adoptServerMatch(id);
  return { server, tom, setup, phone, watch, id };
}

function buildTypedWin({ options }: MatchSetup, pointsB: number): TypedResult {
  return { ...WIN_FOR_A, sets: [buildTypedSet(options, 0, { A: 11, B: pointsB })], playedAt: new Date().toISOString() };
}

test('a handover from phone to watch to phone loses no point', async () => {
  const { server, phone, watch, id } = await startOnBothDevices();
  for (const device of [phone, watch, phone]) {
    await device.actions.adoptServerMatch(id);
    scorePoints(device, id, 'A', 3);
    await flushPromises();
  }

  expect(server.getMatch(id)?.sets).toMatchObject([{ pointsA: 9 }]);
  expect(phone.getMatch(id)?.syncIssue).toBeNull();
});

test('of two diverged logs the longer wins whole, and the other device is told', async () => {
  const { server, phone, watch, id } = await startOnBothDevices();
  scorePoints(watch, id, 'A', 3);
  await flushPromises();

  scorePoints(phone, id, 'B', 2);
  await flushPromises();

  expect(server.getMatch(id)?.sets).toMatchObject([{ pointsA: 3, pointsB: 0 }]);
  expect(phone.getMatch(id)).toMatchObject({ events: watch.getMatch(id)?.events, syncIssue: { kind: 'logReplaced' } });
});

test.each(['phone', 'watch'] as const)('at equal seq the phone wins when the %s syncs first', async (first) => {
  const { server, id, ...devices } = await startOnBothDevices();
  for (const name of [first, first === 'phone' ? 'watch' : 'phone'] as const) {
    scorePoints(devices[name], id, name === 'phone' ? 'A' : 'B');
    await flushPromises();
  }

  expect(server.getMatch(id)?.sets).toMatchObject([{ pointsA: 1, pointsB: 0 }]);
});

test.each(['phone', 'watch'] as const)(
  'the watch’s result outranks a stray tap on the phone when the %s syncs first',
  async (first) => {
    const { server, id, ...devices } = await startOnBothDevices();
    server.network.isOffline = true;
    scorePoints(devices.phone, id, 'B');
    submitWin(devices.watch, id);
    await flushPromises();
    server.network.isOffline = false;

    for (const device of [devices[first], devices.watch, devices.phone]) await syncDevice(device);

    expect(server.getMatch(id)).toMatchObject({ status: 'awaitingConfirm', sets: [{ pointsA: 11, pointsB: 0 }] });
    expect(devices.phone.getMatch(id)?.events).toEqual(devices.watch.getMatch(id)?.events);
  },
);

describe('after the reply to a submission is lost', () => {
  async function submitWithLostReply() {
    const context = await startOnBothDevices();
    scorePoints(context.phone, context.id, 'A', 11);
    await flushPromises();
    context.server.network.queueFault('dropReply');
    context.phone.actions.submitMatch(context.id, WIN_FOR_A);
    await flushPromises();
    return context;
  }

  test('the retry does not clear a dispute', async () => {
    const { server, tom, phone, id } = await submitWithLostReply();
    server.disputeMatch(id, tom);

    await syncDevice(phone);

    expect(server.getMatch(id)).toMatchObject({ status: 'disputed', revision: 1 });
    expect(phone.getMatch(id)).toMatchObject({ status: 'disputed', isUnsynced: false });
  });

  test('reopening and undoing is no conflict with the device’s own result', async () => {
    const { server, phone, id } = await submitWithLostReply();

    phone.actions.reopenMatch(id);
    phone.actions.undo(id);
    await syncDevice(phone);

    expect(server.getMatch(id)).toMatchObject({ status: 'live', revision: 2, sets: [{ pointsA: 10 }] });
    expect(phone.getMatch(id)).toMatchObject({ isUnsynced: false, syncIssue: null });
  });

  test('the retry does not overwrite a reopening by the other device', async () => {
    const { server, phone, watch, id } = await submitWithLostReply();
    await watch.actions.adoptServerMatch(id);
    watch.actions.reopenMatch(id);
    watch.actions.undo(id);
    await flushPromises();

    await syncDevice(phone);

    expect(server.getMatch(id)?.status).toBe('live');
    expect(phone.getMatch(id)?.syncIssue?.kind).toBe('revisionConflict');
  });
});

test('a result withdrawn while offline is never sent', async () => {
  const { server, phone, id } = await startOnBothDevices();
  server.network.isOffline = true;
  submitWin(phone, id);
  await syncDevice(phone);
  phone.actions.reopenMatch(id);

  server.network.isOffline = false;
  await syncDevice(phone);

  expect(server.getMatch(id)).toMatchObject({ status: 'live', revision: 0 });
});

test('an edit after a dispute replaces the result and awaits confirmation again', async () => {
  const { server, tom, setup, phone, id } = await startOnBothDevices();
  submitWin(phone, id);
  await flushPromises();
  server.disputeMatch(id, tom);

  phone.actions.editTypedResult(id, buildTypedWin(setup, 9));
  await flushPromises();

  expect(server.getMatch(id)).toMatchObject({ status: 'awaitingConfirm', revision: 2, sets: [{ pointsB: 9 }] });
});

describe('an edit of an old revision', () => {
  async function createRevisionConflict() {
    const context = await startOnBothDevices();
    submitWin(context.watch, context.id);
    await flushPromises();
    context.phone.actions.editTypedResult(context.id, buildTypedWin(context.setup, 7));
    await flushPromises();
    return context;
  }

  test('changes nothing and keeps both scores', async () => {
    const { server, phone, id } = await createRevisionConflict();

    expect(server.getMatch(id)?.sets).toMatchObject([{ pointsB: 0 }]);
    expect(phone.getMatch(id)).toMatchObject({
      typedSets: [{ pointsB: 7 }],
      syncIssue: { kind: 'revisionConflict', serverResult: { sets: [{ pointsB: 0 }], isReplaceable: true } },
    });
  });

  test('replaces the stored result when the user keeps it', async () => {
    const { server, phone, id } = await createRevisionConflict();

    phone.actions.keepLocalResult(id);
    await flushPromises();

    expect(server.getMatch(id)).toMatchObject({ revision: 2, sets: [{ pointsB: 7 }] });
  });
});

test('an edit of a confirmed match changes nothing and cannot be kept', async () => {
  const { server, setup, phone, id } = await startOnBothDevices();
  submitWin(phone, id);
  await flushPromises();
  server.confirmMatch(id);

  phone.actions.editTypedResult(id, buildTypedWin(setup, 7));
  await flushPromises();

  expect(server.getMatch(id)).toMatchObject({ status: 'confirmed', sets: [{ pointsB: 0 }] });
  expect(phone.getMatch(id)?.syncIssue).toMatchObject({ serverResult: { isReplaceable: false } });
});

test('a running match deleted on the phone leaves the watch', async () => {
  const { phone, watch, id } = await startOnBothDevices();
  phone.actions.deleteMatch(id);

  await syncDevice(watch);

  expect(watch.getMatch(id)).toBeUndefined();
});
