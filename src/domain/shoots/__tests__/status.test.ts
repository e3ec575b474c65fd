import fc from 'fast-check';
import { DateTime } from 'luxon';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time';
import { getShootStatus, isInForecastRange } from '../status';

function buildShoot(start: string | number, timezone: string, durationMs = 2 * HOUR_MS) {
  const startTime = new Date(start).getTime();
  return {
    status: 'upcoming' as const,
    savedAsDone: false,
    start: startTime,
    end: startTime + durationMs,
    location: { timezone },
  };
}

test.each([
  ['a zone ahead of UTC', '2024-06-12T07:00+12:00', 'Pacific/Auckland', '2024-06-12T00:00+12:00'],
  ['a 45-minute offset', '2027-03-01T06:00+05:45', 'Asia/Kathmandu', '2027-03-01T00:00+05:45'],
  ['a 25-hour day', '2025-10-26T23:30+01:00', 'Europe/Vienna', '2025-10-26T00:00+02:00'],
  ['a 23-hour day', '2027-03-14T18:00-07:00', 'America/Los_Angeles', '2027-03-14T00:00-08:00'],
  ['a day without 00:00', '2024-09-08T10:00-03:00', 'America/Santiago', '2024-09-08T01:00-03:00'],
])('turns from upcoming to today at local midnight with %s', (_name, start, timezone, midnight) => {
  const shoot = buildShoot(start, timezone);

  expect(getShootStatus(shoot, Date.parse(midnight) - 1)).toBe('upcoming');
  expect(getShootStatus(shoot, Date.parse(midnight))).toBe('today');
});

test('stays today past midnight, until one hour after the end', () => {
  const shoot = buildShoot('2027-08-12T23:00Z', 'UTC', 4 * HOUR_MS);

  expect(getShootStatus(shoot, Date.parse('2027-08-13T03:59Z'))).toBe('today');
  expect(getShootStatus(shoot, Date.parse('2027-08-13T04:00Z'))).toBe('done');
});

test('a cancelled shoot stays cancelled after its end', () => {
  const shoot = { ...buildShoot(0, 'UTC'), status: 'cancelled' as const };

  expect(getShootStatus(shoot, DAY_MS)).toBe('cancelled');
});

test('a shoot saved as done is done before its end', () => {
  expect(getShootStatus({ ...buildShoot(0, 'UTC'), savedAsDone: true }, MINUTE_MS)).toBe('done');
});

test('agrees with Luxon on the start of the day in any zone', () => {
  const zones = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Australia/Lord_Howe', 'Europe/London'];
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) }),
      fc.constantFrom(...zones),
      (start, zone) => {
        const midnight = DateTime.fromMillis(start, { zone }).startOf('day').toMillis();

        expect(getShootStatus(buildShoot(start, zone), midnight - 1)).toBe('upcoming');
        expect(getShootStatus(buildShoot(start, zone), midnight)).toBe('today');
      },
    ),
    { seed: 3, numRuns: 2000 },
  );
});

test.each([
  [-1, false],
  [15, true],
  [17, false],
])('a shoot %i days ahead is in the forecast range: %s', (dayCount, expected) => {
  expect(isInForecastRange(buildShoot(dayCount * DAY_MS, 'UTC'), 0)).toBe(expected);
});
