import type { Page } from '@playwright/test';
import { createLocation, getShoot, type Place } from '../src/api/generated';
import {
  getButton,
  getVisibleText,
  openMyShoots,
  refreshScores,
  seedShoot,
  SMITH_ROCK,
} from './support/shoots';
import {
  createAccount,
  expect,
  getActivityTexts,
  setWeather,
  test,
  type TestAccount,
} from './support';

/** Opens a shoot in fine weather, and then has rain forecast for its hours. */
async function openShootAndForecastRain(page: Page, account: TestAccount, location: Place) {
  await setWeather({ scenario: 'fine', near: location });
  const shoot = await seedShoot(account, { location });
  const getServerShoot = () => getShoot(shoot.id, account.requestOptions);
  await expect.poll(getServerShoot).toMatchObject({ lastScore: expect.any(Number) });
  await openMyShoots(page, account);
  await getButton(page, /Engagement session/).click();
  await expect(getVisibleText(page, 'Conditions look good')).toBeVisible();

  await setWeather({ scenario: 'rain', near: location, from: shoot.start, to: shoot.end });
  await refreshScores();
  await expect(getVisibleText(page, /^Rain rose from 0% to 95%$/)).toBeVisible();
  return { shoot, getServerShoot };
}

test('when the weather turns, the shoot moves to a better time and Undo moves it back', async ({
  page,
}) => {
  const location = { ...SMITH_ROCK, name: 'Painted Hills', lat: 44.6615, lon: -120.2731 };
  const { shoot, getServerShoot } = await openShootAndForecastRain(
    page,
    await createAccount(),
    location,
  );
  await expect(getButton(page, /^Move to/)).toHaveCount(3);

  await getButton(page, /^Move to/)
    .first()
    .click();
  await expect(getVisibleText(page, 'Conditions look good')).toBeVisible();
  await expect.poll(getServerShoot).not.toMatchObject({ start: shoot.start });

  await getButton(page, 'Undo').click();
  await expect(page.getByRole('heading', { name: 'Better options' })).toBeVisible();
  await expect.poll(getServerShoot).toMatchObject({ start: shoot.start, end: shoot.end });
});

test('a rained-out shoot moves to a dry saved location at the same time', async ({ page }) => {
  const account = await createAccount();
  const dryPlace = { ...SMITH_ROCK, name: 'Fort Rock', lat: 43.3731, lon: -121.0736 };
  await setWeather({ scenario: 'fine', near: dryPlace });
  await createLocation(dryPlace, account.requestOptions);
  const wetPlace = { ...dryPlace, name: 'Paulina Peak', lat: 43.6893 };
  const { shoot, getServerShoot } = await openShootAndForecastRain(page, account, wetPlace);

  await getButton(page, 'Move to Fort Rock').click();

  await expect.poll(getServerShoot).toMatchObject({ start: shoot.start, location: dryPlace });
});

test('the call sheet and the directions reach the phone’s own apps', async ({ page }) => {
  const account = await createAccount();
  await seedShoot(account, { notes: 'Invoice is overdue' });
  await openMyShoots(page, account);
  await getButton(page, /Engagement session/).click();
  await expect(page.getByRole('heading', { name: 'Hour by hour' })).toBeVisible();

  await getButton(page, 'Call sheet').click();
  await getButton(page, 'Directions').click();

  const [callSheet] = await getActivityTexts(page, 'Share sheet');
  expect(callSheet).toMatch(/^Engagement session\n.+\n1 – 3 PM, local time\n/);
  expect(callSheet).not.toContain('Invoice');
  expect(await getActivityTexts(page, 'Directions')).toEqual(['Smith Rock (44.3682, -121.1406)']);
});
