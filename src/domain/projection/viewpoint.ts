import { normalizeDegrees, toRadians } from '../geo';
import { getCameraAxes, type Attitude, type CameraAxes } from './attitude';
import { getClockwiseAngle, getDotProduct, type Vector } from './vector';

/** In points from the viewport's top left corner. */
export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

/** A pinhole camera. */
export type Viewpoint = CameraAxes &
  Size & {
    focalLengthPoints: number;
    /** The cosine of the largest angle from the line of sight that is projected. */
    minDepth: number;
  };

/** An upright 4:3 frame with the 43.27 mm diagonal of 35 mm film. */
const FRAME_MM: Size = { width: 25.96, height: 34.62 };

/** Exceeds the spacing of a line's samples, so that the line reaches the viewport's edge. */
const CULLING_MARGIN = toRadians(6);

/** `focalLength` is the 35 mm equivalent. The preview covers `size`, which crops the frame. */
export function createViewpoint(attitude: Attitude, focalLength: number, size: Size): Viewpoint {
  const { width, height } = size;
  const focalLengthPoints =
    focalLength * Math.max(width / FRAME_MM.width, height / FRAME_MM.height);
  const cornerAngle = Math.atan2(Math.hypot(width, height) / 2, focalLengthPoints);
  const minDepth = Math.cos(cornerAngle + CULLING_MARGIN);
  return { ...getCameraAxes(attitude), width, height, focalLengthPoints, minDepth };
}

/** Returns null when the unit vector `direction` is behind the camera or far outside its view. */
export function projectDirection(viewpoint: Viewpoint, direction: Vector): Point | null {
  const depth = getDotProduct(direction, viewpoint.forward);
  if (depth < viewpoint.minDepth) {
    return null;
  }
  const scale = viewpoint.focalLengthPoints / depth;
  return {
    x: viewpoint.width / 2 + getDotProduct(direction, viewpoint.right) * scale,
    y: viewpoint.height / 2 - getDotProduct(direction, viewpoint.up) * scale,
  };
}

/**
 * Returns the way in which the great circle to `target` leaves `origin` on the screen, in degrees
 * clockwise from the screen's top. `target` may be behind the camera.
 */
export function getScreenAngle(viewpoint: Viewpoint, origin: Vector, target: Vector): number {
  const originDepth = getDotProduct(origin, viewpoint.forward);
  const targetDepth = getDotProduct(target, viewpoint.forward);
  const getSlope = (axis: Vector) =>
    getDotProduct(target, axis) * originDepth - getDotProduct(origin, axis) * targetDepth;
  return getClockwiseAngle(getSlope(viewpoint.right), getSlope(viewpoint.up));
}

function getAzimuthAt(viewpoint: Viewpoint, point: Point): number {
  const getComponent = (key: 'x' | 'y') =>
    viewpoint.forward[key] * viewpoint.focalLengthPoints +
    viewpoint.right[key] * (point.x - viewpoint.width / 2) +
    viewpoint.up[key] * (viewpoint.height / 2 - point.y);
  return getClockwiseAngle(getComponent('x'), getComponent('y'));
}

/** Returns the turn of the attitude, in [−180, 180) degrees, that moves the sky at `from` to `to`. */
export function getDragCorrection(viewpoint: Viewpoint, from: Point, to: Point): number {
  return normalizeDegrees(getAzimuthAt(viewpoint, from) - getAzimuthAt(viewpoint, to) + 180) - 180;
}

/** Returns the point on an ellipse around `centre`, `angle` degrees clockwise from its top. */
export function offsetPoint(
  centre: Point,
  angle: number,
  radiusX: number,
  radiusY = radiusX,
): Point {
  return {
    x: centre.x + radiusX * Math.sin(toRadians(angle)),
    y: centre.y - radiusY * Math.cos(toRadians(angle)),
  };
}
