import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createCategory, deleteShoot, updateShoot, type ShootEdit } from '../src/api/generated';
import { getButton, getVisibleText, seedShoot } from './support/shoots';
import {
  createAccount,
  expect,
  getActivityTexts,
  launchApp,
  openTab,
  pressActivity,
  setControl,
  test,
  type TestAccount,
} from './support';

async function openCalendarSync(page: Page, account: TestAccount) {
  await launchApp(page, { account });
  await openTab(page, 'Settings');
  await getButton(page, 'Calendar Sync').click();
}

function expectLastChange(page: Page, expected: string) {
  return expect
    .poll(async () => (await getActivityTexts(page, 'Calendar')).at(-1))
    .toBe(`${expected} (bookings)`);
}

async function connectBookingsCalendar(page: Page, account: TestAccount) {
  await openCalendarSync(page, account);
  await getButton(page, 'Connect calendars').click();
  await page.getByRole('switch', { name: 'Bookings' }).click();
  await expectLastChange(page, 'Created "Engagement session"');
}

test('an event follows its shoot through edits made on another device', async ({ page }) => {
  const account = await createAccount({ plan: 'pro' });
  const shoot = await seedShoot(account);
  const editShoot = (fields: Partial<ShootEdit>) =>
    updateShoot(
      shoot.id,
      { ...fields, editId: randomUUID(), editedAt: new Date().toISOString() },
      account.requestOptions,
    );
  await connectBookingsCalendar(page, account);

  await editShoot({ title: 'Elopement' });
  await expectLastChange(page, 'Updated "Elopement"');
  await editShoot({ cancelled: true });
  await expectLastChange(page, 'Removed "Elopement"');
  await editShoot({ cancelled: false });
  await expectLastChange(page, 'Created "Elopement"');
  await deleteShoot(shoot.id, account.requestOptions);
  await expectLastChange(page, 'Removed "Elopement"');

  expect(await getActivityTexts(page, 'Calendar')).toHaveLength(5);
});

test('turning a category off removes its events', async ({ page }) => {
  const account = await createAccount({ plan: 'pro' });
  const category = await createCategory(
    { name: 'Couples', color: '#E0558A' },
    account.requestOptions,
  );
  await seedShoot(account, { categoryId: category.id });
  await connectBookingsCalendar(page, account);

  await page.getByRole('switch', { name: 'Couples' }).click();

  await expectLastChange(page, 'Removed "Engagement session"');
});

test('revoked access turns sync off, and its notification opens Calendar Sync', async ({
  page,
}) => {
  const account = await createAccount({ plan: 'pro' });
  await seedShoot(account);
  await connectBookingsCalendar(page, account);
  await getButton(page, 'Back').click();

  await setControl(page, 'Calendar permission', 'denied');
  await expect
    .poll(() => getActivityTexts(page, 'Notification'))
    .toEqual([expect.stringContaining('Calendar Sync is off')]);
  await pressActivity(page, 'Notification');
  await expect(getVisibleText(page, 'No access to your calendars')).toBeVisible();

  await setControl(page, 'Calendar permission', 'granted');
  await expect(page.getByRole('switch', { name: 'Bookings' })).not.toBeChecked();
});

test('the private link serves the shoots until it is revoked', async ({ page, request }) => {
  const account = await createAccount({ plan: 'pro' });
  await seedShoot(account);
  await openCalendarSync(page, account);

  await getButton(page, 'Create private link').click();
  await getButton(page, 'Subscribe in Apple Calendar').click();
  await getButton(page, 'Subscribe in Google Calendar').click();
  await getButton(page, 'Copy link').click();

  const [feedUrl = ''] = await getActivityTexts(page, 'Clipboard');
  const webcalUrl = feedUrl.replace('http:', 'webcal:');
  expect(await getActivityTexts(page, 'Calendar subscription')).toEqual([
    webcalUrl,
    `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcalUrl)}`,
  ]);
  expect(await (await request.get(feedUrl)).text()).toContain('SUMMARY:Engagement session');

  await getButton(page, 'Revoke private link').click();
  await getButton(page, 'Revoke').click();
  await expect(getButton(page, 'Create private link')).toBeVisible();
  expect((await request.get(feedUrl)).status()).toBe(404);
});

test('a Free user is led to the Paywall', async ({ page }) => {
  await openCalendarSync(page, await createAccount());

  await getButton(page, 'See Sunslate Pro').click();

  await expect(getVisibleText(page, 'Calendar Sync is part of Sunslate Pro.')).toBeVisible();
});
