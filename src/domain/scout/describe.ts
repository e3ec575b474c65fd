import { getMoonPosition } from '../astronomy';
import { formatBearing, type GeoLocation } from '../geo';
import { toSkyPosition } from '../projection';
import { describeSunDay } from '../shoots';
import { formatEventTime, type ClockFormat } from '../time';
import { BODY_LABELS, getRiseSetEvents, RISE_SET_LABELS, type SkyBody } from './events';
import type { SkyMarker } from './skyPath';

/** "Sun 32° up · 214° SW" or "Moon 48% lit, 12° below the horizon · 80° E". */
export function describeMarker({ body, direction, moonIllumination }: SkyMarker): string {
  const { altitude, azimuth } = toSkyPosition(direction);
  const phase = body === 'moon' ? ` ${Math.round(moonIllumination)}% lit,` : '';
  const degrees = Math.round(altitude);
  const offset = degrees > 0 ? `${degrees}° up` : `${-degrees}° below the horizon`;
  const height = Math.abs(altitude) < 1 ? 'on the horizon' : offset;
  return `${BODY_LABELS[body]}${phase} ${height} · ${formatBearing(azimuth)}`;
}

/** Lists the sunrise and sunset of `localDate`, and for the moon also its own rise and set. */
export function describeEventTimes(
  body: SkyBody,
  location: GeoLocation,
  localDate: string,
  clock: ClockFormat,
): ReturnType<typeof describeSunDay> {
  const sunTimes = describeSunDay(location, localDate, clock);
  if (body === 'sun') {
    return sunTimes;
  }
  const events = getRiseSetEvents(body, location, localDate);
  const moonTimes = events.map(({ type, time }) => ({
    label: RISE_SET_LABELS[type],
    value: formatEventTime(time, localDate, clock),
    detail: formatBearing(getMoonPosition(location, time).azimuth),
  }));
  const absentTimes = (['moonrise', 'moonset'] as const)
    .filter(type => !events.some(event => event.type === type))
    .map(type => ({ label: RISE_SET_LABELS[type], value: 'None that day' }));
  return [...moonTimes, ...absentTimes, ...sunTimes];
}
