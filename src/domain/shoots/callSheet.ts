import type { GeoLocation } from '../geo';
import { WARNING_LABELS, type RangeScore } from '../scoring';
import {
  formatAge,
  formatDate,
  formatHour,
  formatTime,
  getLocalDate,
  type ClockFormat,
  type TimeRange,
} from '../time';
import { formatPercent, formatTemperature, formatWind, type Units } from '../units';
import { formatShootHours } from './describe';
import { buildLightTimeline, describeSunDay } from './lightTimeline';

/** The shoot's notes are private, so they are not an input. */
type CallSheetInput = {
  title: string;
  range: TimeRange;
  location: GeoLocation & { name: string };
  forecast: RangeScore & { fetchedAt: string | null };
  is24Hour: boolean;
  units: Units;
  now: number;
};

function listForecastLines({ forecast, units, now }: CallSheetInput, clock: ClockFormat): string[] {
  const { score, warnings, hours, fetchedAt } = forecast;
  if (score === null || fetchedAt === null) {
    return ['FORECAST', 'No forecast for this date yet.'];
  }
  return [
    `FORECAST (updated ${formatAge(fetchedAt, now)})`,
    [`Score ${score} of 100`, ...warnings.map(warning => WARNING_LABELS[warning])].join(' · '),
    ...hours.map(({ start, weather }) =>
      [
        `${formatHour(start, clock)}: ${formatTemperature(weather.temp, units)}`,
        `rain ${formatPercent(weather.precipProb)}`,
        `cloud ${formatPercent(weather.cloud)}`,
        `wind ${formatWind(weather.wind, units)}`,
      ].join(', '),
    ),
  ];
}

/** Returns the plain text that a client or a crew needs. Times are local to the location. */
export function buildCallSheet(input: CallSheetInput): string {
  const { title, range, location, is24Hour } = input;
  const clock = { timezone: location.timezone, is24Hour };
  const localDate = getLocalDate(range.start, location.timezone);
  const sections = [
    [
      title,
      `${formatDate(localDate, 'weekday')}, ${formatDate(localDate, 'withYear')}`,
      `${formatShootHours(range, clock)}, local time`,
    ],
    ['LOCATION', location.name, `${location.lat.toFixed(5)}, ${location.lon.toFixed(5)}`],
    [
      'LIGHT',
      ...buildLightTimeline(location, range).map(
        ({ time, label, detail }) => `${formatTime(time, clock)}: ${label} (${detail})`,
      ),
      describeSunDay(location, localDate, clock)
        .map(({ label, value }) => `${label}: ${value}`)
        .join(' · '),
    ],
    listForecastLines(input, clock),
    ['Planned with Sunslate. Forecasts can change.'],
  ];
  return sections.map(lines => lines.join('\n')).join('\n\n');
}
