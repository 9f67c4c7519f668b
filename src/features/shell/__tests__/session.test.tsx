import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { createInMemoryServer } from '@test/server';

async function signInAndQuit() {
  const server = createInMemoryServer();
  const user = server.addUser({ displayName: 'Maya Okafor' });
  const { services, unmount } = await renderApp({ server, user });
  await screen.findByText(/, Maya$/);
  await advanceTime(5000);
  unmount();
  return { server, user, services };
}

test('a 401 returns to sign-in', async () => {
  const { server, user, services } = await signInAndQuit();
  server.endSessions(user);

  await renderApp({ server, services });

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('a token left in the keychain by an uninstalled app does not sign in', async () => {
  const { server, services } = await signInAndQuit();
  await AsyncStorage.clear();

  await renderApp({ server, services });

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('a failed read of the token offers a retry and keeps the session', async () => {
  const { server, services } = await signInAndQuit();
  jest.spyOn(services.tokenStorage, 'readToken').mockRejectedValueOnce(new Error('keychain is locked'));

  await renderApp({ server, services });
  await pressButton('Try again');

  expect(await screen.findByText(/, Maya$/)).toBeOnTheScreen();
});

test('the offline cache survives a start with no network', async () => {
  const { server, services } = await signInAndQuit();
  server.network.isOffline = true;
  const offlineApp = await renderApp({ server, services });
  await advanceTime(60_000);
  offlineApp.unmount();

  await renderApp({ server, services });

  expect(await screen.findByText(/, Maya$/)).toBeOnTheScreen();
});

test('another account on the same phone does not see the cached user', async () => {
  const { server, services } = await signInAndQuit();
  const tom = server.addUser({ displayName: 'Tom Lindqvist' });
  server.network.isOffline = true;

  await renderApp({ server, services, user: tom });
  await advanceTime(5000);

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.queryByText(/Maya/)).toBeNull();
});

test('an unknown link explains itself', async () => {
  const server = createInMemoryServer();

  await renderApp({ server, user: server.addUser({ displayName: 'Maya Okafor' }), url: '/no/such/screen' });

  expect(await screen.findByText('That link went out')).toBeOnTheScreen();
});
