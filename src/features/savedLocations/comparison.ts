import type { Forecast, Location } from '../../api/generated';
import { buildTimeline, scoreForecast, type ScoringProfile } from '../../domain/scoring';
import { addDays, getLocalDate, HOUR_MS, isStale } from '../../domain/time';
import { countElapsedHours } from '../../utils/scoredForecastCache';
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
  bestCell?: Required<DayCell>;
  /** Set when the forecast is old enough to be greyed. */
  staleFetchedAt?: string;
  hasFailed?: boolean;
}

export interface BestPick {
  row: ComparisonRow;
  date: string;
  peak: DayPeak;
}

type Week = Pick<ComparisonRow, 'cells' | 'bestCell'>;

interface ComparisonOptions {
  profile?: ScoringProfile;
  filter: LightFilter;
  now: number;
}

// Every arriving forecast rebuilds the comparison, so the other rows must cost only a lookup.
const weekCache = new WeakMap<
  Forecast,
  { optionsKey: string; elapsedHourCount: number; week: Week }
>();

export function listWeekDates(firstDate: string): string[] {
  return Array.from({ length: DAY_COUNT }, (_, index) => addDays(firstDate, index));
}

function getTier({ recommendedRange, warning }: DayPeak): number {
  if (recommendedRange) {
    return 2;
  }
  return warning ? 0 : 1;
}

/** Orders the best first: by recommendation, then peak score, then mean score, then earlier start. */
function comparePeaks(first: DayPeak, second: DayPeak): number {
  return (
    getTier(second) - getTier(first) ||
    second.score - first.score ||
    second.meanScore - first.meanScore ||
    first.hour.start - second.hour.start
  );
}

/** Scores only the coming week, which is a quarter of the forecast. */
function buildWeek(
  location: Location,
  { hours }: Forecast,
  { profile, filter, now }: Required<ComparisonOptions>,
): Week {
  const currentIndex = hours.findIndex(({ time }) => Date.parse(time) + HOUR_MS > now);
  const weekHours =
    currentIndex < 0 ? [] : hours.slice(currentIndex, currentIndex + SCORED_HOUR_COUNT);
  const scored = scoreForecast(buildTimeline(location, weekHours), profile, now);
  // After midnight, the current astro day still has yesterday's date.
  const firstDate = scored.days[0]?.localDate ?? getLocalDate(now, location.timezone);
  const cells = listWeekDates(firstDate).map(date => buildDayCell(scored, date, filter));
  const [bestCell] = cells
    .flatMap(({ date, peak }) => (peak ? { date, peak } : []))
    .sort((first, second) => comparePeaks(first.peak, second.peak));
  return { cells, bestCell };
}

export function buildRows(
  entries: LocationForecast[],
  { profile, filter, now }: ComparisonOptions,
): ComparisonRow[] {
  const optionsKey = JSON.stringify([profile, filter]);
  return entries.map(({ location, forecast, hasFailed }) => {
    if (!forecast || !profile) {
      return { location, hasFailed };
    }
    const elapsedHourCount = countElapsedHours(forecast, now);
    let cacheEntry = weekCache.get(forecast);
    if (cacheEntry?.optionsKey !== optionsKey || cacheEntry.elapsedHourCount !== elapsedHourCount) {
      const week = buildWeek(location, forecast, { profile, filter, now });
      cacheEntry = { optionsKey, elapsedHourCount, week };
      weekCache.set(forecast, cacheEntry);
    }
    const staleFetchedAt = isStale(forecast.fetchedAt, now) ? forecast.fetchedAt : undefined;
    return { location, ...cacheEntry.week, staleFetchedAt };
  });
}

/** Stale forecasts are considered only when no fresh one has a score. */
export function findBestPick(rows: ComparisonRow[]): BestPick | undefined {
  const picks = rows.flatMap(row => (row.bestCell ? { row, ...row.bestCell } : []));
  const freshPicks = picks.filter(({ row }) => !row.staleFetchedAt);
  return (freshPicks.length > 0 ? freshPicks : picks).reduce<BestPick | undefined>(
    (best, pick) => (best && comparePeaks(best.peak, pick.peak) <= 0 ? best : pick),
    undefined,
  );
}
