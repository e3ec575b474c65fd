import { NextMoonQuarter, SearchMoonQuarter } from 'astronomy-engine';
import { findSunEvents, getSunDay, getSunPosition, type SunDay } from '../astronomy';
import type { GeoLocation } from '../geo';
import { DAY_MS } from '../time';
import { type CalendarMonth, countDays, getDateInMonth, getMonthRange } from './calendarMonth';

const NEW_MOON_QUARTER = 0;
const FULL_MOON_QUARTER = 2;

type MoonPhaseEvent = { phase: 'new' | 'full'; time: number };

/** Returns the mean time a day with the sun above the horizon, in milliseconds. */
export function getMeanDaylight(location: GeoLocation, month: CalendarMonth): number {
  const range = getMonthRange(month, location.timezone);
  const events = findSunEvents(location, range).filter(({ threshold }) => threshold === 'horizon');
  const lastEvent = events[events.length - 1];
  if (!lastEvent) {
    return getSunPosition(location, (range.start + range.end) / 2).altitude > 0 ? DAY_MS : 0;
  }

  let daylightMs = 0;
  let sunrise = range.start;
  for (const { direction, time } of events) {
    if (direction === 'rising') {
      sunrise = time.getTime();
    } else {
      daylightMs += time.getTime() - sunrise;
    }
  }
  if (lastEvent.direction === 'rising') {
    daylightMs += range.end - sunrise;
  }
  return (daylightMs / (range.end - range.start)) * DAY_MS;
}

/** Returns the sun times of one day a week, and of the last day. */
export function listWeeklySunDays(
  location: GeoLocation,
  month: CalendarMonth,
): (SunDay & { localDate: string })[] {
  return [1, 8, 15, 22, countDays(month)].map(day => {
    const localDate = getDateInMonth(month, day);
    return { localDate, ...getSunDay(location, localDate) };
  });
}

/** Returns the new and full moons within `month` in `timezone`, in time order. */
export function findNewAndFullMoons(month: CalendarMonth, timezone: string): MoonPhaseEvent[] {
  const range = getMonthRange(month, timezone);
  const events: MoonPhaseEvent[] = [];
  let found = SearchMoonQuarter(new Date(range.start));
  while (found.time.date.getTime() < range.end) {
    if (found.quarter === NEW_MOON_QUARTER || found.quarter === FULL_MOON_QUARTER) {
      const phase = found.quarter === NEW_MOON_QUARTER ? 'new' : 'full';
      events.push({ phase, time: found.time.date.getTime() });
    }
    found = NextMoonQuarter(found);
  }
  return events;
}
