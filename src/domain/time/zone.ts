import { DateTime, IANAZone } from 'luxon';

import { memoize } from '../memoize';
import { DAY_MS, MINUTE_MS, toMillis, type Instant, type TimeRange } from './instant';
import { resolveZoneName } from './zoneName';

const WEEK_MS = 7 * DAY_MS;

/**
 * Returns a function from epoch milliseconds to the UTC offset of `timezone` in milliseconds.
 * Intl is slow on Hermes, so a week or day with the same offset at both ends is not sampled inside.
 */
export function createOffsetLookup(timezone: string): (time: number) => number {
  const zone = IANAZone.create(resolveZoneName(timezone));
  const readOffset = (time: number) => zone.offset(time) * MINUTE_MS;
  const readBoundaryOffset = memoize(readOffset);

  function findConstantOffset(time: number, period: number): number | null {
    const start = Math.floor(time / period) * period;
    const offset = readBoundaryOffset(start);
    return offset === readBoundaryOffset(start + period) ? offset : null;
  }

  return time =>
    findConstantOffset(time, WEEK_MS) ?? findConstantOffset(time, DAY_MS) ?? readOffset(time);
}

const getOffsetLookup = memoize(createOffsetLookup);

/** Returns the offset of `timezone` from UTC at `instant`, in milliseconds. */
export function getUtcOffset(instant: Instant, timezone: string): number {
  return getOffsetLookup(timezone)(toMillis(instant));
}

/** Returns a Date whose UTC fields read as the clock in `timezone` does at `instant`. */
function toWallClock(instant: Instant, timezone: string): Date {
  return new Date(toMillis(instant) + getUtcOffset(instant, timezone));
}

/** Converts a count of days since 1970-01-01 to YYYY-MM-DD. */
export function toIsoDate(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the date (YYYY-MM-DD) in `timezone` at `instant`. */
export function getLocalDate(instant: Instant, timezone: string): string {
  return toWallClock(instant, timezone).toISOString().slice(0, 10);
}

export function getLocalTime(instant: Instant, timezone: string): { hour: number; minute: number } {
  const clock = toWallClock(instant, timezone);
  return { hour: clock.getUTCHours(), minute: clock.getUTCMinutes() };
}

export function addDays(localDate: string, dayCount: number): string {
  return toIsoDate(Date.parse(localDate) / DAY_MS + dayCount);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns the instant of a clock time in `timezone`. A time that DST skips moves forward. */
export function getZonedInstant(localDate: string, timezone: string, hour = 0, minute = 0): number {
  const [year, month, day] = localDate.split('-').map(Number);
  const zone = resolveZoneName(timezone);
  return DateTime.fromObject({ year, month, day, hour, minute }, { zone }).toMillis();
}

/** Returns the 23 to 25 hours from `startHour` on `localDate` to that hour on the next date. */
export function getDayRange(localDate: string, timezone: string, startHour = 0): TimeRange {
  return {
    start: getZonedInstant(localDate, timezone, startHour),
    end: getZonedInstant(addDays(localDate, 1), timezone, startHour),
  };
}
