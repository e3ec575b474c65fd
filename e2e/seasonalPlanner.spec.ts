import { MOAB } from '../dev/fixtures/climate';
import { createLocation } from '../src/api/generated';
import { createAccount, expect, launchApp, openTab, test } from './support';

test('a searched destination is researched without moving the forecast', async ({ page }) => {
  const account = await createAccount({ plan: 'pro' });
  await createLocation(MOAB, account.requestOptions);
  await launchApp(page, { account });
  await openTab(page, 'Tools');
  await page.getByRole('button', { name: /^Seasonal Planner/ }).click();
  await expect(page.getByText(/^\d+ of \d+ days$/)).toBeVisible();

  await page.getByRole('button', { name: 'Moab, change location' }).click();
  await page.getByRole('button', { name: 'Search for a place' }).click();
  await page.getByRole('textbox', { name: 'Search for a place' }).fill('Tromsø');
  await page.getByText('Tromsø', { exact: true }).first().click();
  await page.getByRole('radio', { name: /^December/ }).click();
  await expect(page.getByText('Polar night all month')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Forecast');
  await expect(page.getByRole('button', { name: 'Moab, change location' })).toBeVisible();
});
