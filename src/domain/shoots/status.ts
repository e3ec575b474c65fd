import { DAY_MS, HOUR_MS, getLocalDate, toMillis, type Instant, type TimeRange } from '../time';

type ShootStatus = 'upcoming' | 'today' | 'done' | 'cancelled';

type ScheduledShoot = {
  /** Only 'cancelled' is read. Every other status follows from the clock. */
  status: ShootStatus;
  savedAsDone: boolean;
  start: Instant;
  end: Instant;
  location: { timezone: string };
};

const FORECAST_RANGE_MS = 16 * DAY_MS;

export function toTimeRange(range: { start: Instant; end: Instant }): TimeRange {
  return { start: toMillis(range.start), end: toMillis(range.end) };
}

function isShootDone(shoot: ScheduledShoot, now: number): boolean {
  return shoot.savedAsDone || now >= toMillis(shoot.end) + HOUR_MS;
}

/** A shoot is 'today' from midnight at its location until one hour after its end. */
export function getShootStatus(shoot: ScheduledShoot, now: number): ShootStatus {
  if (shoot.status === 'cancelled') {
    return 'cancelled';
  }
  if (isShootDone(shoot, now)) {
    return 'done';
  }
  const { timezone } = shoot.location;
  return getLocalDate(now, timezone) >= getLocalDate(shoot.start, timezone) ? 'today' : 'upcoming';
}

export function isShootActive(shoot: ScheduledShoot, now: number): boolean {
  return shoot.status !== 'cancelled' && !isShootDone(shoot, now);
}

/** Whether `shoot` is active and near enough that a forecast may give it a score. */
export function isInForecastRange(shoot: ScheduledShoot, now: number): boolean {
  return toMillis(shoot.start) < now + FORECAST_RANGE_MS && isShootActive(shoot, now);
}
