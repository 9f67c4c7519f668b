import { act, fireEvent, screen } from '@testing-library/react-native';

import { getDefaultOptions, replayMatch } from '@/scoring';
import { createFakeSocketServer } from '@test/fakeSocketServer';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildLog } from '@test/scoreNotation';
import { buildErrorReply, buildPageReply, createInMemoryServer } from '@test/server';

const mockReleaseWakeLock = jest.fn();
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () => jest.requireActual('react').useEffect(() => mockReleaseWakeLock, []),
}));

const TENNIS = { sport: 'tennis', format: 'singles', options: getDefaultOptions('tennis') } as const;

function buildScore(log: string) {
  const events = buildLog(log);
  return { events, sets: replayMatch(TENNIS, events).sets };
}

/** Priya follows the tennis match of Maya (side A) and Tom. */
async function followMatch(log: string, route: 'follow' | 'home' = 'follow') {
  const server = createInMemoryServer();
  const socketServer = createFakeSocketServer();
  const maya = server.addUser({ displayName: 'Maya' });
  const tom = server.addUser({ displayName: 'Tom' });
  const priya = server.addUser({ displayName: 'Priya' });
  server.addClub({ name: 'Riverside', members: [maya, tom, priya] });
  const id = server.addMatch({
    creator: maya,
    sideA: [maya],
    sideB: [tom],
    status: 'live',
    ...TENNIS,
    ...buildScore(log),
  });
  server.addRoute('GET', '/clubs/:id/live-matches', () => buildPageReply([server.getMatch(id, priya)]));
  const url = route === 'home' ? '/' : `/matches/${id}/follow`;
  await renderApp({ server, user: priya, url, services: { openSocket: socketServer.openSocket } });
  await advanceTime(5_000);
  await advanceTime(5_000);

  async function publishChange(change: string, data?: object) {
    socketServer.publishChange(`match.${id}`, change, data);
    await advanceTime(500);
  }
  return { server, socketServer, id, publishChange };
}

function getScores() {
  return ['score-A', 'score-B'].map((testId) => screen.getByTestId(testId).props.children);
}

test('a point appears with its call, and costs no request', async () => {
  const { server, publishChange } = await followMatch('AAB');
  server.requests.length = 0;

  await publishChange('score', buildScore('AABA'));

  expect(getScores()).toEqual(['40', '15']);
  expect(screen.getByText('40, 15. Game point')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last 4 points: Maya 3, Tom 1')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('an undo takes the point back', async () => {
  const { publishChange } = await followMatch('AAB');

  await publishChange('score', buildScore('AAB undo'));

  expect(getScores()).toEqual(['30', '0']);
});

test('a drop is shown, and the points scored during it appear afterwards', async () => {
  const { server, socketServer, id } = await followMatch('A');

  act(() => socketServer.closeSockets());
  server.updateMatch(id, buildScore('ABB'));
  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  await advanceTime(2_000);

  expect(getScores()).toEqual(['15', '30']);
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('a pause is shown', async () => {
  const { server, id, publishChange } = await followMatch('A');

  server.updateMatch(id, { status: 'paused' });
  await publishChange('matches');

  expect(screen.getByText('Play is paused')).toBeOnTheScreen();
});

test('the winning point shows the winner, and the confirmation follows', async () => {
  const { server, id, publishChange } = await followMatch('A*47');

  await publishChange('score', buildScore('A*48'));
  expect(screen.getByRole('heading', { name: 'Maya wins' })).toBeOnTheScreen();
  server.updateMatch(id, { ...buildScore('A*48'), status: 'confirmed', winner: 'A', endReason: 'completed' });
  await publishChange('matches');

  expect(screen.getByText('The result is confirmed.')).toBeOnTheScreen();
});

test('the wake lock is held until the winning point', async () => {
  mockReleaseWakeLock.mockClear();
  const { publishChange } = await followMatch('A*47');
  expect(mockReleaseWakeLock).not.toHaveBeenCalled();

  await publishChange('score', buildScore('A*48'));

  expect(mockReleaseWakeLock).toHaveBeenCalledTimes(1);
});

test('a deleted match says so in place of its last score', async () => {
  const { server, publishChange } = await followMatch('A');

  server.addRoute('GET', '/matches/:id', () => buildErrorReply(404, 'not_found'));
  await publishChange('matches');

  expect(screen.getByText('This match isn’t available')).toBeOnTheScreen();
});

test('Live now follows a club mate’s match, and opens it', async () => {
  const { publishChange } = await followMatch('A', 'home');

  await publishChange('score', buildScore('AB'));
  fireEvent.press(screen.getByText('Tennis · Set 1 · 15–15'));

  expect(getScores()).toEqual(['15', '15']);
});
