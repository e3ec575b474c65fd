import { HOUR_MS, toMillis, type Instant, type TimeRange } from '../time';
import type { TimelineHour } from './types';
import { isRainLikely, isThunderstorm } from './warnings';

/** An unbroken run of hours in which rain is likely. */
type RainNotice = TimeRange & { isUnderWay: boolean; hasThunderstorm: boolean };

const LOOKAHEAD_MS = 2 * HOUR_MS;

/** Returns the rain that is under way or starts within two hours of `now`, whatever the weights. */
export function findRainNotice(hours: readonly TimelineHour[], now: Instant): RainNotice | null {
  const nowTime = toMillis(now);
  const wetHours = hours.filter(hour => hour.end > nowTime && isRainLikely(hour.weather));
  const start = wetHours[0]?.start;
  if (start === undefined || start >= nowTime + LOOKAHEAD_MS) {
    return null;
  }
  const run = wetHours.filter((hour, index) => hour.start === start + index * HOUR_MS);
  return {
    start,
    end: start + run.length * HOUR_MS,
    isUnderWay: start <= nowTime,
    hasThunderstorm: run.some(hour => isThunderstorm(hour.weather)),
  };
}
