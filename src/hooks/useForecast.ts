import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { getForecast } from '../api/generated';
import type { Coordinates } from '../domain/geo';
import { MINUTE_MS } from '../domain/time';

const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

/** The query is disabled without `coordinates`. */
export function getForecastQuery(coordinates: Coordinates | undefined) {
  const params = coordinates && { lat: coordinates.lat, lon: coordinates.lon };
  return queryOptions({
    queryKey: ['forecast', params],
    queryFn: params ? ({ signal }) => getForecast(params, { signal }) : skipToken,
    refetchInterval: REFRESH_INTERVAL_MS,
    staleTime: REFRESH_INTERVAL_MS,
  });
}

export function useForecast(coordinates: Coordinates | undefined) {
  return useQuery(getForecastQuery(coordinates));
}
