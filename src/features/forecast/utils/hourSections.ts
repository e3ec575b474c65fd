import {
  findBestPart,
  findWindows,
  type ScoredForecast,
  type ScoredHour,
  type ShootingWindow,
} from '../../../domain/scoring';
import { DAY_MS, type TimeRange } from '../../../domain/time';

/** Consecutive hours of one date that are all inside `window`, or all outside any. */
export interface HourRun {
  start: number;
  window?: ShootingWindow;
  hours: ScoredHour[];
}

interface HourSection {
  localDate: string;
  runs: HourRun[];
}

/** Returns the window of `hour`. One longer than a day is cut to the date of `hour`. */
function findWindowOf(scored: ScoredForecast, hour: ScoredHour): ShootingWindow | undefined {
  const window = scored.windows.find(({ hours }) => hours.includes(hour));
  if (!window || window.end - window.start <= DAY_MS) {
    return window;
  }
  return (
    findWindows(window.hours.filter(({ localDate }) => localDate === hour.localDate))[0] ?? window
  );
}

/** Groups `hours` by local date, and each date by shooting window. */
export function groupHours(scored: ScoredForecast, hours: readonly ScoredHour[]): HourSection[] {
  const localDates = [...new Set(hours.map(hour => hour.localDate))];
  return localDates.map(localDate => {
    const runs: HourRun[] = [];
    for (const hour of hours.filter(candidate => candidate.localDate === localDate)) {
      const window = findWindowOf(scored, hour);
      const lastRun = runs[runs.length - 1];
      if (lastRun && lastRun.window?.start === window?.start) {
        lastRun.hours.push(hour);
      } else {
        runs.push({ start: hour.start, window, hours: [hour] });
      }
    }
    return { localDate, runs };
  });
}

/** Returns the day's best window that includes any of `hours`. */
function findBestWindowOf(scored: ScoredForecast, hours: readonly ScoredHour[]) {
  return scored.days.find(day => day.bestWindow?.hours.some(hour => hours.includes(hour)))
    ?.bestWindow;
}

export function isInBestWindow(scored: ScoredForecast, hour: ScoredHour): boolean {
  return Boolean(findBestWindowOf(scored, [hour]));
}

/** Returns the part of `window` to plan from `hours`, which are the rows of it that were pressed. */
export function getWindowPlanRange(
  scored: ScoredForecast,
  window: ShootingWindow,
  hours: readonly ScoredHour[],
): ShootingWindow {
  return (
    findBestWindowOf(scored, hours) ?? findBestPart(window, scored.profile.preferences.timeBands)
  );
}

/** Returns the best part of the window of `hour` when `hour` is in that part, and else `hour`. */
export function getHourPlanRange(scored: ScoredForecast, hour: ScoredHour): TimeRange {
  const window = findWindowOf(scored, hour);
  const bestPart = window && getWindowPlanRange(scored, window, [hour]);
  return bestPart?.hours.includes(hour) ? bestPart : hour;
}
