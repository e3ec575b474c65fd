import { DAY_MS, getLocalDate, MINUTE_MS } from '../../time';
import { findNextMilkyWayWindow, type GeoLocation, getNight } from '..';

const TROMSO = { lat: 69.66, lon: 18.82, timezone: 'Europe/Oslo' };
const YOSEMITE = { lat: 37.75, lon: -119.59, timezone: 'America/Los_Angeles' };
const AUGUST_NEW_MOON = '2027-08-02T15:00-07:00';

function findStartDate(location: GeoLocation, now: string, earliestStart = 0) {
  const window = findNextMilkyWayWindow(
    location,
    Date.parse(now),
    ({ start }) => start >= earliestStart,
  );
  return window && getLocalDate(window.start, location.timezone);
}

test('is tonight at a new moon in summer', () => {
  expect(findStartDate(YOSEMITE, AUGUST_NEW_MOON)).toBe('2027-08-02');
});

test('is the window under way after midnight', () => {
  expect(findStartDate(YOSEMITE, '2027-08-03T00:30-07:00')).toBe('2027-08-02');
});

test('is the next night once the core has set', () => {
  expect(findStartDate(YOSEMITE, '2027-08-03T09:00-07:00')).toBe('2027-08-03');
});

test('follows a full moon by about a week', () => {
  expect(findStartDate(YOSEMITE, '2027-08-16T15:00-07:00')).toBe('2027-08-24');
});

test('is near the March new moon when the search starts in December', () => {
  expect(findStartDate(YOSEMITE, '2026-12-01T15:00-08:00')).toBe('2027-03-05');
});

test('is not missed when darkness returns after a high-latitude summer', () => {
  const southernOcean = { lat: -55, lon: 0, timezone: 'UTC' };

  expect(findStartDate(southernOcean, '2027-11-19T15:00Z')).toBe('2028-02-05');
});

test('starts within a minute of moonless darkness', () => {
  const window = findNextMilkyWayWindow(YOSEMITE, Date.parse(AUGUST_NEW_MOON), () => true);

  const { moonlessDarkness } = getNight(YOSEMITE, '2027-08-02');
  expect(Math.abs(window!.start - moonlessDarkness!.start)).toBeLessThan(MINUTE_MS);
});

test('ends within a minute of the setting of the core', () => {
  const window = findNextMilkyWayWindow(YOSEMITE, Date.parse(AUGUST_NEW_MOON), () => true);

  const { milkyWayCore } = getNight(YOSEMITE, '2027-08-02');
  expect(Math.abs(window!.end - milkyWayCore!.end)).toBeLessThan(MINUTE_MS);
});

test('skips a window that is not usable', () => {
  const earliestStart = Date.parse(AUGUST_NEW_MOON) + DAY_MS;

  expect(findStartDate(YOSEMITE, AUGUST_NEW_MOON, earliestStart)).toBe('2027-08-03');
});

test('is absent where the core never rises', () => {
  expect(findStartDate(TROMSO, AUGUST_NEW_MOON)).toBeNull();
});
