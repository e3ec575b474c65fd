import { fireEvent, screen } from '@testing-library/react-native';
import { buildPlaceForecast } from '../../../../dev/fixtures/placeForecast';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { DayView } from '../screens/DayScreen.view';

const state = buildPlaceForecast({
  place: { name: 'Wörgl', lat: 47.52, lon: 12.1, timezone: 'Europe/Vienna' },
  now: Date.parse('2025-10-24T10:00+02:00'),
});

function renderDay(localDate: string) {
  const onChangeDate = jest.fn();
  renderWithProviders(
    <DayView state={state} localDate={localDate} onChangeDate={onChangeDate} onBack={jest.fn()} />,
  );
  return { onChangeDate };
}

it.each([
  ['the remaining hours of today', '2025-10-24', 14],
  ['25 hours when daylight saving time ends', '2025-10-26', 25],
  ['24 hours on the day after', '2025-10-27', 24],
])('lists %s', (_description, localDate, expectedRowCount) => {
  renderDay(localDate);

  expect(screen.getAllByLabelText(/humidity/)).toHaveLength(expectedRowCount);
});

it('moves to the next day', () => {
  const { onChangeDate } = renderDay('2025-10-26');

  fireEvent.press(screen.getByLabelText('Next day'));

  expect(onChangeDate).toHaveBeenCalledWith('2025-10-27');
});

it('does not move before today', () => {
  renderDay('2025-10-24');

  expect(screen.getByLabelText('Previous day')).toBeDisabled();
});

it('offers no window beyond day 15', () => {
  renderDay('2025-11-15');

  expect(screen.getByText('Low confidence')).toBeOnTheScreen();
  expect(screen.queryByText(/^Plan/)).toBeNull();
});
