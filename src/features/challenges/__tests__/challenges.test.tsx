import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import type { Challenge } from '@/api/generated';
import { getDefaultOptions } from '@/scoring';
import { addDaysToNow, buildChallenge, waitForRequest } from '@test/arrangedMatches';
import { createClubMates } from '@test/clubMates';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { buildErrorReply, buildPageReply, createInMemoryServer } from '@test/server';
import { storeUnsyncedResult } from '@test/storeUnsyncedResult';

/** Tom has challenged Maya, who is the user. */
function receiveChallenge(fields: Partial<Challenge> = {}) {
  const { server, maya, tom } = createClubMates();
  const challenge = buildChallenge(tom, maya, fields);
  server.addRoute('GET', '/challenges', ({ query }) => buildPageReply(query.isOpen === undefined ? [challenge] : []));
  server.addRoute('GET', '/challenges/:id', () => ({ body: challenge }));
  return { server, maya, tom, challenge, url: `/challenges/${challenge.id}` };
}

test('the tab offers a first challenge when there is none', async () => {
  const { server, maya } = createClubMates();
  server.addRoute('GET', '/challenges', () => buildPageReply([]));
  await renderApp({ server, user: maya, url: '/challenges' });

  expect(await screen.findByText('No challenges yet')).toBeOnTheScreen();
});

test('a challenge accepted on Home moves to Coming up and clears the badge', async () => {
  const { server, maya, challenge } = receiveChallenge();
  server.addRoute('POST', '/challenges/:id/accept', () => ({ body: Object.assign(challenge, { status: 'accepted' }) }));
  await renderApp({ server, user: maya });
  await screen.findByText('Tom challenged you');
  expect(screen.getByRole('tab', { name: /Challenges/ })).toHaveTextContent(/1/);

  await pressButton('Accept');

  expect(await screen.findByRole('button', { name: /^Start scoring: v Tom Hartley/ })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /Challenges/ })).not.toHaveTextContent(/1/);
});

test('an accepted challenge reaches Live scoring in one tap while offline', async () => {
  const { server, maya } = receiveChallenge({ status: 'accepted' });
  await renderApp({ server, user: maya });
  await screen.findByText('Coming up');
  server.network.isOffline = true;

  await pressButton(/^Start scoring: v Tom/);

  expect(await screen.findByRole('button', { name: 'Point to Tom Hartley' })).toBeOnTheScreen();
});

test('the match is singles, with the ladder’s scoring, and names the challenge', async () => {
  const options = { ...getDefaultOptions('padel'), bestOf: 1 };
  const ladder = { id: randomUUID(), name: 'Padel ladder', options, hasForfeits: false };
  const { server, maya, challenge, url } = receiveChallenge({ status: 'accepted', sport: 'padel', ladder });
  await renderApp({ server, user: maya, url });

  await pressButton('Start scoring');

  expect(await waitForRequest(server, 'POST', '/matches/sync')).toMatchObject({
    match: { format: 'singles', options, contextType: 'challenge', contextId: challenge.id },
  });
});

test('a challenge with a result offers that result in place of scoring', async () => {
  const { server, maya, url } = receiveChallenge({ status: 'accepted', matchId: randomUUID() });
  await renderApp({ server, user: maya, url });

  expect(await screen.findByRole('button', { name: 'See result' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start scoring' })).toBeNull();
});

test('a second scorer is shown the first result, and can confirm it', async () => {
  const { server, maya, tom, challenge } = receiveChallenge({ status: 'accepted' });
  const context = { contextType: 'challenge', contextId: challenge.id } as const;
  const firstId = server.addMatch({ creator: tom, sideA: [tom], sideB: [maya], sport: 'squash', ...context });
  const id = await storeUnsyncedResult(maya, tom, { context: { type: 'challenge', id: challenge.id } });
  server.addRoute('POST', '/matches/sync', () => buildErrorReply(409, 'context_has_result'));
  await renderApp({ server, user: maya, url: `/matches/${id}` });

  fireEvent.press(await screen.findByText(/^Squash/));
  await pressButton('Confirm');

  await waitForRequest(server, 'POST', `/matches/${firstId}/confirm`);
});

test('declining on a ladder with forfeits warns of the lost place', async () => {
  const ladder = { id: randomUUID(), name: 'Ladder', options: getDefaultOptions('tennis'), hasForfeits: true };
  const { server, maya, url } = receiveChallenge({ ladder });
  await renderApp({ server, user: maya, url });

  await pressButton('Decline');

  expect(await screen.findByText(/forfeits, so Tom takes your place/)).toBeOnTheScreen();
});

test('either player can change the time', async () => {
  const { server, maya, challenge, url } = receiveChallenge({ status: 'accepted' });
  const proposedAt = addDaysToNow(4);
  server.addRoute('POST', '/challenges/:id/reschedule', () => ({ body: challenge }));
  await renderApp({ server, user: maya, url });

  await pressButton(/Change the time/);
  await pressButton(/Date/);
  fireEvent.changeText(await screen.findByTestId('dateTimePicker'), proposedAt);
  await pressButton('Save');

  expect(await waitForRequest(server, 'POST', `${url}/reschedule`)).toEqual({ proposedAt });
});

test('a time that was not saved is gone when the sheet opens again', async () => {
  const { server, maya, challenge, url } = receiveChallenge({ status: 'accepted' });
  server.addRoute('POST', '/challenges/:id/reschedule', () => ({ body: challenge }));
  await renderApp({ server, user: maya, url });
  await pressButton(/Change the time/);
  await pressButton(/Date/);
  fireEvent.changeText(await screen.findByTestId('dateTimePicker'), addDaysToNow(9));
  await pressButton('Close');

  await pressButton(/Change the time/);
  await pressButton('Save');

  expect(await waitForRequest(server, 'POST', `${url}/reschedule`)).toEqual({ proposedAt: challenge.proposedAt });
});

test('sharing hands the players, the message and a web link to the share sheet', async () => {
  const { server, maya, challenge, url } = receiveChallenge({ status: 'accepted', message: 'Court 2?' });
  const { services } = await renderApp({ server, user: maya, url });

  await pressButton('Share to a chat');

  const text = new RegExp(
    `^Tom Hartley v Maya Okafor: Tennis, .+\\nCourt 2\\?\\nhttps://.+/challenge/${challenge.id}$`,
  );
  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(text));
});

test('a challenge without an opponent opens the picker', async () => {
  const { server, maya } = createClubMates();
  await renderApp({ server, user: maya, url: '/challenges/new' });

  await pressButton('Send challenge');

  expect(await screen.findByRole('button', { name: /Tom Hartley/ })).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.getByText('Choose who to challenge.')).toBeOnTheScreen();
});

test('the sender chooses the scoring', async () => {
  const { server, maya, tom, challenge } = receiveChallenge();
  server.addRoute('POST', '/challenges', () => ({ status: 201, body: challenge }));
  await renderApp({ server, user: maya, url: `/challenges/new?toId=${tom.id}&sport=tennis` });

  await pressButton(/Scoring/);
  await pressButton('One set');
  await pressButton('Done');
  await pressButton('Send challenge');

  expect(await waitForRequest(server, 'POST', '/challenges')).toMatchObject({ options: { bestOf: 1 } });
});

test('the recipient’s match uses the sender’s scoring', async () => {
  const options = { ...getDefaultOptions('tennis'), bestOf: 1 };
  const { server, maya, url } = receiveChallenge({ status: 'accepted', options });
  await renderApp({ server, user: maya, url });

  await pressButton('Start scoring');

  expect(await waitForRequest(server, 'POST', '/matches/sync')).toMatchObject({ match: { options } });
});

test('a shared link to other players’ challenge says who can open it', async () => {
  const { server, maya } = createClubMates();
  server.addRoute('GET', '/challenges/:id', () => buildErrorReply(404, 'not_found'));
  await renderApp({ server, user: maya, url: `/challenges/${randomUUID()}` });

  expect(await screen.findByText('Only its two players can open it.')).toBeOnTheScreen();
});

test('a player with nobody to challenge is led to add a friend', async () => {
  const server = createInMemoryServer();
  const app = await renderApp({ server, user: server.addUser({ displayName: 'Nia Brooks' }), url: '/challenges/new' });

  await pressButton(/Choose who to play/);
  await pressButton('Add a friend');

  expect(app.getPathname()).toBe('/friends/add');
});
