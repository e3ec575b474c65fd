import { getButton, getLocalHour, openMyShoots, seedShoot } from './support/shoots';
import { createAccount, expect, test } from './support';

const SHOOT_COUNT = 100;

test('a long list mounts only the cards near the viewport, also behind another screen', async ({
  page,
}) => {
  const account = await createAccount({ plan: 'pro' });
  const [start, end] = [9, 11].map(hour => getLocalHour(40, hour).toJSDate().toISOString());
  await Promise.all(Array.from({ length: SHOOT_COUNT }, () => seedShoot(account, { start, end })));
  await openMyShoots(page, account);

  await getButton(page, /Engagement session/)
    .first()
    .click();
  await getButton(page, 'Edit').click();
  await expect(page.getByRole('heading', { name: 'Edit Shoot' })).toBeVisible();

  expect(await page.getByText('Engagement session').count()).toBeLessThan(20);
});
