import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeServices } from '../../../../dev/fakes';
import { buildSession } from '../../../../dev/fixtures/user';
import { mockServer } from '../../../../dev/testing/mockServer';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderStack, TestStack } from '../../../../dev/testing/renderStack';
import type { Services } from '../../../services';
import { CreateAccountScreen, SignInScreen } from '..';

function renderSignIn(services?: Partial<Services>) {
  renderStack(<TestStack.Screen name="SignIn" component={SignInScreen} />, { services });
}

function enterCredentials() {
  fireEvent.changeText(screen.getByLabelText('Email'), 'maya@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'golden-hour');
}

test('an empty form shows an error for each field and sends nothing', async () => {
  const requests = mockServer(() => ({}));
  renderSignIn();

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('editing the password clears the error of a wrong one', async () => {
  mockServer(() => ({ status: 401, body: { code: 'invalid_credentials', message: 'Incorrect.' } }));
  renderSignIn();
  enterCredentials();
  await pressButton('Sign in');
  await screen.findByText('Incorrect.');

  fireEvent.changeText(screen.getByLabelText('Password'), 'blue-hour');

  await waitFor(() => expect(screen.queryByText('Incorrect.')).not.toBeOnTheScreen());
});

test('a network failure is shown and keeps the typed values', async () => {
  renderSignIn();
  enterCredentials();

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('golden-hour');
});

test('the Google button is absent without a client ID', () => {
  renderSignIn({ googleSignIn: { ...fakeServices.googleSignIn, isConfigured: () => false } });

  expect(screen.queryByText('Continue with Google')).not.toBeOnTheScreen();
});

test('dismissing the Google account picker is not an error', async () => {
  renderSignIn({ googleSignIn: { isConfigured: () => true, requestIdentity: async () => null } });

  await pressButton('Continue with Google');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a failure of the Google library suggests email instead', async () => {
  const requestIdentity = () => Promise.reject(new Error('DEVELOPER_ERROR'));
  renderSignIn({ googleSignIn: { isConfigured: () => true, requestIdentity } });

  await pressButton('Continue with Google');

  expect(await screen.findByRole('alert')).toHaveTextContent(/use your email/);
});

test.each([
  [true, 'metric'],
  [false, 'imperial'],
])('with usesMetricSystem %s, a new account has %s units', async (isMetric, expectedUnits) => {
  const requests = mockServer(() => ({ status: 201, body: buildSession() }));
  const regionalSettings = { ...fakeServices.regionalSettings, usesMetricSystem: () => isMetric };
  renderStack(<TestStack.Screen name="CreateAccount" component={CreateAccountScreen} />, {
    services: { regionalSettings },
  });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Maya');
  enterCredentials();

  await pressButton('Create account');

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ units: expectedUnits }));
});
