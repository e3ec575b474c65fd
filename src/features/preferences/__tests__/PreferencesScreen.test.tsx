import NativeSlider from '@react-native-community/slider';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildUserPreferences } from '../../../../dev/fixtures/preferences';
import { buildUser } from '../../../../dev/fixtures/user';
import { mockServer } from '../../../../dev/testing/mockServer';
import { renderStack, TestStack } from '../../../../dev/testing/renderStack';
import { PreferencesScreen } from '..';

/** Opens the screen for a Pro user with imperial units. Every request but the load fails. */
async function openSection(title: string) {
  const requests = mockServer(({ route }) =>
    route === 'GET /preferences' ? { body: buildUserPreferences() } : 'networkError',
  );
  renderStack(<TestStack.Screen name="Preferences" component={PreferencesScreen} />, {
    user: buildUser({ plan: 'pro' }),
  });
  await userEvent.press(await screen.findByText(title));

  async function saveChanges() {
    await userEvent.press(screen.getByText('Save changes'));
    await waitFor(() => expect(screen.getByRole('alert')).toBeOnTheScreen());
    return requests.find(({ route }) => route === 'PATCH /preferences')?.body;
  }
  return { saveChanges };
}

function moveSlider(label: string, value: number) {
  const slider = screen.getByLabelText(label);
  fireEvent(slider.findByType(NativeSlider), 'valueChange', value - slider.props['aria-valuemin']);
}

test('a wind limit in mph is saved in m/s', async () => {
  const { saveChanges } = await openSection('Weather limits');

  moveSlider('Strongest wind', 25);

  expect(await saveChanges()).toMatchObject({ values: { maxWind: expect.closeTo(11.176) } });
});

test('a temperature limit in °F is saved in °C', async () => {
  const { saveChanges } = await openSection('Weather limits');

  moveSlider('Coldest', 41);

  expect(await saveChanges()).toMatchObject({ values: { tempMin: 5 } });
});

test('moving the lower end of a range past the upper end moves both', async () => {
  const { saveChanges } = await openSection('Weather limits');

  moveSlider('Least cloud', 80);

  expect(await saveChanges()).toMatchObject({ values: { idealCloudMin: 80, idealCloudMax: 80 } });
});

test('time bands are saved in the order of the day', async () => {
  const { saveChanges } = await openSection('Time of day');

  await userEvent.press(screen.getByRole('switch', { name: 'Evening' }));
  await userEvent.press(screen.getByRole('switch', { name: 'Early morning' }));

  expect(await saveChanges()).toMatchObject({ values: { timeBands: ['earlyMorning', 'evening'] } });
});

test('a failed save is shown and keeps the edit', async () => {
  const { saveChanges } = await openSection('Night and astro');
  moveSlider('Value of darkness', 7);

  await saveChanges();

  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
  expect(screen.getByLabelText('Value of darkness')).toHaveAccessibilityValue({ now: 7 });
});

test('Reset restores the preset', async () => {
  await openSection('Night and astro');
  moveSlider('Cloud', 1);

  await userEvent.press(screen.getByText('Reset'));

  expect(screen.getByLabelText('Cloud')).toHaveAccessibilityValue({ now: 6 });
});
