import type { ScoutCapture } from '../../api/generated';
import { getDefaultRange, getPrefillRange, TIME_STEP_MS } from '../../domain/shoots';
import { HOUR_MS } from '../../domain/time';
import type { ShootPrefill } from '../../types/routes';

/** The capture's place, and the two hours around its time unless that has passed. */
export function buildShootPrefill(capture: ScoutCapture, now: number): ShootPrefill {
  const { locationName: name, lat, lon, timezone } = capture;
  const place = { name, lat, lon, timezone };
  const time = Math.round(Date.parse(capture.eventTime) / TIME_STEP_MS) * TIME_STEP_MS;
  const { start, end } =
    time > now
      ? getPrefillRange({ start: time - HOUR_MS, end: time + HOUR_MS }, now)
      : getDefaultRange(place, now);
  return { place, start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}
