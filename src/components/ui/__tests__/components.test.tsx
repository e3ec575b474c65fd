import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  Button,
  ErrorBoundary,
  getScoreTone,
  OptionSheet,
  Sheet,
  showToast,
  SwitchRow,
  Text,
  TextField,
  ToastHost,
} from '..';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

it.each([
  [null, 'neutral'],
  [49, 'neutral'],
  [50, 'warning'],
  [69, 'warning'],
  [70, 'success'],
])('gives the score %s the %s tone', (score, expectedTone) => {
  expect(getScoreTone(score)).toBe(expectedTone);
});

it('ignores presses on a loading button', () => {
  const onPress = jest.fn();
  renderWithProviders(<Button label="Save" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('reveals a password on request', () => {
  renderWithProviders(<TextField label="Password" secureTextEntry />);

  fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('toggles a switch when its title is pressed', () => {
  const onValueChange = jest.fn();
  renderWithProviders(<SwitchRow title="Remind me" value={false} onValueChange={onValueChange} />);

  fireEvent.press(screen.getByText('Remind me'));

  expect(onValueChange).toHaveBeenCalledWith(true);
});

it('reports the pressed option of an option sheet', async () => {
  const onSelect = jest.fn();
  const options = [{ value: 'metric', label: 'Metric' }];
  renderWithProviders(
    <OptionSheet visible title="Units" options={options} onSelect={onSelect} onClose={jest.fn()} />,
  );

  fireEvent.press(await screen.findByText('Metric'));

  expect(onSelect).toHaveBeenCalledWith('metric');
});

it('closes a sheet on the Android back button', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  const { rerender } = renderWithProviders(<Sheet visible={false} onClose={onClose} />);
  rerender(<Sheet visible onClose={onClose} />);

  const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;
  handleBackPress();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('runs the action of a toast', () => {
  const onPress = jest.fn();
  renderWithProviders(<ToastHost />);
  act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('remounts the children of an error boundary on Retry', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) {
      throw new Error('Render failed.');
    }
    return <Text>Recovered</Text>;
  }
  renderWithProviders(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
