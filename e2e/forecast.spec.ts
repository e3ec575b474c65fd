import type { Page } from '@playwright/test';
import { createLocation } from '../src/api/generated';
import { HOUR_MS } from '../src/domain/time';
import {
  createAccount,
  expect,
  launchApp,
  openTab,
  restartApp,
  setControl,
  setWeather,
  test,
} from './support';

// No other flow uses this region, so fixing its weather affects no other test.
const PLACE = { name: 'Cannon Beach', lat: 45.89, lon: -123.96, timezone: 'America/Los_Angeles' };
const SURFACE_COLOR = 'rgb(255, 255, 255)';
const TEXT_COLOR = 'rgb(20, 23, 31)';
const MUTED_TEXT_COLOR = 'rgb(95, 104, 120)';

function getHourRows(page: Page) {
  return page.getByRole('button', { name: /, score \d+, .*humidity/ });
}

function getFirstTemperature(page: Page) {
  return page.getByText(/°$/).first();
}

async function openHome(page: Page) {
  const account = await createAccount();
  await createLocation(PLACE, account.requestOptions);
  await launchApp(page, { account });
  await expect(getHourRows(page)).toHaveCount(48);
}

async function restartAppAfterHours(page: Page, hourCount: number) {
  await page.clock.setSystemTime(Date.now() + hourCount * HOUR_MS);
  await restartApp(page);
}

test.beforeAll(() => setWeather({ scenario: 'fine', near: PLACE }));

test('Hourly scores 48 hours and highlights every run that reaches 70', async ({ page }) => {
  await openHome(page);

  const rows = await getHourRows(page).evaluateAll(elements =>
    elements.map(element => ({
      score: Number(/score (\d+)/.exec(element.ariaLabel!)![1]),
      backgroundColor: getComputedStyle(element).backgroundColor,
    })),
  );

  const hasWindowScore = (index: number) => (rows[index]?.score ?? 0) >= 70;
  // The last row is left out because its window may depend on the 49th hour.
  const expectedHighlights = rows
    .slice(0, -1)
    .map(
      (_, index) =>
        hasWindowScore(index) && (hasWindowScore(index - 1) || hasWindowScore(index + 1)),
    );
  expect(rows.filter(({ score }) => score > 100)).toEqual([]);
  expect(expectedHighlights).toContain(true);
  expect(rows.slice(0, -1).map(row => row.backgroundColor !== SURFACE_COLOR)).toEqual(
    expectedHighlights,
  );
});

test("the points in the hour sheet add up to the hour's score", async ({ page }) => {
  await openHome(page);

  await getHourRows(page).nth(1).click();

  const sheet = page.getByRole('dialog');
  const factorPoints = sheet.getByText(/^\d+ \/ \d+$/);
  await expect(factorPoints).toHaveCount(5);
  const total = (await factorPoints.allTextContents()).reduce(
    (sum, text) => sum + parseInt(text, 10),
    0,
  );
  await expect(sheet.getByRole('img', { name: `Score ${total}`, exact: true })).toBeVisible();
});

test('the hour sheet reopens after it is dismissed', async ({ page }) => {
  await openHome(page);
  const planButton = page.getByRole('button', { name: 'Plan a shoot' });
  await getHourRows(page).first().click();
  await expect(planButton).toBeInViewport();

  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 60 } });
  await expect(planButton).toBeHidden();
  await getHourRows(page).first().click();

  await expect(planButton).toBeInViewport();
});

test('the hour sheet opens the editor at its place', async ({ page }) => {
  await openHome(page);
  await getHourRows(page).nth(2).click();

  await page.getByRole('button', { name: 'Plan a shoot' }).click();

  await expect(page.getByRole('button', { name: 'Location, Cannon Beach' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a day in 7-day opens its hours', async ({ page }) => {
  await openHome(page);
  await openTab(page, '7-day');

  await page.getByRole('button', { name: /^Tomorrow, .* out of 100/ }).click();

  await expect(page.getByRole('heading', { name: 'Sun and moon' })).toBeVisible();
  await expect(getHourRows(page).first()).toHaveAccessibleName(/^12 AM,/);
  await expect(getHourRows(page).last()).toHaveAccessibleName(/^11 PM,/);
});

test('a late bar in 30-day is low confidence', async ({ page }) => {
  await openHome(page);
  await openTab(page, '30-day');
  const chart = page.getByRole('slider', { name: 'Daily scores' });

  await chart.click({ position: { x: 280, y: 150 } });

  await expect(chart).toHaveAttribute('aria-valuemax', '30');
  await expect(chart).toHaveAttribute('aria-valuetext', /, Low confidence, /);
});

test('without a place, Forecast leads to the search', async ({ page }) => {
  await launchApp(page, { account: await createAccount() });

  await page.getByRole('button', { name: 'Find a place' }).click();

  await expect(page.getByRole('textbox')).toBeVisible();
});

test('offline, the cached forecast stays with its age', async ({ page }) => {
  await openHome(page);

  await setControl(page, 'Network', 'offline');

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Updated /)).toBeVisible();
  await expect(getHourRows(page)).toHaveCount(48);
});

test('offline, a restart restores the forecast', async ({ page }) => {
  await openHome(page);
  await setControl(page, 'Network', 'offline');

  await restartAppAfterHours(page, 2.1);

  await expect(page.getByText('Updated 2 h ago')).toBeVisible();
  await expect(getHourRows(page)).toHaveCount(48);
  await expect(getFirstTemperature(page)).toHaveCSS('color', TEXT_COLOR);
});

test('offline, a forecast older than six hours is grey', async ({ page }) => {
  await openHome(page);
  await setControl(page, 'Network', 'offline');

  await restartAppAfterHours(page, 8.1);

  await expect(page.getByText('Updated 8 h ago')).toBeVisible();
  await expect(getFirstTemperature(page)).toHaveCSS('color', MUTED_TEXT_COLOR);
});

test('after a request timeout, the cached forecast stays with its age', async ({ page }) => {
  await openHome(page);
  await page.route('**/forecast?*', () => {});

  await restartAppAfterHours(page, 1.1);

  await expect(page.getByText('Couldn’t refresh')).toBeVisible({ timeout: 40_000 });
  await expect(page.getByText('Updated 1 h ago')).toBeVisible();
  await expect(getHourRows(page)).toHaveCount(48);
});

test('Retry loads a forecast whose first request failed', async ({ page }) => {
  const account = await createAccount();
  await createLocation(PLACE, account.requestOptions);
  await page.route('**/forecast?*', route => route.abort());
  await launchApp(page, { account });
  await expect(page.getByText('No forecast yet')).toBeVisible();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getHourRows(page)).toHaveCount(48);
});
