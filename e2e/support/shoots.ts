import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';
import { createShoot, type NewShoot, type Place } from '../../src/api/generated';
import { callDevRoute, type TestAccount } from './api';
import { launchApp, openTab } from './phone';

export const SMITH_ROCK: Place = {
  name: 'Smith Rock',
  lat: 44.3682,
  lon: -121.1406,
  timezone: 'America/Los_Angeles',
};

/** Returns a clock hour at SMITH_ROCK, `dayOffset` days from today. */
export function getLocalHour(dayOffset: number, hour: number): DateTime {
  return DateTime.now()
    .setZone(SMITH_ROCK.timezone)
    .plus({ days: dayOffset })
    .set({ hour })
    .startOf('hour');
}

/** Creates a shoot through the API, by default from 1 to 3 PM in three days. */
export function seedShoot(account: TestAccount, overrides: Partial<NewShoot> = {}) {
  const shoot: NewShoot = {
    id: randomUUID(),
    title: 'Engagement session',
    location: SMITH_ROCK,
    start: getLocalHour(3, 13).toJSDate().toISOString(),
    end: getLocalHour(3, 15).toJSDate().toISOString(),
    ...overrides,
  };
  return createShoot(shoot, account.requestOptions);
}

export function refreshScores(): Promise<void> {
  return callDevRoute({ method: 'POST', url: '/dev/jobs/refresh-shoot-scores' });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack stay mounted, so text is matched only where it is visible. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openMyShoots(page: Page, account: TestAccount): Promise<void> {
  await launchApp(page, { account });
  await openTab(page, 'My Shoots');
}

export async function openEditor(page: Page, title: RegExp): Promise<void> {
  await getButton(page, title).click();
  await getButton(page, 'Edit').click();
}

/** Starts and ends on My Shoots. */
export async function renameShoot(page: Page, title: RegExp, newTitle: string): Promise<void> {
  await openEditor(page, title);
  await getField(page, 'Title').fill(newTitle);
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
}

export async function pickTime(page: Page, label: 'Starts' | 'Ends', time: DateTime) {
  await getButton(page, new RegExp(`^${label},`)).click();
  const input = page.getByLabel('Date and time');
  await input.fill(time.toFormat("yyyy-MM-dd'T'HH:mm"));
  await getButton(page, 'Done').click();
  await input.waitFor({ state: 'detached' });
}
