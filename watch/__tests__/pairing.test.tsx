import { screen } from '@testing-library/react-native';

import { advanceTime } from '@test/renderApp';
import { buildErrorReply } from '@test/server';

import { createWatchScenario, openPhoneMatch, pressButton, renderWatch, SYNC_DELAY_MS } from './helpers';

const MAYA_ZONE = /^Point to Maya/;

function addPairingRoutes({ server, maya }: ReturnType<typeof createWatchScenario>) {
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
  const scenario = createWatchScenario();
  const pairing = addPairingRoutes(scenario);
  await renderWatch(scenario.server);
  expect(screen.getByText('ABC 234')).toBeOnTheScreen();

  pairing.status = 'expired';
  await advanceTime(3_000);

  expect(screen.getByText('XYZ 789')).toBeOnTheScreen();
});

test('with no network, the code appears once the network returns', async () => {
  const scenario = createWatchScenario();
  addPairingRoutes(scenario);
  scenario.server.network.isOffline = true;
  await renderWatch(scenario.server);
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  scenario.server.network.isOffline = false;
  await advanceTime(3_000);

  expect(screen.getByText('ABC 234')).toBeOnTheScreen();
});

test('an unpaired watch keeps its points, and sends them when it is paired again', async () => {
  const scenario = await openPhoneMatch();
  const pairing = addPairingRoutes(scenario);
  scenario.server.endSessions(scenario.maya);
  await pressButton(MAYA_ZONE);
  await advanceTime(1_000);
  expect(screen.getByText('ABC 234')).toBeOnTheScreen();

  pairing.status = 'approved';
  await advanceTime(3_000);
  await advanceTime(1_000);

  expect(scenario.getServerMatch()?.highestSeq).toBe(1);
});

test('a watch paired to another account neither shows nor sends the first account’s points', async () => {
  const scenario = await openPhoneMatch();
  const pairing = addPairingRoutes(scenario);
  scenario.server.endSessions(scenario.maya);
  await pressButton(MAYA_ZONE);
  await advanceTime(1_000);
  const requestCount = scenario.server.requests.length;

  Object.assign(pairing, { status: 'approved', user: scenario.tom });
  await advanceTime(3_000);
  await advanceTime(SYNC_DELAY_MS);

  expect(screen.getByText(/^Start a match on your phone/)).toBeOnTheScreen();
  expect(scenario.server.requests.slice(requestCount).map(({ path }) => path)).not.toContain('/matches/sync');
});

test.each([
  ['online', false, 'ABC 234'],
  ['offline', true, /^Couldn’t unpair/],
])('unpairing on the watch while %s', async (_network, isOffline, expectedText) => {
  const scenario = createWatchScenario();
  addPairingRoutes(scenario);
  await renderWatch(scenario.server, scenario.maya);
  scenario.server.network.isOffline = isOffline;

  await pressButton('Unpair');
  await pressButton('Unpair');
  await advanceTime(1_000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
