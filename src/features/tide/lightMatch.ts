import { findLightIntervals, type LightInterval } from '../../domain/astronomy';
import type { Coordinates } from '../../domain/geo';
import { TIME_STEP_MS } from '../../domain/shoots';
import { HOUR_MS, type TimeRange } from '../../domain/time';

/** The golden or blue hour in which a high or low falls. */
export interface LightMatch extends TimeRange {
  phase: 'golden' | 'blue';
}

function isGoldenOrBlue(interval: LightInterval): interval is LightMatch {
  return interval.phase === 'golden' || interval.phase === 'blue';
}

function getNearbyRange(time: number): TimeRange {
  return { start: time - HOUR_MS, end: time + HOUR_MS };
}

/** The range of the result covers all golden and blue light within an hour of `time`. */
export function findLightMatch(coordinates: Coordinates, time: number): LightMatch | null {
  const intervals = findLightIntervals(coordinates, getNearbyRange(time)).filter(isGoldenOrBlue);
  const current = intervals.find(({ start, end }) => start <= time && time < end);
  if (!current) {
    return null;
  }
  return {
    phase: current.phase,
    start: Math.min(...intervals.map(interval => interval.start)),
    end: Math.max(...intervals.map(interval => interval.end)),
  };
}

/** Returns `lightMatch`, or else an hour on each side of `time`, widened to multiples of 5 minutes. */
export function getShootRange(time: number, lightMatch: LightMatch | null): TimeRange {
  const { start, end } = lightMatch ?? getNearbyRange(time);
  return {
    start: Math.floor(start / TIME_STEP_MS) * TIME_STEP_MS,
    end: Math.ceil(end / TIME_STEP_MS) * TIME_STEP_MS,
  };
}
