import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { ASTRO_PROFILE, FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { buildPlaceForecast, HIGH_SURF_NOTICES } from '../../../../dev/fixtures/placeForecast';
import { PROFILES } from '../../../../dev/fixtures/scoringProfiles';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { DAY_MS, HOUR_MS } from '../../../domain/time';
import { themes } from '../../../theme';
import stories from '../screens/Forecast.stories';
import { ForecastView } from '../screens/ForecastScreen.view';

const TODAYS_BEST_WINDOW = {
  start: Date.parse('2027-10-12T17:00-07:00'),
  end: Date.parse('2027-10-12T19:00-07:00'),
};

const AUGUST_NEW_MOON = Date.parse('2027-08-02T15:00-07:00');

const regionalSettings = {
  getTimeZone: () => 'America/Toronto',
  uses24HourClock: () => true,
  usesMetricSystem: () => true,
};

function renderHome(
  options: Parameters<typeof buildPlaceForecast>[0] = {},
  props: Partial<ComponentProps<typeof ForecastView>> = {},
) {
  const onPlan = jest.fn();
  const state = { ...buildPlaceForecast(options), onPlan };
  renderWithProviders(<ForecastView {...stories.args} state={state} {...props} />, {
    services: { regionalSettings },
  });
  return { onPlan };
}

function pressFirstRow(label: RegExp) {
  fireEvent.press(screen.getAllByLabelText(label)[0]!);
}

function getLabels(pattern: RegExp): string[] {
  return screen.getAllByLabelText(pattern).map(element => element.props.accessibilityLabel);
}

function getMilkyWayCard() {
  return screen.getByRole('group', { name: 'Next Milky Way night' });
}

describe('header', () => {
  it('plans the best window of today', () => {
    const { onPlan } = renderHome();

    fireEvent.press(screen.getByText('Plan this shoot'));

    expect(onPlan).toHaveBeenCalledWith(expect.objectContaining(TODAYS_BEST_WINDOW));
  });

  it('says why today has no window and names the next one', () => {
    renderHome({ patternOffset: 2 });

    expect(screen.getByText('None today: rain likely')).toBeOnTheScreen();
    expect(screen.getByText('Next window · Thu, Oct 14')).toBeOnTheScreen();
  });

  it('names the weekday of an astro window that starts after midnight', () => {
    const mondayWithLateMoonset = Date.parse('2027-10-11T15:00-07:00');
    renderHome({
      profile: ASTRO_PROFILE,
      now: mondayWithLateMoonset,
      getWeather: () => ({ cloud: 0, precipProb: 0 }),
    });

    expect(screen.getByText(/^0\d:00.* Tue$/)).toBeOnTheScreen();
  });

  it('names the warning of the current hour instead of a rating', () => {
    renderHome({ getWeather: () => ({ cloud: 40, precipProb: 0, gust: 20 }) });

    expect(screen.getByLabelText('Score 83, Windy now')).toBeOnTheScreen();
  });

  it('says that it is dark once the twilight of the current hour has ended', () => {
    const place = {
      name: 'Baker Beach',
      lat: 37.79,
      lon: -122.48,
      timezone: 'America/Los_Angeles',
    };

    renderHome({
      place,
      now: Date.parse('2027-01-09T17:50-08:00'),
      getWeather: () => ({ cloud: 40, precipProb: 0 }),
    });

    expect(screen.getByLabelText(/^Score \d+, Dark now$/)).toBeOnTheScreen();
  });

  it("shows the sunset of the place's date shortly before midnight", () => {
    const place = { name: 'Kimberley', lat: -14.41, lon: 128.53, timezone: 'Australia/Perth' };

    renderHome({ place, now: Date.parse('2022-04-14T23:40+08:00') });

    expect(screen.getByLabelText('Sunset 17:20')).toBeOnTheScreen();
  });

  it("uses and names the place's zone when its date differs from the phone's", () => {
    const place = { name: 'Auckland', lat: -36.85, lon: 174.76, timezone: 'Pacific/Auckland' };

    renderHome({ place, now: Date.parse('2024-06-11T22:43-04:00') });

    expect(screen.getByText('Auckland time (UTC+12)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunrise 07:31')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunset 17:11')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Now, score \d+, Daylight/)).toBeOnTheScreen();
  });
});

describe('Hourly', () => {
  it('plans the best part of a pressed window', () => {
    const { onPlan } = renderHome();

    pressFirstRow(/^Shooting window/);

    expect(onPlan).toHaveBeenCalledWith(expect.objectContaining(TODAYS_BEST_WINDOW));
  });

  it('announces rain that starts within two hours', () => {
    renderHome();

    expect(screen.getByText('Rain likely 15:00 – 16:00')).toBeOnTheScreen();
  });

  it('does not announce rain that starts later', () => {
    renderHome({ now: FORECAST_NOW - 2 * HOUR_MS });

    expect(screen.queryByText(/^Rain likely/)).toBeNull();
  });

  it('shows no score for an hour without a weighted input', () => {
    renderHome({ getWeather: () => ({ cloud: null }) });

    expect(screen.getByLabelText(/^Now, no data/)).toBeOnTheScreen();
  });

  it('keeps the minutes of a half-hour zone', () => {
    renderHome({ place: { name: 'Jaipur', lat: 26.92, lon: 75.82, timezone: 'Asia/Kolkata' } });

    expect(getLabels(/humidity/)[1]).toMatch(/^03:30,/);
  });

  it('opens the full text of an official notice', async () => {
    renderHome({}, { noticeList: HIGH_SURF_NOTICES });

    fireEvent.press(screen.getByText('Details'));

    expect(await screen.findByText(/never turn your back on the ocean/)).toBeOnTheScreen();
  });

  it('hides a cached notice that has ended', () => {
    renderHome({ now: FORECAST_NOW + DAY_MS }, { noticeList: HIGH_SURF_NOTICES });

    expect(screen.queryByText('High Surf Advisory')).toBeNull();
  });

  it('shows the moon and the Milky Way core for astro', () => {
    renderHome({ profile: ASTRO_PROFILE });

    expect(screen.getByText(/^Waxing gibbous, \d+% lit$/)).toBeOnTheScreen();
    expect(screen.getByText('Milky Way core')).toBeOnTheScreen();
  });

  it('names the next Milky Way night for astro', () => {
    renderHome({
      profile: ASTRO_PROFILE,
      now: AUGUST_NEW_MOON,
      getWeather: () => ({ cloud: 0, precipProb: 0 }),
    });

    expect(getMilkyWayCard()).toHaveTextContent(/Tonight2\d:\d\d.*Scores \d+$/);
  });

  it('plans a Milky Way night as an astro shoot', () => {
    const { onPlan } = renderHome({ profile: ASTRO_PROFILE });

    fireEvent.press(screen.getByText('Plan'));

    expect(onPlan).toHaveBeenCalledWith(expect.anything(), {
      title: 'Milky Way',
      shootType: 'astro',
    });
  });

  it('skips Milky Way nights that are forecast to be overcast', () => {
    renderHome({
      profile: ASTRO_PROFILE,
      now: AUGUST_NEW_MOON,
      getWeather: () => ({ cloud: 100 }),
    });

    expect(getMilkyWayCard()).toHaveTextContent(/Aug 2\d.*No forecast yet$/);
  });

  it('says why a far northern place has no Milky Way night', () => {
    const place = { name: 'Skye', lat: 57.51, lon: -6.18, timezone: 'Europe/London' };

    renderHome({ profile: ASTRO_PROFILE, place });

    expect(screen.getByText(/^This far north/)).toBeOnTheScreen();
  });
});

describe('a forecast fetched eight hours ago, before midnight', () => {
  beforeEach(() => {
    renderHome({
      place: { name: 'Shanghai', lat: 31.23, lon: 121.47, timezone: 'Asia/Shanghai' },
      fetchedAt: Date.parse('2024-04-11T23:00+08:00'),
      now: Date.parse('2024-04-12T07:00+08:00'),
    });
  });

  it('starts at the current hour', () => {
    const times = getLabels(/humidity/).map(label => label.split(',')[0]);

    expect(times.slice(0, 2)).toEqual(['Now', '08:00']);
  });

  it('shows its age', () => {
    expect(screen.getByText('Updated 8 h ago')).toBeOnTheScreen();
  });

  it('greys the weather', () => {
    expect(screen.getAllByText(/^\d+°$/, { includeHiddenElements: true })[0]).toHaveStyle({
      color: themes.light.colors.textMuted,
    });
  });

  it('keeps the colour of the sun times', () => {
    expect(screen.getByText(/^Golden \d/)).toHaveStyle({ color: themes.light.colors.onSkyGolden });
  });
});

describe('hour sheet', () => {
  it('labels the sunset colour as an estimate', async () => {
    renderHome();

    pressFirstRow(/^18:00,/);

    expect(await screen.findByText('Sunset colour (estimate)')).toBeOnTheScreen();
  });

  it('plans the best window from one of its hours', async () => {
    const { onPlan } = renderHome();

    pressFirstRow(/^18:00,/);
    fireEvent.press(await screen.findByText('Plan a shoot'));

    expect(onPlan).toHaveBeenCalledWith(expect.objectContaining(TODAYS_BEST_WINDOW));
  });

  it('plans an hour outside any window by itself', async () => {
    const { onPlan } = renderHome();

    pressFirstRow(/^21:00,/);
    fireEvent.press(await screen.findByText('Plan a shoot'));

    const start = Date.parse('2027-10-12T21:00-07:00');
    expect(onPlan).toHaveBeenCalledWith(expect.objectContaining({ start, end: start + HOUR_MS }));
  });
});

describe('7-day', () => {
  it('repeats no date across the end of daylight saving time', () => {
    const place = { name: 'Wörgl', lat: 47.52, lon: 12.1, timezone: 'Europe/Vienna' };

    renderHome({ place, now: Date.parse('2025-10-24T10:00+02:00') }, { tab: 'Week' });

    expect(getLabels(/out of 100/).map(label => label.split(',')[0])).toEqual([
      'Today',
      'Tomorrow',
      'Sun 26',
      'Mon 27',
      'Tue 28',
      'Wed 29',
      'Thu 30',
    ]);
  });

  it('does not call the last golden hour of today unusable', () => {
    renderHome({ now: Date.parse('2027-10-12T18:10-07:00') }, { tab: 'Week' });

    expect(screen.getByLabelText(/^Today, No window · Too little usable light/)).toBeOnTheScreen();
  });

  it('names the moon of an astro window', () => {
    const getWeather = () => ({ cloud: 0, precipProb: 0 });

    renderHome({ profile: ASTRO_PROFILE, now: AUGUST_NEW_MOON, getWeather }, { tab: 'Week' });

    expect(screen.getByLabelText(/^Tonight, .* · No moon,/)).toBeOnTheScreen();
  });

  it('names the next Milky Way night for astro', () => {
    renderHome({ profile: ASTRO_PROFILE }, { tab: 'Week' });

    expect(getMilkyWayCard()).toBeOnTheScreen();
  });

  it('names the strongest gust of a drone window', () => {
    const gustyHourStart = Date.parse('2027-10-13T08:00-07:00');
    const getWeather = (start: number) => ({
      cloud: 40,
      precipProb: 0,
      wind: 2,
      gust: start === gustyHourStart ? 5 : 3,
    });

    renderHome({ profile: PROFILES.drone, getWeather }, { tab: 'Week' });

    expect(
      screen.getByLabelText(/^Tomorrow, .*, Gusts to 11\smph, \d+ out of 100$/),
    ).toBeOnTheScreen();
  });

  it("plans a day's best window", () => {
    const { onPlan } = renderHome({}, { tab: 'Week' });

    fireEvent.press(screen.getByLabelText('Plan Today, 17:00 – 19:00'));

    expect(onPlan).toHaveBeenCalledWith(expect.objectContaining(TODAYS_BEST_WINDOW));
  });
});

describe('30-day', () => {
  it('labels day 16 as low confidence and offers no window', () => {
    renderHome({}, { tab: 'Month' });

    for (let dayNumber = 1; dayNumber < 16; dayNumber++) {
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      });
    }

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: /^Wednesday, Oct 27, Low confidence, \d+ out of 100$/,
    });
    expect(screen.queryByRole('button', { name: 'Plan shoot' })).toBeNull();
  });
});
