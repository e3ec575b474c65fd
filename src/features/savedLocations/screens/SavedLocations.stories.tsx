import type { Meta, StoryObj } from '@storybook/react-native';
import {
  ASTRO_PROFILE,
  buildForecast,
  FORECAST_NOW,
  LANDSCAPE_PROFILE,
} from '../../../../dev/fixtures/forecast';
import { bakerBeach, buildLocation, savedLocations } from '../../../../dev/fixtures/locations';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { HOUR_MS } from '../../../domain/time';
import { buildRows } from '../comparison';
import { DeleteLocationDialog } from '../components/DeleteLocationDialog';
import { LightFilterSheet } from '../components/LightFilterChip';
import { LocationMenu } from '../components/LocationMenu';
import { RenameLocationDialog } from '../components/RenameLocationDialog';
import type { LightFilter } from '../dayCells';
import { SavedLocationsView } from './SavedLocationsScreen.view';

function buildSampleRows({
  locations = savedLocations,
  profile = LANDSCAPE_PROFILE,
  filter = 'any' as LightFilter,
  fetchedAt = FORECAST_NOW,
} = {}) {
  const entries = locations.map((location, index) => ({
    location,
    forecast: buildForecast({ place: location, fetchedAt, patternOffset: index * 4 }),
  }));
  return buildRows(entries, { profile, filter, now: FORECAST_NOW });
}

const rows = buildSampleRows();
const worldRows = buildSampleRows({
  locations: [
    bakerBeach,
    buildLocation(1, {
      name: 'Piha Beach',
      lat: -36.95,
      lon: 174.47,
      timezone: 'Pacific/Auckland',
    }),
    buildLocation(2, {
      name: LONG_TEXT.placeName,
      lat: 63.4,
      lon: -19.13,
      timezone: 'Atlantic/Reykjavik',
    }),
  ],
});
const staleRows = buildSampleRows({ fetchedAt: FORECAST_NOW - 8 * HOUR_MS });
const longNameLocation = { ...bakerBeach, name: LONG_TEXT.placeName };
const errorMessage = 'The server took too long to answer. Try again.';

function limitLoadedForecasts(forecastCount: number, hasFailed: boolean) {
  return rows.map((row, index) =>
    index < forecastCount ? row : { location: row.location, hasFailed },
  );
}

const meta = {
  title: 'Locations/Saved',
  component: SavedLocationsView,
  args: {
    mode: 'list',
    filter: 'any',
    rows,
    now: FORECAST_NOW,
    locationLimit: 50,
    attributions: [{ text: 'Sample data' }],
    scoresNightLight: false,
    isLoading: false,
    isOnline: true,
    isRefreshing: false,
    onChangeMode: noop,
    onChangeFilter: noop,
    onOpen: noop,
    onOpenMenu: noop,
    onAction: noop,
    onMove: noop,
    onOpenDay: noop,
    onOpenPreferences: noop,
    onRefresh: noop,
    onAdd: noop,
    onBack: noop,
  },
} satisfies Meta<typeof SavedLocationsView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const List: Story = {};
export const ListAcrossZones: Story = { args: { rows: worldRows, locationLimit: 3 } };
export const ListPartlyFailed: Story = {
  args: { rows: limitLoadedForecasts(4, true), errorMessage },
};
export const Empty: Story = { args: { rows: [] } };
export const Loading: Story = { args: { rows: [], isLoading: true } };
export const Failed: Story = { args: { rows: [], errorMessage } };
export const Offline: Story = { args: { rows: [], errorMessage, isOnline: false } };

export const Compare: Story = { args: { mode: 'compare' } };
export const CompareAcrossZones: Story = { args: { mode: 'compare', rows: worldRows.slice(1) } };
export const CompareArriving: Story = {
  args: { mode: 'compare', rows: limitLoadedForecasts(2, false) },
};
export const ComparePartlyFailed: Story = {
  args: { mode: 'compare', rows: limitLoadedForecasts(2, true), errorMessage },
};
export const CompareStale: Story = { args: { mode: 'compare', rows: staleRows, isOnline: false } };

export const CompareNights: Story = {
  args: { mode: 'compare', filter: 'night', rows: buildSampleRows({ filter: 'night' }) },
};

export const CompareAstro: Story = {
  args: { mode: 'compare', rows: buildSampleRows({ profile: ASTRO_PROFILE }) },
};

export const LightFilters: Story = {
  render: () => <LightFilterSheet filter="sunset" onChange={noop} onClose={noop} />,
};

export const Menu: Story = {
  render: () => (
    <LocationMenu
      title={LONG_TEXT.placeName}
      index={1}
      locationCount={3}
      onSelect={noop}
      onClose={noop}
    />
  ),
};

export const Rename: Story = {
  render: () => <RenameLocationDialog location={bakerBeach} onClose={noop} />,
};

export const RenameLongName: Story = {
  render: () => <RenameLocationDialog location={longNameLocation} onClose={noop} />,
};

export const Delete: Story = {
  render: () => <DeleteLocationDialog location={bakerBeach} onClose={noop} />,
};

export const DeleteLongName: Story = {
  render: () => <DeleteLocationDialog location={longNameLocation} onClose={noop} />,
};
