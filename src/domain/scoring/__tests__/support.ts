import { PROFILES } from '../../../../dev/fixtures/scoringProfiles';
import { buildWeatherHours } from '../../../../dev/fixtures/weatherHours';
import {
  buildTimeline,
  scoreForecast,
  type Preferences,
  type ScoredHour,
  type ScoringProfile,
  type WeatherHour,
} from '..';

/** On 2027-03-20 the sun rises at 06:04 and sets at 18:11 here; the moon is 94% lit. */
export const EQUATOR = { lat: 0, lon: 0, timezone: 'UTC' };

export function changeProfile(
  changes: Partial<Preferences>,
  profile = PROFILES.landscape,
): ScoringProfile {
  return { ...profile, preferences: { ...profile.preferences, ...changes } };
}

/** Scores one hour at EQUATOR. Unless `weather` says otherwise, it is noon with ideal weather. */
export function scoreOneHour(
  weather: Partial<WeatherHour>,
  profile = PROFILES.landscape,
): ScoredHour {
  const time = weather.time ?? '2027-03-20T12:00:00Z';
  const timeline = buildTimeline(
    EQUATOR,
    buildWeatherHours(time, 1, () => weather),
  );
  return scoreForecast(timeline, profile, time).hours[0]!;
}

/** Consecutive hours from 06:00 with the given scores. */
export function buildScoredHours(entries: (number | null | Partial<ScoredHour>)[]): ScoredHour[] {
  return entries.map((entry, index) => ({
    ...scoreOneHour({ time: new Date(Date.UTC(2027, 2, 20, 6 + index)).toISOString() }),
    ...(typeof entry === 'number' || entry === null ? { score: entry } : entry),
  }));
}
