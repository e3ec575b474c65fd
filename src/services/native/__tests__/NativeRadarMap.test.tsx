import { fireEvent, screen } from '@testing-library/react-native';
import { Image, Platform, TurboModuleRegistry } from 'react-native';
import Config from 'react-native-config';
import MapView, { UrlTile } from 'react-native-maps';
import { bakerBeach } from '../../../../dev/fixtures/locations';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { getInitialCamera, getViewport, parseLabel } from '../../../domain/map';
import { NativeRadarMap } from '../NativeRadarMap';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));

const size = { width: 390, height: 600 };
const camera = getInitialCamera(bakerBeach);
const getTileDirectory = jest.fn();
const onCameraChange = jest.fn();

function renderMap(platform: 'ios' | 'android', mapsKey = '') {
  jest.replaceProperty(Platform, 'OS', platform);
  Config.GOOGLE_MAPS_API_KEY = mapsKey;
  renderWithProviders(
    <NativeRadarMap
      ref={null}
      position={bakerBeach}
      size={size}
      viewport={getViewport(camera, size)}
      layers={[{ tileUrl: 'https://api.example.test/{z}/{x}/{y}', opacity: 0.8 }]}
      maxLayerZoom={7}
      labels={[parseLabel('San Jose|37.34|-121.89|5')]}
      onCameraChange={onCameraChange}
    />,
  );
}

beforeEach(() => {
  const { getEnforcing } = TurboModuleRegistry;
  getTileDirectory.mockResolvedValue('file:///tiles/');
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation(name =>
      name === 'BaseMap' ? { getTileDirectory, getConstants: () => ({}) } : getEnforcing(name),
    );
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', ''],
  ['android', 'key'],
] as const)('%s with key "%s" draws the radar over the bundled tiles', async (platform, key) => {
  renderMap(platform, key);
  await screen.findByText('San Jose');

  expect(screen.UNSAFE_getAllByType(UrlTile).map(layer => layer.props)).toMatchObject([
    { urlTemplate: 'file:///tiles/{z}-{x}-{y}.png', shouldReplaceMapContent: true },
    { urlTemplate: 'https://api.example.test/{z}/{x}/{y}', maximumNativeZ: 7, opacity: 0.8 },
  ]);
});

test('Android without a key draws the tiles without Google Maps', async () => {
  renderMap('android');
  await screen.findByText('San Jose');

  const uris = screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri);
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(uris).toContain('file:///tiles/6-10-24.png');
  expect(uris).toContain('https://api.example.test/7/20/49');
});

test('the initial region is reported as the initial camera', async () => {
  renderMap('ios');
  await screen.findByText('San Jose');
  const map = screen.UNSAFE_getByType(MapView);

  fireEvent(map, 'regionChangeComplete', map.props.initialRegion);

  expect(onCameraChange).toHaveBeenLastCalledWith(camera);
});

test('a failure to unpack the tiles can be retried', async () => {
  getTileDirectory.mockRejectedValueOnce(new Error('ENOSPC'));
  renderMap('android');

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('San Jose')).toBeOnTheScreen();
});
