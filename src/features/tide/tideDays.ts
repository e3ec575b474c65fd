import type { TidePoint, TideReport } from '../../api/generated';
import { findLightIntervals, type LightInterval } from '../../domain/astronomy';
import type { GeoLocation } from '../../domain/geo';
import { addDays, getDayRange, MINUTE_MS, type TimeRange, toMillis } from '../../domain/time';
import { findLightMatch, type LightMatch } from './lightMatch';

const DAY_COUNT = 3;
/** The largest spacing of the server's curve. */
const CURVE_STEP_MS = 15 * MINUTE_MS;

export interface TideSample {
  time: number;
  /** Metres above the datum. */
  height: number;
}

export interface TideExtreme extends TideSample {
  kind: 'High' | 'Low';
  lightMatch: LightMatch | null;
}

export interface TideDay extends TimeRange {
  date: string;
  lightIntervals: LightInterval[];
  extremes: TideExtreme[];
  /** Passes through `extremes`, and reaches both midnights where the report does. */
  curve: TideSample[];
}

export interface TideLevel {
  height: number;
  trend: 'High' | 'Low' | 'rising' | 'falling' | 'steady';
}

function toSample({ time, height }: TidePoint): TideSample {
  return { time: toMillis(time), height };
}

function buildTideDay(report: TideReport, location: GeoLocation, date: string): TideDay {
  const { start, end } = getDayRange(date, location.timezone);
  const extremes = report.extremes
    .filter(({ time }) => toMillis(time) >= start && toMillis(time) < end)
    .map<TideExtreme>(point => ({
      ...toSample(point),
      kind: point.type === 'H' ? 'High' : 'Low',
      lightMatch: findLightMatch(location, toMillis(point.time)),
    }));
  const curve = report.curve
    .map(toSample)
    .filter(({ time }) => time > start - CURVE_STEP_MS && time < end + CURVE_STEP_MS)
    .filter(({ time }) => !extremes.some(extreme => extreme.time === time))
    .concat(extremes)
    .sort((a, b) => a.time - b.time);
  return {
    date,
    start,
    end,
    extremes,
    curve,
    lightIntervals: findLightIntervals(location, { start, end }),
  };
}

/** Returns `today` and the next two days, without those that an old cached report does not reach. */
export function buildTideDays(report: TideReport, location: GeoLocation, today: string): TideDay[] {
  return Array.from({ length: DAY_COUNT }, (_, index) =>
    buildTideDay(report, location, addDays(today, index)),
  ).filter(day => day.curve.length > 1);
}

/** Returns null when the curve of `day` does not reach `time`. */
export function getLevelAt(day: TideDay, time: number): TideLevel | null {
  const extreme = day.extremes.find(candidate => candidate.time === time);
  if (extreme) {
    return { height: extreme.height, trend: extreme.kind };
  }
  const nextIndex = day.curve.findIndex(sample => sample.time > time);
  const previous = day.curve[nextIndex - 1];
  const next = day.curve[nextIndex];
  if (!previous || !next) {
    return null;
  }
  const rise = next.height - previous.height;
  const height = previous.height + (rise * (time - previous.time)) / (next.time - previous.time);
  if (rise === 0) {
    return { height, trend: 'steady' };
  }
  return { height, trend: rise > 0 ? 'rising' : 'falling' };
}
