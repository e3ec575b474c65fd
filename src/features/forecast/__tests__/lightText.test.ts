import type { GeoLocation } from '../../../domain/geo';
import { getZonedInstant } from '../../../domain/time';
import { getLightLabels } from '../utils/lightText';

const SAN_FRANCISCO = { lat: 37.79, lon: -122.48, timezone: 'America/Los_Angeles' };

function getLabelTexts(location: GeoLocation, localDate: string, localHour = 12) {
  const { timezone } = location;
  const now = getZonedInstant(localDate, timezone, localHour);
  const labels = getLightLabels(location, localDate, now, { timezone, is24Hour: true });
  return Object.fromEntries(labels.map(({ kind, text }) => [kind, text]));
}

it('names the morning golden hour before dawn', () => {
  expect(getLabelTexts(SAN_FRANCISCO, '2027-10-12', 5).golden).toBe('Golden 06:59');
});

it('names the evening golden hour at noon', () => {
  expect(getLabelTexts(SAN_FRANCISCO, '2027-10-12').golden).toBe('Golden 18:01');
});

it('names the end of a golden hour that is under way', () => {
  expect(getLabelTexts(SAN_FRANCISCO, '2027-10-12', 7).golden).toBe('Golden until 07:51');
});

it('lists both golden hours and no blue hour under the midnight sun', () => {
  expect(getLabelTexts({ lat: 69.66, lon: 18.82, timezone: 'Europe/Oslo' }, '2021-07-16')).toEqual({
    polar: 'Sun up all day',
    golden: 'Golden until 03:43 and from 21:57',
  });
});

it('lists one golden hour and no sunrise in the polar night', () => {
  expect(getLabelTexts({ lat: 69.12, lon: 18.12, timezone: 'Europe/Oslo' }, '2019-12-25')).toEqual({
    polar: 'Sun down all day',
    golden: 'Golden 10:16 – 13:19',
  });
});

it('marks a sunset after midnight', () => {
  const reykjavik = { lat: 64.15, lon: -21.94, timezone: 'Atlantic/Reykjavik' };

  expect(getLabelTexts(reykjavik, '2027-06-21')).toMatchObject({
    sunrise: '02:55',
    sunset: '00:04 (+1 day)',
  });
});

it.each([
  ['2022-09-24', '06:06', '18:17'],
  ['2022-09-25', '07:04', '19:18'],
])('follows the start of daylight saving time on %s', (localDate, sunrise, sunset) => {
  const location = { lat: -40.66, lon: 175.25, timezone: 'Pacific/Auckland' };

  expect(getLabelTexts(location, localDate)).toMatchObject({ sunrise, sunset });
});
