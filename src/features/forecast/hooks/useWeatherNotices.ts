import { useQuery } from '@tanstack/react-query';
import { listWeatherNotices } from '../../../api/generated';
import type { Coordinates } from '../../../domain/geo';
import { MINUTE_MS } from '../../../domain/time';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export function useWeatherNotices({ lat, lon }: Coordinates) {
  return useQuery({
    queryKey: ['weatherNotices', { lat, lon }],
    queryFn: ({ signal }) => listWeatherNotices({ lat, lon }, { signal }),
    refetchInterval: REFRESH_INTERVAL_MS,
    staleTime: REFRESH_INTERVAL_MS,
  });
}
