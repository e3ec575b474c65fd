import { randomUUID } from 'node:crypto';
import { getPreferences } from '../src/api/generated';
import { createAccount, expect, launchApp, test } from './support';
import { fillFields, pressButton } from './support/forms';

test('a new user who grants location access sees scored hours', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Create an account');
  await fillFields(page, {
    Name: 'Maya',
    Email: `${randomUUID()}@example.com`,
    Password: 'golden-hour',
  });
  await pressButton(page, 'Create account');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Use my location');
  await expect(page.getByText('not a safety or navigation service')).toBeVisible();
  await pressButton(page, 'Show my forecast');

  await expect(page.getByRole('button', { name: /^Now, score \d+/ })).toBeVisible();
});

test('a new user who denies location access searches for a place', async ({ page }) => {
  const account = await createAccount({ onboarded: false });
  await launchApp(page, { account, controls: { 'Location permission': 'denied' } });

  await pressButton(page, 'Continue');
  await pressButton(page, 'Use my location');
  await fillFields(page, { 'Search for a place': 'Moab' });
  await pressButton(page, /^Moab/);
  await pressButton(page, 'Show my forecast');

  await expect(page.getByRole('button', { name: 'Moab, change location' })).toBeVisible();
});

test('the chosen shoot type sets the preferences', async ({ page }) => {
  const account = await createAccount({ onboarded: false });
  await launchApp(page, { account });

  await page.getByRole('radio', { name: 'Astro' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Search for a place');
  await pressButton(page, 'Choose later');
  await pressButton(page, 'Show my forecast');

  await expect(page.getByRole('tab', { name: 'Forecast' })).toBeVisible();
  const { effective, presets } = await getPreferences(account.requestOptions);
  expect(effective).toEqual(presets.astro);
});
