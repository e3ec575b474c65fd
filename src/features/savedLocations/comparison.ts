import type { Forecast, Location } from '../../api/generated';
import { buildTimeline, scoreForecast, type ScoringProfile } from '../../domain/scoring';
import { addDays, getLocalDate, HOUR_MS, isStale } from '../../domain/time';
import { buildDayCell, type DayCell, type DayPeak, type LightFilter } from './dayCells';

const DAY_COUNT = 7;
/** The last night ends on the day after the last date. */
const SCORED_HOUR_COUNT = (DAY_COUNT + 1) * 24;

export interface LocationForecast {
  location: Location;
  forecast?: Forecast;
  hasFailed?: boolean;
}

export interface ComparisonRow {
  location: Location;
  /** Seven days from the location's own current day. Undefined until its forecast has arrived. */
  cells?: DayCell[];
  /** Set when the forecast is old enough to be greyed. */
  staleFetchedAt?: string;
  hasFailed?: boolean;
}

export interface BestPick {
  row: ComparisonRow;
  date: string;
  peak: DayPeak;
}

interface ComparisonOptions {
  profile?: ScoringProfile;
  filter: LightFilter;
  now: number;
}

// Every arriving forecast rebuilds the comparison, so the other rows must cost only a lookup.
const cellCache = new WeakMap<Forecast, { optionsKey: string; cells: DayCell[] }>();

export function listWeekDates(firstDate: string): string[] {
  return Array.from({ length: DAY_COUNT }, (_, index) => addDays(firstDate, index));
}

/** Scores only the coming week, which is a quarter of the forecast. */
function buildCells(
  location: Location,
  { hours }: Forecast,
  { profile, filter, now }: Required<ComparisonOptions>,
): DayCell[] {
  const currentIndex = hours.findIndex(({ time }) => Date.parse(time) + HOUR_MS > now);
  const weekHours =
    currentIndex < 0 ? [] : hours.slice(currentIndex, currentIndex + SCORED_HOUR_COUNT);
  const scored = scoreForecast(buildTimeline(location, weekHours), profile, now);
  // After midnight, the current astro day still has yesterday's date.
  const firstDate = scored.days[0]?.localDate ?? getLocalDate(now, location.timezone);
  return listWeekDates(firstDate).map(date => buildDayCell(scored, date, filter));
}

export function buildRows(
  entries: LocationForecast[],
  { profile, filter, now }: ComparisonOptions,
): ComparisonRow[] {
  const optionsKey = JSON.stringify([profile, filter, Math.floor(now / HOUR_MS)]);
  return entries.map(({ location, forecast, hasFailed }) => {
    if (!forecast || !profile) {
      return { location, hasFailed };
    }
    let cacheEntry = cellCache.get(forecast);
    if (cacheEntry?.optionsKey !== optionsKey) {
      cacheEntry = { optionsKey, cells: buildCells(location, forecast, { profile, filter, now }) };
      cellCache.set(forecast, cacheEntry);
    }
    const staleFetchedAt = isStale(forecast.fetchedAt, now) ? forecast.fetchedAt : undefined;
    return { location, cells: cacheEntry.cells, staleFetchedAt };
  });
}

function getTier({ recommendedRange, warning }: DayPeak): number {
  if (recommendedRange) {
    return 2;
  }
  return warning ? 0 : 1;
}

/** Positive when `first` is better: by fresh data, recommendation, score and then earlier start. */
function comparePicks(first: BestPick, second: BestPick): number {
  return (
    Number(!first.row.staleFetchedAt) - Number(!second.row.staleFetchedAt) ||
    getTier(first.peak) - getTier(second.peak) ||
    first.peak.score - second.peak.score ||
    second.peak.hour.start - first.peak.hour.start
  );
}

export function findBestPick(rows: ComparisonRow[]): BestPick | undefined {
  let bestPick: BestPick | undefined;
  for (const row of rows) {
    for (const { date, peak } of row.cells ?? []) {
      if (peak && (!bestPick || comparePicks({ row, date, peak }, bestPick) > 0)) {
        bestPick = { row, date, peak };
      }
    }
  }
  return bestPick;
}
