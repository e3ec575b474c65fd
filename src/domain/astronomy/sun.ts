import { addTime, getPosition, getTimes } from 'suncalc';

import type { Coordinates, GeoLocation } from '../geo';
import {
  DAY_MS,
  MINUTE_MS,
  getDayRange,
  getZonedInstant,
  type Instant,
  type TimeRange,
} from '../time';
import type { Direction, HorizonEvent, SkyPosition } from './types';

/** Sunrise and sunset, or a geometric altitude of the sun's centre in degrees. */
export type SunThreshold = 'horizon' | -18 | -12 | -6 | -4 | 6;

export type SunEvent = HorizonEvent & { threshold: SunThreshold };

/** The sun times listed for a date, in epoch milliseconds. */
export type SunDay = {
  /** The rise before solar noon, even before midnight. */
  sunrise: number | null;
  /** The set after solar noon, even past midnight. */
  sunset: number | null;
  solarNoon: number;
  /** Set when the sun neither rises nor sets. */
  polarState: 'alwaysUp' | 'alwaysDown' | null;
};

export const POLAR_LABELS = { alwaysUp: 'Sun up all day', alwaysDown: 'Sun down all day' };

addTime(-4, 'blueHourEnd', 'blueHour');

/** suncalc's name for each crossing of a solar day, in time order. */
const CROSSINGS: { name: string; threshold: SunThreshold; direction: Direction }[] = [
  { name: 'nightEnd', threshold: -18, direction: 'rising' },
  { name: 'nauticalDawn', threshold: -12, direction: 'rising' },
  { name: 'dawn', threshold: -6, direction: 'rising' },
  { name: 'blueHourEnd', threshold: -4, direction: 'rising' },
  { name: 'sunrise', threshold: 'horizon', direction: 'rising' },
  { name: 'goldenHourEnd', threshold: 6, direction: 'rising' },
  { name: 'goldenHour', threshold: 6, direction: 'setting' },
  { name: 'sunset', threshold: 'horizon', direction: 'setting' },
  { name: 'blueHour', threshold: -4, direction: 'setting' },
  { name: 'dusk', threshold: -6, direction: 'setting' },
  { name: 'nauticalDusk', threshold: -12, direction: 'setting' },
  { name: 'night', threshold: -18, direction: 'setting' },
];

/** Upper bound of the difference between apparent and mean solar time. */
const EQUATION_OF_TIME_MS = 20 * MINUTE_MS;

/** Beyond this latitude the season moves the sun faster than the time of day, so it can rise after noon. */
const POLE_LATITUDE = 89.8;

function measureDirection(coordinates: Coordinates, time: Date): Direction {
  const later = getSunPosition(coordinates, time.getTime() + MINUTE_MS);
  return later.altitude > getSunPosition(coordinates, time).altitude ? 'rising' : 'setting';
}

/**
 * Returns every crossing within `range`, in time order. It iterates over solar days, because
 * one call to suncalc per civil date drops the events that fall on the other side of midnight.
 */
export function findSunEvents({ lat, lon }: Coordinates, range: TimeRange): SunEvent[] {
  const solarOffset = (lon / 360) * DAY_MS;
  const firstDay = Math.floor((range.start + solarOffset - EQUATION_OF_TIME_MS) / DAY_MS);
  const lastDay = Math.floor((range.end + solarOffset + EQUATION_OF_TIME_MS) / DAY_MS);
  const isAtPole = Math.abs(lat) > POLE_LATITUDE;
  const events: SunEvent[] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    const times = getTimes(new Date((day + 0.5) * DAY_MS - solarOffset), lat, lon);
    for (const { name, threshold, direction } of CROSSINGS) {
      const time = times[name];
      if (time instanceof Date && time.getTime() >= range.start && time.getTime() < range.end) {
        events.push({
          time,
          direction: isAtPole ? measureDirection({ lat, lon }, time) : direction,
          threshold,
        });
      }
    }
  }
  return events;
}

/** Returns every crossing within `localDate` in time order: possibly none, possibly two of a kind. */
export function getSunEvents(location: GeoLocation, localDate: string): SunEvent[] {
  return findSunEvents(location, getDayRange(localDate, location.timezone));
}

export function getSunDay({ lat, lon, timezone }: GeoLocation, localDate: string): SunDay {
  const times = getTimes(new Date(getZonedInstant(localDate, timezone, 12)), lat, lon);
  const polarState = times.alwaysUp ? 'alwaysUp' : 'alwaysDown';
  return {
    sunrise: times.sunrise?.getTime() ?? null,
    sunset: times.sunset?.getTime() ?? null,
    solarNoon: times.solarNoon.getTime(),
    polarState: times.sunrise || times.sunset ? null : polarState,
  };
}

export function getSunPosition({ lat, lon }: Coordinates, instant: Instant): SkyPosition {
  return getPosition(new Date(instant), lat, lon);
}
