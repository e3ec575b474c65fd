import { findNearest, formatCoordinates } from '..';

test('finds the nearest of several candidates in the radius', () => {
  const nearest = { lat: 0.002, lon: 0 };
  expect(findNearest([{ lat: 0.008, lon: 0 }, nearest], { lat: 0, lon: 0 }, 1000)).toBe(nearest);
});

test('finds nothing outside the radius', () => {
  expect(findNearest([{ lat: 0.0091, lon: 0 }], { lat: 0, lon: 0 }, 1000)).toBeUndefined();
});

test('formats coordinates with hemisphere letters', () => {
  expect(formatCoordinates({ lat: -33.87, lon: 151.21 })).toBe('33.8700° S, 151.2100° E');
});
