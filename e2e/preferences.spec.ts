import type { Page } from '@playwright/test';
import { createLocation } from '../src/api/generated';
import { HOUR_MS } from '../src/domain/time';
import { createAccount, expect, launchApp, openTab, setControl, setWeather, test } from './support';
import { getHeading, pressButton } from './support/forms';

const BERGEN = { name: 'Bergen', lat: 60.39, lon: 5.32, timezone: 'Europe/Oslo' };
const HOUR_ROW_PATTERN = /, score (\d+), .*rain (\d+)%/;

async function moveSlider(page: Page, name: string, end: 'min' | 'max') {
  const slider = page.getByRole('slider', { name, exact: true });
  await slider.hover();
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: end === 'min' ? 1 : width - 1, y: height / 2 } });
}

async function setAllWeightsToZero(page: Page) {
  for (const name of ['Light', 'Cloud', 'Rain', 'Wind', 'Temperature']) {
    await moveSlider(page, name, 'min');
  }
}

// With generated weather, all 48 hours could have the same rain probability.
test.beforeAll(async () => {
  await setWeather({ scenario: 'fine', near: BERGEN, to: new Date(Date.now() + 12 * HOUR_MS) });
  await setWeather({ scenario: 'rain', near: BERGEN, from: new Date(Date.now() + 36 * HOUR_MS) });
});

test.beforeEach(async ({ page }) => {
  const account = await createAccount();
  await createLocation(BERGEN, account.requestOptions);
  await launchApp(page, { account });
});

test('with only rain weighted, each score is 100 minus the rain probability', async ({ page }) => {
  await pressButton(page, 'Preferences');
  await setAllWeightsToZero(page);
  await moveSlider(page, 'Rain', 'max');
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Preferences saved.')).toBeVisible();

  // The list renders only the rows near the viewport.
  await page.setViewportSize({ width: 390, height: 4400 });
  const rows = page.getByRole('button', { name: HOUR_ROW_PATTERN });
  await expect(rows).toHaveCount(48);
  await expect(rows.first()).toHaveAccessibleName(/, score 100, /);
  await expect(rows.last()).toHaveAccessibleName(/, score 5, /);
  for (const label of await rows.evaluateAll(elements => elements.map(row => row.ariaLabel!))) {
    const [, score, rainProbability] = HOUR_ROW_PATTERN.exec(label)!;
    expect(Number(score), label).toBe(100 - Number(rainProbability));
  }
});

test('all-zero weights cannot be saved', async ({ page }) => {
  await pressButton(page, 'Preferences');

  await setAllWeightsToZero(page);

  await expect(page.getByText('Set at least one slider above 0.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('a save that fails offline can be repeated after reconnecting', async ({ page }) => {
  await pressButton(page, 'Preferences');
  await moveSlider(page, 'Wind', 'max');
  await setControl(page, 'Network', 'offline');
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Not saved')).toBeVisible();

  await setControl(page, 'Network', 'online');
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Preferences saved.')).toBeVisible();
  await pressButton(page, 'Preferences');
  await expect(page.getByRole('slider', { name: 'Wind' })).toHaveAttribute('aria-valuenow', '10');
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  await pressButton(page, 'Preferences');
  await moveSlider(page, 'Wind', 'max');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(getHeading(page, 'Preferences')).toBeHidden();
});

test('the chosen units apply to the forecast', async ({ page }) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Units/);
  await page.getByRole('radio', { name: 'Metric' }).click();

  await openTab(page, 'Forecast');

  await expect(page.getByRole('button', { name: /^Now, .*km\/h/ })).toBeVisible();
});
