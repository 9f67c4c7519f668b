import type { Page } from '@playwright/test';

import { createClubOf, createPlayer } from './support/players';
import { expect, test } from './support/test';

async function typeStraightSetsWin(page: Page, winner: string, loser: string) {
  await page.getByRole('button', { name: new RegExp(`: ${winner} v ${loser}\\.`) }).click();
  await page.getByRole('button', { name: /^Enter the score/ }).click();
  for (const setName of ['Set 1', 'Set 2']) {
    await page.getByLabel(`${setName}, ${winner}`).fill('6');
    await page.getByLabel(`${setName}, ${loser}`).fill('3');
  }
  await page.getByRole('button', { name: 'Save result' }).click();
}

test('an organiser runs a knockout from its set-up to its champion', async ({ openApp }) => {
  const [organiser, member] = await Promise.all([createPlayer('Olive Grant'), createPlayer('Mia Torres')]);
  const club = await createClubOf(organiser, member);

  const page = await openApp(organiser, `/tournaments/new?groupId=${club.id}`);
  await page.getByLabel('Name').fill('Winter cup');
  await page.getByRole('button', { name: 'Create and add entrants' }).click();
  await page.getByRole('button', { name: 'Paste a list' }).click();
  await page.getByLabel('Names').fill('1. Ana Bello\n2. Ben Novak\n3. Chen Sato\n4. Dara Quinn');
  await page.getByRole('button', { name: 'Add 4 entrants' }).click();
  await page.getByRole('button', { name: 'Open entries' }).click();
  await expect(page.getByText('Members can enter until the draw is made.')).toBeVisible();

  const memberPage = await openApp(member, new URL(page.url()).pathname);
  await memberPage.getByRole('button', { name: 'Enter', exact: true }).click();
  await expect(memberPage.getByRole('button', { name: 'Seed 1, Mia Torres' })).toBeVisible();

  await page.getByRole('button', { name: 'Preview draw' }).click();
  await expect(page.getByText(/^4 matches, finishing/)).toBeVisible();
  await page.getByRole('button', { name: 'Publish draw' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await typeStraightSetsWin(page, 'Chen Sato', 'Dara Quinn');
  await memberPage.goto('/');
  await expect(memberPage.getByText('v Chen Sato')).toBeVisible();

  await page.getByRole('radio', { name: 'Schedule' }).click();
  await page.getByRole('button', { name: /^Semi-final: Ben Novak v Ana Bello/ }).click();
  await page.getByRole('button', { name: /^Walkover/ }).click();
  await page.getByRole('button', { name: /^Ben Novak didn’t turn up/ }).click();
  await typeStraightSetsWin(page, 'Mia Torres', 'Chen Sato');
  await typeStraightSetsWin(page, 'Mia Torres', 'Ana Bello');

  await expect(page.getByRole('heading', { name: 'Mia Torres' })).toBeVisible();
  await expect(page.getByText('Beat Ana Bello in the final')).toBeVisible();
});
