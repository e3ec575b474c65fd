import {
  createMoonUpLookup,
  findLightIntervals,
  getMoonPhase,
  getSunDepression,
  type LightInterval,
  type LightPhase,
} from '../astronomy';
import type { Coordinates, GeoLocation } from '../geo';
import { memoize } from '../memoize';
import { DAY_MS, HOUR_MS, MINUTE_MS, createOffsetLookup, toIsoDate } from '../time';
import type { NightSky, TimelineHour, WeatherHour } from './types';

/** The hours [startIndex, endIndex) of a timeline. */
export type TimelineDay = { localDate: string; startIndex: number; endIndex: number };

/** Everything about a forecast that does not depend on preferences or the current time. */
export type Timeline = {
  location: GeoLocation;
  hours: TimelineHour[];
  /** Midnight to midnight. */
  days: TimelineDay[];
  /** Noon to noon. */
  nights: TimelineDay[];
  /** Takes the start of a night hour. Computed on first use, since most profiles never need it. */
  getNightSky: (start: number) => NightSky;
};

const MIN_SOFT_LIGHT_MS = 20 * MINUTE_MS;

/** Returns a function that gives the phase of the hour at `start`. Calls must be in time order. */
function createPhaseClassifier(intervals: LightInterval[]): (start: number) => LightPhase {
  let firstIndex = 0;
  return start => {
    const end = start + HOUR_MS;
    const overlap = { night: 0, blue: 0, golden: 0, day: 0 };
    for (let index = firstIndex; ; index++) {
      const interval = intervals[index];
      if (!interval || interval.start >= end) {
        break;
      }
      firstIndex = index;
      if (interval.end > start) {
        overlap[interval.phase] += Math.min(interval.end, end) - Math.max(interval.start, start);
      }
    }
    if (overlap.golden + overlap.blue >= MIN_SOFT_LIGHT_MS) {
      return overlap.golden >= overlap.blue ? 'golden' : 'blue';
    }
    // Day and night are over 20 minutes apart, so the hour has one of them, as does its midpoint.
    return overlap.day > 0 ? 'day' : 'night';
  };
}

function createNightSkyLookup(coordinates: Coordinates): Timeline['getNightSky'] {
  const getDailyIllumination = memoize(
    (epochDay: number) => getMoonPhase(epochDay * DAY_MS).illumination,
  );
  const isMoonUpAt = createMoonUpLookup(coordinates);
  return memoize((start: number) => {
    const midpoint = start + HOUR_MS / 2;
    // Interpolation between UTC midnights stays within 0.4 points of the exact illumination.
    const epochDay = Math.floor(midpoint / DAY_MS);
    const before = getDailyIllumination(epochDay);
    const after = getDailyIllumination(epochDay + 1);
    return {
      darkness: Math.min(1, Math.max(0, (getSunDepression(coordinates, midpoint) - 6) / 12)),
      isMoonUp: isMoonUpAt(midpoint),
      moonIllumination: before + (after - before) * (midpoint / DAY_MS - epochDay),
    };
  });
}

function appendHour(days: TimelineDay[], localDate: string, index: number): void {
  const lastDay = days[days.length - 1];
  if (lastDay?.localDate === localDate) {
    lastDay.endIndex = index + 1;
  } else {
    days.push({ localDate, startIndex: index, endIndex: index + 1 });
  }
}

/** Adds local time and light to `weatherHours`, which are in time order. Call it once per forecast. */
export function buildTimeline(
  location: GeoLocation,
  weatherHours: readonly WeatherHour[],
): Timeline {
  const getNightSky = createNightSkyLookup(location);
  const timeline: Timeline = { location, hours: [], days: [], nights: [], getNightSky };
  const first = weatherHours[0];
  const last = weatherHours[weatherHours.length - 1];
  if (!first || !last) {
    return timeline;
  }

  const range = { start: Date.parse(first.time), end: Date.parse(last.time) + HOUR_MS };
  const classifyHour = createPhaseClassifier(findLightIntervals(location, range));
  const getOffset = createOffsetLookup(location.timezone);
  const getDate = memoize(toIsoDate);

  weatherHours.forEach((weather, index) => {
    const start = Date.parse(weather.time);
    const epochHour = Math.floor((start + getOffset(start)) / HOUR_MS);
    const epochDay = Math.floor(epochHour / 24);
    const localHour = epochHour - epochDay * 24;
    const localDate = getDate(epochDay);
    const phase = classifyHour(start);
    timeline.hours.push({ start, end: start + HOUR_MS, localDate, localHour, phase, weather });
    appendHour(timeline.days, localDate, index);
    appendHour(timeline.nights, localHour < 12 ? getDate(epochDay - 1) : localDate, index);
  });
  return timeline;
}
