import { toRadians } from '../geo';
import { toSkyPosition, type Vector } from './vector';

/**
 * A unit quaternion that rotates the phone's frame (x right, y up, z out of the screen) into the
 * world frame (x east, y north, z up). This is Android's convention.
 */
export type Attitude = { x: number; y: number; z: number; w: number };

/** The screen's axes and the back camera's line of sight, in the world frame. */
export type CameraAxes = { right: Vector; up: Vector; forward: Vector };

/** The weight of a new reading while the phone is still. */
const MIN_SMOOTHING_WEIGHT = 0.12;
/** A reading this far from the smoothed attitude replaces it, so a fast pan has no lag. */
const FULL_WEIGHT_ANGLE = toRadians(8);
/** Below this altitude of the camera, in degrees, the phone is being held flat like a compass. */
const FLAT_ALTITUDE = -60;

/** Turns the phone about the vertical, adding `degrees` to every azimuth. */
export function rotateAttitude({ x, y, z, w }: Attitude, degrees: number): Attitude {
  const cos = Math.cos(toRadians(-degrees / 2));
  const sin = Math.sin(toRadians(-degrees / 2));
  return { x: cos * x - sin * y, y: cos * y + sin * x, z: cos * z + sin * w, w: cos * w - sin * z };
}

/** Converts from Core Motion's world frame: x north, y west, z up. */
export function convertCoreMotionAttitude(quaternion: Attitude): Attitude {
  return rotateAttitude(quaternion, -90);
}

/** Reads the axes from the columns of the rotation matrix. The camera looks along −z. */
export function getCameraAxes({ x, y, z, w }: Attitude): CameraAxes {
  return {
    right: { x: 1 - 2 * (y * y + z * z), y: 2 * (x * y + w * z), z: 2 * (x * z - w * y) },
    up: { x: 2 * (x * y - w * z), y: 1 - 2 * (x * x + z * z), z: 2 * (y * z + w * x) },
    forward: { x: -2 * (x * z + w * y), y: -2 * (y * z - w * x), z: 2 * (x * x + y * y) - 1 },
  };
}

/** Returns the azimuth of the camera, or of the phone's top edge when the phone is held flat. */
export function getHeading({ forward, up }: CameraAxes): number {
  const { altitude, azimuth } = toSkyPosition(forward);
  return altitude < FLAT_ALTITUDE ? toSkyPosition(up).azimuth : azimuth;
}

/** A low-pass filter whose weight grows with the angle between `previous` and `reading`. */
export function smoothAttitude(previous: Attitude, reading: Attitude): Attitude {
  const cosine =
    previous.x * reading.x +
    previous.y * reading.y +
    previous.z * reading.z +
    previous.w * reading.w;
  const angle = 2 * Math.acos(Math.min(1, Math.abs(cosine)));
  const weight = Math.min(1, MIN_SMOOTHING_WEIGHT + angle / FULL_WEIGHT_ANGLE);
  // q and −q are the same rotation, and sensors switch between them.
  const signedWeight = cosine < 0 ? -weight : weight;
  const interpolateComponent = (key: keyof Attitude) =>
    previous[key] * (1 - weight) + reading[key] * signedWeight;
  const [x, y, z, w] = [
    interpolateComponent('x'),
    interpolateComponent('y'),
    interpolateComponent('z'),
    interpolateComponent('w'),
  ];
  const length = Math.hypot(x, y, z, w);
  return { x: x / length, y: y / length, z: z / length, w: w / length };
}
