import type { Page } from '@playwright/test';
import { buildLocation, savedLocations } from '../dev/fixtures/locations';
import { expect, getActivityTexts, launchApp, test } from './support';
import { createAccountWithLocations, getSavedNames } from './support/locations';

async function openSavedLocations(page: Page, locations = savedLocations.slice(0, 3)) {
  const account = await createAccountWithLocations(locations, 'pro');
  await launchApp(page, { account });
  await page.getByRole('button', { name: 'change location' }).click();
  await page.getByRole('button', { name: 'Manage' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  return account;
}

test('a renamed location opens its forecast under the new name', async ({ page }) => {
  const account = await openSavedLocations(page);

  await page.getByRole('button', { name: 'Edit Mount Tamalpais' }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' East Peak ');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: /^East Peak.*Score \d+/ }).click();

  await expect(page.getByRole('button', { name: 'East Peak, change location' })).toBeVisible();
  expect(await getSavedNames(account)).toEqual(['Baker Beach', 'East Peak', 'Marin Headlands']);
});

test('deleting the location on show moves the forecast to the next one', async ({ page }) => {
  const account = await openSavedLocations(page);

  await page.getByRole('button', { name: 'Edit Baker Beach' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page
    .getByRole('dialog', { name: 'Delete “Baker Beach”?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { name: 'Mount Tamalpais, change location' }),
  ).toBeVisible();
  expect(await getSavedNames(account)).toEqual(['Mount Tamalpais', 'Marin Headlands']);
});

test('dragging a location saves the new order', async ({ page }) => {
  const account = await openSavedLocations(page);
  const getHandle = (name: string) => page.getByRole('button', { name: `Drag to reorder ${name}` });
  await getHandle('Baker Beach').hover();
  const target = (await getHandle('Marin Headlands').boundingBox())!;

  await page.mouse.down();
  await expect.poll(() => getActivityTexts(page, 'Haptics')).toHaveLength(1);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();

  await expect
    .poll(() => getSavedNames(account))
    .toEqual(['Mount Tamalpais', 'Marin Headlands', 'Baker Beach']);
});

test('a score in Compare opens that day at that location', async ({ page }) => {
  await openSavedLocations(page);
  await page.getByRole('radio', { name: 'Compare' }).click();
  await page.getByRole('button', { name: 'Compare by: Any light' }).click();
  await page.getByRole('radio', { name: 'Sunset' }).click();
  const cell = page.getByRole('button', { name: /^Mount Tamalpais, .*: score \d+/ }).last();
  const [, dateText] = /, (.*): score/.exec((await cell.getAttribute('aria-label'))!)!;

  await cell.click();

  await expect(page.getByRole('heading', { name: dateText }).first()).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Mount Tamalpais' })).toBeVisible();
});

test('Compare scores all of 50 locations', async ({ page }) => {
  const locations = Array.from({ length: 50 }, (_, index) =>
    buildLocation(index, { name: `Viewpoint ${index + 1}`, lat: 33 + index * 0.3, lon: -118 }),
  );
  await openSavedLocations(page, locations);
  await page.getByRole('radio', { name: 'Compare' }).click();
  await page.getByRole('heading', { name: 'Viewpoint 2', exact: true }).hover();
  const lastRowCells = page.getByLabel(/^Viewpoint 50, .*: score \d+/);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await lastRowCells.count()).toBe(7);
  }).toPass();
});
