import { Body, Equator, Horizon, Observer } from 'astronomy-engine';

import {
  getGalacticCentrePosition,
  getMoonEvents,
  getMoonPhase,
  getMoonPosition,
  getSunEvents,
  getSunPosition,
  type GeoLocation,
  type HorizonEvent,
  type SunThreshold,
} from '../src/domain/astronomy';
import { getLocalDate } from '../src/domain/time';
import { readReferenceTable } from './referenceData';

type EventColumn =
  'location_id' | 'local_date' | 'date_utc' | 'event_type' | 'direction' | 'time_utc';

const TOLERANCE_MS = 60_000;
const TOLERANCE_DEGREES = 0.02;

const SUN_THRESHOLDS: Record<string, SunThreshold> = {
  sun_horizon: 'horizon',
  sun_minus_18: -18,
  sun_minus_12: -12,
  sun_minus_6: -6,
  sun_minus_4: -4,
  sun_plus_6: 6,
};

/** The published tables have no zone, and list events by UTC day. */
function readLocations(directory: string): Record<string, GeoLocation> {
  const rows = readReferenceTable<string>(`${directory}/locations.csv`);
  return Object.fromEntries(
    rows.map(row => [
      row.location_id,
      {
        lat: Number(row.latitude_deg),
        lon: Number(row.longitude_deg),
        timezone: row.time_zone ?? 'UTC',
      },
    ]),
  );
}

/** Groups the rows of an event table by location, date and event type. */
function readEventDays(directory: string, fileName: string) {
  const locations = readLocations(directory);
  const days = new Map<
    string,
    { location: GeoLocation; date: string; eventType: string; expected: HorizonEvent[] }
  >();
  for (const row of readReferenceTable<EventColumn>(`${directory}/${fileName}`)) {
    const date = row.local_date ?? row.date_utc;
    const key = `${row.location_id} ${date} ${row.event_type}`;
    const day = days.get(key) ?? {
      location: locations[row.location_id]!,
      date,
      eventType: row.event_type,
      expected: [],
    };
    if (row.direction === 'rising' || row.direction === 'setting') {
      day.expected.push({ time: new Date(row.time_utc), direction: row.direction });
    }
    days.set(key, day);
  }
  return [...days.values()];
}

function computeEvents(location: GeoLocation, date: string, eventType: string): HorizonEvent[] {
  return eventType === 'moon_horizon'
    ? getMoonEvents(location, date)
    : getSunEvents(location, date).filter(event => event.threshold === SUN_THRESHOLDS[eventType]);
}

function getAirlessAltitude(eventType: string, { lat, lon }: GeoLocation, time: Date): number {
  const observer = new Observer(lat, lon, 0);
  const { ra, dec } = Equator(
    eventType === 'moon_horizon' ? Body.Moon : Body.Sun,
    time,
    observer,
    true,
    true,
  );
  return Horizon(time, observer, ra, dec).altitude;
}

type LocatedEvent = HorizonEvent & { location: GeoLocation; eventType: string };

/** The same crossing within 60 s, or within 0.02° of altitude where the body moves slowly. */
function isSameEvent(a: LocatedEvent, b: LocatedEvent): boolean {
  const difference = Math.abs(a.time.getTime() - b.time.getTime());
  if (
    difference > 120 * TOLERANCE_MS ||
    a.location !== b.location ||
    a.eventType !== b.eventType ||
    a.direction !== b.direction
  ) {
    return false;
  }
  const getAltitude = ({ eventType, location, time }: LocatedEvent) =>
    getAirlessAltitude(eventType, location, time);
  return (
    difference <= TOLERANCE_MS || Math.abs(getAltitude(a) - getAltitude(b)) <= TOLERANCE_DEGREES
  );
}

/** An event seconds from midnight may be computed on the adjacent date, which the table may not list. */
function isFoundAcrossMidnight(event: LocatedEvent): boolean {
  const { location, eventType, time } = event;
  return [-TOLERANCE_MS, TOLERANCE_MS]
    .map(offset => getLocalDate(time.getTime() + offset, location.timezone))
    .flatMap(date => computeEvents(location, date, eventType))
    .some(other => isSameEvent(event, { ...other, location, eventType }));
}

describe.each([
  ['oracle', 'rise_set_events.csv'],
  ['oracle', 'sun_altitude_events.csv'],
  ['published', 'usno_sun_rise_set.csv'],
  ['published', 'usno_moon_rise_set.csv'],
  ['published', 'usno_city_events.csv'],
])('%s/%s', (directory, fileName) => {
  // Events are compared across the whole table, because USNO lists one after 23:59:30 on the next day.
  const days = readEventDays(directory, fileName);
  const expected = days.flatMap(({ location, eventType, expected: events }) =>
    events.map(event => ({ ...event, location, eventType })),
  );
  const actual = days.flatMap(({ location, eventType, date }) =>
    computeEvents(location, date, eventType).map(event => ({ ...event, location, eventType })),
  );

  test('no event is missed', () => {
    expect(expected.length).toBeGreaterThan(400);
    const unmatched = expected.filter(event => !actual.some(other => isSameEvent(event, other)));
    expect(unmatched.filter(event => !isFoundAcrossMidnight(event))).toEqual([]);
  });

  test('no event is invented', () => {
    expect(actual.filter(event => !expected.some(other => isSameEvent(event, other)))).toEqual([]);
    expect(actual.length).toBeLessThanOrEqual(expected.length);
  });
});

describe('oracle/positions.csv', () => {
  const locations = readLocations('oracle');
  const rows = readReferenceTable<string>('oracle/positions.csv');

  test.each([
    ['sun', getSunPosition],
    ['moon', getMoonPosition],
    ['galactic_center', getGalacticCentrePosition],
  ])(
    '%s positions match within 0.1° between 15° and 75°, where refraction is smaller',
    (body, getPosition) => {
      const errors = rows
        .filter(row => Math.abs(Number(row[`${body}_altitude_deg`]) - 45) < 30)
        .flatMap(row => {
          const { altitude, azimuth } = getPosition(locations[row.location_id!]!, row.time_utc!);
          const azimuthError = Math.abs(azimuth - Number(row[`${body}_azimuth_deg`]));
          return [
            Math.abs(altitude - Number(row[`${body}_altitude_deg`])),
            Math.min(azimuthError, 360 - azimuthError),
          ];
        });
      expect(errors.length).toBeGreaterThan(100);
      expect(Math.max(...errors)).toBeLessThan(0.1);
    },
  );

  test('moon illumination matches within 0.1 points', () => {
    const errors = rows.map(row =>
      Math.abs(
        getMoonPhase(row.time_utc!).illumination - 100 * Number(row.moon_illuminated_fraction),
      ),
    );
    expect(Math.max(...errors)).toBeLessThan(0.1);
  });
});
