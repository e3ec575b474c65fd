import type { Coordinates } from '../geo';
import { getScreenOffset, toWorldPoint, type Viewport, type WorldPoint, wrapPoint } from './camera';

export interface MapLabel extends Coordinates, WorldPoint {
  name: string;
  /** The lowest zoom level at which the name overlaps no other. */
  minZoom: number;
}

/** Returns one string, which keeps the bundled list small and its type trivial to check. */
export function formatLabel({ name, lat, lon, minZoom }: MapLabel): string {
  return [name, lat.toFixed(2), lon.toFixed(2), minZoom].join('|');
}

export function parseLabel(row: string): MapLabel {
  const [name = '', lat, lon, minZoom] = row.split('|');
  const coordinates = { lat: Number(lat), lon: Number(lon) };
  return { name, minZoom: Number(minZoom), ...coordinates, ...toWorldPoint(coordinates) };
}

function isInViewport(point: WorldPoint, viewport: Viewport): boolean {
  const { x, y } = getScreenOffset(wrapPoint(point, viewport), viewport);
  return Math.abs(x) <= viewport.width / 2 && Math.abs(y) <= viewport.height / 2;
}

/** Selects the labels that are in `viewport` and do not cover `marker`. */
export function selectLabels(labels: MapLabel[], viewport: Viewport, marker: WorldPoint) {
  const markerArea = { ...marker, zoom: viewport.zoom, width: 100, height: 36 };
  return labels.filter(
    label =>
      label.minZoom <= Math.round(viewport.zoom) &&
      isInViewport(label, viewport) &&
      !isInViewport(label, markerArea),
  );
}
