import { LIGHT_PHASE_LABELS, type LightPhase } from '../../../domain/astronomy';
import {
  findRainNotice,
  type ScoredHour,
  type Warning,
  WARNING_LABELS,
  WINDOW_MIN_SCORE,
} from '../../../domain/scoring';
import { type ClockFormat, formatHour, formatTimeRange, HOUR_MS } from '../../../domain/time';
import { formatPercent, formatTemperature, formatWind, type Units } from '../../../domain/units';
import { isSnowing } from './weatherAppearance';

const RATINGS = [
  { minScore: 85, label: 'Great' },
  { minScore: WINDOW_MIN_SCORE, label: 'Good' },
  { minScore: 50, label: 'Fair' },
];

const WARNING_ADJECTIVES: Record<Warning, string> = {
  rain: 'Wet',
  wind: 'Windy',
  temp: 'Harsh',
  cloud: 'Cloudy',
  light: 'Bright',
};

/** Beyond this, an end time without a date would be ambiguous. */
const LONG_RAIN_MS = 18 * HOUR_MS;

/** The caption of the score ring. A warning replaces the rating, which could mislead beside it. */
export function describeCurrentHour(hour: ScoredHour | null, currentPhase: LightPhase): string {
  const score = hour?.score ?? null;
  if (!hour || score === null) {
    return 'No data';
  }
  const [warning] = hour.warnings;
  if (warning === 'light' && hour.phase === 'night' && !hour.nightSky) {
    return 'Dark now';
  }
  // An hour can owe its score to twilight that has already ended or has not begun.
  if (!warning && hour.phase !== 'night' && currentPhase === 'night') {
    return 'Dark now';
  }
  const rating = RATINGS.find(({ minScore }) => score >= minScore)?.label ?? 'Poor';
  return `${warning ? WARNING_ADJECTIVES[warning] : rating} now`;
}

/** What a screen reader says for a row of the hourly table, after its time. */
export function describeHour(
  { score, phase, weather, warnings }: ScoredHour,
  units: Units,
): string {
  return [
    score === null ? 'no data' : `score ${score}`,
    LIGHT_PHASE_LABELS[phase],
    ...warnings.map(warning => WARNING_LABELS[warning]),
    `rain ${formatPercent(weather.precipProb)}`,
    `cloud ${formatPercent(weather.cloud)}`,
    `wind ${formatWind(weather.wind, units)}`,
    `temperature ${formatTemperature(weather.temp, units)}`,
    `humidity ${formatPercent(weather.humidity)}`,
  ].join(', ');
}

/** Returns null unless rain is under way or likely within two hours of `now`. */
export function describeRain(
  hours: readonly ScoredHour[],
  now: number,
  clock: ClockFormat,
): string | null {
  const rain = findRainNotice(hours, now);
  if (!rain) {
    return null;
  }
  const startsAsSnow = hours.some(hour => hour.start === rain.start && isSnowing(hour.weather));
  const precipitation = startsAsSnow ? 'Snow' : 'Rain';
  const subject = rain.hasThunderstorm ? 'Thunderstorms' : precipitation;
  const durationMs = rain.end - rain.start;
  if (durationMs > LONG_RAIN_MS) {
    const start = rain.isUnderWay ? '' : ` from ${formatHour(rain.start, clock)}`;
    return `${subject} likely${start} for ${durationMs / HOUR_MS} hours`;
  }
  return rain.isUnderWay
    ? `${subject} likely until ${formatHour(rain.end, clock)}`
    : `${subject} likely ${formatTimeRange(rain, clock)}`;
}
