import { findSunEvents, getLightPhaseAt, getSunDay, LIGHT_PHASE_LABELS } from '../astronomy';
import type { GeoLocation } from '../geo';
import { truncateText } from '../text';
import {
  HOUR_MS,
  MINUTE_MS,
  addDays,
  getLocalDate,
  getLocalTime,
  getUtcOffset,
  type TimeRange,
} from '../time';
import { TITLE_MAX_LENGTH } from './validation';

export const TIME_STEP_MS = 5 * MINUTE_MS;

/** A window already under way starts at the next multiple of five minutes. */
export function getPrefillRange(window: TimeRange, now: number): TimeRange {
  if (window.start > now) {
    return { start: window.start, end: window.end };
  }
  const start = (Math.floor(now / TIME_STEP_MS) + 1) * TIME_STEP_MS;
  return { start, end: window.end > start ? window.end : start + HOUR_MS };
}

/** Returns the two clock hours that lead into tomorrow's sunset, or into solar noon without one. */
export function getDefaultRange(location: GeoLocation, now: number): TimeRange {
  const { timezone } = location;
  const { sunset, solarNoon } = getSunDay(location, addDays(getLocalDate(now, timezone), 1));
  const anchor = sunset ?? solarNoon;
  const anchorHour = anchor - ((anchor + getUtcOffset(anchor, timezone)) % HOUR_MS);
  return { start: anchorHour - HOUR_MS, end: anchorHour + HOUR_MS };
}

function describeLight(location: GeoLocation, range: TimeRange): string {
  const horizonEvent = findSunEvents(location, range).find(event => event.threshold === 'horizon');
  if (horizonEvent) {
    return horizonEvent.direction === 'rising' ? 'Sunrise' : 'Sunset';
  }
  const midpoint = (range.start + range.end) / 2;
  const phase = getLightPhaseAt(location, midpoint);
  if (phase !== 'day') {
    return LIGHT_PHASE_LABELS[phase];
  }
  const { hour } = getLocalTime(midpoint, location.timezone);
  if (hour < 12) {
    return 'Morning';
  }
  return hour < 17 ? 'Afternoon' : 'Evening';
}

/** "Low tide at Baker Beach", cut to the length that a shoot allows. */
export function buildTitle(subject: string, placeName: string): string {
  return truncateText(`${subject} at ${placeName}`, TITLE_MAX_LENGTH);
}

/** "Sunset at Baker Beach". */
export function suggestTitle(location: GeoLocation & { name: string }, range: TimeRange): string {
  return buildTitle(describeLight(location, range), location.name);
}
