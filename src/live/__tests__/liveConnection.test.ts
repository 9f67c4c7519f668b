import { createFakeSocketServer } from '@test/fakeSocketServer';

import { createLiveConnection, PING_INTERVAL_MS, REPLY_TIMEOUT_MS } from '../liveConnection';

beforeEach(() => {
  jest.useFakeTimers();
  // The longest delay of each backoff step.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.restoreAllMocks());

function openConnection() {
  const server = createFakeSocketServer();
  const listeners = { onChange: jest.fn(), onSubscriptionReply: jest.fn(), onUnauthorized: jest.fn() };
  const connection = createLiveConnection({
    url: 'wss://api.rallybook.test/live',
    token: 'secret',
    openSocket: server.openSocket,
    ...listeners,
  });
  const unsubscribe = connection.subscribe('match.1');
  connection.connect();
  jest.advanceTimersByTime(0);
  return { server, connection, unsubscribe, ...listeners };
}

test('the token is the first frame, and subscriptions follow it', () => {
  const { server } = openConnection();

  expect(server.sockets[0]?.frames).toEqual([
    { type: 'authenticate', token: 'secret' },
    { type: 'subscribe', topic: 'match.1' },
  ]);
});

test('a topic stays subscribed until its last subscriber leaves', () => {
  const { server, connection, unsubscribe, onChange } = openConnection();
  const unsubscribeSecond = connection.subscribe('match.1');

  unsubscribe();
  server.publishChange('match.1', 'first');
  unsubscribeSecond();
  server.publishChange('match.1', 'second');

  expect(onChange.mock.calls).toEqual([[{ type: 'change', topic: 'match.1', change: 'first', data: {} }]]);
});

test('a dropped socket reconnects, restores its subscriptions and reports them for catching up', () => {
  const { server, connection, onSubscriptionReply } = openConnection();

  server.closeSockets();
  expect(connection.state.getState().isInterrupted).toBe(true);
  jest.advanceTimersByTime(1_001);

  expect(connection.state.getState().isInterrupted).toBe(false);
  expect(onSubscriptionReply.mock.calls).toEqual([['match.1'], ['match.1']]);
});

test('the delay doubles with each failure, and starts again after a success', () => {
  const { server } = openConnection();
  const countAttempts = (durationMs: number) => {
    const initialCount = server.sockets.length;
    server.closeSockets();
    jest.advanceTimersByTime(durationMs);
    return server.sockets.length - initialCount;
  };

  server.network.isRefusing = true;
  // At 1, 3, 7 and 15 seconds.
  expect(countAttempts(30_000)).toBe(4);
  server.network.isRefusing = false;
  expect(countAttempts(2_000)).toBe(1);
  expect(countAttempts(1_000)).toBe(1);
});

test('an idle socket that answers pings is kept', () => {
  const { server } = openConnection();

  jest.advanceTimersByTime(10 * PING_INTERVAL_MS);

  expect(server.sockets).toHaveLength(1);
});

test('a socket that stops answering is replaced', () => {
  const { server } = openConnection();

  server.network.isSilent = true;
  jest.advanceTimersByTime(PING_INTERVAL_MS + REPLY_TIMEOUT_MS + 1_000);

  expect([...server.openSockets]).toEqual([server.sockets[1]]);
});

test('a socket that never completes authentication is replaced', () => {
  const { server } = openConnection();
  server.network.isSilent = true;
  server.closeSockets();

  jest.advanceTimersByTime(1_000 + REPLY_TIMEOUT_MS + 2_000);

  expect([...server.openSockets]).toEqual([server.sockets[2]]);
});

test('a late close of a replaced socket leaves the new one open', () => {
  const { server } = openConnection();
  server.closeSockets();
  jest.advanceTimersByTime(1_001);

  server.sockets[0]?.handlers.onClose(1006);

  expect(server.openSockets.size).toBe(1);
});

test('disconnect cancels a pending reconnect', () => {
  const { server, connection } = openConnection();
  server.closeSockets();

  connection.disconnect();
  jest.advanceTimersByTime(600_000);

  expect(server.sockets).toHaveLength(1);
});

test.each(['<html>', '{"type":"fromANewerServer"}', '{"type":"change"}'])('the frame %s is ignored', (text) => {
  const { server, onChange } = openConnection();

  server.sockets[0]?.handlers.onMessage(text);

  expect(onChange).not.toHaveBeenCalled();
  expect(server.openSockets.size).toBe(1);
});
