import type { Page } from '@playwright/test';
import { createLocation, type Place } from '../src/api/generated';
import { createAccount, expect, launchApp, openTab, setControl, test } from './support';

const redRocks = { name: 'Red Rocks', lat: 39.67, lon: -105.21, timezone: 'America/Denver' };
const svalbard = { name: 'Svalbard', lat: 78.22, lon: 15.63, timezone: 'Arctic/Longyearbyen' };

async function openToolsTab(page: Page, place: Place, plan: 'free' | 'pro' = 'pro') {
  const account = await createAccount({ plan });
  await createLocation(place, account.requestOptions);
  await launchApp(page, { account });
  await openTab(page, 'Tools');
}

function openRadar(page: Page) {
  return page.getByRole('button', { name: /^Radar[.,]/ }).click();
}

async function dragPointer(page: Page, from: { x: number; y: number }, distanceX: number) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + distanceX, from.y, { steps: 10 });
  await page.mouse.up();
}

test('frames load through the server and play into the forecast', async ({ page }) => {
  await openToolsTab(page, redRocks);
  const tileResponse = page.waitForResponse(/\/radar\/tiles\//);
  await openRadar(page);
  expect((await tileResponse).headers()['content-type']).toBe('image/png');
  const scrubber = page.getByRole('slider', { name: 'Radar time' });
  await expect(scrubber).toHaveAttribute('aria-valuetext', /Observed$/);

  await page.getByRole('button', { name: 'Play' }).click();

  await expect(scrubber).toHaveAttribute('aria-valuetext', /In [1-4] h.*Forecast$/);
});

test('the scrubber drags to the end of the 4-hour forecast', async ({ page }) => {
  await openToolsTab(page, redRocks);
  await openRadar(page);
  const scrubber = page.getByRole('slider', { name: 'Radar time' });
  await expect(scrubber).toHaveText(/−2\sh.*Now.*\+4\sh/);
  const track = (await scrubber.boundingBox())!;

  await dragPointer(page, { x: track.x + 5, y: track.y + 15 }, track.width - 6);

  await expect(scrubber).toHaveAttribute('aria-valuetext', /In (3 h 5\d min|4 h)/);
});

test('the map pans, zooms and recentres', async ({ page }) => {
  await openToolsTab(page, redRocks);
  await openRadar(page);
  const getLabelBox = async () => (await page.getByText('Colorado Springs').boundingBox())!;
  const initialBox = await getLabelBox();

  await dragPointer(page, { x: 250, y: 300 }, -120);
  await expect.poll(async () => (await getLabelBox()).x).toBeLessThan(initialBox.x - 60);

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(async () => (await getLabelBox()).y).toBeGreaterThan(initialBox.y + 60);

  await page.getByRole('button', { name: 'Recentre the map' }).click();
  await expect.poll(getLabelBox).toEqual(initialBox);
});

test('a place outside coverage says so', async ({ page }) => {
  await openToolsTab(page, svalbard);

  await openRadar(page);

  await expect(page.getByRole('heading', { name: 'Radar not available here' })).toBeVisible();
});

for (const plan of ['pro', 'free'] as const) {
  test(`Radar shows "Offline" to a ${plan} user without a connection`, async ({ page }) => {
    await openToolsTab(page, redRocks, plan);
    await setControl(page, 'Network', 'offline');

    await openRadar(page);

    await expect(page.getByRole('heading', { name: 'Offline' })).toBeVisible();
    await expect(page.getByText('Radar needs a connection.')).toBeVisible();
  });
}
