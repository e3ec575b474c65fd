import { Observer, SearchRiseSet, type Body } from 'astronomy-engine';

import type { Coordinates } from '../geo';
import { DAY_MS, MINUTE_MS, type TimeRange } from '../time';
import type { Direction, HorizonEvent } from './types';

/** Returns every rise and set of `body` within `range`, in time order. */
export function findHorizonEvents(
  body: Body,
  { lat, lon }: Coordinates,
  range: TimeRange,
): HorizonEvent[] {
  const observer = new Observer(lat, lon, 0);

  function findEventsFrom(start: number, direction: Direction): HorizonEvent[] {
    if (start >= range.end) {
      return [];
    }
    const sign = direction === 'rising' ? 1 : -1;
    const dayCount = (range.end - start) / DAY_MS;
    const time = SearchRiseSet(body, observer, sign, new Date(start), dayCount)?.date;
    return time
      ? [{ time, direction }, ...findEventsFrom(time.getTime() + MINUTE_MS, direction)]
      : [];
  }

  return [...findEventsFrom(range.start, 'rising'), ...findEventsFrom(range.start, 'setting')].sort(
    (a, b) => a.time.getTime() - b.time.getTime(),
  );
}

/**
 * Returns the longest part of `range` that begins with a crossing in `direction`, or is under way
 * at `range.start`. `holdsWithoutEvents` decides when `events` is empty.
 */
export function findLongestRange(
  range: TimeRange,
  events: HorizonEvent[],
  direction: Direction,
  holdsWithoutEvents: boolean,
): TimeRange | null {
  const holdsAtStart = events[0] ? events[0].direction !== direction : holdsWithoutEvents;
  const starts = [range.start, ...events.map(event => event.time.getTime())];
  const candidateRanges = starts
    .map((start, index) => ({ start, end: starts[index + 1] ?? range.end }))
    .filter((_, index) =>
      index === 0 ? holdsAtStart : events[index - 1]?.direction === direction,
    );
  return candidateRanges.sort((a, b) => b.end - b.start - (a.end - a.start))[0] ?? null;
}
