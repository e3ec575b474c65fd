import {
  buildScoredForecast,
  FORECAST_NOW,
  FORECAST_PLACE,
  LANDSCAPE_PROFILE,
} from '../../../../dev/fixtures/forecast';
import { getSunDay } from '../../astronomy';
import { DAY_MS, HOUR_MS, MINUTE_MS, getLocalDate, intersectRanges } from '../../time';
import { findBetterOptions, findNearbyLocations, needsBetterOption } from '../betterOptions';

const FAIR = { cloud: 40, precipProb: 0, precip: 0, wind: 2, gust: 3, weatherCode: 2 };
/** Raises a rain warning and still scores over 70 by day. */
const WET = { ...FAIR, precipProb: 20, precip: 2 };

/** Thursday 5 – 7 PM. */
const range = { start: Date.parse('2027-10-15T00:00Z'), end: Date.parse('2027-10-15T02:00Z') };
const headland = { ...FORECAST_PLACE, name: 'Headland', lat: 37.9 };

function buildForecast(isWet: (start: number) => boolean, profile = LANDSCAPE_PROFILE) {
  return buildScoredForecast({ profile, getWeather: start => (isWet(start) ? WET : FAIR) });
}

const isDuringShoot = (start: number) => start >= range.start && start < range.end;

function findOptions(overrides: Partial<Parameters<typeof findBetterOptions>[0]> = {}) {
  return findBetterOptions({
    range,
    forecast: buildForecast(isDuringShoot),
    nearbyForecasts: [],
    busyRanges: [],
    now: FORECAST_NOW,
    ...overrides,
  });
}

test.each([
  [69, [], true],
  [70, [], false],
  [85, ['wind' as const], true],
  [null, [], false],
])('a score of %s with warnings %j needs an alternative: %s', (score, warnings, expected) => {
  expect(needsBetterOption({ score, warnings })).toBe(expected);
});

test('offers one option of each kind when all three exist', () => {
  const nearbyForecasts = [{ location: headland, forecast: buildForecast(() => false) }];

  const kinds = findOptions({ nearbyForecasts }).map(option => option.kind);

  expect(kinds.sort()).toEqual(['nearby', 'sameDay', 'sameLight']);
});

test('offers three options at most, each as long as the shoot', () => {
  const durations = findOptions().map(({ start, end }) => (end - start) / HOUR_MS);

  expect(durations).toEqual([2, 2, 2]);
});

test('offers no time with a warning, however well it scores', () => {
  const forecast = buildForecast(() => true);

  expect(forecast.windows).not.toHaveLength(0);
  expect(findOptions({ forecast })).toEqual([]);
});

test('keeps the offset from sunset, not the clock time, across the end of DST', () => {
  const saturday = { start: Date.parse('2027-11-07T00:00Z'), end: Date.parse('2027-11-07T01:30Z') };
  const now = saturday.start - 4 * HOUR_MS;
  const forecast = buildScoredForecast({
    now,
    getWeather: start => (start < saturday.end ? WET : FAIR),
  });
  const getSunsetOffset = (time: number) =>
    getSunDay(FORECAST_PLACE, getLocalDate(time, FORECAST_PLACE.timezone)).sunset! - time;

  const [sunday] = findOptions({ range: saturday, forecast, now });

  expect(sunday!.start).toBe(Date.parse('2027-11-07T16:00-08:00'));
  expect(Math.abs(getSunsetOffset(sunday!.start) - getSunsetOffset(saturday.start))).toBeLessThan(
    3 * MINUTE_MS,
  );
});

test('follows the sunset as it moves earlier over a week', () => {
  const forecast = buildForecast(start => start < range.start + 6.5 * DAY_MS);

  expect(findOptions({ forecast })).toMatchObject([
    { start: Date.parse('2027-10-21T16:50-07:00') },
  ]);
});

test('avoids the user’s other shoots', () => {
  const busyRanges = findOptions();

  const options = findOptions({ busyRanges });

  expect(options).toHaveLength(3);
  expect(options.filter(option => busyRanges.some(busy => intersectRanges(busy, option)))).toEqual(
    [],
  );
});

test('offers no time in the past', () => {
  const now = range.start - MINUTE_MS;

  expect(Math.min(...findOptions({ now }).map(option => option.start))).toBeGreaterThan(range.end);
});

test('offers other times only within the user’s time bands', () => {
  const preferences = { ...LANDSCAPE_PROFILE.preferences, timeBands: ['morning' as const] };
  const forecast = buildForecast(isDuringShoot, { ...LANDSCAPE_PROFILE, preferences });

  expect(findOptions({ forecast })).toMatchObject([
    { kind: 'sameDay', start: Date.parse('2027-10-14T10:00-07:00') },
  ]);
});

test('follows solar noon where the sun does not set', () => {
  const place = { name: 'Tromsø', lat: 69.66, lon: 18.82, timezone: 'Europe/Oslo' };
  const evening = { start: Date.parse('2027-06-20T20:00Z'), end: Date.parse('2027-06-20T22:00Z') };
  const now = evening.start - HOUR_MS;
  const forecast = buildScoredForecast({
    place,
    now,
    getWeather: start => (start < evening.end ? WET : FAIR),
  });

  expect(findOptions({ range: evening, forecast, now })[0]?.start).toBe(evening.start + DAY_MS);
});

test('nearby locations exclude the shoot’s own and those beyond 80 km', () => {
  const distantPlace = { ...FORECAST_PLACE, lat: 38.6 };

  expect(findNearbyLocations(FORECAST_PLACE, [distantPlace, FORECAST_PLACE, headland])).toEqual([
    headland,
  ]);
});
