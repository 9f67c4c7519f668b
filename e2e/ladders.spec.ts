import type { Page } from '@playwright/test';

import { createFixture, joinClub, listFixtureResults } from '@/api/generated';
import { getDefaultOptions } from '@/scoring';

import { API_URL } from './support/environment';
import { createClubOf, createPlayer } from './support/players';
import { expect, test } from './support/test';

const HOUR_MS = 60 * 60 * 1000;

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Types a pickleball game that the user won 11–5. */
async function enterWin(page: Page) {
  await pressButton(page, 'Already played? Enter the score');
  const scoreInputs = page.getByRole('textbox');
  await scoreInputs.nth(0).fill('11');
  await scoreInputs.nth(1).fill('5');
  await pressButton(page, /^Save/);
}

test('a club runs from its creation to a changed ladder position', async ({ openApp }) => {
  test.slow();
  const [maya, tom] = await Promise.all([createPlayer('Maya'), createPlayer('Tom')]);
  const mayasPage = await openApp(maya, '/clubs');
  await pressButton(mayasPage, /Start a club or group/);
  await mayasPage.getByLabel('Name').fill('Riverside');
  await mayasPage.getByText('Pickleball', { exact: true }).click();
  await pressButton(mayasPage, 'Create club');
  await joinClub({ client: tom.client, body: { inviteCode: await mayasPage.getByTestId('inviteCode').innerText() } });

  await pressButton(mayasPage, 'Back');
  await mayasPage.getByText('Ladders', { exact: true }).click();
  await pressButton(mayasPage, 'New ladder');
  await mayasPage.getByRole('textbox', { name: 'Name' }).fill('Winter ladder');
  await mayasPage.getByRole('radio', { name: 'Pickleball' }).click();
  await pressButton(mayasPage, 'Create ladder');
  await pressButton(mayasPage, 'Add players');
  await mayasPage.getByRole('checkbox', { name: /Maya/ }).click();
  await pressButton(mayasPage, 'Add 1 player');
  await expect(mayasPage.getByRole('heading', { name: 'You’re 1st' })).toBeVisible();

  const tomsPage = await openApp(tom, '/clubs?section=ladders');
  await pressButton(tomsPage, /Winter ladder/);
  await pressButton(tomsPage, 'Join at the bottom');
  await pressButton(tomsPage, 'Challenge Maya');
  await pressButton(tomsPage, 'Send challenge');
  await expect(tomsPage.getByText(/^Maya has until/)).toBeVisible();

  await mayasPage.goto('/');
  await pressButton(mayasPage, 'Accept');
  await enterWin(tomsPage);
  await pressButton(mayasPage, 'Confirm');
  await expect(mayasPage.getByLabel(/^Maya, rating 1180/)).toBeVisible();

  await pressButton(tomsPage, 'Back');
  await expect(tomsPage.getByText('Played', { exact: true })).toBeVisible();
  await pressButton(tomsPage, 'Back');
  await expect(tomsPage.getByRole('heading', { name: 'You’re 1st' })).toBeVisible();
  await tomsPage.getByRole('radio', { name: 'Moves' }).click();
  await expect(tomsPage.getByText('Tom beat Maya')).toBeVisible();
});

test('a fixture opened offline takes one result, and its second scorer is shown the first', async ({ openApp }) => {
  test.slow();
  const [maya, tom] = await Promise.all([createPlayer('Maya'), createPlayer('Tom')]);
  await createClubOf(maya, tom);
  const { data: fixture } = await createFixture({
    client: maya.client,
    body: {
      sport: 'pickleball',
      format: 'singles',
      options: getDefaultOptions('pickleball'),
      sideA: [{ userId: maya.id }],
      sideB: [{ userId: tom.id }],
      cadence: 'weekly',
      nextAt: new Date(Date.now() + HOUR_MS).toISOString(),
    },
  });
  const tomsPage = await openApp(tom);
  await tomsPage.waitForFunction((id) => Object.values(localStorage).join().includes(id), fixture.id);
  await tomsPage.route(`${API_URL}/**`, (route) => route.abort());
  await tomsPage.reload();
  await pressButton(tomsPage, 'Details: v Maya');
  await enterWin(tomsPage);

  const mayasPage = await openApp(maya, `/fixtures/${fixture.id}`);
  await enterWin(mayasPage);
  const countResults = async () =>
    (await listFixtureResults({ client: maya.client, path: { id: fixture.id } })).data.results.length;
  await expect.poll(countResults).toBe(1);
  await tomsPage.unrouteAll();
  await tomsPage.reload();

  await expect(tomsPage.getByText(/^Someone else has already sent a result/)).toBeVisible();
  await pressButton(tomsPage, /^Pickleball/);
  await expect(tomsPage.getByRole('button', { name: 'Dispute' })).toBeVisible();
  expect(await countResults()).toBe(1);
});
