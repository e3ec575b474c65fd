import { HOBART, TROMSO } from '../../../../dev/fixtures/aurora';
import { getLocalDate, HOUR_MS } from '../../time';
import {
  findNewAndFullMoons,
  getCurrentMonth,
  getMeanDaylight,
  getUpcomingMonth,
  listWeeklySunDays,
} from '..';

const QUITO = { name: 'Quito', lat: -0.18, lon: -78.47, timezone: 'America/Guayaquil' };
const SOUTH_POLE = { name: 'the South Pole', lat: -90, lon: 0, timezone: 'Antarctica/McMurdo' };

it.each([
  { place: QUITO, month: 3, minHours: 12.05, maxHours: 12.15 },
  { place: HOBART, month: 12, minHours: 15.1, maxHours: 15.4 },
  { place: TROMSO, month: 6, minHours: 24, maxHours: 24 },
  { place: TROMSO, month: 12, minHours: 0, maxHours: 0 },
  { place: TROMSO, month: 5, minHours: 22, maxHours: 23 },
  { place: TROMSO, month: 1, minHours: 1.5, maxHours: 2.5 },
  { place: SOUTH_POLE, month: 1, minHours: 24, maxHours: 24 },
])(
  'averages $minHours to $maxHours h of daylight at $place.name in month $month',
  ({ place, month, minHours, maxHours }) => {
    const hours = getMeanDaylight(place, { year: 2027, month }) / HOUR_MS;

    expect(hours).toBeGreaterThanOrEqual(minHours);
    expect(hours).toBeLessThanOrEqual(maxHours);
  },
);

it("takes the current month from the location's zone", () => {
  expect(getCurrentMonth(Date.parse('2027-12-31T14:00Z'), HOBART.timezone)).toEqual({
    year: 2028,
    month: 1,
  });
});

it.each([
  [9, 2028],
  [10, 2027],
  [11, 2027],
])('plans month %d for %d when it is October 2027', (month, year) => {
  expect(getUpcomingMonth(month, { year: 2027, month: 10 })).toEqual({ year, month });
});

it('lists sun times up to the leap day', () => {
  expect(listWeeklySunDays(HOBART, { year: 2028, month: 2 })[4]?.localDate).toBe('2028-02-29');
});

it.each([
  ['America/Denver', ['2023-08-01', '2023-08-30']],
  ['Australia/Hobart', ['2023-08-02', '2023-08-31']],
])('finds both full moons of August 2023 in %s', (timezone, expectedDates) => {
  const fullMoons = findNewAndFullMoons({ year: 2023, month: 8 }, timezone).filter(
    ({ phase }) => phase === 'full',
  );

  expect(fullMoons.map(({ time }) => getLocalDate(time, timezone))).toEqual(expectedDates);
});
