import { toRadians, type Coordinates } from '../geo';
import { BASE_MAP } from './baseMap';

/** A Web Mercator position. The world runs from 0 to 1, eastward and southward, and repeats in x. */
export type WorldPoint = { x: number; y: number };
export type Camera = WorldPoint & { zoom: number };
/** In points. */
export type Size = { width: number; height: number };
export type Viewport = Camera & Size;
/** In points from the centre of the map view. */
type ScreenOffset = { x: number; y: number };

export const ZOOM_LEVELS = { min: 4, initial: 7, max: 9 };
const CAMERA_STEP_POINTS = 48;

/** Returns the width of the world in points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return 256 * 2 ** zoom;
}

export function toWorldPoint({ lat, lon }: Coordinates): WorldPoint {
  const northing = Math.asinh(Math.tan(toRadians(lat)));
  return { x: lon / 360 + 0.5, y: 0.5 - northing / (2 * Math.PI) };
}

export function getScreenOffset(point: WorldPoint, camera: Camera): ScreenOffset {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return { x: (point.x - camera.x) * worldSize, y: (point.y - camera.y) * worldSize };
}

/** Returns the repetition of `point` that is nearest to `camera`. */
export function wrapPoint(point: WorldPoint, camera: Camera): WorldPoint {
  'worklet';
  return { x: point.x - Math.round(point.x - camera.x), y: point.y };
}

/** Moves the map by `distance` points, and keeps the centre on the base map. */
export function panCamera(camera: Camera, distance: ScreenOffset): Camera {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x - distance.x / worldSize,
    y: Math.min(Math.max(camera.y - distance.y / worldSize, BASE_MAP.top), BASE_MAP.bottom),
    zoom: camera.zoom,
  };
}

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.min(Math.max(zoom, ZOOM_LEVELS.min), ZOOM_LEVELS.max);
}

/** Changes the zoom by `levelCount`, and keeps the position under `focus` in place. */
export function zoomCamera(camera: Camera, levelCount: number, focus: ScreenOffset): Camera {
  'worklet';
  const zoom = clampZoom(camera.zoom + levelCount);
  const shrinkage = 1 - 2 ** (zoom - camera.zoom);
  return panCamera({ ...camera, zoom }, { x: focus.x * shrinkage, y: focus.y * shrinkage });
}

export function getInitialCamera(position: Coordinates): Camera {
  return { ...toWorldPoint(position), zoom: ZOOM_LEVELS.initial };
}

/** Rounds `camera`, so that a moving map lists its tiles and labels only once per step. */
export function quantizeCamera(camera: Camera): Camera {
  'worklet';
  const zoom = Math.floor(camera.zoom * 4) / 4;
  const step = CAMERA_STEP_POINTS / getWorldSize(zoom);
  return { x: Math.round(camera.x / step) * step, y: Math.round(camera.y / step) * step, zoom };
}

/** Adds a margin to `size` that covers the rounding of quantizeCamera. */
export function getViewport(camera: Camera, { width, height }: Size): Viewport {
  return { ...camera, width: width + CAMERA_STEP_POINTS, height: height + CAMERA_STEP_POINTS };
}
