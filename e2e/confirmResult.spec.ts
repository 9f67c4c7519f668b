import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getMatch, getMe, syncMatch } from '@/api/generated';
import { getDefaultOptions } from '@/scoring';
import { parseLog } from '@test/scoreNotation';

import { API_URL } from './support/environment';
import { createClubOf, createPlayer, type Player } from './support/players';
import { expect, test } from './support/test';

/** Longer than the screen's guard against double taps. */
const TAP_INTERVAL_MS = 350;

/** Maya's pickleball match against Tom, in which she has won `pointCount` points and he none. */
async function createMatch(status: 'live' | 'awaitingConfirm', pointCount: number) {
  const [maya, tom] = await Promise.all([createPlayer('Maya'), createPlayer('Tom')]);
  await createClubOf(maya, tom);
  const id = randomUUID();
  const at = new Date().toISOString();
  const sides = { sideA: [{ userId: maya.id }], sideB: [{ userId: tom.id }] };
  const options = getDefaultOptions('pickleball');
  await syncMatch({
    client: maya.client,
    body: {
      match: { id, sport: 'pickleball', format: 'singles', options, ...sides, status, startedAt: at },
      events: parseLog(`A*${pointCount}`).map((action, index) => ({ ...action, seq: index + 1, device: 'phone', at })),
    },
  });
  const fetchMatch = async () => (await getMatch({ client: tom.client, path: { id } })).data;
  return { maya, tom, id, fetchMatch };
}

async function fetchRatings(...players: Player[]) {
  const replies = await Promise.all(players.map(({ client }) => getMe({ client })));
  return replies.flatMap(({ data }) => data.ratings.map(({ rating }) => rating));
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('a confirmed win moves two new players to 1220 and 1180', async ({ openApp }) => {
  const { maya, tom, id } = await createMatch('awaitingConfirm', 11);
  const tomsPage = await openApp(tom);
  await expect(tomsPage.getByText('Maya says you lost 0–11')).toBeVisible();

  await getButton(tomsPage, 'Confirm').click();

  await expect(tomsPage.getByLabel('Tom, rating 1180, −20')).toBeVisible();
  const mayasPage = await openApp(maya, `/matches/${id}`);
  await expect(mayasPage.getByLabel('Maya, rating 1220, +20')).toBeVisible();
  expect(await fetchRatings(maya, tom)).toEqual([1220, 1180]);
});

test('a match finished offline survives a restart, and reaches the opponent once online', async ({ openApp }) => {
  const { maya, tom, id, fetchMatch } = await createMatch('live', 9);
  const mayasPage = await openApp(maya, `/matches/${id}/score`);
  await expect(mayasPage.getByTestId('score-A')).toHaveText('9');
  // The query cache, which holds the signed-in user, is written a moment after it changes.
  await mayasPage.waitForFunction(() => localStorage.getItem('queryCache')?.includes('getMe'));
  // Only the API is cut off, since the browser must still load the app after the restart.
  await mayasPage.route(`${API_URL}/**`, (route) => route.abort());

  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    await mayasPage.getByRole('button', { name: 'Point to Maya' }).click({ delay: TAP_INTERVAL_MS });
  }
  await getButton(mayasPage, 'Confirm result').click();
  await expect(mayasPage).toHaveURL(`/matches/${id}`);
  await mayasPage.reload();

  await expect(mayasPage.getByRole('heading', { name: 'You won' })).toBeVisible();
  await expect(mayasPage.getByText(/^Saved on this phone/)).toBeVisible();
  expect(await fetchMatch()).toMatchObject({ status: 'live', highestSeq: 9 });

  await mayasPage.unrouteAll();

  await expect(mayasPage.getByText(/^Waiting for Tom to confirm/)).toBeVisible({ timeout: 30_000 });
  expect(await fetchMatch()).toMatchObject({ status: 'awaitingConfirm', highestSeq: 11 });
  await expect((await openApp(tom)).getByText('Maya says you lost 0–11')).toBeVisible();
});

test('a dispute holds the ratings until the corrected result is confirmed', async ({ openApp }) => {
  const { maya, tom, id, fetchMatch } = await createMatch('awaitingConfirm', 11);
  const tomsPage = await openApp(tom, `/matches/${id}`);
  await getButton(tomsPage, 'Dispute').click();
  await tomsPage.getByLabel('What’s wrong? (optional)').fill('I won a rally at the end');
  await getButton(tomsPage, 'Send dispute').click();
  await expect(tomsPage.getByText('You disputed this result')).toBeVisible();
  expect(await fetchMatch()).toMatchObject({ status: 'disputed', ratingChanges: [] });
  expect(await fetchRatings(maya, tom)).toEqual([]);

  const mayasPage = await openApp(maya, `/matches/${id}`);
  await expect(mayasPage.getByText('“I won a rally at the end”')).toBeVisible();
  await getButton(mayasPage, 'Match options').click();
  await mayasPage.getByRole('button', { name: 'Reopen match' }).click();
  await getButton(mayasPage, 'Reopen').click();
  await getButton(mayasPage, 'Undo').click();
  for (const name of ['Tom', 'Tom', 'Maya', 'Maya']) {
    await mayasPage.getByRole('button', { name: `Point to ${name}` }).click({ delay: TAP_INTERVAL_MS });
  }
  await getButton(mayasPage, 'Confirm result').click();
  await expect.poll(fetchMatch).toMatchObject({ status: 'awaitingConfirm', sets: [{ pointsA: 11, pointsB: 1 }] });
  expect(await fetchRatings(maya, tom)).toEqual([]);

  await tomsPage.reload();
  await getButton(tomsPage, 'Confirm').click();

  await expect.poll(() => fetchRatings(maya, tom)).toEqual([1220, 1180]);
});
