import { fireEvent, screen } from '@testing-library/react-native';
import { bakerBeach } from '../../../../dev/fixtures/locations';
import { buildTidePoints, buildTideReport, TIDE_NOW } from '../../../../dev/fixtures/tide';
import { buildTool } from '../../../../dev/fixtures/tools';
import { buildUser } from '../../../../dev/fixtures/user';
import { mockServer } from '../../../../dev/testing/mockServer';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import type { Place } from '../../../api/generated';
import { HOUR_MS } from '../../../domain/time';
import type { Units } from '../../../domain/units';
import { TideView } from '../screens/TideScreen.view';

function renderTide({
  data = buildTideReport(),
  place = bakerBeach as Place,
  now = TIDE_NOW,
  units = 'imperial' as Units,
  refreshFailure = undefined as 'offline' | undefined,
} = {}) {
  const onPlan = jest.fn();
  mockServer(() => ({ body: [] }));
  renderWithProviders(
    <TideView
      tool={buildTool('Tide', { status: 'loaded', place, data, refreshFailure })}
      now={now}
      onPlan={onPlan}
    />,
    { user: buildUser({ units }) },
  );
  return onPlan;
}

test('Juneau shows local times and heights in feet on a named datum', () => {
  renderTide({
    place: { name: 'Juneau', lat: 58.42, lon: -134.62, timezone: 'America/Juneau' },
    now: Date.parse('2024-07-26T16:00:00Z'),
    data: buildTideReport({
      ...buildTidePoints('2024-07-26T19:24:00Z', 2.5),
      extremes: [
        { time: '2024-07-26T19:24:00Z', height: -0.137, type: 'L' },
        { time: '2024-07-27T01:53:00Z', height: 5.118, type: 'H' },
      ],
    }),
  });

  for (const text of [
    '11:24 AM',
    '−0.45 ft',
    '5:53 PM',
    '16.79 ft',
    /mean lower low water \(MLLW\)/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a metric user sees metres and kilometres', () => {
  renderTide({ units: 'metric' });

  expect(screen.getByText('San Francisco station · 2.1 km')).toBeOnTheScreen();
  expect(screen.getByText(/^\d\.\d\d m and falling$/)).toBeOnTheScreen();
});

test('an interpolated curve is labelled', () => {
  renderTide({ data: buildTideReport({ interpolated: true }) });

  expect(screen.getByText(/The curve is interpolated/)).toBeOnTheScreen();
});

test('Plan passes the golden and blue hour around the low tide', () => {
  const onPlan = renderTide();

  fireEvent.press(screen.getByRole('button', { name: 'Plan' }));

  expect(screen.getByText('Low tide meets golden hour')).toBeOnTheScreen();
  expect(onPlan).toHaveBeenCalledWith('Low', {
    start: Date.parse('2027-10-17T17:50:00-07:00'),
    end: Date.parse('2027-10-17T19:00:00-07:00'),
  });
});

test('a tide outside golden and blue hour is planned for an hour on each side', () => {
  const onPlan = renderTide();

  fireEvent.press(screen.getByRole('button', { name: /12:30\sPM/ }));

  expect(onPlan).toHaveBeenCalledWith('High', {
    start: Date.parse('2027-10-18T11:30:00-07:00'),
    end: Date.parse('2027-10-18T13:30:00-07:00'),
  });
});

test('a tide that has passed cannot be planned', () => {
  renderTide({ now: TIDE_NOW + 4 * HOUR_MS });

  expect(screen.getByText('6:10 PM')).toBeOnTheScreen();
  expect(screen.queryByText('Today at 6:10 PM')).toBeNull();
  expect(screen.queryByRole('button', { name: /6:10\sPM/ })).toBeNull();
});

test('a screen reader moves along the curve by the hour', () => {
  renderTide();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /^3:40\sPM · Daylight: .* and falling$/,
  });
});

test('Now returns from another day', () => {
  renderTide();
  fireEvent.press(screen.getByRole('tab', { name: 'Tomorrow' }));

  fireEvent.press(screen.getByRole('button', { name: 'Now' }));

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(screen.getByText('Now · 2:41 PM · Daylight')).toBeOnTheScreen();
});

test('predictions that end before today are not shown', () => {
  renderTide({ now: TIDE_NOW + 120 * HOUR_MS });

  expect(screen.getByText('No tides for today')).toBeOnTheScreen();
});

test('expired predictions show Offline when there is no connection', () => {
  renderTide({ now: TIDE_NOW + 120 * HOUR_MS, refreshFailure: 'offline' });

  expect(screen.getByRole('heading', { name: 'Offline' })).toBeOnTheScreen();
});
