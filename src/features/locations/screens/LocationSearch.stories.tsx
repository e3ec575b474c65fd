import type { Meta, StoryObj } from '@storybook/react-native';
import { bakerBeach } from '../../../../dev/fixtures/locations';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { PlaceSearchView } from '../components/PlaceSearch.view';
import { LocationSearchView } from './LocationSearchScreen.view';

const position = { isLocating: false, onLocate: noop, onOpenSettings: noop };
const attributions = [{ text: 'Place names from GeoNames', url: 'https://www.geonames.org' }];
const country = 'United States';
const results = [
  { ...bakerBeach, region: 'California', country },
  {
    name: 'Baker City',
    region: 'Oregon',
    country,
    lat: 44.77,
    lon: -117.83,
    timezone: 'America/Los_Angeles',
  },
  {
    name: 'Mount Baker-Snoqualmie National Forest',
    region: 'Washington',
    country,
    lat: 48.5,
    lon: -121.4,
    timezone: 'America/Los_Angeles',
  },
  {
    name: 'Baker Lake',
    region: 'Nunavut',
    country: 'Canada',
    lat: 64.32,
    lon: -96.02,
    timezone: 'America/Rankin_Inlet',
  },
];

const meta = {
  title: 'Locations/Search',
  component: PlaceSearchView,
  render: args => (
    <LocationSearchView onBack={noop}>
      <PlaceSearchView {...args} />
    </LocationSearchView>
  ),
  args: {
    text: '',
    state: { status: 'idle' },
    position,
    savedLocations: [bakerBeach],
    onChangeText: noop,
    onRetry: noop,
    onSelect: noop,
    onSave: noop,
  },
} satisfies Meta<typeof PlaceSearchView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Start: Story = {};

export const Results: Story = {
  args: { text: 'Baker', state: { status: 'loaded', results, attributions } },
};

export const Coordinates: Story = {
  args: {
    text: '36°22′17″N 121°54′07″W',
    state: {
      status: 'loaded',
      results: [{ ...bakerBeach, name: '36.3714° N, 121.9019° W', lat: 36.3714, lon: -121.9019 }],
      attributions: [],
    },
  },
};

export const Locating: Story = { args: { position: { ...position, isLocating: true } } };
export const Located: Story = { args: { currentPlace: bakerBeach, savedLocations: [] } };
export const PermissionDenied: Story = { args: { position: { ...position, failure: 'denied' } } };
export const Loading: Story = { args: { text: 'Baker', state: { status: 'loading' } } };
export const Offline: Story = { args: { text: 'Baker', state: { status: 'offline' } } };

export const NoResults: Story = {
  args: { text: 'Bakre Baech', state: { status: 'loaded', results: [], attributions } },
};

export const InvalidCoordinates: Story = {
  args: {
    text: '37.5, 200.5',
    state: { status: 'invalid', message: 'Longitude must be between −180 and 180.' },
  },
};

export const Failed: Story = {
  args: {
    text: 'Baker',
    state: { status: 'failed', message: 'The server took too long to answer. Try again.' },
  },
};

export const LongName: Story = {
  args: { currentPlace: { ...bakerBeach, name: LONG_TEXT.placeName }, savedLocations: [] },
};
