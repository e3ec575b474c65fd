import { Platform } from 'react-native';
import GeolocationService, { type GeoPosition } from 'react-native-geolocation-service';
import { PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { nativeGeolocation } from '../geolocation';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
const getCurrentPosition = jest.mocked(GeolocationService.getCurrentPosition);

function grantPermissions(...grantedPermissions: string[]) {
  (requestMultiple as jest.Mock).mockImplementation(async (permissions: string[]) =>
    Object.fromEntries(
      permissions.map(name => [name, grantedPermissions.includes(name) ? 'granted' : 'blocked']),
    ),
  );
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  getCurrentPosition
    .mockReset()
    .mockImplementation(onSuccess =>
      onSuccess({ coords: { latitude: 37.7936, longitude: -122.4836 } } as GeoPosition),
    );
});

test('returns the position once the permission is granted', async () => {
  grantPermissions(LOCATION_WHEN_IN_USE);

  expect(await nativeGeolocation.requestPosition()).toEqual({
    status: 'located',
    position: { lat: 37.7936, lon: -122.4836 },
  });
});

test.each([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION])('%s is enough on Android', async name => {
  jest.replaceProperty(Platform, 'OS', 'android');
  grantPermissions(name);

  expect(await nativeGeolocation.requestPosition()).toMatchObject({ status: 'located' });
});

test('reads no position when the permission is denied', async () => {
  grantPermissions();

  expect(await nativeGeolocation.requestPosition()).toEqual({ status: 'denied' });
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

test('reports a timeout as unavailable', async () => {
  grantPermissions(LOCATION_WHEN_IN_USE);
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({ code: 3, message: 'Location request timed out.' }),
  );

  expect(await nativeGeolocation.requestPosition()).toEqual({ status: 'unavailable' });
});
