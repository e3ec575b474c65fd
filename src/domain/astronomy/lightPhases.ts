import type { Coordinates, GeoLocation } from '../geo';
import { getDayRange, type Instant, type TimeRange } from '../time';
import { REFRACTION_BELOW_HORIZON } from './horizon';
import { findSunEvents, getSunPosition, type SunEvent, type SunThreshold } from './sun';

export type LightPhase = 'night' | 'blue' | 'golden' | 'day';

export type LightInterval = TimeRange & { phase: LightPhase };

export const LIGHT_PHASE_LABELS: Record<LightPhase, string> = {
  night: 'Night',
  blue: 'Blue hour',
  golden: 'Golden hour',
  day: 'Daylight',
};

const PHASES_AT_THRESHOLD: Record<SunThreshold, { below: LightPhase; above: LightPhase }> = {
  [-18]: { below: 'night', above: 'night' },
  [-12]: { below: 'night', above: 'night' },
  [-6]: { below: 'night', above: 'blue' },
  [-4]: { below: 'blue', above: 'golden' },
  horizon: { below: 'golden', above: 'golden' },
  6: { below: 'golden', above: 'day' },
};

/** Refraction in degrees at a geometric altitude of 6°. */
const REFRACTION_AT_DAY_THRESHOLD = 0.14;

function getPhaseAfter({ threshold, direction }: SunEvent): LightPhase {
  return PHASES_AT_THRESHOLD[threshold][direction === 'rising' ? 'above' : 'below'];
}

function getPhaseBefore({ threshold, direction }: SunEvent): LightPhase {
  return PHASES_AT_THRESHOLD[threshold][direction === 'rising' ? 'below' : 'above'];
}

export function getLightPhaseAt(coordinates: Coordinates, instant: Instant): LightPhase {
  // The thresholds are geometric, while the position includes refraction.
  const { altitude } = getSunPosition(coordinates, instant);
  if (altitude >= 6 + REFRACTION_AT_DAY_THRESHOLD) {
    return 'day';
  }
  if (altitude >= -4 + REFRACTION_BELOW_HORIZON) {
    return 'golden';
  }
  return altitude >= -6 + REFRACTION_BELOW_HORIZON ? 'blue' : 'night';
}

/** Returns consecutive intervals that cover `range` exactly. */
export function findLightIntervals(coordinates: Coordinates, range: TimeRange): LightInterval[] {
  const events = findSunEvents(coordinates, range);
  const intervals: LightInterval[] = [];
  let start = range.start;
  let phase = events[0]
    ? getPhaseBefore(events[0])
    : getLightPhaseAt(coordinates, (range.start + range.end) / 2);
  for (const event of events) {
    const nextPhase = getPhaseAfter(event);
    if (nextPhase !== phase) {
      const end = event.time.getTime();
      intervals.push({ start, end, phase });
      start = end;
      phase = nextPhase;
    }
  }
  intervals.push({ start, end: range.end, phase });
  return intervals;
}

/** Returns the phases of `localDate` from midnight to midnight. Any phase may be absent or repeat. */
export function getLightIntervals(location: GeoLocation, localDate: string): LightInterval[] {
  return findLightIntervals(location, getDayRange(localDate, location.timezone));
}
