import { HOUR_MS, type TimeRange } from '../time';

export const MAX_KP = 9;
/** Kp moves in thirds, and a minor (G1) storm starts one third below 5. */
export const STORM_MIN_KP = 4.67;
const KP_INTERVAL_MS = 3 * HOUR_MS;

/** The planetary Kp index of the three hours from `time`. */
export type KpInterval = { time: string; kp: number | null };

export function getKpRange({ time }: KpInterval): TimeRange {
  const start = Date.parse(time);
  return { start, end: start + KP_INTERVAL_MS };
}

export function findKpAt(intervals: readonly KpInterval[], instant: number): number | null {
  const interval = intervals.find(candidate => {
    const { start, end } = getKpRange(candidate);
    return start <= instant && instant < end;
  });
  return interval?.kp ?? null;
}

/** Returns null when no item has a value. */
export function getPeakKp(items: readonly { kp: number | null }[]): number | null {
  const values = items.flatMap(({ kp }) => kp ?? []);
  return values.length > 0 ? Math.max(...values) : null;
}

/** "0", "5.67" or "Unavailable". */
export function formatKp(kp: number | null): string {
  return kp === null ? 'Unavailable' : String(Number(kp.toFixed(2)));
}
