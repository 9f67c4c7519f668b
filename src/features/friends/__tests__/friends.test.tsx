import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { buildErrorReply, buildPageReply, createInMemoryServer } from '@test/server';

function createScenario() {
  const server = createInMemoryServer();
  const user = server.addUser({ displayName: 'Maya Okafor' });
  const { id, displayName } = server.addUser({ displayName: 'Tom Hartley' });
  const other = { id, displayName, photoUrl: null, ratings: [] };
  const friends: (typeof other)[] = [];
  server.addRoute('GET', '/friends', () => buildPageReply(friends));
  return { server, user, other, friends };
}

test('an accepted request moves the player into the list', async () => {
  const { server, user, other, friends } = createScenario();
  server.addRoute('GET', '/friend-requests', () =>
    buildPageReply(friends.length ? [] : [{ user: other, isIncoming: true }]),
  );
  server.addRoute('POST', `/friend-requests/${other.id}/accept`, () => {
    friends.push(other);
    return { status: 204 };
  });
  await renderApp({ server, user, url: '/friends' });

  await pressButton('Accept Tom Hartley');

  expect(await screen.findByText('No rated matches yet')).toBeTruthy();
  await waitFor(() => expect(screen.queryByText('Requests')).toBeNull());
});

test('a friend link adds the player only when the user agrees', async () => {
  const { server, user, other, friends } = createScenario();
  server.addRoute('GET', '/friend-codes/AB3D9XK2', () => ({ body: other }));
  server.addRoute('POST', '/friends/add', () => {
    friends.push(other);
    return { body: other };
  });
  const app = await renderApp({ server, user, url: '/friends/add/AB3D9XK2' });

  const button = await screen.findByRole('button', { name: 'Add friend' });
  expect(friends).toEqual([]);
  fireEvent.press(button);

  expect(await screen.findByText('You and Tom Hartley are now friends')).toBeTruthy();
  expect(app.getPathname()).toBe('/friends');
});

test('the user’s own link says that it is theirs', async () => {
  const { server, user } = createScenario();
  server.addRoute('GET', '/friend-codes/:code', () => buildErrorReply(400, 'own_friend_code'));
  await renderApp({ server, user, url: '/friends/add/AB3D9XK2' });

  expect(await screen.findByText('That’s you')).toBeTruthy();
});
