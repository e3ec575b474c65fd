// Writes the base map's tiles and place names to src/assets/map.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { zipSync } from 'fflate';
import { BASE_MAP, formatLabel, formatTileUrl, listTiles, type Tile } from '../../src/domain/map';
import { cropGeography, type Geography, readGeography } from './geography';
import { listLabels } from './listLabels';
import { renderTile } from './renderTile';

const MAX_TOTAL_BYTES = 6_000_000;
const WHOLE_WORLD = { x: 0.5, y: 0.5, zoom: 0, width: 256, height: 256 };
const outputDirectory = path.join(__dirname, '../../src/assets/map');

/** Renders `tile` and its descendants, as pairs of a file name and a PNG. */
function renderPyramid(parentGeography: Geography, tile: Tile): [string, Uint8Array][] {
  const geography = cropGeography(parentGeography, tile);
  const files: [string, Uint8Array][] = [
    [formatTileUrl('{z}-{x}-{y}.png', tile), renderTile(geography, tile)],
  ];
  if (tile.z < BASE_MAP.maxZoom) {
    for (const x of [tile.x * 2, tile.x * 2 + 1]) {
      for (const y of [tile.y * 2, tile.y * 2 + 1]) {
        files.push(...renderPyramid(geography, { z: tile.z + 1, x, y }));
      }
    }
  }
  return files;
}

const world = readGeography();
const tileFiles = listTiles(WHOLE_WORLD, BASE_MAP.minZoom).flatMap(tile =>
  renderPyramid(world, tile),
);
// A fixed modification time makes the archive reproducible.
const archive = zipSync(Object.fromEntries(tileFiles), { level: 9, mtime: new Date(2027, 0) });
const labelRows = listLabels().map(formatLabel);
const labelsJson = `${JSON.stringify(labelRows)}\n`;

const totalBytes = archive.length + Buffer.byteLength(labelsJson);
if (totalBytes > MAX_TOTAL_BYTES) {
  throw new Error(`The base map has ${totalBytes} bytes; the limit is ${MAX_TOTAL_BYTES}.`);
}
writeFileSync(path.join(outputDirectory, 'tiles.zip'), archive);
writeFileSync(path.join(outputDirectory, 'labels.json'), labelsJson);
console.log(`${tileFiles.length} tiles and ${labelRows.length} labels, ${totalBytes} bytes`);
