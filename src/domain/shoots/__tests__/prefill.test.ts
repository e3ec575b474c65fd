import { FORECAST_NOW, FORECAST_PLACE } from '../../../../dev/fixtures/forecast';
import { getDefaultRange, getPrefillRange, suggestTitle } from '../prefill';

const toInstant = (clockTime: string) => Date.parse(`2027-10-13T${clockTime}-07:00`);
const toRange = (start: string, end: string) => ({ start: toInstant(start), end: toInstant(end) });

test.each([
  ['has not started', '15:10', toRange('16:00', '19:00')],
  ['is under way', '16:41', toRange('16:45', '19:00')],
  ['starts this minute', '16:00', toRange('16:05', '19:00')],
  ['ends within five minutes', '18:57', toRange('19:00', '20:00')],
])('prefills from a window that %s', (_name, now, expectedRange) => {
  expect(getPrefillRange(toRange('16:00', '19:00'), toInstant(now))).toEqual(expectedRange);
});

test('a blank shoot covers tomorrow’s sunset', () => {
  expect(getDefaultRange(FORECAST_PLACE, FORECAST_NOW)).toEqual(toRange('17:00', '19:00'));
});

test('a blank shoot starts on the local hour in a zone with a 45-minute offset', () => {
  const kathmandu = { lat: 27.72, lon: 85.32, timezone: 'Asia/Kathmandu' };

  expect(getDefaultRange(kathmandu, FORECAST_NOW).start).toBe(Date.parse('2027-10-14T16:00+05:45'));
});

test.each([
  ['07:00', '09:00', 'Sunrise at Baker Beach'],
  ['09:00', '11:00', 'Morning at Baker Beach'],
  ['13:00', '15:00', 'Afternoon at Baker Beach'],
  ['17:00', '19:00', 'Sunset at Baker Beach'],
  ['21:00', '23:00', 'Night at Baker Beach'],
])('titles %s to %s "%s"', (start, end, expectedTitle) => {
  expect(suggestTitle(FORECAST_PLACE, toRange(start, end))).toBe(expectedTitle);
});

test('a suggested title fits the title limit', () => {
  const place = { ...FORECAST_PLACE, name: 'a'.repeat(80) };

  expect(suggestTitle(place, toRange('09:00', '11:00'))).toHaveLength(80);
});
