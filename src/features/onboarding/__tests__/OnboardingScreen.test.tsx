import { act, screen, userEvent } from '@testing-library/react-native';
import { mockServer } from '../../../../dev/testing/mockServer';
import { renderStack, TestStack } from '../../../../dev/testing/renderStack';
import type { Services } from '../../../services';
import { OnboardingScreen } from '..';

function renderOnboarding(services?: Partial<Services>) {
  renderStack(<TestStack.Screen name="Onboarding" component={OnboardingScreen} />, { services });
}

async function pressTexts(...texts: string[]) {
  for (const text of texts) {
    await userEvent.press(await screen.findByText(text));
  }
}

test('an unavailable position leads to the search', async () => {
  renderOnboarding({ geolocation: { requestPosition: async () => ({ status: 'unavailable' }) } });

  await pressTexts('Continue', 'Use my location');

  expect(await screen.findByText(/Couldn’t find your position/)).toBeOnTheScreen();
});

test('the keyboard does not open over the explanation of a denied permission', async () => {
  renderOnboarding({ geolocation: { requestPosition: async () => ({ status: 'denied' }) } });

  await pressTexts('Continue', 'Use my location');

  await screen.findByText(/Location access is off/);
  expect(screen.getByLabelText('Search for a place')).toHaveProp('autoFocus', false);
});

test('going back keeps the chosen shoot type', async () => {
  renderOnboarding();
  await pressTexts('Drone', 'Continue');

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Drone/);
});

test('a position request that ends after going back does not change the step', async () => {
  let failRequest = () => {};
  const request = new Promise<{ status: 'unavailable' }>(resolve => {
    failRequest = () => resolve({ status: 'unavailable' });
  });
  renderOnboarding({ geolocation: { requestPosition: () => request } });
  await pressTexts('Continue', 'Use my location');
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  await act(async () => failRequest());

  expect(screen.getByText('What do you shoot most?')).toBeOnTheScreen();
});

test('the user is not marked as onboarded when the shoot type cannot be saved', async () => {
  const requests = mockServer(() => 'networkError');
  renderOnboarding();

  await pressTexts('Continue', 'Search for a place', 'Choose later', 'Show my forecast');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(requests.map(({ route }) => route)).not.toContain('PATCH /me');
});
