import { BASE_MAP } from './baseMap';
import { getWorldSize, type Viewport } from './camera';

/** `x` is outside the XYZ grid where the world repeats. */
export type Tile = { z: number; x: number; y: number };

/** Lists the tiles of level `z` that intersect both `viewport` and the base map. */
export function listTiles(viewport: Viewport, z: number): Tile[] {
  const gridSize = 2 ** z;
  const halfWidth = viewport.width / 2 / getWorldSize(viewport.zoom);
  const halfHeight = viewport.height / 2 / getWorldSize(viewport.zoom);
  const left = (viewport.x - halfWidth) * gridSize;
  const right = (viewport.x + halfWidth) * gridSize;
  const top = Math.max(viewport.y - halfHeight, BASE_MAP.top) * gridSize;
  const bottom = Math.min(viewport.y + halfHeight, BASE_MAP.bottom) * gridSize;

  const tiles: Tile[] = [];
  for (let y = Math.floor(top); y < bottom; y++) {
    for (let x = Math.floor(left); x < right; x++) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

/** Lists the 256 px tiles of an overlay whose highest level is `maxZoom`. */
export function listOverlayTiles(viewport: Viewport, maxZoom: number): Tile[] {
  return listTiles(viewport, Math.min(Math.floor(viewport.zoom), maxZoom));
}

export function formatTileUrl(template: string, { z, x, y }: Tile): string {
  const column = x - Math.floor(x / 2 ** z) * 2 ** z;
  return template
    .replace(/\{z\}/g, `${z}`)
    .replace(/\{x\}/g, `${column}`)
    .replace(/\{y\}/g, `${y}`);
}
