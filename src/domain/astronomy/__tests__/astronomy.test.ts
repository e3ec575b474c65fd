import { MINUTE_MS, formatEventTime, getLocalDate } from '../../time';
import {
  getLightIntervals,
  getLightPhaseAt,
  getMoonEvents,
  getMoonPhase,
  getMoonPosition,
  getNight,
  getSunDay,
  type GeoLocation,
} from '..';

const TROMSO = { lat: 69.66, lon: 18.82, timezone: 'Europe/Oslo' };
const YOSEMITE = { lat: 37.75, lon: -119.59, timezone: 'America/Los_Angeles' };

function expectWithinTwoMinutes(actual: number | null | undefined, expected: string) {
  expect(Math.abs((actual ?? NaN) - Date.parse(expected))).toBeLessThanOrEqual(2 * MINUTE_MS);
}

function getPhases(location: GeoLocation, localDate: string) {
  return getLightIntervals(location, localDate).map(interval => interval.phase);
}

describe('getSunDay', () => {
  test("gives today's sunset shortly before midnight", () => {
    const location = { lat: -14.41, lon: 128.53, timezone: 'Australia/Perth' };
    const today = getLocalDate('2022-04-14T23:40:00+08:00', location.timezone);
    expectWithinTwoMinutes(getSunDay(location, today).sunset, '2022-04-14T17:20:00+08:00');
  });

  test("uses the location's date when the phone is a day behind", () => {
    const auckland = { lat: -36.85, lon: 174.76, timezone: 'Pacific/Auckland' };
    const day = getSunDay(auckland, getLocalDate('2024-06-11T22:43:00-04:00', auckland.timezone));
    expectWithinTwoMinutes(day.sunrise, '2024-06-12T07:31:00+12:00');
    expectWithinTwoMinutes(day.sunset, '2024-06-12T17:11:00+12:00');
  });

  test.each([
    ['2022-09-24', '06:06:00+12:00', '18:17:00+12:00'],
    ['2022-09-25', '07:04:00+13:00', '19:18:00+13:00'],
  ])('follows the start of daylight saving on %s', (date, sunrise, sunset) => {
    const day = getSunDay({ lat: -40.66, lon: 175.25, timezone: 'Pacific/Auckland' }, date);
    expectWithinTwoMinutes(day.sunrise, `${date}T${sunrise}`);
    expectWithinTwoMinutes(day.sunset, `${date}T${sunset}`);
  });

  test('lists a sunset past midnight under the date of its solar noon', () => {
    const timezone = 'Atlantic/Reykjavik';
    const { sunrise, sunset } = getSunDay({ lat: 64.15, lon: -21.94, timezone }, '2027-06-21');
    const labels = [sunrise, sunset].map(time =>
      formatEventTime(time!, '2027-06-21', { timezone, is24Hour: true }),
    );
    expect(labels).toEqual(['02:55', '00:04 (+1 day)']);
  });

  test.each([
    ['2021-07-16', 'alwaysUp'],
    ['2019-12-25', 'alwaysDown'],
  ])('reports %s in Tromsø as %s', (date, polarState) => {
    expect(getSunDay(TROMSO, date)).toMatchObject({ sunrise: null, sunset: null, polarState });
  });
});

describe('getLightIntervals', () => {
  test('lists the phases of an ordinary day', () => {
    expect(getPhases(YOSEMITE, '2027-03-20').join(' ')).toBe(
      'night blue golden day golden blue night',
    );
  });

  test('has golden light at both ends of a polar day, and no blue hour', () => {
    const [, day] = getLightIntervals(TROMSO, '2021-07-16');
    expect(getPhases(TROMSO, '2021-07-16')).toEqual(['golden', 'day', 'golden']);
    expectWithinTwoMinutes(day?.start, '2021-07-16T03:43:00+02:00');
    expectWithinTwoMinutes(day?.end, '2021-07-16T21:57:00+02:00');
  });

  test('has one golden interval in the polar night', () => {
    const location = { lat: 69.12, lon: 18.12, timezone: 'Europe/Oslo' };
    const golden = getLightIntervals(location, '2019-12-25').filter(
      ({ phase }) => phase === 'golden',
    );
    expect(golden).toHaveLength(1);
    expectWithinTwoMinutes(golden[0]?.start, '2019-12-25T10:16:00+01:00');
    expectWithinTwoMinutes(golden[0]?.end, '2019-12-25T13:19:00+01:00');
  });

  test.each([
    ['2027-06-21', 'day'],
    ['2027-03-25', 'golden'],
    ['2027-12-21', 'night'],
  ])('covers %s at the pole, where nothing is crossed, with %s', (date, expected) => {
    expect(getPhases({ lat: 90, lon: 0, timezone: 'UTC' }, date)).toEqual([expected]);
  });

  test('agrees with getLightPhaseAt at both ends of each interval', () => {
    for (const { start, end, phase } of getLightIntervals(YOSEMITE, '2027-03-20')) {
      expect([start + 1000, end - 1000].map(time => getLightPhaseAt(YOSEMITE, time))).toEqual([
        phase,
        phase,
      ]);
    }
  });
});

describe('moon', () => {
  test.each([
    ['2027-03-08T09:00:00Z', 'New moon'],
    ['2027-03-11T00:00:00Z', 'Waxing crescent'],
    ['2027-03-15T16:00:00Z', 'First quarter'],
    ['2027-03-22T10:00:00Z', 'Full moon'],
    ['2027-03-26T00:00:00Z', 'Waning gibbous'],
    ['2027-04-06T12:00:00Z', 'New moon'],
  ])('at %s is a %s', (time, expected) => {
    expect(getMoonPhase(time).name).toBe(expected);
  });

  test('is about half lit and in the north-west on a Sydney morning', () => {
    const sydney = { lat: -33.87, lon: 151.21 };
    const time = '2024-09-24T06:57:00+10:00';
    expect(getMoonPhase(time).illumination).toBeCloseTo(60, -1);
    expect(getMoonPosition(sydney, time).azimuth).toBeGreaterThan(315);
  });
});

describe('getNight', () => {
  test('starts the moonless range at moonset', () => {
    const moonset = getMoonEvents(YOSEMITE, '2027-08-08').find(
      event => event.direction === 'setting',
    );
    const { darkness, moonlessDarkness } = getNight(YOSEMITE, '2027-08-08');
    expectWithinTwoMinutes(moonlessDarkness?.start, moonset!.time.toISOString());
    expect(moonlessDarkness?.end).toBe(darkness?.end);
  });

  test('has no moonless range at full moon', () => {
    expect(getNight(YOSEMITE, '2027-08-16').moonlessDarkness).toBeNull();
  });

  test('shows the Milky Way core from dusk until it sets in August', () => {
    const { darkness, milkyWayCore } = getNight(YOSEMITE, '2027-08-02');
    expect(milkyWayCore?.start).toBe(darkness?.start);
    expect(milkyWayCore?.end).toBeLessThan(darkness!.end);
  });

  test('has no Milky Way core in December', () => {
    expect(getNight(YOSEMITE, '2027-12-20').milkyWayCore).toBeNull();
  });

  test('has no darkness in a northern summer', () => {
    expect(getNight(TROMSO, '2027-08-15')).toMatchObject({
      darkness: null,
      moonlessDarkness: null,
    });
  });
});
