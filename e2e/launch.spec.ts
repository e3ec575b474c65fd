import { SESSION_STORAGE_KEY } from '../dev/fakes/tokenVault';
import { createAccount, expect, launchApp, restartApp, test } from './support';

test('a restart keeps the user signed in', async ({ page }) => {
  await launchApp(page, { account: await createAccount() });

  await restartApp(page);

  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('a corrupt stored session opens Sign-in', async ({ page }) => {
  await launchApp(page);
  await page.evaluate(key => localStorage.setItem(key, '{"accessTo'), SESSION_STORAGE_KEY);

  await restartApp(page);

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
