// Rewrites the ocean coastline that the server embeds, from Natural Earth 1:10m (public domain):
// npx tsx scripts/writeCoastline.ts
import { readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { mesh } from 'topojson-client';

/** In units of 1 / UNITS_PER_DEGREE. */
type Vertex = { lat: number; lon: number };

const INPUT_PATH = require.resolve('world-atlas/land-10m.json');
const OUTPUT_PATH = 'server/internal/coastline/coastline.json.gz';
const UNITS_PER_DEGREE = 100;
/** About 1.7 km. */
const MIN_VERTEX_SPACING = 1.5;

/** Natural Earth draws these as coast: the Caspian Sea, and a placeholder island at 0°, 0°. */
const EXCLUDED_BOXES = [
  { south: 36, north: 48, west: 46, east: 56 },
  { south: -1, north: 1, west: -1, east: 1 },
];

function isExcluded([lon = 0, lat = 0]: number[]): boolean {
  return EXCLUDED_BOXES.some(
    box => lat > box.south && lat < box.north && lon > box.west && lon < box.east,
  );
}

/** Removes the segments along 180° that close the polygons of land cut by the antimeridian. */
function splitAtAntimeridian(line: number[][]): number[][][] {
  const parts: number[][][] = [[]];
  let wasOnAntimeridian = false;
  for (const position of line) {
    const isOnAntimeridian = Math.abs(position[0] ?? 0) > 179.999;
    if (isOnAntimeridian && wasOnAntimeridian) {
      parts.push([]);
    }
    parts[parts.length - 1]?.push(position);
    wasOnAntimeridian = isOnAntimeridian;
  }
  return parts.filter(part => part.length > 1);
}

function quantizePosition([lon = 0, lat = 0]: number[]): Vertex {
  return { lat: Math.round(lat * UNITS_PER_DEGREE), lon: Math.round(lon * UNITS_PER_DEGREE) };
}

function getSpacing(a: Vertex, b: Vertex): number {
  const longitudeScale = Math.cos((a.lat / UNITS_PER_DEGREE) * (Math.PI / 180));
  return Math.hypot(a.lat - b.lat, (a.lon - b.lon) * longitudeScale);
}

/** Keeps both end vertices, so that the smallest island remains a segment. */
function simplifyLine(line: Vertex[]): Vertex[] {
  const kept: Vertex[] = [];
  line.forEach((vertex, index) => {
    const previous = kept[kept.length - 1];
    if (
      !previous ||
      index === line.length - 1 ||
      getSpacing(previous, vertex) >= MIN_VERTEX_SPACING
    ) {
      kept.push(vertex);
    }
  });
  return kept;
}

/** Returns [lat, lon] of each vertex relative to the previous one, which compresses well. */
function encodeDeltas(line: Vertex[]): number[][] {
  return line.map(({ lat, lon }, index) => {
    const previous = line[index - 1] ?? { lat: 0, lon: 0 };
    return [lat - previous.lat, lon - previous.lon];
  });
}

const lines = mesh(JSON.parse(readFileSync(INPUT_PATH, 'utf8')))
  .coordinates.filter(line => !line.every(isExcluded))
  .flatMap(splitAtAntimeridian)
  .map(line => encodeDeltas(simplifyLine(line.map(quantizePosition))));

writeFileSync(OUTPUT_PATH, gzipSync(JSON.stringify(lines), { level: 9 }));
