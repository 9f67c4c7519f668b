import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { buildErrorReply, createInMemoryServer } from '@test/server';
import { storeUnsyncedResult } from '@test/storeUnsyncedResult';

async function createQueuedResult() {
  const server = createInMemoryServer();
  const user = server.addUser({ displayName: 'Maya' });
  const opponent = server.addUser({ displayName: 'Tom' });
  server.addClub({ members: [user, opponent] });
  return { server, user, id: await storeUnsyncedResult(user, opponent) };
}

test('the offline strip shows until Retry has synced the queue', async () => {
  const { server, user, id } = await createQueuedResult();
  server.network.queueFault('dropRequest', '/matches/sync');
  await renderApp({ server, user });
  expect(await screen.findByText(/^Offline\./)).toBeOnTheScreen();

  await pressButton('Retry');

  expect(server.getMatch(id)?.status).toBe('awaitingConfirm');
  expect(screen.queryByText(/^Offline\./)).toBeNull();
});

test('a 5xx shows the server trouble strip, not the offline one', async () => {
  const { server, user } = await createQueuedResult();
  server.addRoute('POST', '/matches/sync', () => buildErrorReply(503, 'service_unavailable'));
  await renderApp({ server, user });

  expect(await screen.findByText(/^We can’t sync right now/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline\./)).toBeNull();
});

test('a failed write is shown until Retry succeeds', async () => {
  const { server, user } = await createQueuedResult();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const writeItem = setItem.getMockImplementation();
  setItem.mockImplementation(async (key, value) => {
    if (key.startsWith('match/')) throw new Error('database or disk is full');
    return writeItem?.(key, value);
  });
  await renderApp({ server, user });
  expect(await screen.findByText(/^This phone couldn’t save/)).toBeOnTheScreen();
  setItem.mockImplementation(writeItem);

  await pressButton('Retry');

  expect(screen.queryByText(/^This phone couldn’t save/)).toBeNull();
});

test('an unreadable record is reported', async () => {
  const { server, user, id } = await createQueuedResult();
  await AsyncStorage.setItem(`match/${user.id}/${id}`, '{"formatVersion":');
  await renderApp({ server, user });

  expect(await screen.findByText(/^A saved match can’t be opened/)).toBeOnTheScreen();
});

test('the offline strip waits until a more urgent one is dismissed', async () => {
  const { server, user } = await createQueuedResult();
  await AsyncStorage.setItem(`match/${user.id}/unreadable`, '{"formatVersion":');
  server.network.queueFault('dropRequest', '/matches/sync');
  await renderApp({ server, user });
  await screen.findByText(/^A saved match can’t be opened/);
  expect(screen.queryByText(/^Offline\./)).toBeNull();

  await pressButton('OK');

  expect(screen.getByText(/^Offline\./)).toBeOnTheScreen();
});

test('the strip for a refused match opens that match', async () => {
  const { server, user, id } = await createQueuedResult();
  server.addRoute('POST', '/matches/sync', () => buildErrorReply(400, 'invalid_score'));
  const app = await renderApp({ server, user });

  await pressButton('Review');

  expect(app.getPathname()).toBe(`/matches/${id}`);
  expect(await screen.findByText(/^This score isn’t possible/)).toBeOnTheScreen();
});
