import { addDays, toMillis, type Instant } from '../time';
import { computeScore, computeSubscores } from './subscores';
import type { Timeline, TimelineDay } from './timeline';
import type { DaySummary, ScoredForecast, ScoredHour, ScoringProfile, TimeBand } from './types';
import { findWarnings } from './warnings';
import { findBestWindow, findNoWindowReason, findPeakHour, findWindows } from './windows';

const DAY_COUNT = 30;
const CONFIDENT_DAY_COUNT = 15;

/** Returns the days from the one that holds the hour at `currentIndex`. */
function selectDays(timeline: Timeline, isAstro: boolean, currentIndex: number): TimelineDay[] {
  const days = (isAstro ? timeline.nights : timeline.days).filter(
    day => day.endIndex > currentIndex,
  );
  const remainingHours = timeline.hours.slice(currentIndex, days[0]?.endIndex);
  // From dawn to noon last night is over, so the coming night is the current one.
  const isNightOver =
    isAstro && remainingHours.every(hour => hour.localHour < 12 && hour.phase !== 'night');
  return days.slice(isNightOver ? 1 : 0).slice(0, DAY_COUNT);
}

/** Counts the hours of the timeline up to the end of day 15, where `today` is day 1. */
function countConfidentHours(days: TimelineDay[], today: string | undefined): number {
  if (today === undefined) {
    return Infinity;
  }
  const firstUncertainDate = addDays(today, CONFIDENT_DAY_COUNT);
  return days.find(day => day.localDate >= firstUncertainDate)?.startIndex ?? Infinity;
}

function scoreHours(
  timeline: Timeline,
  profile: ScoringProfile,
  confidentHourCount: number,
): ScoredHour[] {
  const { weights, nightWeight } = profile.preferences;
  return timeline.hours.map((hour, index) => {
    const { start, end, localDate, localHour, phase, weather } = hour;
    const nightSky = nightWeight > 0 && phase === 'night' ? timeline.getNightSky(start) : null;
    const subscores = computeSubscores(hour, nightSky, profile);
    // The fields are listed because object spread is several times slower without a JIT.
    return {
      start,
      end,
      localDate,
      localHour,
      phase,
      weather,
      nightSky,
      subscores,
      score: computeScore(subscores, weights),
      warnings: findWarnings(weather, subscores, profile),
      isLowConfidence: index >= confidentHourCount || weather.spread !== undefined,
    };
  });
}

function summarizeDay(
  localDate: string,
  hours: ScoredHour[],
  remainingHours: ScoredHour[],
  timeBands: readonly TimeBand[],
): DaySummary {
  const isLowConfidence = remainingHours[0]?.isLowConfidence ?? false;
  const bestWindow = isLowConfidence ? null : findBestWindow(remainingHours, timeBands);
  const peakHour = bestWindow?.peakHour ?? findPeakHour(remainingHours);
  const day: DaySummary = {
    localDate,
    start: hours[0]?.start ?? NaN,
    end: hours[hours.length - 1]?.end ?? NaN,
    hours,
    bestWindow,
    noWindowReason: null,
    peakHour,
    score: peakHour?.score ?? null,
    isLowConfidence: peakHour?.isLowConfidence ?? isLowConfidence,
  };
  if (!bestWindow) {
    day.noWindowReason = day.isLowConfidence ? 'lowConfidence' : findNoWindowReason(remainingHours);
  }
  return day;
}

/** Scores a timeline. It does no astronomy twice, so it is cheap enough for every slider move. */
export function scoreForecast(
  timeline: Timeline,
  profile: ScoringProfile,
  now: Instant,
): ScoredForecast {
  const nowTime = toMillis(now);
  const foundIndex = timeline.hours.findIndex(hour => hour.end > nowTime);
  const currentIndex = foundIndex < 0 ? timeline.hours.length : foundIndex;
  const days = selectDays(timeline, profile.shootType === 'astro', currentIndex);
  const confidentHourCount = countConfidentHours(days, timeline.hours[currentIndex]?.localDate);
  const hours = scoreHours(timeline, profile, confidentHourCount);
  const upcomingHours = hours.slice(currentIndex);
  const nextHour = upcomingHours[0];

  return {
    location: timeline.location,
    profile,
    hours,
    upcomingHours,
    currentHour: nextHour && nextHour.start <= nowTime ? nextHour : null,
    windows: findWindows(upcomingHours),
    days: days.map(({ localDate, startIndex, endIndex }) =>
      summarizeDay(
        localDate,
        hours.slice(startIndex, endIndex),
        hours.slice(Math.max(startIndex, currentIndex), endIndex),
        profile.preferences.timeBands,
      ),
    ),
  };
}
