import type { Page } from '@playwright/test';
import { refreshSession, signInWithPassword } from '../src/api/generated';
import {
  callDevRoute,
  createAccount,
  expect,
  getApiUrl,
  launchApp,
  openTab,
  test,
} from './support';
import { fillFields, getHeading, pressButton } from './support/forms';

const NEW_PASSWORD = 'blue hour at dawn';

async function expectSignedInAs(page: Page, email: string) {
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: email })).toBeVisible();
}

async function setPasswordWithMailedCode(page: Page, email: string) {
  const listMail = () =>
    callDevRoute<{ body: string }[]>({ url: '/dev/mail', params: { to: email } });
  await pressButton(page, 'Send code');
  await expect.poll(listMail).toHaveLength(1);
  const [mail] = await listMail();
  const [code] = /\b\d{6}\b/.exec(mail!.body)!;
  await fillFields(page, { '6-digit code': code, 'New password': NEW_PASSWORD });
  await pressButton(page, 'Set password');
}

test('a wrong password is reported under its field and can be corrected', async ({ page }) => {
  const { email, password } = await createAccount();
  await launchApp(page);

  await fillFields(page, { Email: ` ${email.toUpperCase()} `, Password: 'wrong password' });
  await pressButton(page, 'Sign in');
  await expect(page.getByText('The email or password is not correct.')).toBeVisible();
  await fillFields(page, { Password: password });
  await pressButton(page, 'Sign in');

  await expectSignedInAs(page, email);
});

test('an email that has an account cannot be registered again', async ({ page }) => {
  const { email } = await createAccount();
  await launchApp(page);

  await pressButton(page, 'Create an account');
  await fillFields(page, { Name: 'Maya', Email: email, Password: NEW_PASSWORD });
  await pressButton(page, 'Create account');

  await expect(page.getByText('An account with this email already exists.')).toBeVisible();
});

test('a mailed code resets a forgotten password and signs in', async ({ page }) => {
  const { email } = await createAccount();
  await launchApp(page);

  await fillFields(page, { Email: email });
  await pressButton(page, 'Forgot password?');
  await setPasswordWithMailedCode(page, email);

  await expectSignedInAs(page, email);
});

test('changing the password revokes the other sessions', async ({ page }) => {
  const account = await createAccount();
  const { email, password, requestOptions } = account;
  const { refreshToken } = await signInWithPassword({ email, password }, requestOptions);
  await launchApp(page, { account });

  await openTab(page, 'Settings');
  await pressButton(page, /^Maya Lindqvist/);
  await pressButton(page, /^Change password/);
  await fillFields(page, { 'Current password': password, 'New password': NEW_PASSWORD });
  await pressButton(page, 'Change password');

  await expect(getHeading(page, 'Account')).toBeVisible();
  await expect(refreshSession({ refreshToken }, requestOptions)).rejects.toThrow('401');
});

test('a signed-in user replaces a forgotten password with a mailed code', async ({ page }) => {
  const account = await createAccount();
  await launchApp(page, { account });

  await openTab(page, 'Settings');
  await pressButton(page, /^Maya Lindqvist/);
  await pressButton(page, /^Change password/);
  await pressButton(page, 'Forgot password?');
  await setPasswordWithMailedCode(page, account.email);

  await expect(page.getByText('Your new password is set.')).toBeVisible();
  await expect(getHeading(page, 'Account')).toBeVisible();
});

test('an account created with Google can add a password', async ({ page }) => {
  const email = 'noor@example.com';
  await launchApp(page, { controls: { 'Google account': email } });
  await pressButton(page, 'Continue with Google');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Use my location');
  await pressButton(page, 'Show my forecast');

  await openTab(page, 'Settings');
  await pressButton(page, /^Noor Haddad/);
  await pressButton(page, /^Set a password/);
  await setPasswordWithMailedCode(page, email);

  await expect(getHeading(page, 'Account')).toBeVisible();
  const { user } = await signInWithPassword(
    { email, password: NEW_PASSWORD },
    { baseURL: getApiUrl() },
  );
  expect(user.displayName).toBe('Noor Haddad');
});

test('Google links to a password account only with that password', async ({ page }) => {
  const { email, password } = await createAccount({ email: 'ines@example.com' });
  await launchApp(page, { controls: { 'Google account': email } });

  await pressButton(page, 'Continue with Google');
  await fillFields(page, { 'Sunslate password': 'wrong password' });
  await pressButton(page, 'Link and sign in');
  await expect(page.getByText('That password is not correct.')).toBeVisible();
  await fillFields(page, { 'Sunslate password': password });
  await pressButton(page, 'Link and sign in');

  await expectSignedInAs(page, email);
});
