import { FORECAST_PLACE } from '../dev/fixtures/forecast';
import {
  createLocation,
  refreshSession,
  revokeSession,
  signInWithPassword,
} from '../src/api/generated';
import {
  createAccount,
  expect,
  launchApp,
  openTab,
  restartApp,
  test,
  type TestAccount,
} from './support';
import { getHeading, pressButton } from './support/forms';

function invalidateAccessToken(account: TestAccount): TestAccount {
  return { ...account, session: { ...account.session, accessToken: 'expired' } };
}

test('a lost refresh response keeps the session', async ({ page }) => {
  const account = await createAccount();
  await createLocation(FORECAST_PLACE, account.requestOptions);
  await page.route(
    '**/auth/refresh',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const lostResponse = page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/auth/refresh'),
  );
  await launchApp(page, { account: invalidateAccessToken(account) });
  await lostResponse;

  await restartApp(page);

  await expect(page.getByRole('button', { name: /^Now, score \d+/ })).toBeVisible();
});

test('a launch without a connection keeps the session', async ({ page }) => {
  const account = invalidateAccessToken(await createAccount());
  await launchApp(page, { account, controls: { Network: 'offline' } });

  await openTab(page, 'Settings');

  await expect(page.getByText(account.email)).toBeVisible();
});

test('a revoked session returns to Sign-in', async ({ page }) => {
  const account = await createAccount();
  await revokeSession({ refreshToken: account.session.refreshToken }, account.requestOptions);

  await launchApp(page, { account: invalidateAccessToken(account) });

  await expect(getHeading(page, 'Sunslate')).toBeVisible();
});

test('signing out ends the session on the phone and on the server', async ({ page }) => {
  const account = await createAccount();
  const { refreshToken } = account.session;
  await launchApp(page, { account });
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');

  const revocation = page.waitForResponse('**/auth/logout');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await revocation;
  await restartApp(page);

  await expect(getHeading(page, 'Sunslate')).toBeVisible();
  await expect(refreshSession({ refreshToken }, account.requestOptions)).rejects.toThrow('401');
});

test('a deleted account cannot sign in again', async ({ page }) => {
  const account = await createAccount();
  const { email, password, requestOptions } = account;
  await launchApp(page, { account });

  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');

  await expect(getHeading(page, 'Sunslate')).toBeVisible();
  await expect(signInWithPassword({ email, password }, requestOptions)).rejects.toThrow('401');
});
