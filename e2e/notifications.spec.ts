import type { Page } from '@playwright/test';
import { createBoard, getShoot, joinBoard, type Place } from '../src/api/generated';
import {
  getButton,
  getVisibleText,
  openEditor,
  openMyShoots,
  refreshScores,
  seedShoot,
  SMITH_ROCK,
} from './support/shoots';
import {
  createAccount,
  expect,
  getActivityTexts,
  launchApp,
  openTab,
  pressActivity,
  restartApp,
  runAction,
  setControl,
  setWeather,
  test,
} from './support';

function getReminderSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Remind me 24 h and 2 h before' });
}

function pollActivities(page: Page, kind: string) {
  return expect.poll(() => getActivityTexts(page, kind));
}

/** Launches the app with a shoot 3 days ahead in fine weather. */
async function launchAppWithScoredShoot(page: Page, location: Place) {
  const account = await createAccount();
  await setWeather({ scenario: 'fine', near: location });
  const shoot = await seedShoot(account, { location });
  const getLastScore = async () => (await getShoot(shoot.id, account.requestOptions)).lastScore;
  await expect.poll(getLastScore).not.toBeNull();
  await Promise.all([page.waitForResponse(/\/notices\?after=/), launchApp(page, { account })]);
  await pollActivities(page, 'Notification scheduled').toHaveLength(2);

  async function setRainForecast() {
    await setWeather({ scenario: 'rain', near: location, from: shoot.start, to: shoot.end });
    await refreshScores();
  }
  return { setRainForecast, getLastScore };
}

test('a score drop of 20 notifies once, updates lastScore, and a tap opens the shoot', async ({
  page,
}) => {
  const location = { ...SMITH_ROCK, name: 'Alvord Desert', lat: 42.5349, lon: -118.4561 };
  const { setRainForecast, getLastScore } = await launchAppWithScoredShoot(page, location);
  const scoreBefore = Number(await getLastScore());

  await setRainForecast();
  await pollActivities(page, 'Notification').toHaveLength(1);
  await refreshScores();
  await runAction(page, 'Run a background fetch');

  const scoreAfter = await getLastScore();
  expect(scoreAfter).toBeLessThanOrEqual(scoreBefore - 20);
  expect(await getActivityTexts(page, 'Notification')).toEqual([
    expect.stringContaining(`score down to ${scoreAfter}\nRain rose from 0% to 95%.`),
  ]);

  await pressActivity(page, 'Notification');
  await expect(page.getByRole('heading', { name: 'Engagement session' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Better options' })).toBeVisible();
});

test('a change while the app is closed arrives on the next launch only', async ({ page }) => {
  const location = { ...SMITH_ROCK, name: 'Wallowa Lake', lat: 45.3107, lon: -117.2102 };
  const { setRainForecast } = await launchAppWithScoredShoot(page, location);
  const appUrl = page.url();
  await page.goto(new URL('phone.css', appUrl).href);

  await setRainForecast();
  await page.goto(appUrl);
  await pollActivities(page, 'Notification').toHaveLength(1);

  await restartApp(page);
  await runAction(page, 'Run a background fetch');
  expect(await getActivityTexts(page, 'Notification')).toEqual([]);
});

test('permission is requested with the first shoot, whose reminder has score and rain', async ({
  page,
}) => {
  const account = await createAccount();
  await openMyShoots(page, account);
  await expect(getButton(page, 'Plan a shoot').first()).toBeVisible();
  expect(await getActivityTexts(page, 'Permission prompt')).toEqual([]);

  await seedShoot(account);
  await refreshScores();
  await pollActivities(page, 'Permission prompt').toEqual(['Notification permission']);
  await runAction(page, 'Run a background fetch');
  await runAction(page, 'Show the next reminder');

  expect(await getActivityTexts(page, 'Notification')).toEqual([
    expect.stringMatching(/Tomorrow at 1 PM.*, Smith Rock\. Score \d+, rain \d+%\./),
  ]);
});

test('the editor’s switch removes the reminders of its shoot', async ({ page }) => {
  const account = await createAccount();
  const shoot = await seedShoot(account);
  await openMyShoots(page, account);
  await openEditor(page, /Engagement session/);

  await getReminderSwitch(page).click();
  await getButton(page, 'Save').click();

  await pollActivities(page, 'Notification cancelled').toHaveLength(2);
  await expect
    .poll(() => getShoot(shoot.id, account.requestOptions))
    .toMatchObject({ notifyPreShoot: false, notifyScoreChange: true });
});

test('a board viewer turns off their own reminder and not the owner’s', async ({ page }) => {
  const [owner, viewer] = await Promise.all([createAccount({ plan: 'pro' }), createAccount()]);
  const board = await createBoard({ name: 'Studio crew' }, owner.requestOptions);
  await joinBoard({ inviteCode: board.inviteCode! }, viewer.requestOptions);
  const shoot = await seedShoot(owner, { boardId: board.id });
  await openMyShoots(page, viewer);
  await getButton(page, /Engagement session/).click();

  await getReminderSwitch(page).click();

  await expect
    .poll(() => getShoot(shoot.id, viewer.requestOptions))
    .toMatchObject({ notifyPreShoot: false });
  expect(await getShoot(shoot.id, owner.requestOptions)).toMatchObject({ notifyPreShoot: true });
});

test('a setting that cannot be saved reverts, and one that is saved applies', async ({ page }) => {
  const account = await createAccount();
  await seedShoot(account);
  await launchApp(page, { account });
  await openTab(page, 'Settings');
  await getButton(page, 'Notifications').click();
  await expect(getReminderSwitch(page)).toBeChecked();

  await setControl(page, 'Network', 'offline');
  await getReminderSwitch(page).click();
  await expect(getVisibleText(page, /^Not changed\. No connection/)).toBeVisible();
  await expect(getReminderSwitch(page)).toBeChecked();

  await setControl(page, 'Network', 'online');
  await getReminderSwitch(page).click();
  await pollActivities(page, 'Notification cancelled').toHaveLength(2);
});

test('denied permission disables the switches until it is granted in Settings', async ({
  page,
}) => {
  const account = await createAccount();
  await seedShoot(account);
  await launchApp(page, { account, controls: { 'Notification permission': 'denied' } });
  await openTab(page, 'My Shoots');
  await openEditor(page, /Engagement session/);
  await expect(getReminderSwitch(page)).toBeDisabled();
  expect(await getActivityTexts(page, 'Notification scheduled')).toEqual([]);

  await getButton(page, 'Open Settings').click();
  expect(await getActivityTexts(page, 'System settings')).toEqual(['Opened']);
  await setControl(page, 'Notification permission', 'granted');

  await expect(getReminderSwitch(page)).toBeChecked();
  await pollActivities(page, 'Notification scheduled').toHaveLength(2);
});
