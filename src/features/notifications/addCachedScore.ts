import type { Shoot } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { scoreRange } from '../../domain/scoring';
import { isInForecastRange } from '../../domain/shoots';
import { getForecastQuery } from '../../hooks/useForecast';
import { preferencesQuery } from '../../hooks/usePreferences';
import { getScoringProfile } from '../../hooks/useScoredForecast';
import { getScoredForecast } from '../../utils/scoredForecastCache';

/** Scores a shoot from the cached forecast when the server has not, as after an offline edit. */
export function addCachedScore(shoot: Shoot, now: number): Shoot {
  if (shoot.lastScore !== null || !isInForecastRange(shoot, now)) {
    return shoot;
  }
  const forecast = queryClient.getQueryData(getForecastQuery(shoot.location).queryKey);
  const preferences = queryClient.getQueryData(preferencesQuery.queryKey);
  if (!forecast || !preferences) {
    return shoot;
  }
  const profile = getScoringProfile(preferences, shoot.shootType);
  const scored = getScoredForecast(shoot.location, forecast, profile, now);
  const { score, warnings, hours } = scoreRange(scored.hours, shoot);
  const probabilities = hours.flatMap(hour => hour.weather.precipProb ?? []);
  return {
    ...shoot,
    lastScore: score,
    precipProb: probabilities.length > 0 ? Math.max(...probabilities) : null,
    warnings,
    forecastFetchedAt: forecast.fetchedAt,
  };
}
