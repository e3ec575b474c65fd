import { formatBearing, getDistanceMetres } from '../geo';

test('a degree of longitude across the antimeridian is 111 km on the equator', () => {
  expect(getDistanceMetres({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(
    111_195,
    0,
  );
});

test.each([
  [261.2, '261° W'],
  [359.7, '0° N'],
  [-45, '315° NW'],
])('an azimuth of %d is %s', (azimuth, expected) => {
  expect(formatBearing(azimuth)).toBe(expected);
});
