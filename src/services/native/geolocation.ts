import { Platform } from 'react-native';
import GeolocationService from 'react-native-geolocation-service';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import type { Geolocation, PositionResult } from '../geolocation';

const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 15_000, maximumAge: 30_000 };

/** Android users may grant only the approximate location, which is enough for a forecast. */
async function requestPermission(): Promise<boolean> {
  const statuses = await requestMultiple(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
  );
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

function readPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    GeolocationService.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'located', position: { lat: coords.latitude, lon: coords.longitude } }),
      () => resolve({ status: 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

export const nativeGeolocation: Geolocation = {
  requestPosition: async () =>
    (await requestPermission()) ? readPosition() : { status: 'denied' },
};
