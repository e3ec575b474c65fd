import { findLightIntervals, LIGHT_PHASE_LABELS } from '../astronomy';
import type { GeoLocation } from '../geo';
import { addDays, DAY_MS, getLocalDate, HOUR_MS } from '../time';
import { getRiseSetEvents, RISE_SET_LABELS, type RiseSetType, type SkyBody } from './events';

export type UpcomingEvent = { type: RiseSetType | 'golden' | 'blue'; label: string; time: number };

/** iOS ends a Live Activity after this long. */
export const MAX_COUNTDOWN_MS = 8 * HOUR_MS;

/** How long before a more distant event its reminder fires. */
export const REMINDER_LEAD_MS = 2 * HOUR_MS;

export function canCountDownTo(time: number, now: number): boolean {
  return time - now <= MAX_COUNTDOWN_MS;
}

/** Returns the next event of each type that occurs in the coming two days, soonest first. */
export function findUpcomingEvents(location: GeoLocation, now: number): UpcomingEvent[] {
  const today = getLocalDate(now, location.timezone);
  const listEvents = (body: SkyBody, dayOffsets: number[]) =>
    dayOffsets
      .flatMap(dayOffset => getRiseSetEvents(body, location, addDays(today, dayOffset)))
      .map(event => ({ ...event, label: RISE_SET_LABELS[event.type] }));
  // Yesterday's sunset can fall after midnight, and the moon skips a date once a month.
  const risesAndSets = [...listEvents('sun', [-1, 0, 1]), ...listEvents('moon', [0, 1, 2])];
  const phaseStarts = findLightIntervals(location, { start: now, end: now + 2 * DAY_MS }).flatMap(
    ({ phase, start }) =>
      phase === 'golden' || phase === 'blue'
        ? { type: phase, label: LIGHT_PHASE_LABELS[phase], time: start }
        : [],
  );

  const events = [...risesAndSets, ...phaseStarts]
    .filter(({ time }) => time > now)
    .sort((a, b) => a.time - b.time);
  return events.filter(event => event === events.find(({ type }) => type === event.type));
}
