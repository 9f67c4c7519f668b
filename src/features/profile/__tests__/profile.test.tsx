import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildErrorReply } from '@test/server';

import { buildSportProfile, createProfileScenario } from './profileScenario';

describe('the user’s profile', () => {
  test('shows a free user the rounded rating with its tier, and no chart', async () => {
    const { server, maya, setProfile } = createProfileScenario();
    setProfile(maya, [buildSportProfile()]);
    await renderApp({ server, user: maya, url: '/profile' });

    expect(await screen.findByText('1230')).toBeOnTheScreen();
    expect(screen.getByText('Baseline · 20 to Rally')).toBeOnTheScreen();
    expect(screen.getByText('Exact rating and chart')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Rating chart/)).toBeNull();
    expect(server.requests.filter(({ path }) => path.endsWith('/rating-history'))).toEqual([]);
  });

  test('shows a member the chart and the recent change', async () => {
    const { server, maya, setProfile } = createProfileScenario({ isMember: true });
    setProfile(maya, [buildSportProfile({}, 1234)]);
    server.addRoute('GET', '/players/:id/rating-history', () => ({
      body: { ratings: [1200, 1216, 1234], changeIn30Days: 34 },
    }));
    await renderApp({ server, user: maya, url: '/profile' });

    expect(await screen.findByLabelText('Rating chart, from 1200 to 1234')).toBeOnTheScreen();
    expect(screen.getByText('+34 in 30 days')).toBeOnTheScreen();
  });

  test('shows the statistics of the selected sport', async () => {
    const { server, maya, setProfile } = createProfileScenario();
    setProfile(maya, [buildSportProfile(), buildSportProfile({ sport: 'squash', wins: 1, losses: 3, rating: null })]);
    await renderApp({ server, user: maya, url: '/profile' });
    expect(await screen.findByText('3rd')).toBeOnTheScreen();
    expect(screen.getByText('65%')).toBeOnTheScreen();

    await pressButton('Squash');

    expect(await screen.findByText('25%')).toBeOnTheScreen();
    expect(screen.getByText('Unrated')).toBeOnTheScreen();
  });

  test('opens the match of a personal best, and skips an unknown kind', async () => {
    const { server, maya, tom, setProfile } = createProfileScenario();
    const matchId = server.addMatch({ creator: maya, sideA: [maya], sideB: [tom], status: 'confirmed' });
    const bests = [
      { kind: 'winMargin', value: 9, matchId },
      { kind: 'fastestServe', value: 187, matchId },
    ];
    setProfile(maya, [buildSportProfile({ bests })]);
    const app = await renderApp({ server, user: maya, url: '/profile' });
    const row = await screen.findByText('by 9 games');
    expect(screen.queryByText('187')).toBeNull();

    fireEvent.press(row);
    await advanceTime(0);

    expect(app.getPathname()).toBe(`/matches/${matchId}`);
  });

  test('keeps Settings within reach when it fails to load', async () => {
    const { server, maya } = createProfileScenario();
    server.addRoute('GET', '/players/:id', () => buildErrorReply(500, 'server_error'));
    await renderApp({ server, user: maya, url: '/profile' });

    // A server error is retried once.
    await advanceTime(2000);

    expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('another player’s profile', () => {
  test('starts a match against a club mate', async () => {
    const { server, maya, tom, setProfile } = createProfileScenario();
    setProfile(tom, []);
    const app = await renderApp({ server, user: maya, url: `/players/${tom.id}` });

    await pressButton('Score a match');
    await advanceTime(0);

    expect(app.getPathnameWithParams()).toBe(`/matches/new?opponentId=${tom.id}`);
  });

  test('offers no challenge to someone outside the user’s clubs and friends', async () => {
    const { server, maya, setProfile } = createProfileScenario();
    const pastOpponent = server.addUser({ displayName: 'Jon Reyes' });
    setProfile(pastOpponent, [buildSportProfile()]);
    await renderApp({ server, user: maya, url: `/players/${pastOpponent.id}` });

    expect(await screen.findByText('Jon Reyes')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Challenge' })).toBeNull();
  });

  test('says so when it is not available', async () => {
    const { server, maya, tom } = createProfileScenario();
    await renderApp({ server, user: maya, url: `/players/${tom.id}` });

    expect(await screen.findByText('Profile not available')).toBeOnTheScreen();
  });
});

test('Home keeps the rating card and club standing for a cold start with no network', async () => {
  const { server, maya, setProfile } = createProfileScenario();
  setProfile(maya, [buildSportProfile()]);
  const firstRun = await renderApp({ server, user: maya });
  await screen.findByText('Baseline · 3rd in club');
  await advanceTime(5_000);
  firstRun.unmount();
  server.network.isOffline = true;

  await renderApp({ server, user: maya });

  expect(await screen.findByText('Baseline · 3rd in club')).toBeOnTheScreen();
});

test.each([
  [true, 'Maya Okafor 76%'],
  [false, 'Members see who’s the favourite'],
])('New match shows the win probability only to a member (isMember: %s)', async (isMember, expectedText) => {
  const { server, maya, tom, setProfile } = createProfileScenario({ isMember });
  setProfile(tom, []);
  server.addRoute('GET', '/forecast', () => ({
    body: { sideA: { winProbability: 0.76, changeOnWin: 8 }, sideB: { winProbability: 0.24, changeOnWin: 30 } },
  }));
  await renderApp({ server, user: maya, url: `/players/${tom.id}` });

  await pressButton('Score a match');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
