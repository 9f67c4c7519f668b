import { randomUUID } from 'node:crypto';

import { syncMatch } from '@/api/generated';
import { getDefaultOptions } from '@/scoring';

import { createClubOf, createPlayer } from './support/players';
import { expect, test } from './support/test';

test('a confirmed win reaches the achievements, streak and profile, and still counts when hidden', async ({
  openApp,
}) => {
  const [maya, tom] = await Promise.all([createPlayer('Maya Okafor'), createPlayer('Tom Hartley')]);
  await createClubOf(maya, tom);
  const id = randomUUID();
  await syncMatch({
    client: tom.client,
    body: {
      events: [],
      match: {
        id,
        sport: 'tennis',
        format: 'singles',
        options: getDefaultOptions('tennis'),
        sideA: [{ userId: maya.id }],
        sideB: [{ userId: tom.id }],
        status: 'awaitingConfirm',
        startedAt: new Date().toISOString(),
        sets: [0, 4].map((gamesB, index) => ({ index, gamesA: 6, gamesB, pointsA: 0, pointsB: 0, tiebreak: false })),
      },
    },
  });

  const page = await openApp(maya, `/matches/${id}`);
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await expect(page.getByText('Bagel unlocked')).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: '1-week streak' })).toBeVisible();
  await expect(page.getByText('Baseline · 1st in club')).toBeVisible();

  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: /^Options for Tennis/ }).click();
  await page.getByRole('button', { name: /Hide from History/ }).click();
  await expect(page.getByText('Every match you finish is kept here')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('1–0', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /Biggest win/ }).click();
  await expect(page).toHaveURL(new RegExp(`/matches/${id}$`));

  await page.getByRole('button', { name: 'Match options' }).click();
  await page.getByRole('button', { name: /Show in History/ }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /^Options for Tennis/ })).toBeVisible();
});
