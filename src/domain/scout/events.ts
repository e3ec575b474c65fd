import { getMoonEvents, getSunDay } from '../astronomy';
import type { GeoLocation } from '../geo';
import { addDays, getLocalDate, MINUTE_MS, type TimeRange } from '../time';

export type SkyBody = 'sun' | 'moon';

export type RiseSetType = 'sunrise' | 'sunset' | 'moonrise' | 'moonset';

export type RiseSetEvent = { type: RiseSetType; time: number };

export const BODY_LABELS: Record<SkyBody, string> = { sun: 'Sun', moon: 'Moon' };

export const RISE_SET_LABELS: Record<RiseSetType, string> = {
  sunrise: 'Sunrise',
  sunset: 'Sunset',
  moonrise: 'Moonrise',
  moonset: 'Moonset',
};

/** Returns the rises and sets listed under `localDate`, in time order; possibly none. */
export function getRiseSetEvents(
  body: SkyBody,
  location: GeoLocation,
  localDate: string,
): RiseSetEvent[] {
  if (body === 'moon') {
    return getMoonEvents(location, localDate).map(({ direction, time }) => ({
      type: direction === 'rising' ? 'moonrise' : 'moonset',
      time: time.getTime(),
    }));
  }
  const sunDay = getSunDay(location, localDate);
  return (['sunrise', 'sunset'] as const).flatMap(type => {
    const time = sunDay[type];
    return time === null ? [] : { type, time };
  });
}

/** Returns the moonrises and moonsets within `range`, which spans three local dates at most. */
export function findMoonRiseSets(location: GeoLocation, { start, end }: TimeRange): RiseSetEvent[] {
  const firstDate = getLocalDate(start, location.timezone);
  return [0, 1, 2]
    .flatMap(dayOffset => getRiseSetEvents('moon', location, addDays(firstDate, dayOffset)))
    .filter(({ time }) => time >= start && time < end);
}

/** Returns the rise or set within a minute of `time`. It can be listed under an adjacent date. */
export function findRiseSetAt(
  body: SkyBody,
  location: GeoLocation,
  time: number,
): RiseSetEvent | undefined {
  const localDate = getLocalDate(time, location.timezone);
  return [-1, 0, 1]
    .flatMap(dayOffset => getRiseSetEvents(body, location, addDays(localDate, dayOffset)))
    .find(event => Math.abs(event.time - time) <= MINUTE_MS);
}
