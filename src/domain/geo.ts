export type Coordinates = { lat: number; lon: number };

/** Coordinates with their IANA time zone. */
export type GeoLocation = Coordinates & { timezone: string };

const EARTH_RADIUS_METRES = 6_371_000;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Wraps an angle in degrees to [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the nearest of eight compass points to `azimuth`, in degrees clockwise from north. */
export function getCompassPoint(azimuth: number): string {
  return COMPASS_POINTS[Math.round(normalizeDegrees(azimuth) / 45)] ?? 'N';
}

/** "261° W". */
export function formatBearing(azimuth: number): string {
  return `${normalizeDegrees(Math.round(azimuth))}° ${getCompassPoint(azimuth)}`;
}
