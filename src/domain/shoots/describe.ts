import { FACTOR_LABELS } from '../scoring';
import {
  countDaysBetween,
  formatDate,
  formatDayLabel,
  formatTimeRange,
  getLocalDate,
  type ClockFormat,
  type TimeRange,
} from '../time';
import { formatPercent, formatTemperature, formatWind, type Units } from '../units';

type FactorChange = { factor: 'cloud' | 'rain' | 'wind' | 'temp'; from: number; to: number };

/** A date further from today than this is ambiguous without its year. */
const MAX_DAYS_WITHOUT_YEAR = 180;

const VALUE_FORMATTERS: Record<FactorChange['factor'], (value: number, units: Units) => string> = {
  cloud: formatPercent,
  rain: formatPercent,
  wind: formatWind,
  temp: formatTemperature,
};

/** "5 – 7 PM" or "10 PM – 2 AM (+1 day)". */
export function formatShootHours(range: TimeRange, clock: ClockFormat): string {
  const endsNextDay =
    getLocalDate(range.end - 1, clock.timezone) > getLocalDate(range.start, clock.timezone);
  return `${formatTimeRange(range, clock)}${endsNextDay ? ' (+1 day)' : ''}`;
}

/** "Tomorrow", "Thu, Oct 14" or "Oct 14, 2028". */
export function formatShootDate(time: number, timezone: string, now: number): string {
  const localDate = getLocalDate(time, timezone);
  const today = getLocalDate(now, timezone);
  return Math.abs(countDaysBetween(today, localDate)) > MAX_DAYS_WITHOUT_YEAR
    ? formatDate(localDate, 'withYear')
    : formatDayLabel(localDate, today);
}

/** "Thu, Oct 14 · 5 – 7 PM". */
export function formatShootTime(range: TimeRange, clock: ClockFormat, now: number): string {
  return `${formatShootDate(range.start, clock.timezone, now)} · ${formatShootHours(range, clock)}`;
}

/** "Down 31" or "Up 8". */
export function formatScoreDelta(delta: number): string {
  return `${delta < 0 ? 'Down' : 'Up'} ${Math.abs(delta)}`;
}

/** "Rain rose from 10% to 85%". */
export function describeFactorChange({ factor, from, to }: FactorChange, units: Units): string {
  const formatValue = VALUE_FORMATTERS[factor];
  const verb = to > from ? 'rose' : 'fell';
  return `${FACTOR_LABELS[factor]} ${verb} from ${formatValue(from, units)} to ${formatValue(to, units)}`;
}
