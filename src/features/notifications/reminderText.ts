import type { Shoot } from '../../api/generated';
import { WARNING_LABELS } from '../../domain/scoring';
import {
  formatAge,
  formatDayLabel,
  formatHour,
  formatZoneLabel,
  getLocalDate,
  isStale,
} from '../../domain/time';
import { formatPercent } from '../../domain/units';
import type { RegionalSettings } from '../../services/regionalSettings';

// Android can show a reminder late, so the text has the start time instead of "in 2 hours".
function describeStart({ start, location }: Shoot, fireAt: number, region: RegionalSettings) {
  const { name, timezone } = location;
  const day = formatDayLabel(getLocalDate(start, timezone), getLocalDate(fireAt, timezone));
  const time = formatHour(start, { timezone, is24Hour: region.uses24HourClock() });
  const zoneLabel = formatZoneLabel(timezone, region.getTimeZone(), start);
  return `${day} at ${zoneLabel ? `${time} ${zoneLabel}` : time}, ${name}`;
}

function listForecastSentences(shoot: Shoot, fireAt: number): string[] {
  const { lastScore, precipProb, warnings, forecastFetchedAt } = shoot;
  if (lastScore === null || forecastFetchedAt === null) {
    return ['Open Sunslate for the forecast'];
  }
  const rain = precipProb === null ? '' : `, rain ${formatPercent(precipProb)}`;
  const sentences = [`Score ${lastScore}${rain}`, ...warnings.map(name => WARNING_LABELS[name])];
  if (isStale(forecastFetchedAt, fireAt)) {
    sentences.push(`Forecast from ${formatAge(forecastFetchedAt, fireAt)}`);
  }
  return sentences;
}

/** "Tomorrow at 5 PM, Baker Beach. Score 42, rain 94%. Rain likely.", as read at `fireAt`. */
export function formatReminderBody(shoot: Shoot, fireAt: number, region: RegionalSettings): string {
  const sentences = [describeStart(shoot, fireAt, region), ...listForecastSentences(shoot, fireAt)];
  return `${sentences.join('. ')}.`;
}
