import { queryOptions, useQuery } from '@tanstack/react-query';
import { getPreferences, type UserPreferences } from '../api/generated';
import { useIsPro } from './useCurrentUser';

export const preferencesQuery = queryOptions({
  queryKey: ['preferences'],
  queryFn: ({ signal }) => getPreferences({ signal }),
});

function selectForPro(preferences: UserPreferences): UserPreferences {
  return { ...preferences, effective: preferences.stored };
}

function selectForFree(preferences: UserPreferences): UserPreferences {
  const { presets, shootType, stored } = preferences;
  return { ...preferences, effective: { ...presets[shootType], weights: stored.weights } };
}

/** `data.effective` follows a purchase or an expiry at once, also without a connection. */
export function usePreferences() {
  const isPro = useIsPro();
  return useQuery({ ...preferencesQuery, select: isPro ? selectForPro : selectForFree });
}
