import { screen, userEvent } from '@testing-library/react-native';
import { renderStack, TestStack } from '../../../../dev/testing/renderStack';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { useSessionStore } from '../../../store/useSessionStore';
import { useThemeStore } from '../../../store/useThemeStore';
import { SignOutDialog } from '../components/SignOutDialog';
import { AppearanceScreen, DeleteAccountScreen } from '..';

test.each([
  [1, /^1 shoot edit has not synced/],
  [3, /^3 shoot edits have not synced/],
])('signing out with %d unsynced edits warns of them', (editCount, expectedMessage) => {
  renderWithProviders(
    <SignOutDialog
      visible
      unsyncedEditCount={editCount}
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the theme changes without a connection', async () => {
  renderStack(<TestStack.Screen name="Appearance" component={AppearanceScreen} />);

  await userEvent.press(screen.getByText('Dark'));

  expect(useThemeStore.getState().themeName).toBe('dark');
});

test('a specialty theme reads as System on the Free plan', () => {
  useThemeStore.setState({ themeName: 'nightVision' });

  renderStack(<TestStack.Screen name="Appearance" component={AppearanceScreen} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/System/);
});

test('a failed account deletion is shown and keeps the session', async () => {
  renderStack(<TestStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />);

  await userEvent.press(screen.getByText('Delete my account'));
  await userEvent.press(screen.getByText('Delete everything'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/not deleted/);
  expect(useSessionStore.getState().session).not.toBeNull();
});
