import type { Page } from '@playwright/test';
import { getMe } from '../src/api/generated';
import {
  createAccount,
  expect,
  getActivityTexts,
  launchApp,
  openTab,
  runAction,
  test,
} from './support';
import { pressButton } from './support/forms';

/** Opens the Paywall as a Free user who taps a locked preference. */
async function openLockedPreference(page: Page, controls?: Record<string, string>) {
  const account = await createAccount();
  await launchApp(page, { account, controls });
  await openTab(page, 'Settings');
  await pressButton(page, /^Preferences \w+/);
  await pressButton(page, /^Time of day/);
  await expect(page.getByText('Fine-tuning your scores needs Pro.')).toBeVisible();
  return { getPlan: async () => (await getMe(account.requestOptions)).plan };
}

function getEveningSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Evening' });
}

test('a purchase grants Pro and opens what was locked', async ({ page }) => {
  const { getPlan } = await openLockedPreference(page);

  await pressButton(page, 'Purchase');

  await expect(getEveningSwitch(page)).toBeVisible();
  expect(await getPlan()).toBe('pro');
  expect(await getActivityTexts(page, 'Haptics')).toEqual(['success']);
});

for (const [outcome, message] of Object.entries({
  fails: 'The purchase didn’t go through.',
  cancelled: 'You were not charged.',
})) {
  test(`a purchase with the outcome "${outcome}" leaves the user on Free`, async ({ page }) => {
    const { getPlan } = await openLockedPreference(page, { Purchase: outcome });

    await pressButton(page, 'Purchase');

    await expect(page.getByText(message)).toBeVisible();
    expect(await getPlan()).toBe('free');
  });
}

test('a pending purchase grants Pro once it is approved', async ({ page }) => {
  await openLockedPreference(page, { Purchase: 'pending' });
  await pressButton(page, 'Purchase');
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await runAction(page, 'Approve pending purchase');

  await expect(getEveningSwitch(page)).toBeVisible();
});

test('Restore grants Pro only when the store account has a subscription', async ({ page }) => {
  await openLockedPreference(page);
  await pressButton(page, 'Restore');
  await expect(page.getByText('no subscription to restore')).toBeVisible();

  await runAction(page, 'Add a purchase to restore');
  await pressButton(page, 'Restore');

  await expect(getEveningSwitch(page)).toBeVisible();
});

test('Pro preferences fall back on expiry and return with the next purchase', async ({ page }) => {
  const { getPlan } = await openLockedPreference(page);
  await pressButton(page, 'Purchase');
  await getEveningSwitch(page).click();
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Preferences saved.')).toBeVisible();

  await runAction(page, 'Expire subscription');
  await pressButton(page, /^Preferences/);
  await pressButton(page, 'Time of day Any');
  expect(await getPlan()).toBe('free');
  await pressButton(page, 'Purchase');

  await expect(getEveningSwitch(page)).toBeChecked();
});

test('a specialty theme falls back to System on expiry', async ({ page }) => {
  await launchApp(page, { account: await createAccount() });
  await openTab(page, 'Settings');
  await pressButton(page, /^Theme/);
  await page.getByRole('radio', { name: 'Night Vision' }).click();
  await pressButton(page, 'Purchase');
  await expect(page.getByRole('radio', { name: 'Night Vision' })).toBeChecked();

  await runAction(page, 'Expire subscription');

  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
});
