import { useMemo } from 'react';
import * as time from '../domain/time';
import * as measures from '../domain/units';
import { useServices } from '../services';
import { useCurrentUser } from './useCurrentUser';

function createFormatters(clock: time.ClockFormat, deviceTimezone: string, units: measures.Units) {
  return {
    clock,
    units,
    formatTime: (instant: time.Instant) => time.formatTime(instant, clock),
    formatHour: (instant: time.Instant) => time.formatHour(instant, clock),
    formatTimeRange: (range: { start: time.Instant; end: time.Instant }) =>
      time.formatTimeRange(range, clock),
    formatEventTime: (instant: time.Instant, localDate: string) =>
      time.formatEventTime(instant, localDate, clock),
    /** Null when the phone's clock reads the same at `instant`. */
    formatZoneLabel: (instant: time.Instant) =>
      time.formatZoneLabel(clock.timezone, deviceTimezone, instant),
    formatTemperature: (celsius: number | null) => measures.formatTemperature(celsius, units),
    formatWind: (metresPerSecond: number | null) => measures.formatWind(metresPerSecond, units),
    formatDistance: (metres: number | null) => measures.formatDistance(metres, units),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Formats in the user's units, the phone's 12/24-hour setting and `timezone` (default: the phone's). */
export function useFormatters(timezone?: string): Formatters {
  const { regionalSettings } = useServices();
  const { units } = useCurrentUser();
  const deviceTimezone = regionalSettings.getTimeZone();
  const is24Hour = regionalSettings.uses24HourClock();

  return useMemo(
    () =>
      createFormatters({ timezone: timezone ?? deviceTimezone, is24Hour }, deviceTimezone, units),
    [timezone, deviceTimezone, is24Hour, units],
  );
}
