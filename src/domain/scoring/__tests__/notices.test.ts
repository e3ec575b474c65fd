import { buildWeatherHours } from '../../../../dev/fixtures/weatherHours';
import { buildTimeline, findRainNotice, getHints, type WeatherHour } from '..';
import { EQUATOR, scoreOneHour } from './support';

describe('findRainNotice', () => {
  /** `probabilities` start at 12:00, and it is 13:30. */
  function findNotice(probabilities: number[]) {
    const hours = buildWeatherHours('2027-03-20T12:00:00Z', probabilities.length, index => ({
      precipProb: probabilities[index],
    }));
    return findRainNotice(buildTimeline(EQUATOR, hours).hours, '2027-03-20T13:30:00Z');
  }

  test('reports the first unbroken run that starts within two hours', () => {
    expect(findNotice([0, 0, 0, 60, 70, 0, 80])).toEqual({
      start: Date.parse('2027-03-20T15:00:00Z'),
      end: Date.parse('2027-03-20T17:00:00Z'),
      isUnderWay: false,
      hasThunderstorm: false,
    });
  });

  test('marks rain that is under way', () => {
    expect(findNotice([0, 60, 0])?.isUnderWay).toBe(true);
  });

  test('ignores rain that is over or more than two hours away', () => {
    expect(findNotice([90, 0, 0, 0, 90])).toBeNull();
  });
});

const SUNRISE = '2027-03-20T06:00:00Z';
const SUNSET = '2027-03-20T18:00:00Z';
const MIDNIGHT = '2027-03-20T00:00:00Z';

test.each<[Partial<WeatherHour>, string[]]>([
  [{ time: SUNSET }, []],
  [{ visibility: 400 }, ['Fog: Likely']],
  [{ visibility: 400, precip: 8 }, []],
  [{ temp: 8, dewPoint: 7.5 }, ['Fog: Possible']],
  [{ time: MIDNIGHT, temp: 8, dewPoint: 6 }, ['Dew: Likely']],
  [{ time: MIDNIGHT, temp: -2, dewPoint: -4 }, ['Frost: Likely']],
  [{ time: MIDNIGHT, temp: 8, dewPoint: 8, wind: 9 }, []],
  [{ time: SUNSET, cloudLow: 5, cloudMid: 10, cloudHigh: 50 }, ['Sunset colour: Vivid']],
  [{ time: SUNRISE, cloudLow: 90, cloudMid: 10, cloudHigh: 50 }, ['Sunrise colour: Muted']],
  [{ time: SUNSET, cloudLow: 0, cloudMid: 0, cloudHigh: 0 }, ['Sunset colour: Soft']],
  [{ cloudLow: 5, cloudMid: 10, cloudHigh: 50 }, []],
])('the hints for %j are %j', (weather, expected) => {
  expect(getHints(scoreOneHour(weather)).map(hint => `${hint.title}: ${hint.value}`)).toEqual(
    expected,
  );
});
