import type { Page } from '@playwright/test';
import { Body, Observer, SearchRiseSet } from 'astronomy-engine';
import { DateTime } from 'luxon';
import { createLocation, listShootCaptures } from '../src/api/generated';
import { getButton, getVisibleText, openMyShoots, seedShoot, SMITH_ROCK } from './support/shoots';
import { createAccount, expect, getActivityTexts, launchApp, openTab, test } from './support';

/** The sun's position and the magnetic declination both depend on the phone's clock. */
const PHONE_TIME = DateTime.fromISO('2026-10-12T12:00', { zone: SMITH_ROCK.timezone });

async function openSunScout(page: Page, options: Parameters<typeof launchApp>[1]) {
  await launchApp(page, options);
  await openTab(page, 'SunScout');
}

async function capturePhoto(page: Page) {
  await getButton(page, 'Capture').click();
  await expect(page.getByText('Saved to your photo library')).toBeVisible();
}

test.beforeEach(({ page }) => page.clock.setSystemTime(PHONE_TIME.toJSDate()));

test('a denied camera gets an explanation, a Settings link and the compass', async ({ page }) => {
  await openSunScout(page, {
    account: await createAccount(),
    controls: { 'Camera permission': 'denied' },
  });

  await expect(page.getByText(/Allow the camera in Settings/)).toBeVisible();
  await getButton(page, 'Open Settings').click();
  expect(await getActivityTexts(page, 'System settings')).toEqual(['Opened']);

  await getButton(page, 'Use the compass instead').click();
  await expect(page.getByRole('img', { name: /^Compass diagram/ })).toBeVisible();
});

test('a capture of tomorrow carries the place and tomorrow’s sunset time', async ({ page }) => {
  const account = await createAccount();
  await createLocation(SMITH_ROCK, account.requestOptions);
  await openSunScout(page, { account });
  await getButton(page, /^Place,/).click();
  await page.getByRole('dialog').getByText(SMITH_ROCK.name).click();
  await getButton(page, 'Date, Today').click();
  await page.getByRole('dialog').getByText('Tomorrow').click();

  await capturePhoto(page);

  const [imageText = ''] = await getActivityTexts(page, 'Photo saved');
  const tomorrow = PHONE_TIME.plus({ days: 1 }).setLocale('en-US');
  expect(imageText).toContain(`${SMITH_ROCK.name} ${tomorrow.toFormat('ccc, LLL d, yyyy')}`);

  // The expected time comes from a library that the app does not use for the sun.
  const observer = new Observer(SMITH_ROCK.lat, SMITH_ROCK.lon, 0);
  const expectedTime = SearchRiseSet(Body.Sun, observer, -1, tomorrow.toJSDate(), 1)?.date;
  const [, hour, minute] = /Sunslate .* Sunset (\d+):(\d+) PM/.exec(imageText) ?? [];
  const shownTime = tomorrow.set({ hour: Number(hour) + 12, minute: Number(minute) });
  expect(Math.abs(shownTime.toMillis() - Number(expectedTime))).toBeLessThan(45_000);
});

test('an attached capture appears on another phone, which removes it', async ({
  page,
  browser,
}) => {
  const account = await createAccount();
  const shoot = await seedShoot(account);
  await openSunScout(page, { account });
  await capturePhoto(page);
  await getButton(page, 'View').click();
  await getButton(page, /^Capture of/).click();
  await getButton(page, 'Attach to a shoot').click();
  await getButton(page, /^Engagement session/).click();
  await expect(page.getByText('Capture attached')).toBeVisible();

  const otherPage = await browser.newPage();
  await openMyShoots(otherPage, account);
  await getButton(otherPage, /Engagement session/).click();
  const thumbnail = getButton(otherPage, /^Capture of/);
  await expect(thumbnail.locator('img')).toHaveJSProperty('naturalWidth', 900);
  await thumbnail.click();
  await getButton(otherPage, 'Remove from shoot').click();
  await getButton(otherPage, 'Remove').click();

  await expect(getVisibleText(otherPage, /^Add a SunScout capture/)).toBeVisible();
  expect(await listShootCaptures(shoot.id, account.requestOptions)).toEqual([]);
  await otherPage.close();
});

test('dragging the path corrects the heading', async ({ page }) => {
  await openSunScout(page, { account: await createAccount(), controls: { 'Phone tilt': '0°' } });
  await expect(page.getByText(/^25[23]°\sW$/)).toBeVisible();
  await getButton(page, 'Align the path').click();
  await expect(page.getByText(/Looking at the sun can damage your eyes/)).toBeVisible();

  // At 1×, 100 points from the centre is 10°.
  await page.mouse.move(195, 380);
  await page.mouse.down();
  await page.mouse.move(95, 380, { steps: 25 });
  await page.mouse.up();

  await expect(page.getByText(/^26[23]°\sW$/)).toBeVisible();
});

test('the camera and the sensors stop behind another tab', async ({ page }) => {
  await openSunScout(page, { account: await createAccount() });
  await expect(getButton(page, 'Capture')).toBeEnabled();

  await openTab(page, 'Settings');

  await expect.poll(() => getActivityTexts(page, 'Camera')).toEqual(['Started', 'Stopped']);
  expect(await getActivityTexts(page, 'Motion sensors')).toEqual(['Started', 'Stopped']);
});
