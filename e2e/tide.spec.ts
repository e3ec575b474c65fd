import type { Page } from '@playwright/test';
import type { Place } from '../src/api/generated';
import { expect, launchApp, openTab, test } from './support';
import { getHeading, pressButton } from './support/forms';
import { createAccountWithLocations } from './support/locations';

async function openTide(page: Page, place: Place) {
  await launchApp(page, { account: await createAccountWithLocations([place], 'pro') });
  await openTab(page, 'Tools');
  await pressButton(page, /^Tide\./);
}

const nazare = { name: 'Nazaré', lat: 39.602, lon: -9.071, timezone: 'Europe/Lisbon' };

test('a place 300 km inland is not supported', async ({ page }) => {
  await openTide(page, { name: 'Madrid', lat: 40.417, lon: -3.704, timezone: 'Europe/Madrid' });

  await expect(page.getByText('Tide not supported here')).toBeVisible();
});

test('a coast with no station shows predictions as a model estimate', async ({ page }) => {
  await openTide(page, nazare);

  await expect(page.getByText('Model estimate', { exact: true })).toBeVisible();
  expect(await page.getByText(/^(High|Low)$/).count()).toBeGreaterThanOrEqual(10);
});

test('a station is named, and dragging along its curve selects a time', async ({ page }) => {
  await openTide(page, {
    name: 'Waikiki',
    lat: 21.276,
    lon: -157.827,
    timezone: 'Pacific/Honolulu',
  });
  await expect(page.getByText('Honolulu station · 3.1 mi')).toBeVisible();
  await expect(getHeading(page, 'Tomorrow')).toBeVisible();
  const curve = page.getByRole('slider', { name: 'Tide curve' });

  await curve.hover();
  const { x, y } = (await curve.boundingBox())!;
  await page.mouse.down();
  // In a browser, gesture-handler ignores the one move that crosses the edge, so more must follow.
  await page.mouse.move(x - 15, y + 100, { steps: 30 });
  await page.mouse.up();

  await expect(page.getByText('12:00 AM · Night', { exact: true })).toBeVisible();
});

test('a coming tide opens a new shoot', async ({ page }) => {
  await openTide(page, nazare);

  await page
    .getByRole('button', { name: /^(High|Low) \d/ })
    .last()
    .click();

  await expect(page.getByRole('textbox', { name: 'Title', exact: true })).toHaveValue(
    /^(High|Low) tide at Nazaré$/,
  );
});
