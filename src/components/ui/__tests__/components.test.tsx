import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import {
  Banner,
  Button,
  Dialog,
  getScoreTone,
  OptionSheet,
  Sheet,
  SheetHost,
  showToast,
  SwitchRow,
  Text,
  TextField,
  ToastHost,
} from '..';
import { renderStack, TestStack } from '../../../../dev/testing/renderStack';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import type { ScreenProps } from '../../../types/routes';
import { Slider } from '../Slider';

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

it('hides the screen behind an open sheet from screen readers', () => {
  renderWithProviders(
    <SheetHost>
      <Text>Forecast</Text>
      <Sheet visible onClose={jest.fn()} />
    </SheetHost>,
  );

  expect(screen.queryByText('Forecast')).toBeNull();
});

it('returns the screen to screen readers when its sheet closes', () => {
  const buildScreen = (isSheetVisible: boolean) => (
    <SheetHost>
      <Text>Forecast</Text>
      <Sheet visible={isSheetVisible} onClose={jest.fn()} />
    </SheetHost>
  );
  const { rerender } = renderWithProviders(buildScreen(true));

  rerender(buildScreen(false));

  expect(screen.getByText('Forecast')).toBeOnTheScreen();
});

it('hides a dialog when another screen opens above its own', async () => {
  function DialogScreen({ navigation }: ScreenProps<'Boards'>) {
    return (
      <Dialog
        visible
        title="New board"
        confirmLabel="Upgrade"
        onConfirm={() => navigation.navigate('Paywall')}
        onCancel={jest.fn()}
      />
    );
  }
  renderStack(
    <>
      <TestStack.Screen name="Boards" component={DialogScreen} />
      <TestStack.Screen name="Paywall">{() => <Text>Sunslate Pro</Text>}</TestStack.Screen>
    </>,
  );

  fireEvent.press(screen.getByText('Upgrade'));
  await screen.findByText('Sunslate Pro');

  expect(screen.queryByText('New board', { includeHiddenElements: true })).toBeNull();
});

it.each([
  ['increment', 50, 55],
  ['decrement', 50, 45],
  ['increment', 100, 100],
])('a screen reader’s %s moves a slider from %i to %i', (actionName, value, expectedValue) => {
  const onChange = jest.fn();
  const range = { min: 0, max: 100, step: 5 };
  renderWithProviders(
    <Slider label="Cloud" value={value} valueText="" {...range} onChange={onChange} />,
  );

  fireEvent(screen.getByRole('adjustable', { name: 'Cloud' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

it('a screen reader moves a slider of a day’s minutes by half an hour', () => {
  const onChange = jest.fn();
  renderWithProviders(
    <Slider label="Time" value={600} valueText="" min={0} max={1439} onChange={onChange} />,
  );

  fireEvent(screen.getByRole('adjustable', { name: 'Time' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(onChange).toHaveBeenCalledWith(630);
});

it.each([
  ['a field error', <TextField label="Email" error="Enter your email." />, 'Enter your email.'],
  ['a failure banner', <Banner tone="danger" message="No connection." />, 'No connection.'],
])('announces %s on iOS', (_name, element, expectedMessage) => {
  renderWithProviders(element);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expectedMessage,
    { queue: true },
  );
});

it('lets the screen, not a multiline field, scroll its text into view', () => {
  renderWithProviders(<TextField label="Notes" multiline />);

  expect(screen.getByLabelText('Notes')).toHaveProp('scrollEnabled', false);
});
