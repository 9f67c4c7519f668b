import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getDefaultOptions } from '@/scoring';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { createInMemoryServer } from '@test/server';
import { FORMER_PLAYER } from '@test/server/storedMatch';

function createClubWithZoe() {
  const server = createInMemoryServer();
  const maya = server.addUser({ displayName: 'Maya Okafor', homeSports: ['tennis'] });
  const zoe = server.addUser({ displayName: 'Zoë O’Neil' });
  const club = server.addClub({ name: 'Riverside', members: [maya, zoe] });
  return { server, maya, zoe, club };
}

async function openNewMatch({ server, maya, zoe, club } = createClubWithZoe()) {
  await renderApp({ server, user: maya });
  await screen.findByText('Riverside');
  await pressButton('Score a match');

  async function waitForSyncedMatch() {
    const getLastSync = () => server.requests.findLast(({ path }) => path === '/matches/sync');
    await waitFor(() => expect(getLastSync()).toBeDefined());
    return getLastSync()?.body;
  }
  return { maya, zoe, club, waitForSyncedMatch };
}

async function pickOpponent(searchText: string, rowName: RegExp) {
  await pressButton('Add player to Opponents');
  fireEvent.changeText(await screen.findByPlaceholderText(/^Search/), searchText);
  await pressButton(rowName);
}

async function typeScore(...sets: [string, string][]) {
  await pressButton('Already played? Enter the score');
  for (const [index, [gamesA, gamesB]] of sets.entries()) {
    fireEvent.changeText(await screen.findByLabelText(`Set ${index + 1}, Maya Okafor`), gamesA);
    fireEvent.changeText(screen.getByLabelText(`Set ${index + 1}, Zoë O’Neil`), gamesB);
  }
}

test('starts a rated match against a club mate, counted for the current club', async () => {
  const { maya, zoe, club, waitForSyncedMatch } = await openNewMatch();

  await pickOpponent("zoe o'n", /^Zoë/);
  await pressButton('Start scoring');

  expect(await waitForSyncedMatch()).toMatchObject({
    match: {
      sport: 'tennis',
      options: getDefaultOptions('tennis'),
      sideA: [{ userId: maya.id }],
      sideB: [{ userId: zoe.id }],
      rated: true,
      contextId: club.id,
    },
  });
});

test('keeps a guest’s name as typed', async () => {
  const { waitForSyncedMatch } = await openNewMatch();

  await pickOpponent(' <b>Al</b> ', /as a guest/);
  await pressButton('Start scoring');

  expect(await waitForSyncedMatch()).toMatchObject({ match: { sideB: [{ guestName: '<b>Al</b>' }] } });
});

test('does not offer a player who is already in the match', async () => {
  await openNewMatch();

  await pressButton('Add player to Opponents');
  await screen.findByRole('button', { name: /^Zoë/ });

  expect(within(screen.getByLabelText('Choose a player')).queryByText('Maya Okafor')).toBeNull();
});

test('neither copies nor offers the deleted opponent of the last match', async () => {
  const clubMates = createClubWithZoe();
  const { server, maya, zoe } = clubMates;
  const matchId = server.addMatch({ creator: maya, sideA: [maya], sideB: [zoe], status: 'confirmed' });
  server.updateMatch(matchId, { sideB: [FORMER_PLAYER] });
  await openNewMatch(clubMates);

  await pressButton('Add player to Opponents');
  await screen.findByRole('button', { name: /^Zoë/ });

  expect(within(screen.getByLabelText('Choose a player')).queryByText('Former player')).toBeNull();
});

test('does not copy a last opponent who has left the club', async () => {
  const clubMates = createClubWithZoe();
  const { server, maya } = clubMates;
  server.addMatch({ creator: maya, sideA: [maya], sideB: [server.addUser({ displayName: 'Tom' })] });

  await openNewMatch(clubMates);

  expect(await screen.findByRole('button', { name: 'Add player to Opponents' })).toBeOnTheScreen();
});

test('a rematch with changes of a private match stays out of the current club', async () => {
  const { server, maya, zoe } = createClubWithZoe();
  const matchId = server.addMatch({ creator: maya, sideA: [maya], sideB: [zoe], status: 'confirmed' });

  await renderApp({ server, user: maya, url: `/matches/new?rematchOf=${matchId}` });

  expect(await screen.findByText('Just us')).toBeOnTheScreen();
});

test('refuses to start with an empty side', async () => {
  await openNewMatch();

  await pressButton('Start scoring');

  expect(await screen.findByText('Add a player to each side.')).toBeOnTheScreen();
});

test('applies a preset and an edited option', async () => {
  const { waitForSyncedMatch } = await openNewMatch();
  await pickOpponent('Zo', /^Zoë/);

  await pressButton(/^Scoring/);
  fireEvent.press(await screen.findByText('No-ad'));
  await pressButton('Increase Best of');
  await pressButton('Done');
  await pressButton('Start scoring');

  expect(await waitForSyncedMatch()).toMatchObject({ match: { options: { bestOf: 5, deuceRule: 'goldenPoint' } } });
});

test('accepts a typed 6-3 6-4 dated yesterday', async () => {
  const { waitForSyncedMatch } = await openNewMatch();
  const yesterday = new Date(Date.now() - 86_400_000).toISOString();
  await pickOpponent('Zo', /^Zoë/);

  await typeScore(['6', '3'], ['6', '4']);
  await pressButton(/^Played on/);
  fireEvent.changeText(screen.getByTestId('dateTimePicker'), yesterday);
  await pressButton('Save result');

  expect(await waitForSyncedMatch()).toMatchObject({
    match: { status: 'awaitingConfirm', startedAt: yesterday, sets: [{ gamesB: 3 }, { gamesB: 4 }] },
  });
});

test('refuses a typed 6-5 6-4 with the reason beside the set', async () => {
  await openNewMatch();
  await pickOpponent('Zo', /^Zoë/);

  await typeScore(['6', '5'], ['6', '4']);
  await pressButton('Save result');

  expect(await screen.findByText('Nobody has won at this score yet.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Set 1, Zoë O’Neil')).toHaveDisplayValue('5');
});

test('Back asks before it discards a guest’s name', async () => {
  await openNewMatch();
  await pickOpponent('Al', /as a guest/);

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByRole('button', { name: 'Remove Al' })).toBeOnTheScreen();
});

test('Back asks before it discards a typed score', async () => {
  const { server, maya, zoe } = createClubWithZoe();
  const matchId = server.addMatch({ creator: maya, sideA: [maya], sideB: [zoe], status: 'confirmed' });
  await renderApp({ server, user: maya, url: `/matches/new?rematchOf=${matchId}` });
  await typeScore(['6', '3']);
  await pressButton('Close');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Back leaves without a question after only a change of sport', async () => {
  await openNewMatch();
  fireEvent.press(await screen.findByRole('radio', { name: 'Squash' }));

  await pressButton('Back');

  await waitFor(() => expect(screen.queryByText('New match')).toBeNull());
});
