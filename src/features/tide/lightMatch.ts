import { findLightIntervals, type LightInterval } from '../../domain/astronomy';
import type { Coordinates } from '../../domain/geo';
import { TIME_STEP_MS } from '../../domain/shoots';
import { HOUR_MS, type TimeRange } from '../../domain/time';

/** The golden or blue hour in which a high or low falls. */
export interface LightMatch {
  phase: 'golden' | 'blue';
  /** The golden and blue light within an hour of the tide, widened to multiples of 5 minutes. */
  shootRange: TimeRange;
}

function isGoldenOrBlue(
  interval: LightInterval,
): interval is TimeRange & Pick<LightMatch, 'phase'> {
  return interval.phase === 'golden' || interval.phase === 'blue';
}

export function findLightMatch(coordinates: Coordinates, time: number): LightMatch | null {
  const nearbyRange = { start: time - HOUR_MS, end: time + HOUR_MS };
  const intervals = findLightIntervals(coordinates, nearbyRange).filter(isGoldenOrBlue);
  const current = intervals.find(({ start, end }) => start <= time && time < end);
  if (!current) {
    return null;
  }
  const start = Math.min(...intervals.map(interval => interval.start));
  const end = Math.max(...intervals.map(interval => interval.end));
  return {
    phase: current.phase,
    shootRange: {
      start: Math.floor(start / TIME_STEP_MS) * TIME_STEP_MS,
      end: Math.ceil(end / TIME_STEP_MS) * TIME_STEP_MS,
    },
  };
}
