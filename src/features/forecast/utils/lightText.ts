import {
  findLightIntervals,
  findSunEvents,
  getLightIntervals,
  getSunDay,
  LIGHT_PHASE_LABELS,
  type LightInterval,
  POLAR_LABELS,
} from '../../../domain/astronomy';
import type { GeoLocation } from '../../../domain/geo';
import type { TimelineHour } from '../../../domain/scoring';
import {
  type ClockFormat,
  DAY_MS,
  formatCompactTime,
  formatEventTime,
  formatTime,
  formatTimeRange,
  getDayRange,
  intersectRanges,
  type TimeRange,
} from '../../../domain/time';
import type { Headline } from './dayText';

export interface LightLabel {
  kind: 'sunrise' | 'sunset' | 'golden' | 'blue' | 'polar';
  text: string;
}

const SOFT_PHASES = [
  { phase: 'golden', name: 'Golden' },
  { phase: 'blue', name: 'Blue' },
] as const;

/** "6:02 – 6:53 PM", or "until 3:43 AM" and "from 9:57 PM" where `day` cuts the interval off. */
export function formatInterval(interval: TimeRange, day: TimeRange, clock: ClockFormat): string {
  if (interval.start === day.start) {
    return interval.end === day.end ? 'all day' : `until ${formatTime(interval.end, clock)}`;
  }
  return interval.end === day.end
    ? `from ${formatTime(interval.start, clock)}`
    : formatTimeRange(interval, clock);
}

export function describeIntervals(
  intervals: readonly LightInterval[],
  day: TimeRange,
  clock: ClockFormat,
): string {
  return intervals
    .map(
      interval => `${LIGHT_PHASE_LABELS[interval.phase]} ${formatInterval(interval, day, clock)}`,
    )
    .join(', ');
}

/** Lists every golden hour of a day without sunrise and sunset, or else every blue hour. */
function getPolarLightLabels(
  location: GeoLocation,
  localDate: string,
  clock: ClockFormat,
): LightLabel[] {
  const day = getDayRange(localDate, location.timezone);
  const intervals = getLightIntervals(location, localDate);
  const labels = SOFT_PHASES.flatMap(({ phase, name }) => {
    const times = intervals
      .filter(interval => interval.phase === phase)
      .map(interval => formatInterval(interval, day, clock));
    return times.length > 0 ? { kind: phase, text: `${name} ${times.join(' and ')}` } : [];
  });
  return labels.slice(0, 1);
}

/** Returns sunrise, sunset and the next golden and blue hour of `localDate`, in time order. */
export function getLightLabels(
  location: GeoLocation,
  localDate: string,
  now: number,
  clock: ClockFormat,
): LightLabel[] {
  const sunDay = getSunDay(location, localDate);
  if (sunDay.polarState) {
    return [
      { kind: 'polar', text: POLAR_LABELS[sunDay.polarState] },
      ...getPolarLightLabels(location, localDate, clock),
    ];
  }

  const sunLabels = (['sunrise', 'sunset'] as const).flatMap(kind => {
    const time = sunDay[kind];
    return time === null ? [] : { kind, time, text: formatEventTime(time, localDate, clock) };
  });

  // The solar day keeps an evening that runs past midnight in one piece.
  const solarDay = { start: sunDay.solarNoon - DAY_MS / 2, end: sunDay.solarNoon + DAY_MS / 2 };
  const intervals = findLightIntervals(location, solarDay);
  const phaseLabels = SOFT_PHASES.flatMap(({ phase, name }) => {
    const candidates = intervals.filter(interval => interval.phase === phase);
    const interval = candidates.find(({ end }) => end > now) ?? candidates[candidates.length - 1];
    if (!interval) {
      return [];
    }
    const isUnderWay = interval.start <= now && now < interval.end;
    const text =
      isUnderWay || interval.start === solarDay.start
        ? `${name} until ${formatCompactTime(interval.end, clock)}`
        : `${name} ${formatCompactTime(interval.start, clock)}`;
    return { kind: phase, time: interval.start, text };
  });

  return [...sunLabels, ...phaseLabels].sort((a, b) => a.time - b.time);
}

/** "Golden hour 6:02 – 6:53 PM · Sunset 6:37", or "Daylight". */
export function describeHourLight(
  location: GeoLocation,
  hour: TimelineHour,
  clock: ClockFormat,
): string {
  const label = LIGHT_PHASE_LABELS[hour.phase];
  if (hour.phase === 'day' || hour.phase === 'night') {
    return label;
  }
  const interval = findLightIntervals(location, {
    start: hour.start - DAY_MS,
    end: hour.end + DAY_MS,
  }).find(candidate => candidate.phase === hour.phase && intersectRanges(candidate, hour));
  const events = findSunEvents(location, hour)
    .filter(event => event.threshold === 'horizon')
    .map(
      ({ direction, time }) =>
        `${direction === 'rising' ? 'Sunrise' : 'Sunset'} ${formatCompactTime(time, clock)}`,
    );
  return [interval ? `${label} ${formatTimeRange(interval, clock)}` : label, ...events].join(' · ');
}

/** The headline without a forecast: the next golden hour, which the phone computes by itself. */
export function getGoldenHourHeadline(
  location: GeoLocation,
  now: number,
  clock: ClockFormat,
): Headline {
  const label = 'Next golden hour';
  const interval = findLightIntervals(location, { start: now, end: now + 2 * DAY_MS }).find(
    ({ phase }) => phase === 'golden',
  );
  if (!interval) {
    return { label, title: 'None soon', detail: 'Not within the next two days' };
  }
  const title = interval.start === now ? 'Now' : formatTime(interval.start, clock);
  return { label, title, detail: `Until ${formatTime(interval.end, clock)}` };
}
