import type { GeoLocation } from '../geo';
import {
  addDays,
  getLocalDate,
  HOUR_MS,
  intersectRanges,
  MINUTE_MS,
  roundToMinute,
  type TimeRange,
} from '../time';
import { getNight } from './night';

/** In less time than this, the core does not clear the haze on the horizon. */
const MIN_WINDOW_MS = 2 * HOUR_MS;
/** The core's time in darkness grows by less than this per night, so the search can skip nights. */
const MAX_NIGHTLY_GAIN_MS = 10 * MINUTE_MS;
/** The same bound for the end of a high-latitude summer, when darkness itself returns quickly. */
const MAX_SUMMER_NIGHTLY_GAIN_MS = 30 * MINUTE_MS;
const SEARCH_NIGHT_COUNT = 366;

function getDuration(range: TimeRange | null): number {
  return range ? range.end - range.start : 0;
}

/**
 * Returns the first range within a year of `now` that has the Milky Way core up in moonless
 * darkness for two hours or more, and that `isUsable` accepts.
 */
export function findNextMilkyWayWindow(
  location: GeoLocation,
  now: number,
  isUsable: (window: TimeRange) => boolean,
): TimeRange | null {
  const firstDate = getLocalDate(now - 12 * HOUR_MS, location.timezone);
  let nightOffset = 0;
  while (nightOffset < SEARCH_NIGHT_COUNT) {
    const { darkness, milkyWayCore, moonlessDarkness } = getNight(
      location,
      addDays(firstDate, nightOffset),
    );
    const window =
      milkyWayCore && moonlessDarkness && intersectRanges(milkyWayCore, moonlessDarkness);
    if (window && window.end > now && getDuration(window) >= MIN_WINDOW_MS && isUsable(window)) {
      return { start: roundToMinute(window.start), end: roundToMinute(window.end) };
    }
    const missingDuration = MIN_WINDOW_MS - getDuration(milkyWayCore);
    const maxGain =
      getDuration(darkness) < MIN_WINDOW_MS ? MAX_SUMMER_NIGHTLY_GAIN_MS : MAX_NIGHTLY_GAIN_MS;
    nightOffset += Math.max(1, Math.floor(missingDuration / maxGain));
  }
  return null;
}
