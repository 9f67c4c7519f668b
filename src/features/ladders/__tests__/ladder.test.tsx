import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import type { LadderDetail } from '@/api/generated';
import { formatDate } from '@/format/dates';
import { getDefaultOptions } from '@/scoring';
import { addDaysToNow, buildChallenge, toPerson, waitForRequest } from '@test/arrangedMatches';
import { createClubMates } from '@test/clubMates';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { buildErrorReply, buildPageReply } from '@test/server';

/** Ana, Ben, Cat, Dev, Tom, Maya (the user) and Gus, in that order. */
function createLadder(fields: Partial<LadderDetail> = {}) {
  const { server, maya, tom, club } = createClubMates();
  const addUser = (displayName: string) => server.addUser({ displayName });
  const players = [...['Ana', 'Ben', 'Cat', 'Dev'].map(addUser), tom, maya, addUser('Gus')];
  const ladder: LadderDetail = {
    id: randomUUID(),
    groupId: club.id,
    name: 'Winter ladder',
    sport: 'squash',
    options: getDefaultOptions('squash'),
    challengeRange: 3,
    hasForfeits: false,
    isClosed: false,
    playerCount: players.length,
    leaderName: 'Ana',
    ownPosition: 6,
    canManage: false,
    restrictions: [],
    ...fields,
  };
  server.addRoute('GET', '/ladders/:id', () => ({ body: ladder }));
  server.addRoute('GET', '/ladders/:id/entries', () =>
    buildPageReply(
      players.map((player, index) => ({ position: index + 1, player: toPerson(player), form: [], recentChange: 0 })),
    ),
  );

  async function openLadder() {
    await renderApp({ server, user: maya, url: `/ladders/${ladder.id}` });
    await screen.findByText('Gus');
  }
  return { server, maya, tom, ladder, openLadder };
}

function getChallengeLabels() {
  return screen
    .queryAllByRole('button', { name: /^Challenge \w/, disabled: false })
    .map(({ props }) => props.accessibilityLabel);
}

test('sixth is offered only the three players above', async () => {
  await createLadder().openLadder();

  expect(screen.getByText('You’re 6th')).toBeOnTheScreen();
  expect(getChallengeLabels()).toEqual(['Challenge Cat', 'Challenge Dev', 'Challenge Tom Hartley']);
});

test('second is out of range, and its row says why', async () => {
  await createLadder().openLadder();

  fireEvent.press(screen.getByText('Ben'));

  expect(await screen.findByText('Ben is too far above you. Climb to 5th to challenge.')).toBeOnTheScreen();
});

test('13 days after a challenge, the button is disabled and shows the date', async () => {
  const { ladder, tom, openLadder } = createLadder();
  const availableAt = addDaysToNow(1);
  ladder.restrictions.push({ userId: tom.id, openChallengeId: null, availableAt });

  await openLadder();

  const button = screen.getByRole('button', { name: /^Challenge Tom/, disabled: true });
  expect(button).toHaveTextContent(`From ${formatDate(availableAt)}`);
});

test('a closed ladder offers no challenge', async () => {
  await createLadder({ isClosed: true }).openLadder();

  expect(screen.getByText('You finished 6th')).toBeOnTheScreen();
  expect(getChallengeLabels()).toEqual([]);
});

test('a challenge from a row carries the ladder and its sport', async () => {
  const { server, maya, tom, ladder, openLadder } = createLadder();
  server.addRoute('POST', '/challenges', () => ({ status: 201, body: buildChallenge(maya, tom) }));
  await openLadder();

  await pressButton('Challenge Tom Hartley');
  await pressButton('Send challenge');

  const body = await waitForRequest(server, 'POST', '/challenges');
  expect(body).toMatchObject({ toId: tom.id, ladderId: ladder.id, sport: 'squash' });
});

test('a refused challenge shows the reason and keeps the message', async () => {
  const { server, openLadder } = createLadder();
  server.addRoute('POST', '/challenges', () => buildErrorReply(400, 'challenge_out_of_range'));
  await openLadder();
  await pressButton('Challenge Cat');
  fireEvent.changeText(await screen.findByLabelText('Message (optional)'), 'Court 2?');

  await pressButton('Send challenge');

  expect(await screen.findByText(/out of your range/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Court 2?')).toBeOnTheScreen();
});

test('an organiser moves a player', async () => {
  const { server, tom, ladder, openLadder } = createLadder({ canManage: true });
  server.addRoute('PUT', '/ladders/:id/entries/:userId', () => ({ status: 204 }));
  await openLadder();

  fireEvent.press(screen.getByText('Tom Hartley'));
  await pressButton('Decrease Position');
  await pressButton('Move to 4th');

  expect(await waitForRequest(server, 'PUT', `/ladders/${ladder.id}/entries/${tom.id}`)).toEqual({ position: 4 });
});

test('leaving states the consequence first', async () => {
  const { server, ladder, openLadder } = createLadder();
  server.addRoute('POST', '/ladders/:id/leave', () => ({ status: 204 }));
  await openLadder();

  await pressButton('More');
  await pressButton(/Leave the ladder/);
  expect(await screen.findByText(/you start at the bottom/)).toBeOnTheScreen();
  await pressButton('Leave');

  await waitForRequest(server, 'POST', `/ladders/${ladder.id}/leave`);
});

test('going back from a changed rule asks before discarding it', async () => {
  const { server, maya, ladder } = createLadder({ canManage: true });
  await renderApp({ server, user: maya, url: `/ladders/${ladder.id}/edit` });

  await pressButton('Increase Challenge range');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('the move button is there before the first step, so the stepper stays under the finger', async () => {
  await createLadder({ canManage: true }).openLadder();

  fireEvent.press(screen.getByText('Tom Hartley'));

  expect(await screen.findByRole('button', { name: 'Move' })).toBeDisabled();
});

test('a tap on the selected sport keeps the chosen scoring', async () => {
  const { server, maya, ladder } = createLadder();
  server.addRoute('POST', '/ladders', () => ({ status: 201, body: ladder }));
  await renderApp({ server, user: maya, url: `/ladders/new?groupId=${ladder.groupId}` });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Winter ladder');
  await pressButton(/Scoring/);
  await pressButton('One set');
  await pressButton('Done');

  fireEvent.press(screen.getByRole('radio', { name: 'Tennis' }));
  await pressButton('Create ladder');

  expect(await waitForRequest(server, 'POST', '/ladders')).toMatchObject({ options: { bestOf: 1 } });
});
