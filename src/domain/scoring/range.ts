import { toMillis, type Instant } from '../time';
import { roundScore } from './subscores';
import type { ScoredHour, Warning } from './types';
import { collectWarnings } from './warnings';

export type RangeScore = {
  /** Null when any part of the range has no score, is beyond day 15 or is outside the forecast. */
  score: number | null;
  warnings: Warning[];
  /** The hours that overlap the range, without low-confidence ones. */
  hours: ScoredHour[];
};

/** Returns the time-weighted mean score of `range` and every warning within it. */
export function scoreRange(
  forecastHours: readonly ScoredHour[],
  range: { start: Instant; end: Instant },
): RangeScore {
  const start = toMillis(range.start);
  const end = toMillis(range.end);
  const hours = forecastHours.filter(
    hour => hour.end > start && hour.start < end && !hour.isLowConfidence,
  );
  let weightedSum = 0;
  let scoredDuration = 0;
  for (const hour of hours) {
    if (hour.score !== null) {
      const duration = Math.min(hour.end, end) - Math.max(hour.start, start);
      weightedSum += hour.score * duration;
      scoredDuration += duration;
    }
  }
  const isCovered = end > start && scoredDuration === end - start;
  return {
    score: isCovered ? roundScore(weightedSum / scoredDuration) : null,
    warnings: collectWarnings(hours),
    hours,
  };
}
