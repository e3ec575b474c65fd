import { DAY_MS, getLocalDate, getZonedInstant, type TimeRange, toIsoDate } from '../time';

/** `month` runs from 1 to 12. */
export type CalendarMonth = { year: number; month: number };

export function getCurrentMonth(now: number, timezone: string): CalendarMonth {
  const date = new Date(getLocalDate(now, timezone));
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1 };
}

/** Returns the first occurrence of `month` from `current` on. */
export function getUpcomingMonth(month: number, current: CalendarMonth): CalendarMonth {
  return { year: month < current.month ? current.year + 1 : current.year, month };
}

export function countDays({ year, month }: CalendarMonth): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Returns YYYY-MM-DD. A `day` past the end of the month continues into the next. */
export function getDateInMonth({ year, month }: CalendarMonth, day: number): string {
  return toIsoDate(Date.UTC(year, month - 1, day) / DAY_MS);
}

export function getMonthRange(month: CalendarMonth, timezone: string): TimeRange {
  return {
    start: getZonedInstant(getDateInMonth(month, 1), timezone),
    end: getZonedInstant(getDateInMonth(month, countDays(month) + 1), timezone),
  };
}
