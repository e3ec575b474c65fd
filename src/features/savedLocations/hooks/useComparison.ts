import { useQueries } from '@tanstack/react-query';
import type { Location } from '../../../api/generated';
import { getForecastQuery } from '../../../hooks/useForecast';
import { useNow } from '../../../hooks/useNow';
import { usePreferences } from '../../../hooks/usePreferences';
import { getScoringProfile } from '../../../hooks/useScoredForecast';
import { buildRows } from '../comparison';
import type { LightFilter } from '../dayCells';

/** Scores each of `locations` as soon as its own forecast arrives. */
export function useComparison(locations: Location[], filter: LightFilter) {
  const now = useNow();
  const preferences = usePreferences();
  const results = useQueries({ queries: locations.map(getForecastQuery) });

  const profile = preferences.data && getScoringProfile(preferences.data);
  const preferencesError = profile ? null : preferences.error;
  const entries = locations.map((location, index) => ({
    location,
    forecast: results[index]?.data,
    hasFailed: Boolean(results[index]?.error ?? preferencesError),
  }));

  return {
    now,
    rows: buildRows(entries, { profile, filter, now }),
    attributions: results.find(result => result.data)?.data?.attributions ?? [],
    scoresNightLight: profile?.preferences.nightWeight !== 0,
    error: results.find(result => result.error)?.error ?? preferencesError,
    refetch: () => Promise.all([preferences, ...results].map(result => result.refetch())),
  };
}
