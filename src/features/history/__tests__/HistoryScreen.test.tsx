import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockBackButton } from '@test/backButton';
import { createClubMates } from '@test/clubMates';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildPageReply } from '@test/server';
import { storeUnsyncedResult } from '@test/storeUnsyncedResult';

function createScenario() {
  const { server, maya, tom } = createClubMates();
  const result = { creator: maya, sideA: [maya], sideB: [tom] };
  const getLastQuery = () => server.requests.findLast(({ path }) => path === '/matches')?.query;
  return { server, maya, tom, result, getLastQuery };
}

async function pressControl(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

test('a new account is offered its first match', async () => {
  const { server, maya } = createScenario();
  await renderApp({ server, user: maya, url: '/history' });

  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Score a match' })).toBeOnTheScreen();
});

test('matches are grouped under one heading a month, newest first', async () => {
  const { server, maya, result } = createScenario();
  for (const day of ['2026-11-10', '2026-12-10', '2026-12-20'])
    server.addMatch({ ...result, startedAt: `${day}T12:00:00Z` });
  await renderApp({ server, user: maya, url: '/history' });

  const headings = await screen.findAllByRole('heading', { name: /2026$/ });

  expect(headings.map((heading) => heading.props.children)).toEqual(['December 2026', 'November 2026']);
});

test('an unsynced match is marked, and follows the sport filter', async () => {
  const { server, maya, tom, getLastQuery } = createScenario();
  server.addRoute('POST', '/matches/sync', () => ({ status: 503 }));
  await storeUnsyncedResult(maya, tom);
  await renderApp({ server, user: maya, url: '/history' });
  expect(await screen.findByText('Not synced')).toBeOnTheScreen();

  await pressControl('Sport');
  await pressControl('Squash', 'radio');

  expect(await screen.findByText('No matches found')).toBeOnTheScreen();
  expect(getLastQuery()).toMatchObject({ sport: 'squash' });
});

test('an opponent is found without accents, and a guest is filtered by name', async () => {
  const { server, maya, tom, result, getLastQuery } = createScenario();
  server.addMatch(result);
  server.addRoute('GET', '/matches/opponents', () =>
    buildPageReply([
      { userId: tom.id, displayName: 'Tom Hartley', matchCount: 4 },
      { userId: null, displayName: 'Zoë', matchCount: 1 },
    ]),
  );
  await renderApp({ server, user: maya, url: '/history' });

  await pressControl('Opponent');
  fireEvent.changeText(screen.getByPlaceholderText('Search opponents'), 'zoe ');
  await pressControl(/Zoë/);

  expect(getLastQuery()).toMatchObject({ guestName: 'Zoë' });
  expect(screen.queryByText('Tom Hartley')).toBeNull();
});

test('an end date before the start date moves the start, and both days are included', async () => {
  const { server, maya, result, getLastQuery } = createScenario();
  server.addMatch(result);
  await renderApp({ server, user: maya, url: '/history' });

  await pressControl('Date');
  await pressControl(/^To/);
  fireEvent.changeText(screen.getByTestId('dateTimePicker'), new Date(2020, 5, 10, 15).toISOString());
  await pressControl('Show matches');

  expect(getLastQuery()).toMatchObject({
    playedFrom: new Date(2020, 5, 10).toISOString(),
    playedBefore: new Date(2020, 5, 11).toISOString(),
  });
});

test('an unconfirmed match can be deleted but not hidden', async () => {
  const { server, maya, result } = createScenario();
  const id = server.addMatch(result);
  await renderApp({ server, user: maya, url: '/history' });

  await pressControl(/^Options for Tennis/);
  expect(screen.queryByText('Hide from History')).toBeNull();
  await pressControl('Delete match');
  await pressControl('Delete');

  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
  await waitFor(() => expect(server.getMatch(id)).toBeUndefined());
});

test('the summary hides a confirmed match, then offers to show it again', async () => {
  const { server, maya, result } = createScenario();
  const id = server.addMatch({ ...result, status: 'confirmed' });
  server.addRoute<{ isHidden: boolean }>('PUT', '/matches/:id/visibility', ({ body }) => {
    server.updateMatch(id, body);
    return { status: 204 };
  });
  await renderApp({ server, user: maya, url: `/matches/${id}` });

  await pressControl('Match options');
  await pressControl(/Hide from History/);
  await advanceTime(100);
  await pressControl('Match options');

  expect(await screen.findByText('Show in History')).toBeOnTheScreen();
});

test("Android's back button returns from the hidden matches to History", async () => {
  const backButton = mockBackButton();
  const { server, maya } = createScenario();
  await renderApp({ server, user: maya, url: '/history' });
  await pressControl('Hidden matches');

  backButton.press();

  expect(await screen.findByRole('button', { name: 'Hidden matches' })).toBeOnTheScreen();
});

test('the date sheet marks the period that is applied', async () => {
  const { server, maya, result } = createScenario();
  server.addMatch(result);
  await renderApp({ server, user: maya, url: '/history' });
  await pressControl('Date');
  await pressControl('Last 7 days');

  fireEvent.press(screen.getByRole('button', { selected: true }));

  expect(await screen.findByRole('button', { name: 'Last 7 days' })).toBeSelected();
});
