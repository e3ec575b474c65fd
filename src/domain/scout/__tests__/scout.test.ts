import {
  buildSkyMarker,
  buildSkyPath,
  describeEventTimes,
  findRiseSetAt,
  findUpcomingEvents,
  getTracedRange,
  projectFrame,
  type SkyPath,
} from '..';
import { buildAttitude, type Pose } from '../../../../dev/fixtures/attitude';
import { createViewpoint, toSkyPosition } from '../../projection';
import { formatTime, HOUR_MS } from '../../time';

const SAN_FRANCISCO = { lat: 37.79, lon: -122.48, timezone: 'America/Los_Angeles' };
const SYDNEY = { lat: -33.87, lon: 151.21, timezone: 'Australia/Sydney' };
const TROMSO = { lat: 69.66, lon: 18.82, timezone: 'Europe/Oslo' };
const REYKJAVIK = { lat: 64.15, lon: -21.94, timezone: 'Atlantic/Reykjavik' };

const listStyles = (path: SkyPath) => path.segments.map(({ style }) => style);
const getClock = ({ timezone }: { timezone: string }) => ({ timezone, is24Hour: true });
const buildViewpoint = (pose: Pose) =>
  createViewpoint(buildAttitude(pose), 26, { width: 390, height: 760 });

describe('buildSkyPath', () => {
  test('an ordinary day has a blue and a golden segment at each end', () => {
    expect(listStyles(buildSkyPath('sun', SAN_FRANCISCO, '2027-10-17')).join(' ')).toBe(
      'belowHorizon blue golden plain golden blue belowHorizon',
    );
  });

  test('the midnight sun has 24 hour markers, no events and no blue hour', () => {
    const path = buildSkyPath('sun', TROMSO, '2021-07-16');

    expect(listStyles(path)).toEqual(['golden', 'plain', 'golden']);
    expect(path.hours).toHaveLength(24);
    expect(path.events).toEqual([]);
  });

  test('the polar night has one golden segment', () => {
    const path = buildSkyPath('sun', { ...TROMSO, lat: 69.12, lon: 18.12 }, '2019-12-25');

    expect(listStyles(path)).toEqual(['belowHorizon', 'blue', 'golden', 'blue', 'belowHorizon']);
  });

  test('the day on which the clocks go back spans 25 hours', () => {
    const { range } = buildSkyPath('sun', SAN_FRANCISCO, '2027-11-07');

    expect(range.end - range.start).toBe(25 * HOUR_MS);
  });
});

describe('the path of a moon that is up at midnight', () => {
  const buildMoonPath = (localTime: string) => {
    const tracedRange = getTracedRange('moon', SAN_FRANCISCO, Date.parse(`${localTime}-07:00`));
    return buildSkyPath('moon', SAN_FRANCISCO, localTime.slice(0, 10), tracedRange);
  };

  test('runs from the evening’s moonrise to the next morning’s moonset', () => {
    const { events } = buildMoonPath('2027-10-15T22:00');

    expect(events.map(({ type }) => type)).toEqual(['moonrise', 'moonset']);
  });

  test('starts and ends below the horizon', () => {
    const styles = listStyles(buildMoonPath('2027-10-15T22:00'));

    expect([styles[0], styles.at(-1)]).toEqual(['belowHorizon', 'belowHorizon']);
  });

  test('is the same on both sides of midnight', () => {
    expect(buildMoonPath('2027-10-16T00:01').segments).toEqual(
      buildMoonPath('2027-10-15T23:59').segments,
    );
  });
});

test.each([-90, -33.87, 0, 69.66, 90])(
  'the moon’s circuit at latitude %d lasts 24 to 26 hours',
  lat => {
    for (let dayOffset = 0; dayOffset < 30; dayOffset++) {
      const time = Date.UTC(2027, 9, 1 + dayOffset);
      const { start, end } = getTracedRange('moon', { ...SYDNEY, lat }, time);

      expect([24, 25, 26]).toContain((end - start) / HOUR_MS);
    }
  },
);

describe('projectFrame', () => {
  const sunPath = buildSkyPath('sun', SYDNEY, '2027-06-21');
  const noonSun = buildSkyMarker('sun', SYDNEY, Date.parse('2027-06-21T12:00+10:00'));

  test('in the southern hemisphere the sun crosses the north from right to left', () => {
    const { hours } = projectFrame(sunPath, noonSun, buildViewpoint({ azimuth: 0, altitude: 30 }));

    const positions = hours.map(({ point }) => point.x);
    expect(positions.length).toBeGreaterThan(2);
    expect(positions).toEqual([...positions].sort((a, b) => b - a));
  });

  test('a marker off the screen gets the direction to turn instead of a point', () => {
    const frame = projectFrame(sunPath, noonSun, buildViewpoint({ azimuth: 270, altitude: 0 }));

    expect(frame.markerPoint).toBeNull();
    // North is to the right, and the sun is 32.7° above it.
    expect(frame.markerAngle).toBeCloseTo(90 - 32.7, 0);
  });

  describe('the last quarter moon over Sydney in the morning', () => {
    const path = buildSkyPath('moon', SYDNEY, '2024-09-24');
    const moon = buildSkyMarker('moon', SYDNEY, Date.parse('2024-09-24T06:57+10:00'));
    const getLitSideAngle = (roll: number) =>
      projectFrame(path, moon, buildViewpoint({ ...toSkyPosition(moon.direction), roll }))
        .litSideAngle;

    test('is about half lit on the right, toward the sun in the east', () => {
      expect(Math.abs(moon.moonIllumination - 50)).toBeLessThan(12);
      expect(Math.abs(getLitSideAngle(0) - 90)).toBeLessThan(30);
    });

    test('turns against the roll of the phone', () => {
      expect(getLitSideAngle(40)).toBeCloseTo(getLitSideAngle(0) - 40, 1);
    });
  });
});

describe('describeEventTimes', () => {
  test('marks a sunset after midnight', () => {
    expect(describeEventTimes('sun', REYKJAVIK, '2027-06-21', getClock(REYKJAVIK))).toMatchObject([
      { label: 'Sunrise', value: '02:55' },
      { label: 'Sunset', value: '00:04 (+1 day)' },
    ]);
  });

  test('says when the moon does not rise', () => {
    expect(describeEventTimes('moon', SYDNEY, '2024-09-23', getClock(SYDNEY))).toContainEqual({
      label: 'Moonrise',
      value: 'None that day',
    });
  });
});

describe('findUpcomingEvents', () => {
  test('lists the next event of each type, soonest first', () => {
    const events = findUpcomingEvents(SAN_FRANCISCO, Date.parse('2027-10-19T14:00-07:00'));

    expect(events.map(({ type }) => type).join(' ')).toBe(
      'golden sunset blue moonrise sunrise moonset',
    );
  });

  test('finds the sunset of the previous date just after midnight', () => {
    const [first] = findUpcomingEvents(REYKJAVIK, Date.parse('2027-06-22T00:01Z'));

    expect(first && `${first.label} ${formatTime(first.time, getClock(REYKJAVIK))}`).toBe(
      'Sunset 00:04',
    );
  });

  test('offers no sunset under the midnight sun', () => {
    const types = findUpcomingEvents(TROMSO, Date.parse('2021-07-16T12:00Z')).map(
      ({ type }) => type,
    );

    expect(types).toContain('golden');
    expect(types).not.toContain('sunset');
  });
});

test('findRiseSetAt finds a sunset that falls after midnight', () => {
  expect(findRiseSetAt('sun', REYKJAVIK, Date.parse('2027-06-22T00:04Z'))?.type).toBe('sunset');
});
