import { getSunDay } from '../../domain/astronomy';
import {
  findBestWindow,
  findPeakHour,
  WINDOW_MIN_SCORE,
  type ScoredForecast,
  type ScoredHour,
  type Warning,
} from '../../domain/scoring';
import { DAY_MS, type TimeRange } from '../../domain/time';

export type LightFilter = 'any' | 'sunrise' | 'sunset' | 'night';

/** The best that one location offers on one date. */
export interface DayPeak {
  score: number;
  /** The mean of `recommendedRange`, which is what a shoot planned there scores, or else `score`. */
  meanScore: number;
  hour: ScoredHour;
  warning?: Warning;
  /** Undefined when no time is good enough to recommend. */
  recommendedRange?: TimeRange;
}

export interface DayCell {
  /** YYYY-MM-DD in the location's zone. */
  date: string;
  /** Undefined when the light has passed, does not occur that day or has no forecast. */
  peak?: DayPeak;
}

/** `start` and `end` are days from solar noon, so a sunset after midnight stays with its date. */
const LIGHT_PERIODS = {
  sunrise: { start: -0.5, end: 0, phases: ['golden', 'blue'] },
  sunset: { start: 0, end: 0.5, phases: ['golden', 'blue'] },
  night: { start: 0, end: 1, phases: ['night'] },
};

function getMeanScore(hours: readonly ScoredHour[]): number {
  return hours.reduce((sum, { score }) => sum + (score ?? 0), 0) / hours.length;
}

function findDayPeak(scored: ScoredForecast, date: string): DayPeak | undefined {
  const day = scored.days.find(({ localDate }) => localDate === date);
  if (!day?.peakHour || day.score === null) {
    return undefined;
  }
  return {
    score: day.score,
    meanScore: day.bestWindow ? getMeanScore(day.bestWindow.hours) : day.score,
    hour: day.peakHour,
    warning: day.peakHour.warnings[0],
    recommendedRange: day.bestWindow ?? undefined,
  };
}

/** The user has asked for this light, so a lack of light is no reason to warn. */
function findWeatherWarning(hour: ScoredHour): Warning | undefined {
  return hour.warnings.find(warning => warning !== 'light');
}

function findLightPeak(
  scored: ScoredForecast,
  date: string,
  filter: keyof typeof LIGHT_PERIODS,
): DayPeak | undefined {
  const { start, end, phases } = LIGHT_PERIODS[filter];
  const { solarNoon } = getSunDay(scored.location, date);
  const hours = scored.upcomingHours.filter(hour => {
    const daysFromNoon = ((hour.start + hour.end) / 2 - solarNoon) / DAY_MS;
    return daysFromNoon >= start && daysFromNoon < end && phases.includes(hour.phase);
  });

  const window = findBestWindow(hours, []);
  const hour =
    window?.peakHour ??
    findPeakHour(hours.filter(candidate => !findWeatherWarning(candidate))) ??
    findPeakHour(hours);
  if (!hour || hour.score === null) {
    return undefined;
  }
  const warning = findWeatherWarning(hour);
  // Near the equator a sunrise fills one hour, so a single hour can be recommended.
  const isRecommended = !warning && hour.score >= WINDOW_MIN_SCORE && !hour.isLowConfidence;
  return {
    score: hour.score,
    meanScore: window ? getMeanScore(window.hours) : hour.score,
    hour,
    warning,
    recommendedRange: isRecommended ? (window ?? hour) : undefined,
  };
}

export function buildDayCell(scored: ScoredForecast, date: string, filter: LightFilter): DayCell {
  const peak = filter === 'any' ? findDayPeak(scored, date) : findLightPeak(scored, date, filter);
  return { date, peak };
}
