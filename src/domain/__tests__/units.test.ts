import {
  formatDistance,
  formatHeight,
  formatPrecipitation,
  formatTemperature,
  formatWind,
} from '../units';

test.each([
  { format: formatTemperature, value: 16, expected: ['16°', '61°'] },
  { format: formatTemperature, value: -0.3, expected: ['0°', '31°'] },
  { format: formatWind, value: 10, expected: ['36 km/h', '22 mph'] },
  { format: formatWind, value: 0, expected: ['0 km/h', '0 mph'] },
  { format: formatPrecipitation, value: 1.27, expected: ['1.3 mm', '0.05 in'] },
  { format: formatDistance, value: 120, expected: ['120 m', '390 ft'] },
  { format: formatDistance, value: 998, expected: ['1 km', '0.6 mi'] },
  { format: formatDistance, value: 24_140, expected: ['24 km', '15 mi'] },
  { format: formatHeight, value: -0.137, expected: ['−0.14 m', '−0.45 ft'] },
  { format: formatHeight, value: -0.001, expected: ['0.00 m', '0.00 ft'] },
])('$value is shown as $expected', ({ format, value, expected }) => {
  expect([format(value, 'metric'), format(value, 'imperial')]).toEqual(expected);
});

test.each([formatTemperature, formatWind, formatPrecipitation, formatDistance])(
  '%p shows a missing value as a dash',
  format => {
    expect(format(null, 'metric')).toBe('–');
  },
);
