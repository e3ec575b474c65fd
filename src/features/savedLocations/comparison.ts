import type { Forecast, Location } from '../../api/generated';
import type { ScoredForecast, ScoringProfile } from '../../domain/scoring';
import { addDays, getLocalDate, isStale } from '../../domain/time';
import { getScoredForecast } from '../../utils/scoredForecastCache';
import { buildDayCell, type DayCell, type DayPeak, type LightFilter } from './dayCells';

const DAY_COUNT = 7;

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
const cellCache = new WeakMap<ScoredForecast, Partial<Record<LightFilter, DayCell[]>>>();

export function listWeekDates(firstDate: string): string[] {
  return Array.from({ length: DAY_COUNT }, (_, index) => addDays(firstDate, index));
}

function getCells(scored: ScoredForecast, { filter, now }: ComparisonOptions): DayCell[] {
  const cellsByFilter = cellCache.get(scored) ?? {};
  cellCache.set(scored, cellsByFilter);
  // After midnight, the current astro day still has yesterday's date.
  const firstDate = scored.days[0]?.localDate ?? getLocalDate(now, scored.location.timezone);
  cellsByFilter[filter] ??= listWeekDates(firstDate).map(date =>
    buildDayCell(scored, date, filter),
  );
  return cellsByFilter[filter];
}

export function buildRows(
  entries: LocationForecast[],
  options: ComparisonOptions,
): ComparisonRow[] {
  const { profile, now } = options;
  return entries.map(({ location, forecast, hasFailed }) =>
    forecast && profile
      ? {
          location,
          cells: getCells(getScoredForecast(location, forecast, profile, now), options),
          staleFetchedAt: isStale(forecast.fetchedAt, now) ? forecast.fetchedAt : undefined,
        }
      : { location, hasFailed },
  );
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
