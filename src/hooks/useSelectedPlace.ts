import { useMemo } from 'react';
import type { Place } from '../api/generated';
import { queryClient } from '../api/queryClient';
import { findSamePosition } from '../domain/coordinates';
import { useSelectedPlaceStore } from '../store/useSelectedPlaceStore';
import { toPlace } from '../utils/toPlace';
import { savedLocationsQuery, useSavedLocations } from './useSavedLocations';

function selectPlace(place: Place): void {
  const locations = queryClient.getQueryData(savedLocationsQuery.queryKey) ?? [];
  useSelectedPlaceStore.setState({
    place: toPlace(place),
    locationId: findSamePosition(locations, place)?.id,
  });
}

/**
 * Returns the place that the forecast shows, saved or not. Without a selection, or after the
 * selected location is deleted, that is the first saved location.
 */
export function useSelectedPlace() {
  const selection = useSelectedPlaceStore();
  const { locations, isLoading, error, refetch } = useSavedLocations();

  const selectedLocation =
    locations.find(({ id }) => id === selection.locationId) ??
    (selection.place && findSamePosition(locations, selection.place));
  const isDeleted = selection.locationId !== undefined && !selectedLocation && !isLoading && !error;
  const location = isDeleted || !selection.place ? locations[0] : selectedLocation;
  const source = location ?? (isDeleted ? undefined : selection.place);
  const place = useMemo(() => source && toPlace(source), [source]);

  return {
    place,
    /** Undefined for an unsaved place. */
    locationId: location?.id,
    selectPlace,
    isLoading: !place && isLoading,
    error: place ? null : error,
    refetch,
  };
}
