import { getDarkness, getMoonPhase, isMoonUp } from '../astronomy';
import type { GeoLocation } from '../geo';
import { addDays, getLocalDate, HOUR_MS, MINUTE_MS, type TimeRange } from '../time';
import { findKpAt, type KpInterval } from './kp';
import { getOvalView } from './oval';
import { type AuroraConditions, type AuroraRating, getChanceRank, rateAurora } from './rating';

const WINDOW_MAX_HOURS = 4;
/** A shorter part of an hour, at dusk or dawn, rates the night only when nothing else remains. */
const MIN_RATED_DURATION_MS = 30 * MINUTE_MS;
/** A window starts and ends on a multiple of this. */
const WINDOW_STEP_MS = 5 * MINUTE_MS;

export type AuroraInputs = {
  location: GeoLocation;
  now: number;
  kpIntervals: readonly KpInterval[];
  weatherHours: readonly { time: string; cloud: number | null }[];
};

/** The dark part of one forecast hour. */
export type DarkHour = TimeRange & { kp: number | null; cloud: number | null };

type RatedHour = TimeRange & AuroraConditions & AuroraRating;

export type AuroraNight = {
  /** The date of the night's evening. */
  localDate: string;
  /** The sun is below −12°, or below −6° when `isTwilight`. Null when it stays higher. */
  darkness: TimeRange | null;
  isTwilight: boolean;
  /** The hours of `darkness` that have not ended. */
  hours: DarkHour[];
  /** The hour that gives the night its rating. Null without darkness or without a Kp forecast. */
  bestHour: RatedHour | null;
  /** Up to four hours around `bestHour` with the same chance. Null when there is no chance. */
  window: TimeRange | null;
};

function findDarkness(location: GeoLocation, localDate: string) {
  const fullDarkness = getDarkness(location, localDate, -12);
  return {
    darkness: fullDarkness ?? getDarkness(location, localDate, -6),
    isTwilight: fullDarkness === null,
  };
}

function listDarkHours(
  darkness: TimeRange,
  { now, kpIntervals, weatherHours }: AuroraInputs,
): DarkHour[] {
  const firstStart = Math.floor(darkness.start / WINDOW_STEP_MS) * WINDOW_STEP_MS;
  const lastEnd = Math.ceil(darkness.end / WINDOW_STEP_MS) * WINDOW_STEP_MS;
  const hours: DarkHour[] = [];
  for (let start = Math.floor(firstStart / HOUR_MS) * HOUR_MS; start < lastEnd; start += HOUR_MS) {
    hours.push({
      start: Math.max(start, firstStart),
      end: Math.min(start + HOUR_MS, lastEnd),
      kp: findKpAt(kpIntervals, start),
      cloud: weatherHours.find(({ time }) => Date.parse(time) === start)?.cloud ?? null,
    });
  }
  return hours.filter(({ end }) => end > now);
}

function rateHours(location: GeoLocation, hours: DarkHour[], isTwilight: boolean): RatedHour[] {
  return hours.flatMap(({ start, end, kp, cloud }) => {
    if (kp === null) {
      return [];
    }
    const midpoint = (start + end) / 2;
    const moonlight = isMoonUp(location, midpoint) ? getMoonPhase(midpoint).illumination : 0;
    const conditions = { kp, view: getOvalView(location, kp), isTwilight, cloud, moonlight };
    return { start, end, ...conditions, ...rateAurora(conditions) };
  });
}

/** Orders hours by chance, then by nearness to solar midnight, when the aurora is most active. */
function rankHours(hours: RatedHour[], darkness: TimeRange): RatedHour[] {
  const getDistance = (hour: RatedHour) => Math.abs(hour.end - (darkness.start + darkness.end) / 2);
  const isShort = ({ start, end }: RatedHour) => end - start < MIN_RATED_DURATION_MS;
  return [...hours].sort(
    (a, b) =>
      Number(isShort(a)) - Number(isShort(b)) ||
      getChanceRank(b.chance) - getChanceRank(a.chance) ||
      // When cloud hides the only active hours, cloud is the limit of the night.
      Number(a.view === 'outOfRange') - Number(b.view === 'outOfRange') ||
      getDistance(a) - getDistance(b),
  );
}

function extendWindow(bestHour: RatedHour, rankedHours: RatedHour[]): TimeRange {
  const window = { start: bestHour.start, end: bestHour.end };
  for (let hourCount = 1; hourCount < WINDOW_MAX_HOURS; hourCount++) {
    const neighbour = rankedHours.find(
      ({ chance, start, end }) =>
        chance === bestHour.chance && (end === window.start || start === window.end),
    );
    if (!neighbour) {
      break;
    }
    window.start = Math.min(window.start, neighbour.start);
    window.end = Math.max(window.end, neighbour.end);
  }
  return window;
}

/** Returns the date of the night under way, or else of the next one. */
export function getTonightDate(location: GeoLocation, now: number): string {
  const today = getLocalDate(now, location.timezone);
  const yesterday = addDays(today, -1);
  const { darkness } = findDarkness(location, yesterday);
  return darkness && darkness.end > now ? yesterday : today;
}

/** Rates what remains of the night that begins on the evening of `localDate`. */
export function getAuroraNight(inputs: AuroraInputs, localDate: string): AuroraNight {
  const { darkness, isTwilight } = findDarkness(inputs.location, localDate);
  if (!darkness) {
    return { localDate, darkness, isTwilight, hours: [], bestHour: null, window: null };
  }
  const hours = listDarkHours(darkness, inputs);
  const rankedHours = rankHours(rateHours(inputs.location, hours, isTwilight), darkness);
  const bestHour = rankedHours[0] ?? null;
  const window =
    bestHour && bestHour.chance !== 'none' ? extendWindow(bestHour, rankedHours) : null;
  return { localDate, darkness, isTwilight, hours, bestHour, window };
}
