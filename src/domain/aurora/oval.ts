import { toDegrees, toRadians, type Coordinates } from '../geo';
import { MAX_KP } from './kp';

/** The north pole of the IGRF-14 dipole for 2027. */
const GEOMAGNETIC_POLE = { lat: 80.87, lon: -72.84 };

/** Geomagnetic latitudes of the auroral oval's equatorward edge. */
const EDGE_AT_KP_0 = 66.5;
const EDGE_AT_MAX_KP = 48.1;
/** Poleward of this geomagnetic latitude, the oval lies towards the equator. */
const POLAR_CAP_LATITUDE = 76;
/** Below this Kp the aurora is too faint to be seen from outside the oval. */
export const ACTIVE_MIN_KP = 1;

/** How many degrees outside the oval each kind of view reaches. */
const VIEW_REACH_DEGREES = { overhead: 0, horizon: 3, camera: 9 };

/** Where the aurora appears. `horizon` is with the naked eye, and `camera` in long exposures only. */
export type OvalView = keyof typeof VIEW_REACH_DEGREES | 'polarCap' | 'outOfRange';

/** Returns degrees from the geomagnetic equator, negative in the south. */
export function getGeomagneticLatitude({ lat, lon }: Coordinates): number {
  const latitude = toRadians(lat);
  const poleLatitude = toRadians(GEOMAGNETIC_POLE.lat);
  const longitudeDifference = toRadians(lon - GEOMAGNETIC_POLE.lon);
  const sine =
    Math.sin(latitude) * Math.sin(poleLatitude) +
    Math.cos(latitude) * Math.cos(poleLatitude) * Math.cos(longitudeDifference);
  return toDegrees(Math.asin(Math.max(-1, Math.min(1, sine))));
}

function getThresholdKp(coordinates: Coordinates, view: keyof typeof VIEW_REACH_DEGREES): number {
  const edge = Math.abs(getGeomagneticLatitude(coordinates)) + VIEW_REACH_DEGREES[view];
  return (MAX_KP * (EDGE_AT_KP_0 - edge)) / (EDGE_AT_KP_0 - EDGE_AT_MAX_KP);
}

/** Returns the lowest Kp, in thirds, that gives `view`. Null when even the highest does not. */
export function getRequiredKp(coordinates: Coordinates, view: 'horizon' | 'camera'): number | null {
  const kp = Math.ceil(getThresholdKp(coordinates, view) * 3) / 3;
  return kp > MAX_KP ? null : Math.max(ACTIVE_MIN_KP, kp);
}

export function getOvalView(coordinates: Coordinates, kp: number): OvalView {
  if (Math.abs(getGeomagneticLatitude(coordinates)) > POLAR_CAP_LATITUDE) {
    return 'polarCap';
  }
  const views =
    kp < ACTIVE_MIN_KP ? (['overhead'] as const) : (['overhead', 'horizon', 'camera'] as const);
  return views.find(view => kp >= getThresholdKp(coordinates, view)) ?? 'outOfRange';
}
