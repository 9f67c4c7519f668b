import { screen } from '@testing-library/react-native';

import { changeAppState } from '@test/appState';
import { createClubMates } from '@test/clubMates';
import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { parseLog } from '@test/scoreNotation';

const EMPTY_TITLE = 'No matches yet – score your first';

test('a new account sees the empty state and the button to score a match', async () => {
  const { server, maya } = createClubMates();

  await renderApp({ server, user: maya });

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Score a match' })).toBeOnTheScreen();
});

test('a match in progress replaces the empty state', async () => {
  const { server, maya, tom } = createClubMates();
  server.addMatch({ creator: maya, sideA: [maya], sideB: [tom], status: 'live' });

  await renderApp({ server, user: maya });

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
});

test('a result to confirm is not repeated under the latest results', async () => {
  const { server, maya, tom } = createClubMates();
  server.addMatch({ creator: tom, sideA: [tom], sideB: [maya], status: 'awaitingConfirm' });

  await renderApp({ server, user: maya });
  await screen.findByRole('button', { name: 'Confirm' });
  await advanceTime(100);

  expect(screen.queryByText('Latest results')).toBeNull();
});

test('the card of a match in progress shows the points of the current game', async () => {
  const { server, maya, tom } = createClubMates();
  const at = new Date().toISOString();
  const events = parseLog('AAB').map((action, index) => ({ ...action, seq: index + 1, device: 'phone' as const, at }));
  server.addMatch({ creator: tom, sideA: [tom], sideB: [maya], status: 'live', events });

  await renderApp({ server, user: maya });

  expect(await screen.findByText('Tennis · Set 1 · 30–15')).toBeOnTheScreen();
});

test('a cold start with no network starts a match like the last one in two taps', async () => {
  const { server, maya, tom } = createClubMates();
  server.addMatch({ creator: maya, sideA: [maya], sideB: [tom], status: 'confirmed' });
  const { services, unmount } = await renderApp({ server, user: maya });
  await screen.findByText('Latest results');
  await advanceTime(5000);
  unmount();
  server.network.isOffline = true;

  await renderApp({ server, services });
  await pressButton('Score a match');
  await pressButton('Start scoring');

  expect(await screen.findByRole('button', { name: 'Point to Tom Hartley' })).toBeOnTheScreen();
});

test('the greeting and the dates are renewed when the app returns the next morning', async () => {
  const { server, maya, tom } = createClubMates();
  await renderApp({ server, user: maya });
  jest.setSystemTime(new Date(2027, 0, 11, 20));
  server.addMatch({
    creator: maya,
    sideA: [maya],
    sideB: [tom],
    status: 'confirmed',
    startedAt: new Date().toISOString(),
  });
  changeAppState('background');
  changeAppState('active');
  await screen.findByText(/· Today/);
  changeAppState('background');
  jest.setSystemTime(new Date(2027, 0, 12, 8));

  changeAppState('active');

  expect(screen.getByText('Morning, Maya')).toBeOnTheScreen();
  expect(screen.getByText(/· Yesterday/)).toBeOnTheScreen();
});
