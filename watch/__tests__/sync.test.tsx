import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '@test/renderApp';

import { createWatchScenario, getZoneLabel, openPhoneMatch, pressButton, renderWatch, SYNC_DELAY_MS } from './helpers';

const MAYA_ZONE = /^Point to Maya/;

test('offline, the watch reopens into the live match and syncs it later', async () => {
  const { server, restart, getServerMatch } = await openPhoneMatch({ log: 'B' });
  server.network.isOffline = true;
  await pressButton(MAYA_ZONE);
  await pressButton(MAYA_ZONE);

  await restart();

  expect(getZoneLabel('Maya')).toContain(', 30');
  expect(screen.getByRole('button', { name: /Saved on watch/ })).toBeOnTheScreen();
  server.network.isOffline = false;
  await advanceTime(SYNC_DELAY_MS);
  expect(getServerMatch()?.highestSeq).toBe(3);
});

test('a paused match reopens on the list', async () => {
  const { restart } = await openPhoneMatch();
  await pressButton(MAYA_ZONE);
  await pressButton(/^Match options/);
  await pressButton('Pause');

  await restart();

  expect(screen.getByRole('button', { name: /^Tennis v Tom/ })).toBeOnTheScreen();
});

test('the phone’s match and the quick match are available after a start with no network', async () => {
  const { server, maya, addPhoneMatch } = createWatchScenario();
  server.addMatch({ creator: maya, sideA: [maya], sideB: ['Priya'], status: 'confirmed' });
  addPhoneMatch();
  const { restart } = await renderWatch(server, maya);
  await advanceTime(2_000);
  server.network.isOffline = true;

  await restart();

  expect(screen.getByText('From your phone')).toBeOnTheScreen();
  expect(screen.getByText('Tennis v Priya')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a point scored on the phone appears on the watch', async () => {
  const { server, id } = await openPhoneMatch();
  const at = new Date().toISOString();

  server.updateMatch(id, { events: [{ type: 'point', side: 'B', pointValue: 1, seq: 1, device: 'phone', at }] });
  await advanceTime(SYNC_DELAY_MS);

  expect(getZoneLabel('Tom')).toContain(', 15');
});

test('a scoring watch polls 12 times a minute, and downloads no match that is unchanged', async () => {
  const { server } = await openPhoneMatch({ log: 'A' });
  await pressButton(MAYA_ZONE);
  const requestCount = server.requests.length;

  for (let seconds = 0; seconds < 62; seconds++) await advanceTime(1_000);

  expect(server.requests.slice(requestCount).map(({ path }) => path)).toEqual(Array(12).fill('/matches/open'));
});

test('a result is sent as soon as a poll reaches the server, whatever its backoff', async () => {
  const { server, getServerMatch } = await openPhoneMatch({ log: 'A*47' });
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  server.network.isOffline = true;
  await pressButton(MAYA_ZONE);
  await pressButton('Confirm result');
  // The retries fall at 1, 3, 7, 15, 31, 63 and 123 seconds.
  await advanceTime(70_000);

  server.network.isOffline = false;
  await advanceTime(6_000);
  await advanceTime(100);
  random.mockRestore();

  expect(getServerMatch()?.status).toBe('awaitingConfirm');
});

test('a match that the phone ends leaves the watch', async () => {
  const { server, id } = await openPhoneMatch();

  server.updateMatch(id, { status: 'abandoned', endReason: 'abandoned', revision: 1 });
  await advanceTime(SYNC_DELAY_MS);

  expect(screen.getByText('Quick match')).toBeOnTheScreen();
});

test('a failed save is shown while scoring', async () => {
  await openPhoneMatch();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation();
  setItem.mockImplementation(() => Promise.reject(new Error('The disk is full')));

  await pressButton(MAYA_ZONE);
  setItem.mockImplementation(storeItem);

  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
});

test('a result refused for an unavailable player is kept with a guest', async () => {
  const { server, maya } = createWatchScenario();
  const unrelatedUser = server.addUser({ displayName: 'Jon Reyes' });
  server.addMatch({ creator: maya, sideA: [maya], sideB: [unrelatedUser], status: 'confirmed' });
  await renderWatch(server, maya);
  await pressButton(/^Quick match/);
  await pressButton('You');
  await pressButton(/^Match options/);
  await pressButton('Pause');

  await pressButton(/^Couldn’t sync/);
  await pressButton('Keep as guest');

  expect(screen.getByText('✓ All synced')).toBeOnTheScreen();
  expect(server.requests.findLast(({ path }) => path === '/matches/sync')?.body).toMatchObject({
    match: { sideB: [{ guestName: 'Jon Reyes' }] },
  });
});

test('when both devices submit, the user picks the score', async () => {
  const { server, id, getServerMatch } = await openPhoneMatch({ log: 'A*47' });
  server.network.isOffline = true;
  await pressButton(MAYA_ZONE);
  await pressButton('Confirm result');
  server.updateMatch(id, { status: 'awaitingConfirm', endReason: 'retired', winner: 'B', revision: 1 });
  server.network.isOffline = false;
  await advanceTime(SYNC_DELAY_MS);

  await pressButton(/^Couldn’t sync/);
  await pressButton(/^Use watch score/);

  expect(getServerMatch()).toMatchObject({ endReason: 'completed', winner: 'A', revision: 2 });
});
