import type { Page } from '@playwright/test';
import { createLocation, listShoots, type Place } from '../src/api/generated';
import {
  callDevRoute,
  createAccount,
  expect,
  launchApp,
  openTab,
  setWeather,
  test,
} from './support';

// The Kp feed is global, so these tests cannot overlap.
test.describe.configure({ mode: 'default' });

/** Returns a place under the auroral oval of a storm, in the hemisphere that has dark nights now. */
function getDarkPlace(): Place {
  const monthIndex = new Date().getUTCMonth();
  return monthIndex >= 3 && monthIndex <= 8
    ? { name: 'Macquarie Island', lat: -54.5, lon: 158.94, timezone: 'Antarctica/Macquarie' }
    : { name: 'Yellowknife', lat: 62.45, lon: -114.37, timezone: 'America/Edmonton' };
}

function setKpFeed(data: { kp?: number; unreadable?: boolean }) {
  return callDevRoute({ method: 'POST', url: '/dev/kp', data });
}

async function openAurora(page: Page) {
  const account = await createAccount({ plan: 'pro' });
  const place = getDarkPlace();
  await createLocation(place, account.requestOptions);
  await setWeather({ scenario: 'clear', near: place });
  await launchApp(page, { account });
  await openTab(page, 'Tools');
  await page.getByRole('button', { name: /^Aurora/ }).click();
  return account;
}

test.afterEach(() => setKpFeed({}));

test('a clear night in a storm is planned as an astro shoot', async ({ page }) => {
  await setKpFeed({ kp: 5.67 });
  const account = await openAurora(page);
  await expect(page.getByRole('heading', { name: 'Good chance' })).toBeVisible();
  await expect(page.getByText('5.67', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Plan tonight' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(() => listShoots(account.requestOptions))
    .toMatchObject([{ title: expect.stringMatching(/^Aurora at /), shootType: 'astro' }]);
});

test('a Kp of zero shows as 0 and limits the rating', async ({ page }) => {
  await setKpFeed({ kp: 0 });
  await openAurora(page);

  await expect(page.getByText('Kp now').locator('+ *')).toHaveText('0');
  await expect(page.getByText('Activity is low for this latitude').first()).toBeVisible();
});
