import type { Meta, StoryObj } from '@storybook/react-native';
import { ASTRO_PROFILE, FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { noop } from '../../../../dev/fixtures/noop';
import { buildPlaceForecast, HIGH_SURF_NOTICES } from '../../../../dev/fixtures/placeForecast';
import { PROFILES } from '../../../../dev/fixtures/scoringProfiles';
import { Column } from '../../../components/ui';
import { HOUR_MS } from '../../../domain/time';
import { FORECAST_TABS, ForecastTabBar } from '../components/ForecastTabBar';
import { NoPlaceView } from '../components/NoPlaceView';
import { ForecastView } from './ForecastScreen.view';

const state = buildPlaceForecast();
const emptyState = { ...state, forecast: undefined };
const astroState = buildPlaceForecast({
  profile: ASTRO_PROFILE,
  now: Date.parse('2027-07-09T05:10:00Z'),
  patternOffset: 4,
});

const meta = {
  title: 'Forecast/Home',
  component: ForecastView,
  args: {
    tab: 'Hourly',
    state,
    hasNoticeError: false,
    isSaved: true,
    isSaving: false,
    onSave: noop,
    onOpenDay: noop,
    onOpenPicker: noop,
    onOpenAssistant: noop,
    onOpenRadar: noop,
    onOpenPreferences: noop,
  },
  render: args => (
    <Column flex>
      <ForecastView {...args} />
      <ForecastTabBar
        selectedIndex={FORECAST_TABS.findIndex(({ name }) => name === args.tab)}
        onSelect={noop}
      />
    </Column>
  ),
} satisfies Meta<typeof ForecastView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Hourly: Story = {};

export const GoldenHour: Story = {
  args: {
    state: buildPlaceForecast({ now: Date.parse('2027-10-13T14:20:00Z'), patternOffset: 1 }),
  },
};

export const Week: Story = {
  args: { tab: 'Week', state: buildPlaceForecast({ now: Date.parse('2027-10-12T12:30:00Z') }) },
};

export const DroneWeek: Story = {
  args: { tab: 'Week', state: buildPlaceForecast({ profile: PROFILES.drone }) },
};

export const Month: Story = { args: { tab: 'Month' } };

export const StaleMonth: Story = {
  args: { tab: 'Month', state: buildPlaceForecast({ fetchedAt: FORECAST_NOW - 8 * HOUR_MS }) },
};

export const Astro: Story = { args: { state: astroState } };

export const AstroFarNorth: Story = {
  args: {
    state: buildPlaceForecast({
      profile: ASTRO_PROFILE,
      place: { name: 'Isle of Skye', lat: 57.51, lon: -6.18, timezone: 'Europe/London' },
    }),
  },
};

export const AstroWeek: Story = { args: { tab: 'Week', state: astroState } };

export const NoWindowToday: Story = {
  args: { state: buildPlaceForecast({ patternOffset: 2 }), noticeList: HIGH_SURF_NOTICES },
};

export const UnsavedDistantPlace: Story = {
  args: {
    isSaved: false,
    state: buildPlaceForecast({
      now: Date.parse('2027-10-12T12:19:00Z'),
      place: {
        name: 'Sarangkot sunrise viewpoint above Phewa Lake, on the old trail to Kaskikot village',
        lat: 28.24,
        lon: 83.95,
        timezone: 'Asia/Kathmandu',
      },
    }),
  },
};

export const MidnightSun: Story = {
  args: {
    state: buildPlaceForecast({
      now: Date.parse('2021-07-16T16:00:00Z'),
      place: { name: 'Tromsø', lat: 69.66, lon: 18.82, timezone: 'Europe/Oslo' },
    }),
  },
};

export const MissingData: Story = {
  args: {
    state: buildPlaceForecast({
      getWeather: start =>
        start < FORECAST_NOW + HOUR_MS ? { cloud: null, precipProb: null, precip: null } : {},
    }),
  },
};

export const Offline: Story = {
  args: {
    state: { ...buildPlaceForecast({ fetchedAt: FORECAST_NOW - 2 * HOUR_MS }), isOnline: false },
  },
};

export const Stale: Story = {
  args: {
    state: {
      ...buildPlaceForecast({ fetchedAt: FORECAST_NOW - 8 * HOUR_MS, patternOffset: 4 }),
      errorMessage: 'The server took too long to answer. Try again.',
    },
  },
};

export const Loading: Story = { args: { state: emptyState } };

export const OfflineWithoutCache: Story = { args: { state: { ...emptyState, isOnline: false } } };

export const Failed: Story = {
  args: {
    state: { ...emptyState, errorMessage: 'The server took too long to answer. Try again.' },
  },
};

export const NoPlace: Story = {
  render: () => <NoPlaceView isLoading={false} isOnline onRetry={noop} onSearch={noop} />,
};

export const NoPlaceOffline: Story = {
  render: () => (
    <NoPlaceView
      isLoading={false}
      isOnline={false}
      errorMessage="No connection. Check your signal and try again."
      onRetry={noop}
      onSearch={noop}
    />
  ),
};
