import { PROFILES } from '../dev/fixtures/scoringProfiles';
import { buildWeatherHours } from '../dev/fixtures/weatherHours';
import { getSunDepression, type GeoLocation } from '../src/domain/astronomy';
import {
  buildTimeline,
  scoreForecast,
  type ScoredHour,
  type ScoringProfile,
  type WeatherHour,
} from '../src/domain/scoring';
import { HOUR_MS } from '../src/domain/time';
import { readReferenceTable } from './referenceData';

/** Shorter than the 15 days within which windows are offered. */
const FORECAST_HOUR_COUNT = 14 * 24;

function parseValue(cell: string | undefined): number | null {
  return cell ? Number(cell) : null;
}

/** Splits a year of observations into forecasts of consecutive hours. */
function readForecasts(fileName: string): WeatherHour[][] {
  const rows = readReferenceTable<string>(`weather/${fileName}`);
  const forecasts: WeatherHour[][] = [[]];
  rows.forEach((row, index) => {
    // Rain and gusts are stamped at the end of their hour.
    const next = rows[index + 1];
    if (!next || Date.parse(next.time_utc!) - Date.parse(row.time_utc!) !== HOUR_MS) {
      forecasts.push([]);
      return;
    }
    if (forecasts.at(-1)!.length === FORECAST_HOUR_COUNT) {
      forecasts.push([]);
    }
    // Observations have no probability. Leaving it at 0 means that only the warning can exclude rain.
    const weather = {
      temp: parseValue(row.temperature_c),
      cloud: parseValue(row.cloud_cover_pct),
      wind: parseValue(row.wind_speed_m_s),
      gust: parseValue(next.wind_gust_m_s),
      precip: parseValue(next.precipitation_mm),
    };
    forecasts.at(-1)!.push(...buildWeatherHours(row.time_utc!, 1, () => weather));
  });
  return forecasts.filter(hours => hours.length > 0);
}

function isUnusable(
  { weather, start, end }: ScoredHour,
  location: GeoLocation,
  profile: ScoringProfile,
): boolean {
  const { maxWind, tempMin, tempMax, idealCloudMax } = profile.preferences;
  const isWet = (weather.precip ?? 0) >= 0.5;
  const isTooWindy = weather.wind! > maxWind || (weather.gust ?? 0) > 1.5 * maxWind;
  const isTooColdOrHot = weather.temp! <= tempMin - 10 || weather.temp! >= tempMax + 10;
  const hasWrongSky =
    profile.shootType === 'astro'
      ? getSunDepression(location, (start + end) / 2) < 6 || weather.cloud! >= idealCloudMax + 40
      : getSunDepression(location, start) > 6 && getSunDepression(location, end) > 6;
  return isWet || isTooWindy || isTooColdOrHot || hasWrongSky;
}

const sites = readReferenceTable<'file_name' | 'latitude_deg' | 'longitude_deg' | 'time_zone'>(
  'weather/locations.csv',
);

describe.each(sites)('$file_name', site => {
  const location = {
    lat: Number(site.latitude_deg),
    lon: Number(site.longitude_deg),
    timezone: site.time_zone,
  };
  const timelines = readForecasts(site.file_name).map(hours => buildTimeline(location, hours));

  test.each(Object.values(PROFILES))(
    'no $shootType best window is wet, dark or beyond the limits',
    profile => {
      const recommendedHours = timelines
        .flatMap(timeline => scoreForecast(timeline, profile, timeline.hours[0]!.start).days)
        .flatMap(day => day.bestWindow?.hours ?? []);
      expect(recommendedHours.length).toBeGreaterThan(200);
      expect(recommendedHours.filter(hour => isUnusable(hour, location, profile))).toEqual([]);
    },
  );
});
