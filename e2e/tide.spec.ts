import type { Page } from '@playwright/test';
import { getTides, type Place } from '../src/api/generated';
import { findLightMatch } from '../src/features/tide/lightMatch';
import { createAccount, expect, launchApp, openTab, test } from './support';
import { getHeading, pressButton } from './support/forms';
import { createAccountWithLocations } from './support/locations';

async function openTide(page: Page, place: Place) {
  await launchApp(page, { account: await createAccountWithLocations([place], 'pro') });
  await openTab(page, 'Tools');
  await pressButton(page, /^Tide\./);
}

/** Searches the northern coasts, where twilight is long, for a coming tide in golden or blue hour. */
async function findPlaceWithLightMatch(): Promise<Place> {
  const { requestOptions } = await createAccount({ plan: 'pro' });
  for (const lat of [70, 65, 60]) {
    for (let lon = -170; lon < 180; lon += 10) {
      const { extremes } = await getTides({ lat, lon }, requestOptions);
      // The report starts 26 hours ago, so these lie from 5 to 45 hours ahead.
      const times = extremes.slice(5, 11).map(({ time }) => Date.parse(time));
      if (times.some(time => findLightMatch({ lat, lon }, time))) {
        return { name: 'North Shore', lat, lon, timezone: 'UTC' };
      }
    }
  }
  throw new Error('No coast between 60° N and 70° N has a tide in golden or blue hour.');
}

test('a place 300 km inland is not supported', async ({ page }) => {
  await openTide(page, { name: 'Madrid', lat: 40.417, lon: -3.704, timezone: 'Europe/Madrid' });

  await expect(page.getByText('Tide not supported here')).toBeVisible();
});

test('a coast with no station shows predictions as a model estimate', async ({ page }) => {
  await openTide(page, { name: 'Nazaré', lat: 39.602, lon: -9.071, timezone: 'Europe/Lisbon' });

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

test('Plan opens a new shoot at the tide', async ({ page }) => {
  await openTide(page, await findPlaceWithLightMatch());

  await page
    .getByRole('button', { name: /^Plan a shoot at / })
    .last()
    .click();

  await expect(page.getByRole('textbox', { name: 'Title', exact: true })).toHaveValue(
    /^(High|Low) tide at North Shore$/,
  );
});
