import type { Page } from '@playwright/test';
import { createCategory, type Place } from '../src/api/generated';
import { getButton, getLocalHour, refreshScores, seedShoot } from './support/shoots';
import { expect, launchApp, test } from './support';
import { createAccountWithLocations } from './support/locations';

const ACCOUNT_SIZES = {
  'the usual size': { locationCount: 3, shootCount: 10, categoryCount: 3 },
  'the Pro limits': { locationCount: 50, shootCount: 500, categoryCount: 50 },
};

/** Lets the previous screen finish its animations and background renders. */
const IDLE_DELAY_MS = 500;

interface Step {
  screen: string;
  tap: [role: 'button' | 'tab', name: string | RegExp];
  /** Part of a text or an accessibility label that shows only once the screen has its data. */
  content: string;
  /** The buttons that lead back to where the next step starts. */
  exit?: string[];
}

function buildPushStep(
  screen: string,
  content: string,
  button = new RegExp(`^${screen}`, 'i'),
): Step {
  return { screen, tap: ['button', button], content, exit: ['Back'] };
}

const STEPS: Step[] = [
  { screen: '7-day', tap: ['tab', '7-day'], content: 'out of 100' },
  buildPushStep('Day', 'Sun and moon', /^Tomorrow, /),
  { screen: '30-day', tap: ['tab', '30-day'], content: 'See hours' },
  {
    screen: 'Location picker',
    tap: ['button', /change location/],
    content: 'Viewpoint 3',
    exit: ['Close'],
  },
  { screen: 'My Shoots', tap: ['tab', 'My Shoots'], content: 'Session ' },
  { screen: 'Shoot', tap: ['button', /Session \d/], content: 'Hour by hour' },
  {
    screen: 'Shoot editor',
    tap: ['button', 'Edit'],
    content: 'Hourly scores',
    exit: ['Close', 'Back'],
  },
  buildPushStep('Categories', 'Delete Category 1'),
  buildPushStep('Shared Boards', 'Plan with your crew'),
  { screen: 'SunScout', tap: ['tab', 'SunScout'], content: 'Countdown' },
  { screen: 'Tools', tap: ['tab', 'Tools'], content: 'Seasonal Planner' },
  buildPushStep('Compare', 'Best this week'),
  buildPushStep('Radar', 'Radar time'),
  buildPushStep('Tide', 'Tide curve'),
  buildPushStep('Aurora', 'Kp now'),
  buildPushStep('Seasonal Planner', 'Rain days'),
  buildPushStep('Assistant', 'left today'),
  { screen: 'Settings', tap: ['tab', 'Settings'], content: 'Sign out' },
  buildPushStep('Saved Locations', 'Score '),
  buildPushStep('Preferences', 'What matters most'),
  buildPushStep('Notifications', 'What to expect'),
  buildPushStep('Calendar Sync', 'Category 1'),
  buildPushStep('Theme', 'Night Vision'),
  buildPushStep('Account', 'Change password', /@example\.com/),
  buildPushStep('Disclaimer', 'Forecasts can change'),
  buildPushStep('Data Credits', 'Open-Meteo'),
];

/** Spreads the locations down the coast from San Francisco, and the shoots over two weeks. */
async function seedAccount(size: (typeof ACCOUNT_SIZES)[keyof typeof ACCOUNT_SIZES]) {
  const places: Place[] = Array.from({ length: size.locationCount }, (_, index) => ({
    name: `Viewpoint ${index + 1}`,
    lat: 37.79 - index * 0.08,
    lon: -122.48 + index * 0.08,
    timezone: 'America/Los_Angeles',
  }));
  const account = await createAccountWithLocations(places, 'pro');
  const categoryIds: string[] = [];
  for (let index = 0; index < size.categoryCount; index++) {
    const category = { name: `Category ${index + 1}`, color: '#3D63F5' };
    categoryIds.push((await createCategory(category, account.requestOptions)).id);
  }
  for (let index = 0; index < size.shootCount; index++) {
    const start = getLocalHour(1 + (index % 14), 7 + (index % 11));
    await seedShoot(account, {
      title: `Session ${index + 1}`,
      location: places[index % places.length],
      categoryId: categoryIds[index % categoryIds.length],
      start: start.toJSDate().toISOString(),
      end: start.plus({ hours: 2 }).toJSDate().toISOString(),
    });
  }
  await refreshScores();
  return account;
}

/** Runs in the page. Returns `performance.now()` if the focused screen shows `content`, or else 0. */
function getTimeIfShown(content: string): number {
  const matches = document.evaluate(
    `//*[text()[contains(., "${content}")] or contains(@aria-label, "${content}")]` +
      '[not(ancestor::*[@aria-hidden="true"])]',
    document,
  );
  return matches.iterateNext() ? performance.now() : 0;
}

async function waitForContent(page: Page, content: string): Promise<number> {
  const shownAt = await page.waitForFunction(getTimeIfShown, content, { polling: 'raf' });
  return shownAt.jsonValue();
}

/** Both times are read in the page, which keeps Playwright's own latency out of the result. */
async function measureStep(page: Page, { tap: [role, name], content }: Step): Promise<number> {
  await page.waitForTimeout(IDLE_DELAY_MS);
  expect(await page.evaluate(getTimeIfShown, content), `"${content}" before the tap`).toBe(0);
  const [shownAt] = await Promise.all([
    waitForContent(page, content),
    page.getByRole(role, { name, exact: true }).first().click(),
  ]);
  const tappedAt = await page.evaluate(() => performance.getEntriesByName('tap').at(-1)!.startTime);
  return shownAt - tappedAt;
}

for (const [sizeName, size] of Object.entries(ACCOUNT_SIZES)) {
  test(`every screen opens at ${sizeName}`, async ({ page }) => {
    test.slow();
    const account = await seedAccount(size);
    await page.addInitScript(() =>
      window.addEventListener('pointerup', () => performance.mark('tap'), { capture: true }),
    );

    await launchApp(page, { account });
    const launchDuration = await waitForContent(page, 'Now, score');
    const rows = [{ screen: 'Hourly, from page load', ms: Math.round(launchDuration) }];
    for (const step of STEPS) {
      await test.step(step.screen, async () => {
        rows.push({ screen: step.screen, ms: Math.round(await measureStep(page, step)) });
        for (const name of step.exit ?? []) {
          await getButton(page, name).click();
        }
      });
    }

    console.log(`From tap to content, on first opening, at ${sizeName}`);
    console.table(rows);
  });
}
