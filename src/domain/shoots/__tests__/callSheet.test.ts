import {
  buildScoredForecast,
  FORECAST_NOW,
  FORECAST_PLACE,
} from '../../../../dev/fixtures/forecast';
import { scoreRange } from '../../scoring';
import { buildCallSheet } from '../callSheet';
import { toTimeRange } from '../status';

function getSections(localDate: string): string[] {
  const range = toTimeRange({ start: `${localDate}T17:00-07:00`, end: `${localDate}T19:00-07:00` });
  const callSheet = buildCallSheet({
    title: 'Engagement session',
    range,
    location: FORECAST_PLACE,
    forecast: { ...scoreRange(buildScoredForecast().hours, range), fetchedAt: '2027-10-12T19:00Z' },
    is24Hour: false,
    units: 'imperial',
    now: FORECAST_NOW,
  });
  return callSheet.split('\n\n');
}

test('opens with the title, the local time and the location', () => {
  expect(getSections('2027-10-14').slice(0, 2)).toEqual([
    'Engagement session\nThu, Oct 14, 2027\n5 – 7 PM, local time',
    'LOCATION\nBaker Beach\n37.79360, -122.48360',
  ]);
});

test('gives the forecast with its age, its warnings and each hour', () => {
  expect(getSections('2027-10-14')[3]?.split('\n')).toEqual([
    'FORECAST (updated 2 h ago)',
    expect.stringMatching(/^Score \d\d of 100 · Rain likely · Too windy$/),
    '5 PM: 61°, rain 94%, cloud 100%, wind 20 mph',
    '6 PM: 60°, rain 94%, cloud 100%, wind 19 mph',
  ]);
});

test('gives light times and no forecast for a date months away', () => {
  const [, , light, forecast] = getSections('2028-10-14');

  expect(light).toMatch(/^6:3\d PM: Sunset \(260° W\)$/m);
  expect(forecast).toBe('FORECAST\nNo forecast for this date yet.');
});
