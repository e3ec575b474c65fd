import {
  LIGHT_PHASE_LABELS,
  findLightIntervals,
  findSunEvents,
  getMoonPhase,
  getMoonPosition,
  getSunDay,
  getSunPosition,
  isMoonUp,
  type LightPhase,
  POLAR_LABELS,
} from '../astronomy';
import { formatBearing, type Coordinates, type GeoLocation } from '../geo';
import { formatEventTime, type ClockFormat, type TimeRange } from '../time';

type LightTimelineEntry = {
  time: number;
  kind: LightPhase | 'horizon' | 'end';
  label: string;
  /** Where the sun is, or at night the moon. */
  detail: string;
};

function describeSky(coordinates: Coordinates, time: number, phase: LightPhase): string {
  if (phase === 'night') {
    const illumination = Math.round(getMoonPhase(time).illumination);
    return isMoonUp(coordinates, time)
      ? `Moon ${illumination}% · ${formatBearing(getMoonPosition(coordinates, time).azimuth)}`
      : 'Moon down';
  }
  const { altitude, azimuth } = getSunPosition(coordinates, time);
  return altitude > 0
    ? `Sun ${Math.round(altitude)}° up · ${formatBearing(azimuth)}`
    : `Glow · ${formatBearing(azimuth)}`;
}

/** Lists the light at the start of `range`, every change within it, and the light at its end. */
export function buildLightTimeline(
  coordinates: Coordinates,
  range: TimeRange,
): LightTimelineEntry[] {
  const intervals = findLightIntervals(coordinates, range);
  const entries = intervals.map(({ start, phase }): LightTimelineEntry => ({
    time: start,
    kind: phase,
    label: LIGHT_PHASE_LABELS[phase],
    detail: describeSky(coordinates, start, phase),
  }));
  for (const { time, threshold, direction } of findSunEvents(coordinates, range)) {
    if (threshold === 'horizon') {
      entries.push({
        time: time.getTime(),
        kind: 'horizon',
        label: direction === 'rising' ? 'Sunrise' : 'Sunset',
        detail: formatBearing(getSunPosition(coordinates, time).azimuth),
      });
    }
  }
  entries.push({
    time: range.end,
    kind: 'end',
    label: 'Wrap',
    detail: describeSky(coordinates, range.end, intervals.at(-1)?.phase ?? 'day'),
  });
  return entries.sort((a, b) => a.time - b.time);
}

/** Describes the sunrise and sunset of `localDate`, including the days that have none. */
export function describeSunDay(
  location: GeoLocation,
  localDate: string,
  clock: ClockFormat,
): { label: string; value: string; detail?: string }[] {
  const { sunrise, sunset, polarState } = getSunDay(location, localDate);
  if (polarState) {
    return [
      {
        label: 'Daylight',
        value: POLAR_LABELS[polarState],
      },
    ];
  }
  return Object.entries({ Sunrise: sunrise, Sunset: sunset }).map(([label, time]) =>
    time === null
      ? { label, value: 'None that day' }
      : {
          label,
          value: formatEventTime(time, localDate, clock),
          detail: formatBearing(getSunPosition(location, time).azimuth),
        },
  );
}
