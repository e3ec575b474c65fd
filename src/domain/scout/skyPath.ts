import {
  findLightIntervals,
  getLightPhaseAt,
  getMoonPhase,
  getMoonPosition,
  getSunPosition,
  isMoonUp,
} from '../astronomy';
import type { Coordinates, GeoLocation } from '../geo';
import { toDirection, type Vector } from '../projection';
import { getDayRange, HOUR_MS, MINUTE_MS, type TimeRange } from '../time';
import { findMoonRiseSets, getRiseSetEvents, type RiseSetEvent, type SkyBody } from './events';

export type SegmentStyle = 'plain' | 'golden' | 'blue' | 'belowHorizon';

/** The part of a body's day that does not depend on where the phone points. */
export type SkyPath = {
  localDate: string;
  /** The whole of `localDate`. */
  range: TimeRange;
  segments: { style: SegmentStyle; directions: Vector[] }[];
  hours: { time: number; direction: Vector }[];
  events: (RiseSetEvent & { direction: Vector })[];
  /** The celestial pole above the horizon. The way to it is perpendicular to the path. */
  pole: Vector;
};

/** A body at one instant. */
export type SkyMarker = {
  body: SkyBody;
  time: number;
  direction: Vector;
  /** The moon's lit side faces this way. */
  sunDirection: Vector;
  /** 0 to 100. */
  moonIllumination: number;
};

/** The sky turns 2.5° in this time. */
const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;

function getDirection(body: SkyBody, coordinates: Coordinates, time: number): Vector {
  return toDirection((body === 'sun' ? getSunPosition : getMoonPosition)(coordinates, time));
}

function listTimes({ start, end }: TimeRange, interval: number): number[] {
  return Array.from(
    { length: Math.ceil((end - start) / interval) },
    (_, index) => start + index * interval,
  );
}

/** The moon's path shows the sun's golden and blue hours too, since they light its foreground. */
function getStyle(body: SkyBody, coordinates: Coordinates, time: number): SegmentStyle {
  const phase = getLightPhaseAt(coordinates, time);
  if (body === 'sun' ? phase === 'night' : !isMoonUp(coordinates, time)) {
    return 'belowHorizon';
  }
  return phase === 'golden' || phase === 'blue' ? phase : 'plain';
}

/** The segments, hours and events cover `tracedRange`; see `getTracedRange`. */
export function buildSkyPath(
  body: SkyBody,
  location: GeoLocation,
  localDate: string,
  tracedRange = getDayRange(localDate, location.timezone),
): SkyPath {
  const events =
    body === 'moon'
      ? findMoonRiseSets(location, tracedRange)
      : getRiseSetEvents(body, location, localDate);
  const getDirectionAt = (time: number) => getDirection(body, location, time);

  const starts = [
    ...findLightIntervals(location, tracedRange).map(({ start }) => start),
    ...(body === 'moon' ? events.map(({ time }) => time) : []),
  ].sort((a, b) => a - b);
  const segments = starts.map((start, index) => {
    const end = starts[index + 1] ?? tracedRange.end;
    return {
      style: getStyle(body, location, (start + end) / 2),
      directions: [...listTimes({ start, end }, SAMPLE_INTERVAL_MS), end].map(getDirectionAt),
    };
  });

  return {
    localDate,
    range: getDayRange(localDate, location.timezone),
    segments,
    hours: listTimes(tracedRange, HOUR_MS)
      .map(time => ({ time, direction: getDirectionAt(time) }))
      .filter(({ direction }) => direction.z > 0),
    events: events.map(event => ({ ...event, direction: getDirectionAt(event.time) })),
    pole: toDirection({ altitude: Math.abs(location.lat), azimuth: location.lat < 0 ? 180 : 0 }),
  };
}

export function buildSkyMarker(body: SkyBody, coordinates: Coordinates, time: number): SkyMarker {
  return {
    body,
    time,
    direction: getDirection(body, coordinates, time),
    sunDirection: getDirection('sun', coordinates, time),
    moonIllumination: getMoonPhase(time).illumination,
  };
}
