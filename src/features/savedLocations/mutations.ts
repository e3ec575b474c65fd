import { getErrorStatus } from '../../api/errors';
import { deleteLocation, updateLocation, type Location } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { savedLocationsQuery } from '../../hooks/useSavedLocations';
import { upsertById } from '../../utils/upsertById';

export function updateCachedLocations(update: (locations: Location[]) => Location[]): void {
  const { queryKey } = savedLocationsQuery;
  // A request that started before this change would bring back the old list.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, locations => locations && update(locations));
}

export async function renameLocation(locationId: string, name: string): Promise<void> {
  const location = await updateLocation(locationId, { name });
  updateCachedLocations(locations => upsertById(locations, location));
}

export async function removeLocation(locationId: string): Promise<void> {
  try {
    await deleteLocation(locationId);
  } catch (error) {
    // 404 means that another phone, or a request whose response was lost, has deleted it.
    if (getErrorStatus(error) !== 404) {
      throw error;
    }
  }
  updateCachedLocations(locations => locations.filter(({ id }) => id !== locationId));
}
