import { FORECAST_PLACE } from '../../../../dev/fixtures/forecast';
import { buildLightTimeline, describeSunDay } from '../lightTimeline';
import { toTimeRange } from '../status';

test('lists each change of light in order, with the bearing of the sunset', () => {
  const range = toTimeRange({ start: '2027-10-14T17:00-07:00', end: '2027-10-14T18:55-07:00' });

  const entries = buildLightTimeline(FORECAST_PLACE, range);

  expect(entries.map(entry => entry.label)).toEqual([
    'Daylight',
    'Golden hour',
    'Sunset',
    'Blue hour',
    'Wrap',
  ]);
  expect(entries[2]?.detail).toBe('260° W');
});

test('describes the moon at night', () => {
  const fullMoonNight = toTimeRange({
    start: '2027-10-14T22:00-07:00',
    end: '2027-10-14T23:00-07:00',
  });

  expect(buildLightTimeline(FORECAST_PLACE, fullMoonNight)[0]).toMatchObject({
    label: 'Night',
    detail: expect.stringMatching(/^Moon 100% · /),
  });
});

test('says that the sun is up all day instead of listing a sunrise', () => {
  const tromso = { lat: 69.66, lon: 18.82, timezone: 'Europe/Oslo' };

  expect(describeSunDay(tromso, '2021-07-16', { ...tromso, is24Hour: true })).toEqual([
    { label: 'Daylight', value: 'Sun up all day' },
  ]);
});

test('marks a sunset after midnight', () => {
  const reykjavik = { lat: 64.15, lon: -21.94, timezone: 'Atlantic/Reykjavik' };

  expect(describeSunDay(reykjavik, '2027-06-21', { ...reykjavik, is24Hour: true })).toMatchObject([
    { label: 'Sunrise', value: '02:55' },
    { label: 'Sunset', value: '00:04 (+1 day)' },
  ]);
});
