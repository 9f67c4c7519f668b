import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';

import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildErrorReply, createInMemoryServer } from '@test/server';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const STORAGE_DELAY_MS = 2000;

function setUpClub() {
  const server = createInMemoryServer();
  const owner = server.addUser({ displayName: 'Maya Okafor' });
  const member = server.addUser({ displayName: 'Tom Hartley' });
  const unrelatedUser = server.addUser({ displayName: 'Wei Zhang' });
  const club = server.addClub({ name: 'Riverside', inviteCode: 'AB3D9XK2', members: [owner, member] });
  const listWrites = () => server.requests.filter(({ method }) => method !== 'GET');
  return { server, owner, member, unrelatedUser, club, listWrites };
}

test('a user without a club is offered to join or start one', async () => {
  const { server, unrelatedUser } = setUpClub();
  await renderApp({ server, user: unrelatedUser, url: '/clubs' });

  expect(await screen.findByRole('button', { name: 'Join by code' })).toBeTruthy();
  expect(screen.getByText('Start a club or group')).toBeTruthy();
});

test('a club without a name is refused beside the field', async () => {
  const { server, unrelatedUser, listWrites } = setUpClub();
  await renderApp({ server, user: unrelatedUser, url: '/clubs/new' });

  await pressButton('Create club');

  expect(await screen.findByText('Give it a name of 2 to 60 characters.')).toBeTruthy();
  expect(listWrites()).toEqual([]);
});

test('a retry after a lost reply sends the same club id', async () => {
  const { server, unrelatedUser, listWrites } = setUpClub();
  await renderApp({ server, user: unrelatedUser, url: '/clubs/new' });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Parkside');
  server.network.queueFault('dropReply', '/clubs');

  await pressButton('Create club');
  await waitFor(() => expect(listWrites()).toHaveLength(1));
  await pressButton('Create club');

  await screen.findByText('Invite players');
  const [firstBody, secondBody] = server.requests.filter(({ method }) => method === 'POST').map(({ body }) => body);
  expect(firstBody).toHaveProperty('id');
  expect(secondBody).toEqual(firstBody);
});

test('a pasted invite link joins the club and opens it', async () => {
  const { server, unrelatedUser } = setUpClub();
  const app = await renderApp({ server, user: unrelatedUser, url: '/clubs/join' });

  fireEvent.changeText(await screen.findByLabelText('Invite code'), 'https://api.rallybook.test/join/AB3D9XK2');
  await pressButton('Join');

  expect(await screen.findByRole('button', { name: 'Riverside' })).toBeTruthy();
  expect(app.getPathname()).toBe('/clubs');
});

test('an unknown code is reported beside the field, and stays in it', async () => {
  const { server, unrelatedUser } = setUpClub();
  server.addRoute('POST', '/clubs/join', () => buildErrorReply(404, 'invite_not_found'));
  await renderApp({ server, user: unrelatedUser, url: '/clubs/join' });

  fireEvent.changeText(await screen.findByLabelText('Invite code'), 'zzzz-2222');
  await pressButton('Join');

  expect(await screen.findByText(/No club or group has that code/)).toBeTruthy();
  expect(screen.getByDisplayValue('zzzz-2222')).toBeTruthy();
});

test('a link with a replaced code says so', async () => {
  const { server, unrelatedUser } = setUpClub();
  server.addRoute('GET', '/invites/:code', () => buildErrorReply(404, 'invite_not_found'));
  await renderApp({ server, user: unrelatedUser, url: '/join/ZZZZ2222' });

  expect(await screen.findByText('This invite doesn’t work')).toBeTruthy();
});

test('a member copies the code and shares a web link, but cannot replace it', async () => {
  const { server, member, club } = setUpClub();
  const { services } = await renderApp({ server, user: member, url: `/clubs/${club.id}/invite` });

  await pressButton('Share link');
  await pressButton('Copy code');

  expect(await screen.findByText('Code copied')).toBeTruthy();
  expect(setStringAsync).toHaveBeenCalledWith('AB3D-9XK2');
  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Join Riverside on Rallybook: https://api.rallybook.test/join/AB3D9XK2\nInvite code: AB3D-9XK2',
  );
  expect(screen.queryByRole('button', { name: 'Replace code' })).toBeNull();
});

test('a link to a club makes it the current one', async () => {
  const { server, owner } = setUpClub();
  const group = server.addClub({ name: 'Tuesday Padel', kind: 'group', members: [owner] });
  await renderApp({ server, user: owner, url: `/clubs/${group.id}?section=members` });

  expect(await screen.findByRole('heading', { name: 'Tuesday Padel' })).toBeTruthy();
});

test('a link that starts the app wins over the remembered club, however slowly that is read', async () => {
  const { server, owner, club } = setUpClub();
  const group = server.addClub({ name: 'Tuesday Padel', kind: 'group', members: [owner] });
  const storageKey = `preference.${owner.id}.currentClubId`;
  const getItem = jest.mocked(AsyncStorage.getItem);
  const readStoredItem = getItem.getMockImplementation()!;
  getItem.mockImplementation((key) =>
    key === storageKey ? new Promise((resolve) => setTimeout(resolve, STORAGE_DELAY_MS, club.id)) : readStoredItem(key),
  );

  await renderApp({ server, user: owner, url: `/clubs/${group.id}?section=members` });
  await screen.findByRole('heading', { name: 'Tuesday Padel' });
  await advanceTime(STORAGE_DELAY_MS);
  getItem.mockImplementation(readStoredItem);

  expect(screen.getByRole('heading', { name: 'Tuesday Padel' })).toBeOnTheScreen();
});

test('a link to another club explains that the user is not in it', async () => {
  const { server, unrelatedUser, club } = setUpClub();
  await renderApp({ server, user: unrelatedUser, url: `/clubs/${club.id}` });

  expect(await screen.findByText('You’re not in this club')).toBeTruthy();
});

test('the owner removes a member only after reading the consequence', async () => {
  const { server, owner, member, club, listWrites } = setUpClub();
  server.addRoute('DELETE', '/clubs/:id/members/:userId', () => ({ status: 204 }));
  await renderApp({ server, user: owner, url: '/clubs?section=members' });

  await pressButton('Manage Tom Hartley');
  await pressButton('Remove');
  expect(await screen.findByText(/They’ll lose their ladder places/)).toBeTruthy();
  expect(listWrites()).toEqual([]);
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('Remove Tom Hartley?')).toBeNull());
  expect(listWrites()).toMatchObject([{ method: 'DELETE', path: `/clubs/${club.id}/members/${member.id}` }]);
});

test('a search of the members takes the place of the hero', async () => {
  const { server, owner } = setUpClub();
  const others = Array.from({ length: 9 }, (_, index) => server.addUser({ displayName: `Player ${index}` }));
  server.addClub({ members: [owner, ...others] });
  await renderApp({ server, user: owner, url: '/clubs?section=members' });
  await screen.findByRole('button', { name: 'Settings' });

  fireEvent.changeText(screen.getByLabelText('Search members'), 'Tom');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull());
  expect(screen.getByDisplayValue('Tom')).toBeOnTheScreen();
});

test('a member cannot manage other members', async () => {
  const { server, member } = setUpClub();
  await renderApp({ server, user: member, url: '/clubs?section=members' });

  expect(await screen.findByText('Maya Okafor')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /^Manage/ })).toBeNull();
});

test('an owner who leaves is told who takes over, and returns to the Clubs tab', async () => {
  const { server, owner, club } = setUpClub();
  server.addRoute('POST', '/clubs/:id/leave', () => ({ status: 204 }));
  const app = await renderApp({ server, user: owner, url: `/clubs/${club.id}/settings` });

  await pressButton('Leave club');
  expect(await screen.findByText(/The longest-serving organiser/)).toBeTruthy();
  await pressButton('Leave');

  await waitFor(() => expect(app.getPathname()).toBe('/clubs'));
});

test('an organiser saves the name and the start of the season', async () => {
  const { server, owner, club, listWrites } = setUpClub();
  server.addRoute('PATCH', '/clubs/:id', () => ({ body: club }));
  await renderApp({ server, user: owner, url: `/clubs/${club.id}/edit` });

  fireEvent.changeText(await screen.findByLabelText('Name'), ' Riverside LTC ');
  await pressButton(/Season starts/);
  fireEvent.changeText(screen.getByTestId('dateTimePicker'), '2026-09-01T12:00:00');
  await pressButton('Save');

  await waitFor(() =>
    expect(listWrites()[0]?.body).toEqual({ name: 'Riverside LTC', sports: ['tennis'], seasonStart: '2026-09-01' }),
  );
});
