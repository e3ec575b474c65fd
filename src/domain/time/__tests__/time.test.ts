import { IANAZone } from 'luxon';

import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  addDays,
  formatDate,
  formatDayLabel,
  formatDuration,
  formatTime,
  formatTimeRange,
  formatUpdatedAgo,
  formatZoneLabel,
  getDayRange,
  getUtcOffset,
  isStale,
} from '..';

const CLOCK_12 = { timezone: 'UTC', is24Hour: false };
const CLOCK_24 = { timezone: 'UTC', is24Hour: true };

test.each([
  ['2025-10-26', 'Europe/Vienna', 25],
  ['2027-03-28', 'Europe/Vienna', 23],
  ['2027-09-05', 'America/Santiago', 23],
  ['2027-10-03', 'Australia/Lord_Howe', 23.5],
  ['2027-01-09', 'Asia/Kathmandu', 24],
])('%s in %s lasts %d hours', (date, timezone, expected) => {
  const { start, end } = getDayRange(date, timezone);
  expect((end - start) / HOUR_MS).toBe(expected);
});

test.each(['Europe/Vienna', 'Africa/Casablanca', 'Australia/Lord_Howe'])(
  'cached offsets of %s equal the zone database across a transition',
  timezone => {
    const times = Array.from({ length: 90 * 24 }, (_, index) => Date.UTC(2025, 1, 1, index, 30));
    const zone = IANAZone.create(timezone);
    expect(times.map(time => getUtcOffset(time, timezone))).toEqual(
      times.map(time => zone.offset(time) * MINUTE_MS),
    );
  },
);

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
  ['00:00:00', '12:00 AM', '00:00'],
  ['12:05:00', '12:05 PM', '12:05'],
  ['18:59:40', '7:00 PM', '19:00'],
])('formatTime shows %s as %s or %s', (time, expected12, expected24) => {
  const instant = `2027-01-09T${time}Z`;
  expect([formatTime(instant, CLOCK_12), formatTime(instant, CLOCK_24)]).toEqual([
    expected12,
    expected24,
  ]);
});

test.each([
  ['09T16:00', '09T19:00', CLOCK_12, '4 – 7 PM'],
  ['09T11:00', '09T13:00', CLOCK_12, '11 AM – 1 PM'],
  ['09T18:02', '09T19:00', CLOCK_12, '6:02 – 7:00 PM'],
  ['09T18:00', '10T17:00', CLOCK_12, '6 PM – 5 PM'],
  ['09T16:00', '09T19:00', CLOCK_24, '16:00 – 19:00'],
])('formatTimeRange from %s to %s with %j is %s', (start, end, clock, expected) => {
  expect(formatTimeRange({ start: `2027-01-${start}Z`, end: `2027-01-${end}Z` }, clock)).toBe(
    expected,
  );
});

test.each([
  ['weekdayDay', 'Sun 17'],
  ['monthDay', 'Oct 17'],
  ['long', 'Sunday, Oct 17'],
  ['withYear', 'Oct 17, 2027'],
] as const)('formatDate in the %s style is %s', (style, expected) => {
  expect(formatDate('2027-10-17', style)).toBe(expected);
});

test.each([
  ['2027-12-31', 'Today'],
  ['2028-01-01', 'Tomorrow'],
  ['2028-01-02', 'Sun, Jan 2'],
])('formatDayLabel shows %s as %s', (date, expected) => {
  expect(formatDayLabel(date, '2027-12-31')).toBe(expected);
});

test.each([
  [45, '45 min'],
  [59.8, '1 h'],
  [90, '1 h 30 min'],
])('formatDuration shows %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'Updated just now'],
  [4 * MINUTE_MS, 'Updated 4 min ago'],
  [8 * HOUR_MS, 'Updated 8 h ago'],
  [3 * DAY_MS, 'Updated 3 days ago'],
])('an age of %d ms reads %s', (age, expected) => {
  expect(formatUpdatedAgo(0, age)).toBe(expected);
});

test('weather is stale after six hours', () => {
  expect([isStale(0, 6 * HOUR_MS), isStale(0, 6 * HOUR_MS + 1)]).toEqual([false, true]);
});

test.each([
  ['Asia/Kathmandu', 'Kathmandu time (UTC+5:45)'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time (UTC−3)'],
  ['Etc/GMT+8', 'Local time (UTC−8)'],
  ['Europe/Paris', null],
])('on a phone in Berlin, %s is labelled %s', (timezone, expected) => {
  expect(formatZoneLabel(timezone, 'Europe/Berlin', '2027-01-09T12:00:00Z')).toBe(expected);
});
