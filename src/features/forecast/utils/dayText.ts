import { LIGHT_PHASE_LABELS, type LightPhase } from '../../../domain/astronomy';
import {
  type DaySummary,
  getHints,
  NO_WINDOW_LABELS,
  type ScoredForecast,
  type ShootingWindow,
  WARNING_LABELS,
} from '../../../domain/scoring';
import {
  type ClockFormat,
  type DateStyle,
  formatDate,
  formatDayLabel,
  formatTimeRange,
  getLocalDate,
} from '../../../domain/time';
import { formatPercent, formatWind, type Units } from '../../../domain/units';

/** The three lines beside the score ring, and the window that its button plans. */
export interface Headline {
  label: string;
  title: string;
  detail: string;
  window?: ShootingWindow;
}

const PHASE_PHRASES: Record<LightPhase, string> = {
  night: 'after dark',
  blue: 'in blue hour',
  golden: 'in golden hour',
  day: 'in daylight',
};

export function isAstro({ profile }: ScoredForecast): boolean {
  return profile.shootType === 'astro';
}

/** "Today", "Tomorrow" or the date. For astro, "Tonight" or the date of the night's evening. */
export function formatDayName(
  scored: ScoredForecast,
  day: DaySummary,
  now: number,
  style?: DateStyle,
): string {
  if (isAstro(scored)) {
    return day === scored.days[0] ? 'Tonight' : formatDate(day.localDate, style);
  }
  return formatDayLabel(day.localDate, getLocalDate(now, scored.location.timezone), style);
}

function describeNoWindow(day: DaySummary): string {
  return NO_WINDOW_LABELS[day.noWindowReason ?? 'noData'];
}

/** An astro window after midnight is listed under the evening's date, so it names its own weekday. */
export function formatWindow(day: DaySummary, window: ShootingWindow, clock: ClockFormat): string {
  const startDate = getLocalDate(window.start, clock.timezone);
  const times = formatTimeRange(window, clock);
  return startDate === day.localDate ? times : `${times} ${formatDate(startDate, 'weekday')}`;
}

/** "Golden hour", or for a scored night "No moon" or "34% moon". */
function describeLight({ peakHour, hours }: ShootingWindow): string {
  const { phase, nightSky } = peakHour;
  if (!nightSky) {
    return LIGHT_PHASE_LABELS[phase];
  }
  const isMoonUp = hours.some(hour => hour.nightSky?.isMoonUp);
  return isMoonUp ? `${formatPercent(nightSky.moonIllumination)} moon` : 'No moon';
}

/** "4 – 7 PM · Vivid sunset" or "No window · Rain likely". */
export function describeDay(day: DaySummary, clock: ClockFormat): string {
  const { bestWindow, peakHour } = day;
  if (bestWindow) {
    const hint = bestWindow.hours.flatMap(getHints).find(({ headline }) => headline);
    const highlight = hint?.headline ?? describeLight(bestWindow);
    return `${formatWindow(day, bestWindow, clock)} · ${highlight}`;
  }
  if (day.isLowConfidence) {
    return describeNoWindow(day);
  }
  // The day's score is that of its peak hour, so it is never shown without that hour's warning.
  const warning = peakHour?.warnings[0];
  return `No window · ${warning ? WARNING_LABELS[warning] : describeNoWindow(day)}`;
}

/** "Gusts to 18 km/h". Returns null when no hour of `window` has a gust forecast. */
export function describeGusts(window: ShootingWindow, units: Units): string | null {
  const gusts = window.hours.map(hour => hour.weather.gust).filter(gust => gust !== null);
  return gusts.length > 0 ? `Gusts to ${formatWind(Math.max(...gusts), units)}` : null;
}

/** What a screen reader says for the day called `name`, in the order of its row. */
export function summarizeDay(
  name: string,
  day: DaySummary,
  clock: ClockFormat,
  gustText?: string | null,
): string {
  const score = day.score === null ? 'no data' : `${day.score} out of 100`;
  return [name, describeDay(day, clock), gustText, score].filter(Boolean).join(', ');
}

export function getDayHeadline(day: DaySummary, clock: ClockFormat): Headline {
  const window = day.bestWindow;
  if (window) {
    const detail = `Peaks at ${window.peakScore} ${PHASE_PHRASES[window.peakHour.phase]}`;
    return { label: 'Best window', title: formatWindow(day, window, clock), detail, window };
  }
  return day.isLowConfidence
    ? { label: 'Low confidence', title: 'Too far out', detail: 'No windows beyond day 15' }
    : { label: 'Best window', title: 'None', detail: describeNoWindow(day) };
}

/** Describes today's best window, or else says why there is none and names the next one. */
export function getHomeHeadline(
  scored: ScoredForecast,
  now: number,
  clock: ClockFormat,
): Headline | undefined {
  const [today] = scored.days;
  if (!today) {
    return undefined;
  }
  const period = isAstro(scored) ? 'tonight' : 'today';
  if (today.bestWindow) {
    return { ...getDayHeadline(today, clock), label: `Best window ${period}` };
  }

  const lightDetail = isAstro(scored)
    ? 'Not enough darkness tonight'
    : 'Not enough light left today';
  const detail =
    today.noWindowReason === 'light'
      ? lightDetail
      : `None ${period}: ${describeNoWindow(today).toLowerCase()}`;
  const nextDay = scored.days.find(day => day.bestWindow);
  if (!nextDay) {
    return { label: 'Next window', title: 'None in sight', detail };
  }
  const dayName = formatDayName(scored, nextDay, now);
  const label = isAstro(scored) ? `Next · night of ${dayName}` : `Next window · ${dayName}`;
  return { ...getDayHeadline(nextDay, clock), label, detail };
}
