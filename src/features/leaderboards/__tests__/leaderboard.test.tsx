import { randomUUID } from 'node:crypto';

import { screen, within } from '@testing-library/react-native';

import type { LeaderboardRow } from '@/api/generated';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { createInMemoryServer } from '@test/server';

function buildRow(rank: number | null, fields: Partial<LeaderboardRow> = {}): LeaderboardRow {
  const record = rank ? { rating: 1600 - rank * 10, tier: 'rally' as const, matchesPlayed: 4, wins: 3, losses: 1 } : {};
  return {
    rank,
    userId: randomUUID(),
    displayName: `Player ${rank}`,
    photoUrl: null,
    rating: null,
    tier: null,
    isProvisional: false,
    matchesPlayed: 0,
    wins: 0,
    losses: 0,
    ...record,
    ...fields,
  };
}

/** The page holds `ranks`. The user has `ownRank`, which need not be on it. */
async function renderLeaderboard(ranks: (number | null)[], ownRank: number | null, isMember = false) {
  const server = createInMemoryServer();
  const user = server.addUser({ displayName: 'Maya Okafor', isMember });
  server.addClub({ members: [user] });
  const ownRow = buildRow(ownRank, { userId: user.id, displayName: user.displayName });
  const results = ranks.map((rank) => (rank === ownRank ? ownRow : buildRow(rank)));
  const rankedCount = ranks.filter(Boolean).length;
  server.addRoute('GET', '/leaderboard', () => ({ body: { results, ownRow, rankedCount, nextCursor: null } }));
  await renderApp({ server, user, url: '/clubs' });
  return server;
}

test('the top three stand on the podium, and the unrated are listed last', async () => {
  await renderLeaderboard([1, 2, 3, 4, null], 2);

  expect(await screen.findByRole('button', { name: '2nd, Maya Okafor, 1580' })).toBeTruthy();
  expect(screen.getByText('Player 4')).toBeTruthy();
  expect(screen.getByRole('heading', { name: 'Unrated' })).toBeTruthy();
  expect(screen.queryByTestId('pinnedOwnRow')).toBeNull();
});

test('a user far down the ranking has their row pinned', async () => {
  await renderLeaderboard([1, 2, 3, 4], 87);

  expect(within(await screen.findByTestId('pinnedOwnRow')).getByText('87')).toBeTruthy();
});

test('the only member of a club is asked to invite players', async () => {
  await renderLeaderboard([null], null);

  expect(await screen.findByRole('button', { name: 'Invite players' })).toBeTruthy();
});

test('a free user who taps the filter is shown what membership adds', async () => {
  await renderLeaderboard([1], 1);

  await pressButton('All time · Rating');

  expect(await screen.findByText('Advanced leaderboards')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Season' })).toBeNull();
});

test('a member sorts the season by win percentage', async () => {
  const server = await renderLeaderboard([1], 1, true);

  await pressButton('All time · Rating');
  await pressButton('Season');
  await pressButton('Win %');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: '1st, Maya Okafor, 75%' })).toBeTruthy();
  expect(server.requests.at(-1)?.query).toMatchObject({ period: 'season', sort: 'winRate' });
});
