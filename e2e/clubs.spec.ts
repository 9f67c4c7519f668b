import { API_URL } from './support/environment';
import { createClubOf, createEmail, createPlayer, getSignInCode } from './support/players';
import { expect, test } from './support/test';

test('a player starts a group, and another joins it by code and is made an organiser', async ({ openApp }) => {
  const [maya, tom] = await Promise.all([createPlayer('Maya Okafor'), createPlayer('Tom Hartley')]);
  const mayaPage = await openApp(maya, '/clubs');
  await mayaPage.getByRole('button', { name: 'Start a club or group' }).click();
  await mayaPage.getByRole('radio', { name: 'Group' }).click();
  await mayaPage.getByLabel('Name').fill('Zoë’s <b>Four</b>');
  await mayaPage.getByRole('button', { name: 'Create group' }).click();
  const code = await mayaPage.getByTestId('inviteCode').innerText();

  const tomPage = await openApp(tom, '/clubs');
  await tomPage.getByRole('button', { name: 'Join by code' }).click();
  await tomPage.getByLabel('Invite code').fill(code.toLowerCase());
  await tomPage.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(tomPage.getByRole('button', { name: 'Zoë’s <b>Four</b>' })).toBeVisible();

  await mayaPage.getByRole('button', { name: 'Back' }).click();
  await mayaPage.getByRole('button', { name: 'Members' }).click();
  await mayaPage.getByRole('button', { name: 'Manage Tom Hartley' }).click();
  await mayaPage.getByRole('button', { name: 'Make organiser' }).click();
  await mayaPage
    .getByRole('dialog', { name: /an organiser\?/ })
    .getByRole('button', { name: 'Make organiser' })
    .click();
  await expect(mayaPage.getByRole('button', { name: /^Tom Hartley Organiser/ })).toBeVisible();
});

test('an invite link survives a first sign-in', async ({ page }) => {
  const club = await createClubOf(await createPlayer('Maya Okafor'));
  const email = createEmail();
  await page.goto(`${API_URL}/join/${club.inviteCode}`);
  const appLink = await page.getByRole('link', { name: 'Open in Rallybook' }).getAttribute('href');

  await page.goto(String(appLink).replace('rallybook:/', ''));
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await getSignInCode(email));
  await page.getByLabel('Display name').fill('Tom Hartley');
  await page.getByText('Tennis', { exact: true }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Join club' }).click();

  await page.getByRole('button', { name: 'Members' }).click();
  await expect(page.getByText('Club · 2 members')).toBeVisible();
});

test('club mates become friends by request, and a block ends the friendship', async ({ openApp }) => {
  const [maya, tom] = await Promise.all([createPlayer('Maya Okafor'), createPlayer('Tom Hartley')]);
  await createClubOf(maya, tom);
  const tomPage = await openApp(tom, `/players/${maya.id}`);
  await tomPage.getByRole('button', { name: 'Add friend' }).click();
  await expect(tomPage.getByText('Request sent')).toBeVisible();

  const mayaPage = await openApp(maya, '/friends');
  await mayaPage.getByRole('button', { name: 'Accept Tom Hartley' }).click();
  await mayaPage.getByRole('button', { name: 'Tom Hartley No rated matches yet' }).click();
  await mayaPage.getByRole('button', { name: 'More about Tom Hartley' }).click();
  await mayaPage.getByRole('button', { name: 'Block' }).click();
  await mayaPage.getByRole('dialog', { name: 'Block Tom Hartley?' }).getByRole('button', { name: 'Block' }).click();
  await expect(mayaPage.getByText('Blocked', { exact: true })).toBeVisible();

  await mayaPage.getByRole('button', { name: 'Back' }).click();
  await expect(mayaPage.getByText('No friends yet')).toBeVisible();
});
