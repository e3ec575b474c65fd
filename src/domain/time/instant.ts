export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A Date, epoch milliseconds or an RFC 3339 string. */
export type Instant = Date | number | string;

/** The half-open interval [start, end) in epoch milliseconds. */
export type TimeRange = { start: number; end: number };

export function toMillis(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : instant.valueOf();
}

/** Returns null when the ranges do not overlap. */
export function intersectRanges(a: TimeRange, b: TimeRange): TimeRange | null {
  const start = Math.max(a.start, b.start);
  const end = Math.min(a.end, b.end);
  return start < end ? { start, end } : null;
}

const STALE_AFTER_MS = 6 * HOUR_MS;

/** Whether weather that the provider supplied at `fetchedAt` is old enough to be greyed. */
export function isStale(fetchedAt: Instant, now: Instant): boolean {
  return toMillis(now) - toMillis(fetchedAt) > STALE_AFTER_MS;
}
