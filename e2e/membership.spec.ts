import { getMe } from '@/api/generated';

import { API_URL } from './support/environment';
import { createPlayer, type Player } from './support/players';
import { expect, test } from './support/test';

async function fetchIsMember({ client }: Player) {
  return (await getMe({ client })).data.isMember;
}

test('a purchase is checked with the store and unlocks the membership', async ({ openApp }) => {
  const maya = await createPlayer('Maya');
  const page = await openApp(maya, '/membership');

  await page.getByRole('button', { name: /^Join for/ }).click();

  await expect(page.getByText(/^Your membership renews on/)).toBeVisible();
  expect(await fetchIsMember(maya)).toBe(true);
});

test('a receipt that could not be sent is delivered after a restart', async ({ openApp }) => {
  const maya = await createPlayer('Maya');
  const page = await openApp(maya, '/membership');
  await page.route(`${API_URL}/membership/receipt`, (route) => route.abort());
  await page.getByRole('button', { name: /^Join for/ }).click();
  await expect(page.getByText(/^Your purchase is saved/)).toBeVisible();
  await page.goto('about:blank');
  expect(await fetchIsMember(maya)).toBe(false);

  await page.unrouteAll();
  await page.goto('/');

  await expect.poll(() => fetchIsMember(maya)).toBe(true);
});
