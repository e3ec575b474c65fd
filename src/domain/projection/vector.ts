import type { SkyPosition } from '../astronomy';
import { normalizeDegrees, toDegrees, toRadians } from '../geo';

/** In the world frame, x points east, y north and z up. */
export type Vector = { x: number; y: number; z: number };

/** Returns the angle of (x, y) in degrees clockwise from the y axis, in [0, 360). */
export function getClockwiseAngle(x: number, y: number): number {
  return normalizeDegrees(toDegrees(Math.atan2(x, y)));
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

/** Returns the unit vector that points at a position in the sky. */
export function toDirection({ altitude, azimuth }: SkyPosition): Vector {
  const horizontalLength = Math.cos(toRadians(altitude));
  return {
    x: horizontalLength * Math.sin(toRadians(azimuth)),
    y: horizontalLength * Math.cos(toRadians(azimuth)),
    z: Math.sin(toRadians(altitude)),
  };
}

export function toSkyPosition({ x, y, z }: Vector): SkyPosition {
  return {
    altitude: 90 - getClockwiseAngle(Math.hypot(x, y), z),
    azimuth: getClockwiseAngle(x, y),
  };
}
