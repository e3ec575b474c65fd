import SystemDateTimePicker, {
  DateTimePickerAndroid,
  type BaseProps,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const SELECTED_DATE = new Date('2027-10-16T05:00:00Z');
const SELECTED_DATE_TIME = new Date('2027-10-16T06:30:00Z');

function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderWithProviders(
    <NativeDateTimePicker
      visible
      title="Starts"
      value={Date.parse('2027-10-14T05:00:00Z')}
      timezone="Pacific/Auckland"
      {...handlers}
    />,
  );
  return handlers;
}

const getInlinePicker = () => jest.mocked(SystemDateTimePicker).mock.lastCall?.[0];
const getDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

function selectDate(picker: BaseProps | undefined, date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 780 } };
  act(() => picker?.onValueChange?.(event, date));
}

test('iOS shows the given zone and confirms the selection on Done', async () => {
  const { onConfirm } = renderPicker('ios');
  const doneButton = await screen.findByRole('button', { name: 'Done' });

  selectDate(getInlinePicker(), SELECTED_DATE_TIME);
  fireEvent.press(doneButton);

  expect(getInlinePicker()).toMatchObject({ timeZoneName: 'Pacific/Auckland' });
  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE_TIME.getTime()]]);
});

test('Android asks for the date and then for the time on that date, in the given zone', () => {
  const { onConfirm } = renderPicker('android');
  expect(getDialog()).toMatchObject({ mode: 'date', timeZoneName: 'Pacific/Auckland' });

  selectDate(getDialog(), SELECTED_DATE);
  expect(getDialog()).toMatchObject({
    mode: 'time',
    value: SELECTED_DATE,
    timeZoneName: 'Pacific/Auckland',
    is24Hour: true,
  });

  selectDate(getDialog(), SELECTED_DATE_TIME);
  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE_TIME.getTime()]]);
});

test('Android discards the date when the time dialog is dismissed', () => {
  const { onConfirm, onCancel } = renderPicker('android');

  selectDate(getDialog(), SELECTED_DATE);
  getDialog()?.onDismiss?.();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
