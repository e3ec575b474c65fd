import { getDistanceMetres, type Coordinates } from '../geo';

const SAME_POSITION_RADIUS_METRES = 10;

/** Returns the candidate nearest to `position`, unless it is further than `radiusMetres`. */
export function findNearest<Candidate extends Coordinates>(
  candidates: readonly Candidate[],
  position: Coordinates,
  radiusMetres: number,
): Candidate | undefined {
  const [nearest] = candidates
    .map(candidate => ({ candidate, distance: getDistanceMetres(candidate, position) }))
    .filter(({ distance }) => distance <= radiusMetres)
    .sort((first, second) => first.distance - second.distance);
  return nearest?.candidate;
}

/** Returns the candidate at `position`, allowing for rounding and GPS jitter. */
export function findSamePosition<Candidate extends Coordinates>(
  candidates: readonly Candidate[],
  position: Coordinates,
): Candidate | undefined {
  return findNearest(candidates, position, SAME_POSITION_RADIUS_METRES);
}

/** Rounds to 5 decimals, which is about 1 m. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}

/** Returns text such as "37.7936° N, 122.4836° W". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  const latText = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  const lonText = `${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latText}, ${lonText}`;
}
