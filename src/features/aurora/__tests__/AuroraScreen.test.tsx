import { fireEvent, screen } from '@testing-library/react-native';
import { AURORA_NOW, buildKpForecast, HOBART, TROMSO } from '../../../../dev/fixtures/aurora';
import { buildForecast } from '../../../../dev/fixtures/forecast';
import { buildTool } from '../../../../dev/fixtures/tools';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { HOUR_MS } from '../../../domain/time';
import { themes } from '../../../theme';
import { AuroraView } from '../screens/AuroraScreen.view';

function renderAurora({
  place = TROMSO,
  now = AURORA_NOW,
  data = buildKpForecast({ now }),
  cloud = 0,
  hasWeather = true,
}) {
  const onPlan = jest.fn();
  renderWithProviders(
    <AuroraView
      tool={buildTool('Aurora', { status: 'loaded', place, data })}
      now={now}
      weather={
        hasWeather ? buildForecast({ place, now, getWeather: () => ({ cloud }) }) : undefined
      }
      isWeatherLoading={false}
      onPlan={onPlan}
    />,
  );
  return { onPlan };
}

it.each([
  [0, '0'],
  [5.67, '5.67'],
])('shows Kp %d as "%s"', (kp, expected) => {
  renderAurora({ data: buildKpForecast({ kp }) });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows a missing Kp as unavailable, not as 0', () => {
  renderAurora({ data: buildKpForecast({ kp: null }) });

  expect(screen.getByRole('heading', { name: 'Unavailable' })).toBeOnTheScreen();
  expect(screen.queryByText('0')).toBeNull();
});

it('plans the best window', () => {
  const { onPlan } = renderAurora({});

  fireEvent.press(screen.getByText('Plan tonight'));

  expect(onPlan).toHaveBeenCalledWith(TROMSO, {
    start: Date.parse('2027-10-26T22:00+02:00'),
    end: Date.parse('2027-10-27T02:00+02:00'),
  });
});

it('faces south in the southern hemisphere', () => {
  renderAurora({ place: HOBART, data: buildKpForecast({ kp: 7 }) });

  expect(screen.getByText(/low in the south$/)).toBeOnTheScreen();
});

it('names cloud as the limit of overcast nights and offers no plan', () => {
  renderAurora({ cloud: 100 });

  expect(screen.getAllByText('Limited by cloud')).toHaveLength(3);
  expect(screen.queryByText('Plan tonight')).toBeNull();
});

it('promises no good chance without a cloud forecast', () => {
  renderAurora({ hasWeather: false });

  expect(screen.getByRole('heading', { name: 'Fair chance' })).toBeOnTheScreen();
  expect(screen.getByText('No cloud forecast')).toBeOnTheScreen();
});

it('says that the midnight sun is too bright', () => {
  renderAurora({ now: Date.parse('2027-06-21T12:00Z') });

  expect(screen.getByRole('heading', { name: 'Too bright' })).toBeOnTheScreen();
});

it('greys a Kp that is more than 6 hours old', () => {
  renderAurora({ now: AURORA_NOW + 7 * HOUR_MS, data: buildKpForecast({ kp: 5.67 }) });

  expect(screen.getByText('5.67')).toHaveStyle({ color: themes.light.colors.textMuted });
});

it('shows the age of the last measurement in the feed', () => {
  renderAurora({ now: AURORA_NOW + 20 * HOUR_MS, data: buildKpForecast() });

  expect(screen.getByText('Measured 20 h ago')).toBeOnTheScreen();
});
