import { readFile } from 'node:fs/promises';

import { getMe, listNotifications, sendFriendRequest } from '@/api/generated';

import { createClubOf, createPlayer } from './support/players';
import { expect, test } from './support/test';

test('a player reads the inbox, adds a photo, exports and deletes the account', async ({ openApp }) => {
  const [zoe, tom, priya] = [await createPlayer('Zoë O’Neil'), await createPlayer('Tom'), await createPlayer('Priya')];
  await createClubOf(zoe, tom, priya);
  await sendFriendRequest({ client: tom.client, body: { userId: zoe.id } });
  await sendFriendRequest({ client: zoe.client, body: { userId: priya.id } });
  const readInbox = async () => (await listNotifications({ client: priya.client })).data.results;
  expect(await readInbox()).toHaveLength(1);
  const page = await openApp(zoe);

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByText('Tom wants to add you as a friend.').click();
  await expect(page).toHaveURL('/friends');

  await page.goto('/settings');
  await page.getByText('Edit your name, photo and sports').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  const download = page.waitForEvent('download');
  await page.getByText('Export my matches').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^\uFEFF"Date","Time"/);

  await page.getByText('Delete account').click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Sign in or join for free')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect(getMe({ client: zoe.client })).rejects.toMatchObject({ status: 401 });
  expect(await readInbox()).toEqual([]);
});
