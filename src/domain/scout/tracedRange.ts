import { getMoonPosition } from '../astronomy';
import type { Coordinates, GeoLocation } from '../geo';
import { getDayRange, getLocalDate, getUtcOffset, HOUR_MS, type TimeRange } from '../time';
import type { SkyBody } from './events';

/** At its lowest point the moon crosses the meridian from west to east. */
function hasLowerTransit(coordinates: Coordinates, hourStart: number): boolean {
  const isEast = (time: number) => getMoonPosition(coordinates, time).azimuth < 180;
  return !isEast(hourStart) && isEast(hourStart + HOUR_MS);
}

function findLowerTransitHour(coordinates: Coordinates, firstHour: number, step: number): number {
  let hourStart = firstHour;
  while (!hasLowerTransit(coordinates, hourStart)) {
    hourStart += step;
  }
  return hourStart;
}

/**
 * Returns the body's circuit of the sky that contains `time`, in whole local hours. The moon's
 * takes about 25 hours, so it is cut at the lowest point: a cut at midnight leaves a gap in the sky.
 */
export function getTracedRange(body: SkyBody, location: GeoLocation, time: number): TimeRange {
  const { timezone } = location;
  if (body === 'sun') {
    return getDayRange(getLocalDate(time, timezone), timezone);
  }
  const utcOffset = getUtcOffset(time, timezone);
  const hourStart = Math.floor((time + utcOffset) / HOUR_MS) * HOUR_MS - utcOffset;
  return {
    start: findLowerTransitHour(location, hourStart, -HOUR_MS),
    end: findLowerTransitHour(location, hourStart + HOUR_MS, HOUR_MS),
  };
}
