import type { ShootType, UserPreferences } from '../api/generated';
import type { GeoLocation } from '../domain/geo';
import type { ScoringProfile } from '../domain/scoring';
import { isStale } from '../domain/time';
import { getScoredForecast } from '../utils/scoredForecastCache';
import { useForecast } from './useForecast';
import { useNow } from './useNow';
import { usePreferences } from './usePreferences';

/** Returns the user's effective profile, or the preset of `shootType` when that is another type. */
export function getScoringProfile(
  preferences: UserPreferences,
  shootType?: ShootType | null,
): ScoringProfile {
  return shootType && shootType !== preferences.shootType
    ? { shootType, preferences: preferences.presets[shootType] }
    : { shootType: preferences.shootType, preferences: preferences.effective };
}

/** Loads and scores the forecast of `location`. `error` is also set when a refresh has failed. */
export function useScoredForecast(location: GeoLocation | undefined, shootType?: ShootType | null) {
  const now = useNow();
  const forecastResult = useForecast(location);
  const preferencesResult = usePreferences();

  const forecast = forecastResult.data;
  const profile = preferencesResult.data && getScoringProfile(preferencesResult.data, shootType);
  const scored =
    location && forecast && profile && getScoredForecast(location, forecast, profile, now);
  const error = forecastResult.error ?? (profile ? null : preferencesResult.error);

  return {
    scored,
    forecast,
    isStale: forecast !== undefined && isStale(forecast.fetchedAt, now),
    isLoading: location !== undefined && !scored && !error,
    error,
    async refetch(): Promise<void> {
      await Promise.all([forecastResult.refetch(), preferencesResult.refetch()]);
    },
  };
}
