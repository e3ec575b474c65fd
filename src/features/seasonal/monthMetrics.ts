import type { Climate, ClimateMonth } from '../../api/generated';
import type { GeoLocation } from '../../domain/geo';
import {
  type CalendarMonth,
  countDays,
  getMeanDaylight,
  getUpcomingMonth,
} from '../../domain/seasons';
import { getMonthName, HOUR_MS } from '../../domain/time';
import { formatPercent, formatTemperature, type Units } from '../../domain/units';

/** More months than this at the top mean that none stands out. */
const MAX_HIGHLIGHT_COUNT = 4;

/** The averages of a month, with the year and daylight of its next occurrence. */
export type MonthSummary = ClimateMonth & CalendarMonth & { daylightMs: number };

export type MetricName = 'clear' | 'rain' | 'temperature' | 'daylight';

export interface Metric {
  label: string;
  title: string;
  /** Describes the months that the chart points out. */
  superlative: string;
  /** Points out the lowest values instead of the highest. */
  prefersLow?: boolean;
  /** Values this close to the extreme share its rank. */
  tolerance: number;
  getValue: (month: MonthSummary) => number | null;
  /** Where the bar starts. 0 by default. */
  getBase?: (month: MonthSummary) => number | null;
  formatValue: (value: number, units: Units) => string;
}

export const METRICS: Record<MetricName, Metric> = {
  clear: {
    label: 'Clear',
    title: 'Clear days',
    superlative: 'Clearest',
    tolerance: 3,
    getValue: month => month.clearDayPercent,
    formatValue: formatPercent,
  },
  rain: {
    label: 'Rain',
    title: 'Rain days',
    superlative: 'Driest',
    prefersLow: true,
    tolerance: 0,
    getValue: month => convertPercentToDays(month.rainDayPercent, month),
    formatValue: String,
  },
  temperature: {
    label: 'Temp',
    title: 'Lows and highs',
    superlative: 'Warmest',
    tolerance: 0.5,
    getValue: month => month.tempHigh,
    getBase: month => month.tempLow,
    formatValue: formatTemperature,
  },
  daylight: {
    label: 'Light',
    title: 'Daylight',
    superlative: 'Longest',
    tolerance: 0.1,
    getValue: month => month.daylightMs / HOUR_MS,
    formatValue: hours => `${Math.round(hours)} h`,
  },
};

export function summarizeMonths(
  climate: Climate,
  location: GeoLocation,
  currentMonth: CalendarMonth,
): MonthSummary[] {
  return climate.months.map(averages => {
    const month = getUpcomingMonth(averages.month, currentMonth);
    return { ...averages, ...month, daylightMs: getMeanDaylight(location, month) };
  });
}

export function convertPercentToDays(percent: number | null, month: CalendarMonth): number | null {
  return percent === null ? null : Math.round((percent / 100) * countDays(month));
}

/** "Clearest: Jun, Oct". Null when no month stands out. */
export function describeBestMonths(months: readonly MonthSummary[], metric: Metric): string | null {
  const values = months.flatMap(month => metric.getValue(month) ?? []);
  const extreme = metric.prefersLow ? Math.min(...values) : Math.max(...values);
  const names = months
    .filter(month => Math.abs((metric.getValue(month) ?? NaN) - extreme) <= metric.tolerance)
    .map(({ month }) => getMonthName(month).slice(0, 3));
  const hasHighlightedMonths = names.length > 0 && names.length <= MAX_HIGHLIGHT_COUNT;
  return hasHighlightedMonths ? `${metric.superlative}: ${names.join(', ')}` : null;
}
