import type { Coordinates } from '../geo';
import { DAY_MS, HOUR_MS, roundToMinute, type TimeRange } from '../time';
import { isMoonUp } from './moon';
import { createCoreUpPredicate, getSunDepression } from './night';

type TimePredicate = (time: number) => boolean;

/** In less time than this, the core does not clear the haze on the horizon. */
const MIN_WINDOW_MS = 2 * HOUR_MS;
const BOUNDARY_PRECISION_MS = 15_000;
const DARKNESS_DEPRESSION = 18;
const SEARCH_NIGHT_COUNT = 366;

/** Bisects for the time between `trueTime` and `falseTime` at which `predicate` changes. */
function findBoundary(predicate: TimePredicate, trueTime: number, falseTime: number): number {
  const midpoint = (trueTime + falseTime) / 2;
  if (Math.abs(falseTime - trueTime) <= BOUNDARY_PRECISION_MS) {
    return midpoint;
  }
  return predicate(midpoint)
    ? findBoundary(predicate, midpoint, falseTime)
    : findBoundary(predicate, trueTime, midpoint);
}

/**
 * Returns the parts of `range` in which `predicate` holds for MIN_WINDOW_MS or longer. Samples at
 * that interval cannot miss one.
 */
function findLongRanges(range: TimeRange, predicate: TimePredicate): TimeRange[] {
  const ranges: TimeRange[] = [];
  let start = predicate(range.start) ? range.start : null;
  for (let previousTime = range.start; previousTime < range.end; previousTime += MIN_WINDOW_MS) {
    const time = Math.min(previousTime + MIN_WINDOW_MS, range.end);
    const isTrue = predicate(time);
    if (isTrue && start === null) {
      start = findBoundary(predicate, time, previousTime);
    } else if (!isTrue && start !== null) {
      ranges.push({ start, end: findBoundary(predicate, previousTime, time) });
      start = null;
    }
  }
  if (start !== null) {
    ranges.push({ start, end: range.end });
  }
  return ranges.filter(longRange => longRange.end - longRange.start >= MIN_WINDOW_MS);
}

/** Returns the latest mean solar noon at or before `time`. */
function getPreviousNoon({ lon }: Coordinates, time: number): number {
  const noonOffset = (0.5 - lon / 360) * DAY_MS;
  return Math.floor((time - noonOffset) / DAY_MS) * DAY_MS + noonOffset;
}

/**
 * Returns the first range within a year of `now` that has the Milky Way core up in moonless
 * darkness for two hours or more, and that `isUsable` accepts. It samples positions, because
 * calling getNight for each night takes up to a second without a JIT.
 */
export function findNextMilkyWayWindow(
  coordinates: Coordinates,
  now: number,
  isUsable: (window: TimeRange) => boolean,
): TimeRange | null {
  const isCoreUp = createCoreUpPredicate(coordinates, now);
  const isCoreUpInDarkness = (time: number) =>
    isCoreUp(time) && getSunDepression(coordinates, time) > DARKNESS_DEPRESSION;
  const isMoonDown = (time: number) => !isMoonUp(coordinates, time);
  const firstNoon = getPreviousNoon(coordinates, now);

  for (let nightIndex = 0; nightIndex < SEARCH_NIGHT_COUNT; nightIndex++) {
    const noon = firstNoon + nightIndex * DAY_MS;
    const window = findLongRanges({ start: noon, end: noon + DAY_MS }, isCoreUpInDarkness)
      .flatMap(range => findLongRanges(range, isMoonDown))
      .map(({ start, end }) => ({ start: roundToMinute(start), end: roundToMinute(end) }))
      .find(candidate => candidate.end > now && isUsable(candidate));
    if (window) {
      return window;
    }
  }
  return null;
}
