import type { Forecast } from '../api/generated';
import type { GeoLocation } from '../domain/geo';
import {
  buildTimeline,
  type ScoredForecast,
  scoreForecast,
  type ScoringProfile,
  type Timeline,
} from '../domain/scoring';
import { HOUR_MS, toMillis } from '../domain/time';

interface CacheEntry {
  locationKey: string;
  timeline: Timeline;
  /** The latest result for each shoot type. */
  results: Map<string, { inputKey: string; scored: ScoredForecast }>;
}

const cache = new WeakMap<Forecast['hours'], CacheEntry>();

function getCacheEntry({ lat, lon, timezone }: GeoLocation, { hours }: Forecast): CacheEntry {
  const locationKey = `${lat},${lon},${timezone}`;
  let entry = cache.get(hours);
  if (entry?.locationKey !== locationKey) {
    entry = {
      locationKey,
      timeline: buildTimeline({ lat, lon, timezone }, hours),
      results: new Map(),
    };
    cache.set(hours, entry);
  }
  return entry;
}

/** Counts the rows that have ended. In a half-hour zone they need not end on a UTC hour. */
export function countElapsedHours({ hours }: Forecast, now: number): number {
  return Math.floor((now - toMillis(hours[0]?.time ?? now)) / HOUR_MS);
}

/** Scores `forecast`. All callers share one result until the forecast, profile or hour changes. */
export function getScoredForecast(
  location: GeoLocation,
  forecast: Forecast,
  profile: ScoringProfile,
  now: number,
): ScoredForecast {
  const { timeline, results } = getCacheEntry(location, forecast);
  const inputKey = JSON.stringify([profile.preferences, countElapsedHours(forecast, now)]);
  let result = results.get(profile.shootType);
  if (result?.inputKey !== inputKey) {
    result = { inputKey, scored: scoreForecast(timeline, profile, now) };
    results.set(profile.shootType, result);
  }
  return result.scored;
}
