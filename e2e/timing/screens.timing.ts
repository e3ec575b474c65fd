import { createAccount, launchApp, restartApp, test } from '../support';
import { measureLaunch, measureSteps, recordTaps, type Timing } from './measure';
import { seedAccount, type AccountSize } from './seedAccount';
import { HOURLY_CONTENT, SIGNED_IN_STEPS, SIGNED_OUT_STEPS } from './steps';

const ACCOUNT_SIZES: Record<string, AccountSize> = {
  'the usual size': {
    locationCount: 3,
    shootCount: 10,
    categoryCount: 3,
    boardCount: 1,
    memberCount: 3,
  },
  'the Pro limits': {
    locationCount: 50,
    shootCount: 500,
    categoryCount: 50,
    boardCount: 20,
    memberCount: 50,
  },
};

function printTimings(title: string, timings: Timing[]): void {
  console.log(`From tap or page load to content, on first opening, ${title}`);
  console.table(timings);
}

test.beforeEach(({ page }) => recordTaps(page));

test('every screen opens for a new user', async ({ page }) => {
  const { email } = await createAccount({ email: 'ines@example.com' });

  await launchApp(page, { controls: { 'Google account': email } });
  const launch = await measureLaunch(page, 'Sign-in, first launch', 'Forgot password?');
  const screens = await measureSteps(page, SIGNED_OUT_STEPS);

  printTimings('for a new user', [launch, ...screens]);
});

for (const [sizeName, size] of Object.entries(ACCOUNT_SIZES)) {
  test(`every screen opens at ${sizeName}`, async ({ page }) => {
    test.slow();
    const account = await seedAccount(size);

    await launchApp(page, { account });
    const launch = await measureLaunch(page, 'Hourly, first launch', HOURLY_CONTENT);
    const screens = await measureSteps(page, SIGNED_IN_STEPS);
    await restartApp(page);
    const restart = await measureLaunch(page, 'Hourly, restart', HOURLY_CONTENT);

    printTimings(`at ${sizeName}`, [launch, restart, ...screens]);
  });
}
