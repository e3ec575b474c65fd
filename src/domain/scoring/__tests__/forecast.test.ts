import { PROFILES } from '../../../../dev/fixtures/scoringProfiles';
import { buildWeatherHours } from '../../../../dev/fixtures/weatherHours';
import type { GeoLocation } from '../../geo';
import { DAY_MS, HOUR_MS, formatHour } from '../../time';
import { buildTimeline, scoreForecast } from '..';
import { EQUATOR } from './support';

/** Scores 33 days of clear weather that start the day before `now`. */
function scoreMonth(location: GeoLocation, now: string, profile = PROFILES.landscape) {
  const start = new Date(Math.floor(Date.parse(now) / HOUR_MS) * HOUR_MS - DAY_MS).toISOString();
  const hours = buildWeatherHours(start, 33 * 24, () => ({ cloud: 15 }));
  return scoreForecast(buildTimeline(location, hours), profile, now);
}

describe('days', () => {
  const tyrol = { lat: 47.52, lon: 12.1, timezone: 'Europe/Vienna' };

  test('follow the clock across the end of daylight saving', () => {
    const { days } = scoreMonth(tyrol, '2025-10-24T10:00:00Z');
    expect(days.slice(1, 4).map(day => [day.localDate, day.hours.length])).toEqual([
      ['2025-10-25', 24],
      ['2025-10-26', 25],
      ['2025-10-27', 24],
    ]);
    expect(days[3]?.start).toBe(1761519600_000);
  });

  test('start with the current date and hour when the forecast is from the day before', () => {
    const shanghai = { lat: 31.22, lon: 121.46, timezone: 'Asia/Shanghai' };
    const { days, upcomingHours } = scoreMonth(shanghai, '2024-04-12T07:00:00+08:00');
    expect([days[0]?.localDate, upcomingHours[0]?.localHour]).toEqual(['2024-04-12', 7]);
  });

  test('beyond the 15th have a low-confidence score and no window', () => {
    const { days } = scoreMonth(EQUATOR, '2027-03-20T09:00:00Z');
    expect(days.map(day => day.isLowConfidence)).toEqual([
      ...Array(15).fill(false),
      ...Array(15).fill(true),
    ]);
    expect(days[15]).toMatchObject({
      score: 97,
      bestWindow: null,
      noWindowReason: 'lowConfidence',
    });
  });

  test('are empty once the forecast has run out', () => {
    const timeline = buildTimeline(EQUATOR, buildWeatherHours('2027-03-20T00:00:00Z', 48));
    expect(scoreForecast(timeline, PROFILES.astro, '2027-05-01T00:00:00Z')).toMatchObject({
      days: [],
      currentHour: null,
    });
  });

  test('are empty for a forecast without hours', () => {
    expect(scoreForecast(buildTimeline(EQUATOR, []), PROFILES.landscape, 0).days).toEqual([]);
  });
});

describe("today's best window", () => {
  test('ignores hours that are over', () => {
    const { days } = scoreMonth(EQUATOR, '2027-03-20T09:00:00Z');
    expect(days[0]?.bestWindow?.hours.map(hour => hour.localHour)).toEqual([15, 16, 17, 18]);
  });

  test('is absent after dark', () => {
    const { days } = scoreMonth(EQUATOR, '2027-03-20T20:00:00Z');
    expect(days[0]).toMatchObject({ noWindowReason: 'light', peakHour: { warnings: ['light'] } });
  });
});

describe('astro days', () => {
  test('run from noon to noon', () => {
    const { days } = scoreMonth(EQUATOR, '2027-03-08T15:00:00Z', PROFILES.astro);
    expect(days[0]).toMatchObject({
      start: Date.parse('2027-03-08T12:00:00Z'),
      end: Date.parse('2027-03-09T12:00:00Z'),
    });
  });

  test.each([
    ['02:00', '2027-03-07'],
    ['09:00', '2027-03-08'],
  ])('at %s start with the night of %s', (time, expected) => {
    expect(scoreMonth(EQUATOR, `2027-03-08T${time}:00Z`, PROFILES.astro).days[0]?.localDate).toBe(
      expected,
    );
  });
});

test('rows keep their true minutes in a half-hour zone', () => {
  const delhi = { lat: 28.6, lon: 77.2, timezone: 'Asia/Kolkata' };
  const { currentHour } = scoreMonth(delhi, '2027-03-20T09:10:00Z');
  expect(formatHour(currentHour!.start, { timezone: delhi.timezone, is24Hour: true })).toBe(
    '14:30',
  );
});

test('every evening of a year in Miami has a golden row', () => {
  const miami = { lat: 25.82, lon: -80.3, timezone: 'America/New_York' };
  const { hours } = buildTimeline(miami, buildWeatherHours('2027-01-01T05:00:00Z', 365 * 24));
  const goldenEvenings = hours.filter(hour => hour.phase === 'golden' && hour.localHour > 12);
  expect(new Set(goldenEvenings.map(hour => hour.localDate)).size).toBe(365);
});
