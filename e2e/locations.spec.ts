import type { Page } from '@playwright/test';
import { savedLocations } from '../dev/fixtures/locations';
import { createAccountWithLocations, getSavedNames } from './support/locations';
import {
  createAccount,
  expect,
  getActivityTexts,
  launchApp,
  restartApp,
  setControl,
  test,
} from './support';

function getPlaceButton(page: Page, placeName = '') {
  return page.getByRole('button', { name: `${placeName}, change location` });
}

async function searchFromPicker(page: Page, text: string) {
  await getPlaceButton(page).click();
  await page.getByRole('button', { name: 'Search for a place' }).click();
  await page.getByRole('textbox', { name: 'Search for a place' }).fill(text);
}

test('shows a place without saving it, and again after a restart', async ({ page }) => {
  const account = await createAccount();
  await launchApp(page, { account });

  await page.getByRole('button', { name: 'Find a place' }).click();
  await page.getByRole('textbox', { name: 'Search for a place' }).fill('detroit michigan');
  await page.getByRole('button', { name: 'Detroit Michigan, United States' }).click();
  await expect(getPlaceButton(page, 'Detroit')).toBeVisible();
  await restartApp(page);

  await expect(getPlaceButton(page, 'Detroit')).toBeVisible();
  expect(await getSavedNames(account)).toEqual([]);
});

test('a fourth location on Free opens the Paywall, and is saved only after a purchase', async ({
  page,
}) => {
  const account = await createAccountWithLocations(savedLocations.slice(0, 3));
  await launchApp(page, { account });
  await searchFromPicker(page, 'Moab');

  await page.getByRole('button', { name: 'Save Moab' }).click();
  await expect(page.getByRole('button', { name: 'Purchase' })).toBeVisible();
  expect(await getSavedNames(account)).toHaveLength(3);
  await page.getByRole('button', { name: 'Purchase' }).click();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await getSavedNames(account)).toContain('Moab');
});

test('reads a map link without a connection', async ({ page }) => {
  await launchApp(page, { account: await createAccountWithLocations(savedLocations.slice(0, 1)) });
  await expect(getPlaceButton(page)).toBeVisible();
  await setControl(page, 'Network', 'offline');

  await searchFromPicker(page, 'https://maps.apple.com/?ll=36.3714,-121.9019&q=Bixby%20Bridge');
  await page.getByRole('button', { name: 'Bixby Bridge 36.3714° N' }).click();

  await expect(getPlaceButton(page, 'Bixby Bridge')).toBeVisible();
});

test('uses the current position once its permission is granted in Settings', async ({ page }) => {
  const account = await createAccountWithLocations(savedLocations.slice(0, 1));
  await launchApp(page, {
    account,
    controls: { 'Location permission': 'denied', Position: 'Sydney' },
  });
  await getPlaceButton(page).click();

  await page.getByRole('button', { name: 'Use current position' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Settings' }).click();
  expect(await getActivityTexts(page, 'System settings')).toEqual(['Opened']);
  await setControl(page, 'Location permission', 'granted');
  await page.getByRole('button', { name: 'Use current position' }).click();

  await expect(getPlaceButton(page, 'Sydney')).toBeVisible();
});

test('opens Compare from the location picker', async ({ page }) => {
  await launchApp(page, { account: await createAccountWithLocations(savedLocations.slice(0, 2)) });
  await getPlaceButton(page).click();

  await page.getByRole('button', { name: 'Compare locations' }).click();

  await expect(page.getByRole('radio', { name: 'Compare' })).toBeChecked();
});
