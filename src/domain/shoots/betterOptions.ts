import { getSunDay } from '../astronomy';
import { getDistanceMetres, type Coordinates, type GeoLocation } from '../geo';
import {
  WINDOW_MIN_SCORE,
  isInTimeBands,
  scoreRange,
  type ScoredForecast,
  type Warning,
} from '../scoring';
import { DAY_MS, addDays, getLocalDate, intersectRanges, type TimeRange } from '../time';
import { TIME_STEP_MS } from './prefill';

export type BetterOption<Location> = TimeRange & { score: number } & (
    | { kind: 'sameDay' | 'sameLight' }
    | { kind: 'nearby'; location: Location; distanceMetres: number }
  );

type BetterOptionSearch<Location> = {
  range: TimeRange;
  forecast: ScoredForecast;
  nearbyForecasts: { location: Location; forecast: ScoredForecast }[];
  /** The user's other shoots. */
  busyRanges: TimeRange[];
  now: number;
};

const MAX_OPTION_COUNT = 3;
const MAX_DAY_SHIFT = 7;
/** Points that an option loses in the ranking for each day between it and the booked time. */
const RANK_PENALTY_PER_DAY = 2;
const NEARBY_MIN_METRES = 1_000;
const NEARBY_MAX_METRES = 80_000;
const MAX_NEARBY_LOCATION_COUNT = 5;

export function needsBetterOption(outlook: { score: number | null; warnings: Warning[] }): boolean {
  return outlook.warnings.length > 0 || (outlook.score ?? Infinity) < WINDOW_MIN_SCORE;
}

/** Returns the closest of `locations` that are within a drive of `origin` and are not `origin`. */
export function findNearbyLocations<Location extends Coordinates>(
  origin: Coordinates,
  locations: Location[],
): Location[] {
  return locations
    .map(location => ({ location, distance: getDistanceMetres(origin, location) }))
    .filter(({ distance }) => distance >= NEARBY_MIN_METRES && distance <= NEARBY_MAX_METRES)
    .sort((a, b) => a.distance - b.distance)
    .slice(0, MAX_NEARBY_LOCATION_COUNT)
    .map(({ location }) => location);
}

function listSameDayStarts(range: TimeRange, forecast: ScoredForecast): number[] {
  const day = forecast.days.find(({ start, end }) => start <= range.start && range.start < end);
  return day?.hours.map(hour => hour.start) ?? [];
}

/** Keeps the offset from the nearer of sunrise and sunset, or from solar noon without that event. */
function listSameLightStarts(range: TimeRange, location: GeoLocation): number[] {
  const midpoint = (range.start + range.end) / 2;
  const localDate = getLocalDate(midpoint, location.timezone);
  const bookedDay = getSunDay(location, localDate);
  const eventName = midpoint < bookedDay.solarNoon ? 'sunrise' : 'sunset';
  const bookedEvent = bookedDay[eventName];

  return Array.from({ length: 2 * MAX_DAY_SHIFT + 1 }, (_, index) => index - MAX_DAY_SHIFT)
    .filter(dayShift => dayShift !== 0)
    .map(dayShift => {
      const day = getSunDay(location, addDays(localDate, dayShift));
      const event = day[eventName];
      const shift =
        event !== null && bookedEvent !== null
          ? event - bookedEvent
          : day.solarNoon - bookedDay.solarNoon;
      return Math.round((range.start + shift) / TIME_STEP_MS) * TIME_STEP_MS;
    });
}

/** Returns null unless `range` scores as a window does and has no warning. */
function scoreCandidate(forecast: ScoredForecast, range: TimeRange) {
  const { score, warnings, hours } = scoreRange(forecast.hours, range);
  return score === null || needsBetterOption({ score, warnings }) ? null : { score, hours };
}

function findOtherTimes<Location>(
  kind: 'sameDay' | 'sameLight',
  starts: number[],
  { range, forecast, busyRanges, now }: BetterOptionSearch<Location>,
): BetterOption<Location>[] {
  const { timeBands } = forecast.profile.preferences;
  return starts
    .filter(start => start > now)
    .map(start => ({ start, end: start + range.end - range.start }))
    .filter(candidate => !busyRanges.some(busyRange => intersectRanges(busyRange, candidate)))
    .flatMap(candidate => {
      const result = scoreCandidate(forecast, candidate);
      return result?.hours.every(hour => isInTimeBands(hour, timeBands))
        ? [{ ...candidate, kind, score: result.score }]
        : [];
    });
}

function findOtherLocations<Location extends Coordinates>({
  range,
  forecast: bookedForecast,
  nearbyForecasts,
  now,
}: BetterOptionSearch<Location>): BetterOption<Location>[] {
  return nearbyForecasts.flatMap(({ location, forecast }) => {
    const result = range.start > now ? scoreCandidate(forecast, range) : null;
    const distanceMetres = getDistanceMetres(bookedForecast.location, location);
    return result
      ? [{ ...range, kind: 'nearby' as const, score: result.score, location, distanceMetres }]
      : [];
  });
}

/** Returns up to three alternatives of the same length, best first, of as many kinds as exist. */
export function findBetterOptions<Location extends Coordinates>(
  search: BetterOptionSearch<Location>,
): BetterOption<Location>[] {
  const { range, forecast } = search;
  const getRank = ({ score, start }: BetterOption<Location>) =>
    score - (RANK_PENALTY_PER_DAY * Math.abs(start - range.start)) / DAY_MS;
  const sortByRank = (options: BetterOption<Location>[]) =>
    options.sort((a, b) => getRank(b) - getRank(a));

  const optionsByKind = [
    // The second-best time of a day is nearly always the best one shifted by an hour.
    sortByRank(findOtherTimes('sameDay', listSameDayStarts(range, forecast), search)).slice(0, 1),
    sortByRank(findOtherTimes('sameLight', listSameLightStarts(range, forecast.location), search)),
    sortByRank(findOtherLocations(search)),
  ];
  const bestOfEachKind = optionsByKind.flatMap(options => options.slice(0, 1));
  const remainingOptions = sortByRank(optionsByKind.flatMap(options => options.slice(1)));
  return sortByRank([...bestOfEachKind, ...remainingOptions].slice(0, MAX_OPTION_COUNT));
}
