import { queryOptions, useQuery } from '@tanstack/react-query';
import { listLocations, type Location } from '../api/generated';

const NO_LOCATIONS: Location[] = [];

export const savedLocationsQuery = queryOptions({
  queryKey: ['locations'],
  queryFn: ({ signal }) => listLocations({ signal }),
});

/** Returns the saved locations in the user's order. `error` is set only while none are cached. */
export function useSavedLocations() {
  const { data, error, isPending, refetch } = useQuery(savedLocationsQuery);
  return {
    locations: data ?? NO_LOCATIONS,
    isLoading: isPending,
    error: data ? null : error,
    refetch,
  };
}
