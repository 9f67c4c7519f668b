import { act, screen } from '@testing-library/react-native';

import { changeAppState } from '@test/appState';
import { createFakeSocketServer } from '@test/fakeSocketServer';
import { advanceTime, renderApp } from '@test/renderApp';
import { createInMemoryServer } from '@test/server';

const SETTLE_TIME_MS = 5_000;
const CLAIM_TEXT = /^Tom says you lost/;

async function openHome() {
  const server = createInMemoryServer();
  const socketServer = createFakeSocketServer();
  const maya = server.addUser({ displayName: 'Maya Okafor' });
  const tom = server.addUser({ displayName: 'Tom Lindqvist' });
  const club = server.addClub({ name: 'Riverside', members: [maya, tom] });
  await renderApp({ server, user: maya, services: { openSocket: socketServer.openSocket } });
  await advanceTime(SETTLE_TIME_MS);
  await advanceTime(SETTLE_TIME_MS);
  server.requests.length = 0;
  const submitResult = () => server.addMatch({ creator: tom, sideA: [tom], sideB: [maya] });
  return { server, socketServer, maya, club, submitResult };
}

test('the socket’s address is the API’s, without the token', async () => {
  const { socketServer } = await openHome();

  expect(socketServer.sockets.map(({ url }) => url)).toEqual(['wss://api.rallybook.test/live']);
});

test('a result that the opponent submits appears on Home', async () => {
  const { socketServer, maya, submitResult } = await openHome();

  socketServer.publishChange(`user.${maya.id}`, 'matches', { matchId: submitResult() });
  await advanceTime(500);

  expect(screen.getByText(CLAIM_TEXT)).toBeOnTheScreen();
});

test('a burst of matches in the club refetches only the club’s live matches, once', async () => {
  const { server, socketServer, club } = await openHome();

  for (let index = 0; index < 20; index += 1) {
    socketServer.publishChange(`club.${club.id}`, 'matches', { matchId: `${index}` });
  }
  await advanceTime(SETTLE_TIME_MS);

  expect(server.requests.map(({ path }) => path)).toEqual([`/clubs/${club.id}/live-matches`]);
});

test('the socket closes in the background, and the app catches up on its return', async () => {
  const { socketServer, submitResult } = await openHome();

  changeAppState('background');
  submitResult();
  await advanceTime(SETTLE_TIME_MS);
  expect(socketServer.openSockets.size).toBe(0);
  changeAppState('active');
  await advanceTime(500);

  expect(screen.getByText(CLAIM_TEXT)).toBeOnTheScreen();
});

test('a refused token leads to sign-in, and no socket is opened again', async () => {
  const { server, socketServer, maya } = await openHome();

  server.endSessions(maya);
  act(() => socketServer.closeSockets(4401));
  await advanceTime(300);
  await advanceTime(SETTLE_TIME_MS);

  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  expect(socketServer.sockets).toHaveLength(1);
});
