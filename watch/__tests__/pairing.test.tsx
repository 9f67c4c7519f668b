import { screen } from '@testing-library/react-native';

import { advanceTime } from '@test/renderApp';
import { buildErrorReply } from '@test/server';

import { createWorld, openPhoneMatch, pressButton, renderWatch, SYNC_DELAY_MS } from './helpers';

const MAYA_ZONE = /^Point to Maya/;

function addPairingRoutes({ server, maya }: ReturnType<typeof createWorld>) {
  const codes = ['ABC234', 'XYZ789'];
  const pairing = { status: 'pending', user: maya };
  server.addPublicRoute('POST', '/watch-pairings', () => {
    pairing.status = 'pending';
    return { body: { code: codes.shift(), secret: 'secret' } };
  });
  server.addPublicRoute('POST', '/watch-pairings/poll', () => {
    if (pairing.status === 'expired') return buildErrorReply(404, 'not_found');
    const isApproved = pairing.status === 'approved';
    const { id } = pairing.user;
    return { body: { credentials: isApproved ? { accountId: id, token: server.startSession(id) } : null } };
  });
  return pairing;
}

test('an expired code is replaced', async () => {
  const world = createWorld();
  const pairing = addPairingRoutes(world);
  await renderWatch(world.server);
  expect(screen.getByText('ABC 234')).toBeOnTheScreen();

  pairing.status = 'expired';
  await advanceTime(3_000);

  expect(screen.getByText('XYZ 789')).toBeOnTheScreen();
});

test('with no network, the code appears once the network returns', async () => {
  const world = createWorld();
  addPairingRoutes(world);
  world.server.network.isOffline = true;
  await renderWatch(world.server);
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  world.server.network.isOffline = false;
  await advanceTime(3_000);

  expect(screen.getByText('ABC 234')).toBeOnTheScreen();
});

test('an unpaired watch keeps its points, and sends them when it is paired again', async () => {
  const world = await openPhoneMatch();
  const pairing = addPairingRoutes(world);
  world.server.endSessions(world.maya);
  await pressButton(MAYA_ZONE);
  await advanceTime(1_000);
  expect(screen.getByText('ABC 234')).toBeOnTheScreen();

  pairing.status = 'approved';
  await advanceTime(3_000);
  await advanceTime(1_000);

  expect(world.getServerMatch()?.highestSeq).toBe(1);
});

test('a watch paired to another account neither shows nor sends the first account’s points', async () => {
  const world = await openPhoneMatch();
  const pairing = addPairingRoutes(world);
  world.server.endSessions(world.maya);
  await pressButton(MAYA_ZONE);
  await advanceTime(1_000);
  const requestCount = world.server.requests.length;

  Object.assign(pairing, { status: 'approved', user: world.tom });
  await advanceTime(3_000);
  await advanceTime(SYNC_DELAY_MS);

  expect(screen.getByText(/^Start a match on your phone/)).toBeOnTheScreen();
  expect(world.server.requests.slice(requestCount).map(({ path }) => path)).not.toContain('/matches/sync');
});

test.each([
  ['online', false, 'ABC 234'],
  ['offline', true, /^Couldn’t unpair/],
])('unpairing on the watch while %s', async (_network, isOffline, expectedText) => {
  const world = createWorld();
  addPairingRoutes(world);
  await renderWatch(world.server, world.maya);
  world.server.network.isOffline = isOffline;

  await pressButton('Unpair');
  await pressButton('Unpair');
  await advanceTime(1_000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
