import { fireEvent, screen } from '@testing-library/react-native';

import { mockBackButton } from '@test/backButton';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildPageReply, createInMemoryServer } from '@test/server';
import { storeUnsyncedResult } from '@test/storeUnsyncedResult';

function createScene() {
  const server = createInMemoryServer();
  const maya = server.addUser({ displayName: 'Maya Okafor' });
  const tom = server.addUser({ displayName: 'Tom Hartley' });
  server.addClub({ name: 'Riverside', members: [maya, tom] });
  const result = { creator: maya, sideA: [maya], sideB: [tom] };
  const getLastQuery = () => server.requests.findLast(({ path }) => path === '/matches')?.query;
  return { server, maya, tom, result, getLastQuery };
}

async function press(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

test('a new account is offered its first match', async () => {
  const { server, maya } = createScene();
  await renderApp({ server, user: maya, url: '/history' });

  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Score a match' })).toBeOnTheScreen();
});

test('matches are grouped under one heading a month, newest first', async () => {
  const { server, maya, result } = createScene();
  for (const day of ['2026-11-10', '2026-12-10', '2026-12-20'])
    server.addMatch({ ...result, startedAt: `${day}T12:00:00Z` });
  await renderApp({ server, user: maya, url: '/history' });

  const headings = await screen.findAllByRole('heading', { name: /2026$/ });

  expect(headings.map((heading) => heading.props.children)).toEqual(['December 2026', 'November 2026']);
});

test('an unsynced match is marked, and follows the sport filter', async () => {
  const { server, maya, tom, getLastQuery } = createScene();
  server.addRoute('POST', '/matches/sync', () => ({ status: 503 }));
  await storeUnsyncedResult(maya, tom);
  await renderApp({ server, user: maya, url: '/history' });
  expect(await screen.findByText('Not synced')).toBeOnTheScreen();

  await press('Sport');
  await press('Squash', 'radio');

  expect(await screen.findByText('No matches found')).toBeOnTheScreen();
  expect(getLastQuery()).toMatchObject({ sport: 'squash' });
});

test('an opponent is found without accents, and a guest is filtered by name', async () => {
  const { server, maya, tom, result, getLastQuery } = createScene();
  server.addMatch(result);
  server.addRoute('GET', '/matches/opponents', () =>
    buildPageReply([
      { userId: tom.id, displayName: 'Tom Hartley', matchCount: 4 },
      { userId: null, displayName: 'Zoë', matchCount: 1 },
    ]),
  );
  await renderApp({ server, user: maya, url: '/history' });

  await press('Opponent');
  fireEvent.changeText(screen.getByPlaceholderText('Search opponents'), 'zoe ');
  await press(/Zoë/);

  expect(getLastQuery()).toMatchObject({ guestName: 'Zoë' });
  expect(screen.queryByText('Tom Hartley')).toBeNull();
});

test('an end date before the start date moves the start, and both days are included', async () => {
  const { server, maya, result, getLastQuery } = createScene();
  server.addMatch(result);
  await renderApp({ server, user: maya, url: '/history' });

  await press('Date');
  await press(/^To/);
  fireEvent.changeText(screen.getByTestId('dateTimePicker'), new Date(2020, 5, 10, 15).toISOString());
  await press('Show matches');

  expect(getLastQuery()).toMatchObject({
    playedFrom: new Date(2020, 5, 10).toISOString(),
    playedBefore: new Date(2020, 5, 11).toISOString(),
  });
});

test('an unconfirmed match can be deleted but not hidden', async () => {
  const { server, maya, result } = createScene();
  const id = server.addMatch(result);
  await renderApp({ server, user: maya, url: '/history' });

  await press(/^Options for Tennis/);
  expect(screen.queryByText('Hide from History')).toBeNull();
  await press('Delete match');
  await press('Delete');

  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
  expect(server.getMatch(id)).toBeUndefined();
});

test('the summary hides a confirmed match, then offers to show it again', async () => {
  const { server, maya, result } = createScene();
  const id = server.addMatch({ ...result, status: 'confirmed' });
  server.addRoute<{ isHidden: boolean }>('PUT', '/matches/:id/visibility', ({ body }) => {
    server.updateMatch(id, body);
    return { status: 204 };
  });
  await renderApp({ server, user: maya, url: `/matches/${id}` });

  await press('Match options');
  await press(/Hide from History/);
  await advanceTime(100);
  await press('Match options');

  expect(await screen.findByText('Show in History')).toBeOnTheScreen();
});

test("Android's back button returns from the hidden matches to History", async () => {
  const backButton = mockBackButton();
  const { server, maya } = createScene();
  await renderApp({ server, user: maya, url: '/history' });
  await press('Hidden matches');

  backButton.press();

  expect(await screen.findByRole('button', { name: 'Hidden matches' })).toBeOnTheScreen();
});
