import fc from 'fast-check';
import type { InMemoryServer, NetworkFault } from '@test/server';

import { replayMatch } from '@/scoring';

import type { MatchStore } from '../createMatchStore';
import { isInProgress } from '../localMatch';
import type { Device } from '../types';
import { createSyncScenario, createMemoryStorage, flushPromises, scorePoints, startDevice } from './testDevice';

const LATENCY_MS = 50;
const DEVICES = ['phone', 'watch'] as const;
const FAULTS: NetworkFault[] = ['dropRequest', 'dropReply', 'repeat', 'delay'];

const stepArbitrary = fc.record({
  device: fc.constantFrom(...DEVICES),
  action: fc.constantFrom('pointA', 'pointB', 'winRun', 'undo', 'pause', 'submit', 'reopen', 'retry', 'restart'),
  fault: fc.option(fc.constantFrom(...FAULTS), { freq: 2 }),
  waitMs: fc.constantFrom(0, LATENCY_MS, 2_000),
  deliversDelayed: fc.boolean(),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function performAction(store: MatchStore, id: string, action: Step['action']) {
  const match = store.getMatch(id);
  if (!match) throw new Error(`Match ${id} was dropped`);
  const { winner } = replayMatch(match, match.events);
  if (action === 'pointA' || action === 'winRun') scorePoints(store, id, 'A', action === 'winRun' ? 11 : 1);
  if (action === 'pointB') scorePoints(store, id, 'B');
  if (action === 'undo') store.actions.undo(id);
  if (action === 'pause') store.actions.pauseMatch(id);
  if (action === 'retry') store.actions.retrySync();
  if (action === 'submit') store.actions.submitMatch(id, { endReason: winner ? 'completed' : 'abandoned', winner });
  if (action === 'reopen' && !isInProgress(match)) store.actions.reopenMatch(id);
}

function getSubmittedResult(server: InMemoryServer, id: string) {
  const match = server.getMatch(id);
  return match && !isInProgress(match) ? { status: match.status, sets: match.sets, events: match.events } : null;
}

async function runScenario(steps: Step[]) {
  const { server, maya, setup } = createSyncScenario();
  const storages = { phone: createMemoryStorage(), watch: createMemoryStorage() };
  const openApp = (device: Device) =>
    startDevice({ server, user: maya, device, storage: storages[device], latencyMs: LATENCY_MS });
  const stores = { phone: await openApp('phone'), watch: await openApp('watch') };
  const id = stores.phone.actions.createMatch(setup);
  await flushPromises();
  await Promise.all([stores.watch.actions.adoptServerMatch(id), jest.advanceTimersByTimeAsync(LATENCY_MS)]);

  let hasReopened = false;
  let firstResult: ReturnType<typeof getSubmittedResult> = null;
  async function advanceAndCheckResult(waitMs: number) {
    await jest.advanceTimersByTimeAsync(waitMs);
    firstResult ??= getSubmittedResult(server, id);
    if (!hasReopened) expect(getSubmittedResult(server, id)).toEqual(firstResult);
  }

  for (const { device, action, fault, waitMs, deliversDelayed } of steps) {
    if (fault) server.network.queueFault(fault);
    if (deliversDelayed) server.network.deliverDelayedRequests();
    if (action === 'restart') {
      stores[device].stop();
      stores[device] = await openApp(device);
    }
    hasReopened ||= action === 'reopen';
    performAction(stores[device], id, action);
    await advanceAndCheckResult(waitMs);
  }

  server.network.clearFaults();
  server.network.deliverDelayedRequests();
  for (const device of [...DEVICES, ...DEVICES]) {
    stores[device].actions.retrySync();
    await advanceAndCheckResult(5_000);
  }

  const issueKinds = {
    phone: stores.phone.getMatch(id)?.syncIssue?.kind,
    watch: stores.watch.getMatch(id)?.syncIssue?.kind,
  };
  for (const device of DEVICES) {
    const store = stores[device];
    // Two results for one match need the user, who here keeps the server's.
    if (issueKinds[device] === 'revisionConflict') store.actions.discardLocalChanges(id);
    await Promise.all([store.actions.adoptServerMatch(id), advanceAndCheckResult(5_000)]);
  }
  Object.values(stores).forEach((store) => store.stop());
  return { server, stores, id, issueKinds };
}

beforeEach(() => jest.useFakeTimers());

test('under network faults both queues drain to one log, and a result changes only if it is reopened', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), async (steps) => {
      const { server, stores, id } = await runScenario(steps);

      for (const store of Object.values(stores)) {
        expect(store.getMatch(id)?.isUnsynced).toBe(false);
        expect(store.getMatch(id)?.events).toEqual(server.getMatch(id)?.events);
      }
    }),
    { seed: 20270111, numRuns: 200 },
  );
});

test('a single device never conflicts with itself or loses a tap, whatever the network does', async () => {
  const phoneSteps = fc.array(
    stepArbitrary.map((step): Step => ({ ...step, device: 'phone' })),
    { maxLength: 25, size: 'max' },
  );
  await fc.assert(
    fc.asyncProperty(phoneSteps, async (steps) => {
      const { server, stores, id, issueKinds } = await runScenario(steps);

      expect(issueKinds.phone).toBeUndefined();
      expect(server.getMatch(id)?.events).toEqual(stores.phone.getMatch(id)?.events);
    }),
    { seed: 20270111, numRuns: 200 },
  );
});
