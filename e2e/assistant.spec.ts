import type { Page } from '@playwright/test';
import { createLocation, sendAssistantMessage, type Place } from '../src/api/generated';
import {
  createAccount,
  expect,
  launchApp,
  restartApp,
  setControl,
  setWeather,
  test,
} from './support';

/** Returns a place where it is now about 9 AM, so that today's best window and sunset lie ahead. */
function getMorningPlace(): Place {
  const offsetHours = ((9 - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc zone is the opposite of its offset.
  const timezone = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
  return { name: 'Heron Flats', lat: 33.71, lon: offsetHours * 15 + 0.37, timezone };
}

async function createAccountWithPlace() {
  const account = await createAccount();
  const place = getMorningPlace();
  await createLocation(place, account.requestOptions);
  await setWeather({ scenario: 'fine', near: place });
  return { account, place };
}

function openAssistant(page: Page) {
  return page.getByRole('button', { name: 'Assistant' }).click();
}

async function askQuestion(page: Page, question: string) {
  await page.getByLabel('Your question').fill(question);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test("the best window and the sunset equal Home's", async ({ page }) => {
  await launchApp(page, await createAccountWithPlace());
  const homeWindow = await page.getByText('Best window today').locator('+ *').innerText();
  const homeSunset = await page.getByLabel(/^Sunset \d/).innerText();
  await openAssistant(page);

  await askQuestion(page, 'when should i shoot today');
  await expect(page.getByText(`at Heron Flats today is ${homeWindow}, peaking`)).toBeVisible();

  await askQuestion(page, 'and sunset?');
  await expect(page.getByText(`At Heron Flats today, sunset is at ${homeSunset}`)).toBeVisible();
});

test('a window card opens New Shoot, prefilled', async ({ page }) => {
  await launchApp(page, await createAccountWithPlace());
  await openAssistant(page);

  await page.getByRole('button', { name: 'When should I shoot tomorrow?' }).click();
  await page.getByRole('button', { name: /Tomorrow · Heron Flats.* Plan$/ }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(/ at Heron Flats$/);
});

test("a Free user's sixth message is blocked until they upgrade", async ({ page }) => {
  const { account, place } = await createAccountWithPlace();
  const message = { text: 'Will it rain?', lat: place.lat, lon: place.lon };
  await Promise.all(
    Array.from({ length: 4 }, () => sendAssistantMessage(message, account.requestOptions)),
  );
  await launchApp(page, { account });
  await openAssistant(page);
  await askQuestion(page, 'Will it rain?');
  await expect(page.getByRole('button', { name: 'Upgrade to Pro' })).toBeVisible();

  await askQuestion(page, 'How windy is it now?');

  await expect(page.getByRole('heading', { name: 'Sunslate Pro' })).toBeVisible();
  await expect(page.getByText(/^Wind at Heron Flats/)).toHaveCount(0);

  await page.getByRole('button', { name: 'Purchase', exact: true }).click();

  await expect(page.getByText(/^Wind at Heron Flats/)).toBeVisible();
  await expect(page.getByText('94 of 100 left today')).toBeVisible();
});

test('the history survives a restart and stays readable offline', async ({ page }) => {
  await launchApp(page, await createAccountWithPlace());
  await openAssistant(page);
  await askQuestion(page, 'Will it rain tomorrow?');
  const answer = page.getByText(/^Rain is unlikely at Heron Flats tomorrow/);
  await expect(answer).toBeVisible();

  await restartApp(page);
  await openAssistant(page);
  await setControl(page, 'Network', 'offline');

  await expect(answer).toBeVisible();
  await expect(page.getByText('The assistant needs a connection.')).toBeVisible();
});
