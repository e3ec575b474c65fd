import { describeFactorChange, formatShootTime } from '../describe';
import { toTimeRange } from '../status';

const clock = { timezone: 'Pacific/Auckland', is24Hour: false };
const now = Date.parse('2024-06-11T22:43-04:00');

test.each([
  ['2024-06-12T17:00', '2024-06-12T19:00', 'Today · 5 – 7 PM'],
  ['2024-06-13T22:00', '2024-06-14T00:00', 'Tomorrow · 10 PM – 12 AM'],
  ['2024-06-15T22:00', '2024-06-16T02:00', 'Sat, Jun 15 · 10 PM – 2 AM (+1 day)'],
  ['2025-06-15T09:00', '2025-06-15T11:00', 'Jun 15, 2025 · 9 – 11 AM'],
])('formats %s to %s in the location’s zone as "%s"', (start, end, expected) => {
  const range = toTimeRange({ start: `${start}+12:00`, end: `${end}+12:00` });

  expect(formatShootTime(range, clock, now)).toBe(expected);
});

test.each([
  [{ factor: 'rain', from: 10, to: 85 }, 'Rain rose from 10% to 85%'],
  [{ factor: 'wind', from: 10, to: 2 }, 'Wind fell from 22 mph to 4 mph'],
  [{ factor: 'temp', from: 10, to: 0 }, 'Temperature fell from 50° to 32°'],
] as const)('describes %j in the user’s units', (change, expected) => {
  expect(describeFactorChange(change, 'imperial')).toBe(expected);
});
