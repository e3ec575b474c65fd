import {
  ASTRO_PROFILE,
  buildForecast,
  buildScoredForecast,
  FORECAST_NOW,
  LANDSCAPE_PROFILE,
} from '../../../../dev/fixtures/forecast';
import { bakerBeach, buildLocation, mountTamalpais } from '../../../../dev/fixtures/locations';
import type { ForecastHour, Location } from '../../../api/generated';
import type { ScoringProfile } from '../../../domain/scoring';
import { HOUR_MS } from '../../../domain/time';
import { buildRows, findBestPick, type ComparisonRow } from '../comparison';
import type { LightFilter } from '../dayCells';
import { getPeakTone } from '../getPeakTone';

const FINE_WEATHER = { cloud: 40, precipProb: 0, precip: 0, wind: 2, gust: 3, weatherCode: 2 };
const auckland = buildLocation(1, { lat: -36.85, lon: 174.76, timezone: 'Pacific/Auckland' });
const reykjavik = buildLocation(1, { lat: 64.15, lon: -21.94, timezone: 'Atlantic/Reykjavik' });
const tromso = buildLocation(1, { lat: 69.66, lon: 18.82, timezone: 'Europe/Oslo' });
const tyrol = buildLocation(1, { lat: 47.52, lon: 12.1, timezone: 'Europe/Vienna' });

interface RowOptions {
  location?: Location;
  filter?: LightFilter;
  profile?: ScoringProfile;
  now?: number;
  fetchedAt?: number;
  weather?: Partial<ForecastHour>;
}

function buildRow({
  location = bakerBeach,
  filter = 'any',
  profile = LANDSCAPE_PROFILE,
  now = FORECAST_NOW,
  fetchedAt,
  weather,
}: RowOptions = {}): ComparisonRow {
  const getWeather = () => ({ ...FINE_WEATHER, ...weather });
  const forecast = buildForecast({ place: location, now, fetchedAt, getWeather });
  return buildRows([{ location, forecast }], { profile, filter, now })[0]!;
}

describe('rows', () => {
  test.each([LANDSCAPE_PROFILE, ASTRO_PROFILE])('match the 7-day view for $shootType', profile => {
    const expectedScores = buildScoredForecast({ profile })
      .days.slice(0, 7)
      .map(({ score }) => score);

    const [row] = buildRows([{ location: bakerBeach, forecast: buildForecast() }], {
      profile,
      filter: 'any',
      now: FORECAST_NOW,
    });

    expect(row?.cells?.map(({ peak }) => peak?.score)).toEqual(expectedScores);
  });

  test('have no scores once a cached forecast has run out', () => {
    const { cells } = buildRow({ fetchedAt: FORECAST_NOW - 40 * 24 * HOUR_MS });

    expect(cells?.map(({ peak }) => peak)).toEqual(Array(7).fill(undefined));
  });

  test('start on the date of their own time zone', () => {
    const now = Date.parse('2024-06-11T22:43:00-04:00');

    expect(buildRow({ now }).cells?.[0]?.date).toBe('2024-06-11');
    expect(buildRow({ now, location: auckland }).cells?.[0]?.date).toBe('2024-06-12');
  });

  test('repeat no date when the clocks go back', () => {
    const { cells } = buildRow({ location: tyrol, now: Date.parse('2025-10-24T10:00:00Z') });

    expect(cells?.map(({ date }) => date.slice(8))).toEqual([
      '24',
      '25',
      '26',
      '27',
      '28',
      '29',
      '30',
    ]);
  });

  test('start with the night under way for astro', () => {
    const now = Date.parse('2027-10-13T01:00:00-07:00');

    expect(buildRow({ now, profile: ASTRO_PROFILE }).cells?.[0]?.date).toBe('2027-10-12');
  });

  test('keep their cells when another forecast arrives', () => {
    const options = { profile: LANDSCAPE_PROFILE, filter: 'any', now: FORECAST_NOW } as const;
    const firstEntry = { location: bakerBeach, forecast: buildForecast() };
    const [rowBefore] = buildRows([firstEntry, { location: mountTamalpais }], options);

    const [rowAfter] = buildRows(
      [firstEntry, { location: mountTamalpais, forecast: buildForecast() }],
      options,
    );

    expect(rowBefore?.cells).toHaveLength(7);
    expect(rowAfter?.cells).toBe(rowBefore?.cells);
  });
});

describe('light filters', () => {
  test.each([
    ['sunrise', 7],
    ['sunset', 18],
    ['night', 19],
  ] as const)('%s in mid-October is scored from %d:00', (filter, expectedHour) => {
    expect(buildRow({ filter }).cells?.[1]?.peak?.hour).toMatchObject({
      localDate: '2027-10-13',
      localHour: expectedHour,
    });
  });

  test('a sunrise that has passed has no score', () => {
    expect(buildRow({ filter: 'sunrise' }).cells?.[0]).toEqual({ date: '2027-10-12' });
  });

  test('a sunset after midnight belongs to the day before', () => {
    const now = Date.parse('2027-06-21T23:10:00Z');

    const { cells } = buildRow({ location: reykjavik, filter: 'sunset', now });

    expect(cells?.[0]).toMatchObject({
      date: '2027-06-21',
      peak: { recommendedRange: { end: Date.parse('2027-06-22T01:00:00Z') } },
    });
  });

  test('the midnight sun leaves no night to score', () => {
    const now = Date.parse('2021-07-10T10:00:00Z');

    const { cells } = buildRow({ location: tromso, filter: 'night', now });

    expect(cells?.filter(({ peak }) => peak)).toEqual([]);
  });

  test('a wet night is warned of rain', () => {
    const { cells } = buildRow({ filter: 'night', weather: { precipProb: 80 } });

    expect(cells?.[0]?.peak?.warning).toBe('rain');
  });

  test('a dry night is not warned of darkness', () => {
    expect(buildRow({ filter: 'night' }).cells?.[0]?.peak).toMatchObject({ warning: undefined });
  });
});

test.each([
  { description: 'a window', overrides: {}, expected: 'success' },
  { description: 'no window', overrides: { recommendedRange: undefined }, expected: 'warning' },
  { description: 'a warning', overrides: { warning: 'wind' }, expected: 'neutral' },
] as const)('a high score with $description has the tone $expected', ({ overrides, expected }) => {
  const peak = buildRow().cells?.[0]?.peak;

  expect(peak && getPeakTone({ ...peak, ...overrides })).toBe(expected);
});

describe('the best pick', () => {
  const showeryRow = buildRow({ weather: { precipProb: 40 } });

  test('is the highest score', () => {
    const fineRow = buildRow({ location: mountTamalpais });

    expect(findBestPick([showeryRow, fineRow])?.row).toBe(fineRow);
  });

  test('is the earliest of equal scores', () => {
    expect(findBestPick([buildRow()])?.date).toBe('2027-10-12');
  });

  test('breaks a tie of peak scores by the mean of the window', () => {
    const showerStart = Date.parse('2027-10-12T17:00-07:00');
    const forecast = buildForecast({
      getWeather: start => ({ ...FINE_WEATHER, precipProb: start === showerStart ? 25 : 0 }),
    });

    const rows = buildRows([{ location: bakerBeach, forecast }], {
      profile: LANDSCAPE_PROFILE,
      filter: 'any',
      now: FORECAST_NOW,
    });

    expect(rows[0]?.cells?.[0]?.peak?.score).toBe(100);
    expect(findBestPick(rows)?.date).toBe('2027-10-13');
  });

  test('prefers a window to a higher score with a warning', () => {
    const gustyRow = buildRow({ location: mountTamalpais, weather: { gust: 25 } });

    expect(findBestPick([gustyRow, showeryRow])?.row).toBe(showeryRow);
  });

  test('prefers a fresh forecast to a stale one', () => {
    const staleRow = buildRow({ location: mountTamalpais, fetchedAt: FORECAST_NOW - 8 * HOUR_MS });

    expect(findBestPick([staleRow, showeryRow])?.row).toBe(showeryRow);
  });
});
