import { Body } from 'astronomy-engine';
import * as suncalc from 'suncalc';

import type { Coordinates, GeoLocation } from '../geo';
import { memoize } from '../memoize';
import { getDayRange, HOUR_MS, type Instant } from '../time';
import { HORIZON_ALTITUDE, REFRACTION_BELOW_HORIZON } from './horizon';
import { findHorizonEvents } from './riseSet';
import type { HorizonEvent, SkyPosition } from './types';

export type MoonPhase = {
  /** The lit part of the disc, 0–100. */
  illumination: number;
  isWaxing: boolean;
  /** For example "Waxing crescent". */
  name: string;
};

const PRINCIPAL_PHASES = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];
const INTERMEDIATE_PHASES = [
  'Waxing crescent',
  'Waxing gibbous',
  'Waning gibbous',
  'Waning crescent',
];

/** A principal phase keeps its name for about a day either side, in quarters of a lunation. */
const PRINCIPAL_PHASE_TOLERANCE = 0.135;

const ALTITUDE_SAMPLE_INTERVAL_MS = 4 * HOUR_MS;

/** Returns every moonrise and moonset within `localDate`, in time order; possibly none. */
export function getMoonEvents(location: GeoLocation, localDate: string): HorizonEvent[] {
  // suncalc misses some moonrises above 64° latitude; astronomy-engine does not.
  return findHorizonEvents(Body.Moon, location, getDayRange(localDate, location.timezone));
}

export function getMoonPosition({ lat, lon }: Coordinates, instant: Instant): SkyPosition {
  const { altitude, azimuth } = suncalc.getMoonPosition(new Date(instant), lat, lon);
  return { altitude, azimuth };
}

/** Returns the degrees by which the moon is above its altitude at moonrise. */
function getHorizonClearance(coordinates: Coordinates, instant: Instant): number {
  const { altitude } = getMoonPosition(coordinates, instant);
  return altitude - REFRACTION_BELOW_HORIZON - HORIZON_ALTITUDE;
}

export function isMoonUp(coordinates: Coordinates, instant: Instant): boolean {
  return getHorizonClearance(coordinates, instant) > 0;
}

/**
 * Returns `isMoonUp` for many times at one position. A shared sample decides each time at which the
 * moon cannot have crossed the horizon since, which halves the positions for a month of hours.
 */
export function createMoonUpLookup(coordinates: Coordinates): (time: number) => boolean {
  // The Earth's rotation plus the moon's own motion, both rounded up.
  const maxDegreesPerHour = 16 * Math.cos((coordinates.lat * Math.PI) / 180) + 1;
  const getSample = memoize((time: number) => getHorizonClearance(coordinates, time));
  return time => {
    const sampleTime = Math.round(time / ALTITUDE_SAMPLE_INTERVAL_MS) * ALTITUDE_SAMPLE_INTERVAL_MS;
    const clearance = getSample(sampleTime);
    const maxChange = (maxDegreesPerHour * Math.abs(time - sampleTime)) / HOUR_MS;
    return Math.abs(clearance) > maxChange ? clearance > 0 : isMoonUp(coordinates, time);
  };
}

export function getMoonPhase(instant: Instant): MoonPhase {
  const { fraction, phase, waxing } = suncalc.getMoonIllumination(new Date(instant));
  const quarters = phase * 4;
  const name =
    Math.abs(quarters - Math.round(quarters)) < PRINCIPAL_PHASE_TOLERANCE
      ? PRINCIPAL_PHASES[Math.round(quarters)]
      : INTERMEDIATE_PHASES[Math.floor(quarters)];
  return { illumination: fraction * 100, isWaxing: waxing, name: name ?? 'New moon' };
}
