import type { Ref } from 'react';
import type { Coordinates } from '../domain/geo';
import type { Camera, MapLabel, Size, Viewport } from '../domain/map';

export interface RadarMapHandle {
  zoomBy(levelCount: number): void;
  /** Returns to `position` at the initial zoom level. */
  resetCamera(): void;
}

export interface RadarMapProps {
  ref: Ref<RadarMapHandle>;
  /** The marked position, on which the map starts. */
  position: Coordinates;
  size: Size;
  /** The last reported camera, with `size` and a margin. */
  viewport: Viewport;
  /** Tile overlays. One with opacity 0 still loads, so that it appears without a gap. */
  layers: { tileUrl: string; opacity: number }[];
  maxLayerZoom: number;
  labels: MapLabel[];
  /** `camera` can be off by half the margin of `viewport`. */
  onCameraChange(camera: Camera): void;
}
