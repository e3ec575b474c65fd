import type { Geolocation } from '../../src/services/geolocation';
import { defineControl } from '../controls';

const POSITIONS = {
  'San Francisco': { lat: 37.7936, lon: -122.4836 },
  Denver: { lat: 39.7392, lon: -104.9903 },
  Tromsø: { lat: 69.6492, lon: 18.9553 },
  Sydney: { lat: -33.8688, lon: 151.2093 },
};

const permissionControl = defineControl('Location permission', ['granted', 'denied']);
const positionControl = defineControl('Position', [
  'San Francisco',
  'Denver',
  'Tromsø',
  'Sydney',
  'unavailable',
]);

export const fakeGeolocation: Geolocation = {
  async requestPosition() {
    if (permissionControl.getValue() === 'denied') {
      return { status: 'denied' };
    }
    const positionName = positionControl.getValue();
    return positionName === 'unavailable'
      ? { status: 'unavailable' }
      : { status: 'located', position: POSITIONS[positionName] };
  },
};
