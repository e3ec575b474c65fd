import type { Page } from '@playwright/test';
import { createLocation, getShoot, listShoots, updateShoot } from '../src/api/generated';
import {
  getButton,
  getField,
  getLocalHour,
  getVisibleText,
  openEditor,
  openMyShoots,
  pickTime,
  seedShoot,
  SMITH_ROCK,
} from './support/shoots';
import { createAccount, expect, launchApp, setWeather, test, type TestAccount } from './support';

let account: TestAccount;

const listServerShoots = () => listShoots(account.requestOptions);

async function startNewShoot(page: Page, place = SMITH_ROCK) {
  await createLocation(place, account.requestOptions);
  await openMyShoots(page, account);
  await getButton(page, 'New shoot').click();
  await getField(page, 'Title').fill('Family portraits');
}

test.beforeEach(async () => {
  account = await createAccount();
});

test('a new account sees an empty state that opens the editor', async ({ page }) => {
  await openMyShoots(page, account);
  await expect(page.getByRole('heading', { name: 'No shoots yet' })).toBeVisible();

  await getButton(page, 'Plan a shoot').click();

  await expect(page.getByRole('heading', { name: 'New Shoot' })).toBeVisible();
});

test('a shoot needs a title and a location', async ({ page }) => {
  await openMyShoots(page, account);
  await getButton(page, 'Plan a shoot').click();

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Give the shoot a title.',
    'Choose a location.',
  ]);
});

test('an end before the start shows an inline error and saves nothing', async ({ page }) => {
  await startNewShoot(page);
  await pickTime(page, 'Starts', getLocalHour(2, 17));
  await pickTime(page, 'Ends', getLocalHour(2, 16));

  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The end must be after the start.');

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'No shoots yet' })).toBeVisible();
  expect(await listServerShoots()).toEqual([]);
});

test('Save gives its reason when the invalid field is not a text field', async ({ page }) => {
  await openMyShoots(page, account);
  await getButton(page, 'Plan a shoot').click();
  await getField(page, 'Title').fill('Family portraits');

  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Not saved. Choose a location.')).toBeVisible();
});

test('a window is planned in two taps', async ({ page }) => {
  const place = { ...SMITH_ROCK, name: 'Crater Lake', lat: 42.9446, lon: -122.109 };
  await setWeather({ scenario: 'fine', near: place });
  const location = await createLocation(place, account.requestOptions);
  await launchApp(page, { account });

  await getButton(page, 'Plan this shoot').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: / at Crater Lake$/ })).toBeVisible();
  await expect(getVisibleText(page, 'Conditions look good')).toBeVisible();
  await expect.poll(listServerShoots).toMatchObject([{ locationId: location.id }]);
});

test('times are picked in the location’s zone', async ({ page }) => {
  const timezone = 'Asia/Kathmandu';
  const start = getLocalHour(40, 6).setZone(timezone, { keepLocalTime: true });
  await startNewShoot(page, { name: 'Sarangkot', lat: 28.2439, lon: 83.9486, timezone });

  await pickTime(page, 'Starts', start);
  await expect(getVisibleText(page, 'Shown in Kathmandu time (UTC+5:45)')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await listServerShoots()).map(shoot => Date.parse(shoot.start)))
    .toEqual([start.toMillis()]);
});

test('a past start is saved as done', async ({ page }) => {
  await startNewShoot(page);
  await pickTime(page, 'Starts', getLocalHour(-2, 9));

  await getButton(page, 'Save as done').click();

  await expect.poll(listServerShoots).toMatchObject([{ status: 'done' }]);
});

test('a Free user at the limit gets the Paywall and keeps the form', async ({ page }) => {
  await Promise.all(Array.from({ length: 10 }, () => seedShoot(account)));
  await startNewShoot(page);

  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'The Free plan holds 10 active shoots.')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getField(page, 'Title')).toHaveValue('Family portraits');
  expect(await listServerShoots()).toHaveLength(10);

  await getButton(page, 'Save').click();
  await getButton(page, 'Purchase').click();
  await expect(page.getByRole('heading', { name: 'Family portraits' })).toBeVisible();
  await expect.poll(listServerShoots).toHaveLength(11);
});

test('saving keeps what another device changed while the editor was open', async ({ page }) => {
  const { id } = await seedShoot(account);
  await openMyShoots(page, account);
  await openEditor(page, /Engagement session/);
  const edit = { editId: crypto.randomUUID(), editedAt: new Date().toISOString() };
  await updateShoot(id, { ...edit, notes: 'North lot' }, account.requestOptions);

  await getField(page, 'Title').fill('Proposal');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => getShoot(id, account.requestOptions))
    .toMatchObject({ title: 'Proposal', notes: 'North lot' });
});

test('a shoot is cancelled, restored and deleted', async ({ page }) => {
  await seedShoot(account);
  await openMyShoots(page, account);

  await openEditor(page, /Engagement session/);
  await getButton(page, 'Cancel shoot').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Done 1' }).click();
  await expect(getButton(page, /Engagement session/)).toContainText('Cancelled');
  await expect.poll(listServerShoots).toMatchObject([{ status: 'cancelled' }]);

  await getButton(page, /Engagement session/).click();
  await getButton(page, 'Restore').click();
  await expect.poll(listServerShoots).toMatchObject([{ status: 'upcoming' }]);

  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete shoot').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No shoots yet' })).toBeVisible();
  await expect.poll(listServerShoots).toEqual([]);
});
