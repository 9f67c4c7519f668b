import { createEmail, getSignInCode } from './support/players';
import { expect, test } from './support/test';

test('a new player signs in with an emailed code and stays signed in', async ({ page }) => {
  const email = createEmail();
  await page.goto('/');

  await page.getByLabel('Email address').fill(` ${email.toUpperCase()} `);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await getSignInCode(email));
  await page.getByLabel('Display name').fill('李雷');
  await page.getByText('Badminton').click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('No matches yet – score your first')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: /李雷/ })).toBeVisible();
});
