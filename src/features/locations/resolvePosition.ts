import lookUpTimeZone from '@photostructure/tz-lookup';
import { describePosition, type PlaceMatch, type PositionDescription } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { findNearest, formatCoordinates } from '../../domain/coordinates';
import type { Coordinates } from '../../domain/geo';
import { truncateText } from '../../domain/text';
import { savedLocationsQuery } from '../../hooks/useSavedLocations';
import { PLACE_NAME_MAX_LENGTH } from '../../utils/toPlace';

const NEARBY_RADIUS_METRES = 1000;

function findNearbyName(position: Coordinates): string | undefined {
  const locations = queryClient.getQueryData(savedLocationsQuery.queryKey) ?? [];
  return findNearest(locations, position, NEARBY_RADIUS_METRES)?.name;
}

/**
 * Adds a name and a time zone to `position`. It never rejects: without the server the zone comes
 * from a bundled table, which is less exact near zone borders.
 */
export async function resolvePosition(
  position: Coordinates,
  knownName?: string,
): Promise<PlaceMatch & PositionDescription> {
  const description = await describePosition(position).catch((): PositionDescription => ({
    timezone: lookUpTimeZone(position.lat, position.lon),
    attributions: [],
  }));
  const name =
    knownName ?? description.name ?? findNearbyName(position) ?? formatCoordinates(position);
  return { ...description, ...position, name: truncateText(name, PLACE_NAME_MAX_LENGTH) };
}
