import { Body, DefineStar, Equator, Horizon, Observer, SiderealTime } from 'astronomy-engine';

import { type Coordinates, type GeoLocation, toRadians } from '../geo';
import { getDayRange, type Instant, type TimeRange } from '../time';
import { REFRACTION_BELOW_HORIZON } from './horizon';
import { getMoonPhase, isMoonUp, type MoonPhase } from './moon';
import { findHorizonEvents, findLongestRange } from './riseSet';
import { findSunEvents, getSunPosition } from './sun';
import type { SkyPosition } from './types';

type Night = {
  /** The sun is below −18°. Null when twilight lasts all night. */
  darkness: TimeRange | null;
  /** The longest part of `darkness` with the moon down. */
  moonlessDarkness: TimeRange | null;
  /** The longest part of `darkness` with the galactic centre above the horizon. */
  milkyWayCore: TimeRange | null;
  /** The moon at midnight. */
  moon: MoonPhase;
};

const GALACTIC_CENTRE = Body.Star1;
// Sagittarius A*: J2000 right ascension in hours, declination in degrees, distance in light years.
DefineStar(GALACTIC_CENTRE, 17.761122, -29.007806, 26_000);

const SIDEREAL_DAY_MS = 86_164_091;
/** The geometric altitude in degrees at which refraction lifts a star onto the horizon. */
const STAR_RISE_ALTITUDE = -34 / 60;

export function getGalacticCentrePosition(
  { lat, lon }: Coordinates,
  instant: Instant,
): SkyPosition {
  const date = new Date(instant);
  const observer = new Observer(lat, lon, 0);
  const { ra, dec } = Equator(GALACTIC_CENTRE, date, observer, true, true);
  const { altitude, azimuth } = Horizon(date, observer, ra, dec, 'normal');
  return { altitude, azimuth };
}

/**
 * Returns a fast test of whether the galactic centre is above the horizon. It neglects precession
 * since `epoch`, which amounts to four seconds a year.
 */
export function createCoreUpPredicate({ lat, lon }: Coordinates, epoch: number) {
  const date = new Date(epoch);
  const { ra, dec } = Equator(GALACTIC_CENTRE, date, new Observer(lat, lon, 0), true, true);
  const hourAngleAtEpoch = toRadians(15 * (SiderealTime(date) - ra) + lon);
  const [latitude, declination] = [toRadians(lat), toRadians(dec)];
  const riseHourAngleCosine =
    (Math.sin(toRadians(STAR_RISE_ALTITUDE)) - Math.sin(latitude) * Math.sin(declination)) /
    (Math.cos(latitude) * Math.cos(declination));
  return (time: number) =>
    Math.cos(hourAngleAtEpoch + (2 * Math.PI * (time - epoch)) / SIDEREAL_DAY_MS) >
    riseHourAngleCosine;
}

/** Returns how far the sun's centre is below the geometric horizon, in degrees. Valid after sunset. */
export function getSunDepression(coordinates: Coordinates, instant: Instant): number {
  return REFRACTION_BELOW_HORIZON - getSunPosition(coordinates, instant).altitude;
}

function getMidpoint({ start, end }: TimeRange): number {
  return (start + end) / 2;
}

/** Returns the longest range with the sun below `threshold` from noon on `localDate` to next noon. */
export function getDarkness(
  location: GeoLocation,
  localDate: string,
  threshold: -18 | -12 | -6 = -18,
): TimeRange | null {
  const range = getDayRange(localDate, location.timezone, 12);
  const events = findSunEvents(location, range).filter(event => event.threshold === threshold);
  const isDark = getSunDepression(location, getMidpoint(range)) > -threshold;
  return findLongestRange(range, events, 'setting', isDark);
}

function findMoonlessRange(coordinates: Coordinates, range: TimeRange): TimeRange | null {
  const events = findHorizonEvents(Body.Moon, coordinates, range);
  return findLongestRange(range, events, 'setting', !isMoonUp(coordinates, getMidpoint(range)));
}

function findMilkyWayRange(coordinates: Coordinates, range: TimeRange): TimeRange | null {
  const events = findHorizonEvents(GALACTIC_CENTRE, coordinates, range);
  const isUp = getGalacticCentrePosition(coordinates, getMidpoint(range)).altitude > 0;
  return findLongestRange(range, events, 'rising', isUp);
}

/** Describes the night that begins on the evening of `localDate`. */
export function getNight(location: GeoLocation, localDate: string): Night {
  const darkness = getDarkness(location, localDate);
  return {
    darkness,
    moonlessDarkness: darkness && findMoonlessRange(location, darkness),
    milkyWayCore: darkness && findMilkyWayRange(location, darkness),
    moon: getMoonPhase(getDayRange(localDate, location.timezone).end),
  };
}
