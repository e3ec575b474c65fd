import {
  AURORA_NOW,
  buildKpForecast,
  EDINBURGH,
  HOBART,
  TROMSO,
} from '../../../../dev/fixtures/aurora';
import { buildForecast } from '../../../../dev/fixtures/forecast';
import { formatTimeRange } from '../../time';
import {
  type AuroraConditions,
  findKpAt,
  getAuroraNight,
  getOvalView,
  getGeomagneticLatitude,
  getRequiredKp,
  getTonightDate,
  rateAurora,
} from '..';

const MIAMI = { name: 'Miami', lat: 25.76, lon: -80.19 };
const QAANAAQ = { name: 'Qaanaaq', lat: 77.47, lon: -69.23 };

describe('the auroral oval', () => {
  it.each([
    { place: TROMSO, expected: 67.5 },
    { place: EDINBURGH, expected: 58.1 },
    { place: HOBART, expected: -49.5 },
  ])('puts $place.name at geomagnetic latitude $expected', ({ place, expected }) => {
    expect(getGeomagneticLatitude(place)).toBeCloseTo(expected, 1);
  });

  it.each([
    { place: TROMSO, kp: 0, expected: 'overhead' },
    { place: EDINBURGH, kp: 0, expected: 'outOfRange' },
    { place: EDINBURGH, kp: 2, expected: 'camera' },
    { place: EDINBURGH, kp: 4, expected: 'horizon' },
    { place: EDINBURGH, kp: 5, expected: 'overhead' },
    { place: HOBART, kp: 3, expected: 'outOfRange' },
    { place: HOBART, kp: 5, expected: 'camera' },
    { place: HOBART, kp: 7, expected: 'horizon' },
    { place: HOBART, kp: 9, expected: 'overhead' },
    { place: MIAMI, kp: 9, expected: 'outOfRange' },
    { place: QAANAAQ, kp: 3, expected: 'polarCap' },
  ])('is $expected from $place.name at Kp $kp', ({ place, kp, expected }) => {
    expect(getOvalView(place, kp)).toBe(expected);
  });

  it.each([
    { place: TROMSO, expected: 1 },
    { place: HOBART, expected: 7 },
    { place: MIAMI, expected: null },
  ])('needs Kp $expected for the naked eye in $place.name', ({ place, expected }) => {
    expect(getRequiredKp(place, 'horizon')).toBe(expected);
  });
});

describe('rateAurora', () => {
  const ideal: AuroraConditions = {
    kp: 4,
    view: 'overhead',
    isTwilight: false,
    cloud: 0,
    moonlight: 0,
  };

  it.each<[Partial<AuroraConditions>, string, string | null]>([
    [{ cloud: 30 }, 'good', null],
    [{ moonlight: 100 }, 'good', null],
    [{ kp: 0 }, 'fair', 'activity'],
    [{ view: 'camera' }, 'low', 'activity'],
    [{ view: 'polarCap' }, 'fair', 'polarCap'],
    [{ view: 'horizon', moonlight: 80 }, 'low', 'moon'],
    [{ isTwilight: true }, 'low', 'twilight'],
    [{ cloud: 60 }, 'fair', 'cloud'],
    [{ cloud: 84 }, 'low', 'cloud'],
    [{ cloud: 85 }, 'none', 'cloud'],
    [{ cloud: null }, 'fair', 'unknownCloud'],
    [{ view: 'outOfRange', cloud: 100 }, 'none', 'activity'],
  ])('rates %j as %s, limited by %s', (overrides, chance, limit) => {
    expect(rateAurora({ ...ideal, ...overrides })).toEqual({ chance, limit });
  });
});

describe('getAuroraNight', () => {
  const clock = { timezone: TROMSO.timezone, is24Hour: true };

  function rateTonight({
    location = TROMSO,
    now = AURORA_NOW,
    getCloud = (_start: number): number => 0,
  }) {
    const { hours } = buildForecast({
      place: location,
      now,
      getWeather: start => ({ cloud: getCloud(start) }),
    });
    const inputs = {
      location,
      now,
      kpIntervals: buildKpForecast({ now }).intervals,
      weatherHours: hours,
    };
    return getAuroraNight(inputs, getTonightDate(location, now));
  }

  it('centres the window of a clear night on solar midnight', () => {
    expect(formatTimeRange(rateTonight({}).window!, clock)).toBe('22:00 – 02:00');
  });

  it('puts the window in a gap in the cloud', () => {
    const gap = {
      start: Date.parse('2027-10-27T03:00+02:00'),
      end: Date.parse('2027-10-27T05:00+02:00'),
    };

    const night = rateTonight({
      getCloud: start => (start >= gap.start && start < gap.end ? 10 : 100),
    });

    expect(night.window).toEqual(gap);
  });

  it('does not rate an overcast night by a few clear minutes before dawn', () => {
    const now = Date.parse('2027-10-20T12:00Z');
    const lastHourStart = Date.parse('2027-10-21T06:00+02:00');

    const night = rateTonight({ now, getCloud: start => (start === lastHourStart ? 0 : 100) });

    expect(night.hours).toContainEqual(expect.objectContaining({ start: lastHourStart }));
    expect(night.window).toBeNull();
  });

  it('offers only the remaining hours after midnight', () => {
    const night = rateTonight({ now: Date.parse('2027-10-27T03:20+02:00') });

    expect(night).toMatchObject({
      localDate: '2027-10-26',
      window: { start: Date.parse('2027-10-27T03:00+02:00') },
    });
  });

  it('moves to the next night at dawn', () => {
    expect(getTonightDate(TROMSO, Date.parse('2027-10-27T08:00+02:00'))).toBe('2027-10-27');
  });

  it('names cloud when it hides the only active hours', () => {
    const night = rateTonight({
      location: HOBART,
      now: Date.parse('2027-10-26T07:00Z'),
      getCloud: () => 100,
    });

    expect(night).toMatchObject({ window: null, bestHour: { chance: 'none', limit: 'cloud' } });
  });

  it('has no darkness under the midnight sun', () => {
    expect(rateTonight({ now: Date.parse('2027-06-21T12:00Z') })).toMatchObject({
      darkness: null,
      window: null,
    });
  });

  it('is limited by twilight in late August', () => {
    expect(rateTonight({ now: Date.parse('2027-08-25T12:00Z') }).bestHour?.limit).toBe('twilight');
  });
});

it('finds no Kp beyond the end of the feed', () => {
  expect(findKpAt(buildKpForecast().intervals, Date.parse('2027-11-02T00:00Z'))).toBeNull();
});
