import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getMatch, syncMatch } from '@/api/generated';
import { getDefaultOptions, type Sport } from '@/scoring';
import { parseLog } from '@test/scoreNotation';

import { API_URL } from './support/environment';
import { createClubOf, createPlayer } from './support/players';
import { expect, test } from './support/test';

/** Longer than the screen's guard against double taps. */
const TAP_INTERVAL_MS = 350;

/** Creates a live singles match of Maya against Tom in which `log` has been scored. */
async function createLiveMatch(sport: Sport, log: string) {
  const [maya, tom] = await Promise.all([createPlayer('Maya'), createPlayer('Tom')]);
  await createClubOf(maya, tom);
  const id = randomUUID();
  const at = new Date().toISOString();
  await syncMatch({
    client: maya.client,
    body: {
      match: {
        id,
        sport,
        format: 'singles',
        options: getDefaultOptions(sport),
        sideA: [{ userId: maya.id }],
        sideB: [{ userId: tom.id }],
        status: 'live',
        startedAt: at,
      },
      events: parseLog(log).map((action, index) => ({ ...action, seq: index + 1, device: 'phone', at })),
    },
  });
  const fetchMatch = async () => (await getMatch({ client: tom.client, path: { id } })).data;
  return { maya, id, fetchMatch };
}

async function scorePoints(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('button', { name: `Point to ${name}` }).click();
    await page.waitForTimeout(TAP_INTERVAL_MS);
  }
}

test('a winning point can be undone, replayed and submitted', async ({ openApp }) => {
  const { maya, id, fetchMatch } = await createLiveMatch('tennis', 'A*24 AAAABBBB*6 AB*4 AA');
  const page = await openApp(maya, `/matches/${id}/score`);

  await scorePoints(page, 'Maya');
  await page.getByRole('button', { name: 'Undo' }).click();
  await scorePoints(page, 'Tom', 'Maya');
  await page.getByRole('button', { name: 'Confirm result' }).click();

  await expect(page).toHaveURL(`/matches/${id}`);
  await expect.poll(fetchMatch).toMatchObject({
    status: 'awaitingConfirm',
    winner: 'A',
    sets: [
      { gamesA: 6, gamesB: 0 },
      { gamesA: 7, gamesB: 6, pointsA: 7, pointsB: 5 },
    ],
  });
});

test('a double tap scores one point', async ({ openApp }) => {
  const { maya, id } = await createLiveMatch('squash', '');
  const page = await openApp(maya, `/matches/${id}/score`);
  const zone = page.getByRole('button', { name: 'Point to Maya' });
  await zone.waitFor();
  await page.clock.setFixedTime(Date.now());

  await zone.dblclick();

  await expect(page.getByTestId('score-A')).toHaveText('1');
});

test('points scored with no signal survive a restart', async ({ openApp }) => {
  const { maya, id } = await createLiveMatch('tennis', 'AAAABBBB*3 AAAA');
  const page = await openApp(maya, `/matches/${id}/score`);
  await scorePoints(page, 'Maya');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await scorePoints(page, 'Tom', 'Maya');

  await page.reload();

  await expect(page.getByTestId('score-A')).toHaveText('30');
  await expect(page.getByTestId('score-B')).toHaveText('15');
});

test('a corrected server changes the side-out score on the server too', async ({ openApp }) => {
  const { maya, id, fetchMatch } = await createLiveMatch('pickleball', 'AA');
  const page = await openApp(maya, `/matches/${id}/score`);

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Change server' }).click();
  await page.getByRole('radio', { name: 'Tom' }).click();
  await scorePoints(page, 'Tom');

  await expect.poll(fetchMatch).toMatchObject({ sets: [{ pointsA: 2, pointsB: 1 }] });
});

test('time up keeps the partial score and leaves the match unrated', async ({ openApp }) => {
  const { maya, id, fetchMatch } = await createLiveMatch('badminton', 'AB*15 A*6 AB*9 AAA');
  const page = await openApp(maya, `/matches/${id}/score`);

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'End match early' }).click();
  await page.getByRole('button', { name: 'Time up' }).click();
  await page.getByRole('button', { name: 'End match', exact: true }).click();

  await expect.poll(fetchMatch).toMatchObject({
    endReason: 'timeUp',
    winner: 'A',
    rated: false,
    sets: [
      { pointsA: 21, pointsB: 15 },
      { pointsA: 12, pointsB: 9 },
    ],
  });
});
