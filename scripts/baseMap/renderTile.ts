import { createCanvas } from '@napi-rs/canvas';
import { encode } from 'fast-png';
import { BASE_MAP, type Tile } from '../../src/domain/map';
import { standardArtwork } from '../../src/theme/artwork';
import type { Geography, Path } from './geography';

const SIZE = BASE_MAP.tileSizePixels;
const BITS_PER_PIXEL = 2;
const PIXELS_PER_BYTE = 8 / BITS_PER_PIXEL;

function toRgb(hexColor: string): number[] {
  return [...Buffer.from(hexColor.slice(1), 'hex')];
}

const { water, land, outline } = standardArtwork.map;
const faintOutline = toRgb(land).map((value, channel) => (value + toRgb(outline)[channel]!) / 2);
/** Ordered by brightness. Tiles are drawn in grey, and each grey level maps to its nearest entry. */
const PALETTE = [toRgb(water), toRgb(land), faintOutline, toRgb(outline)];
const GREY_LEVELS = { water: 'black', land: 'rgb(85, 85, 85)', outline: 'white' };

const canvas = createCanvas(SIZE, SIZE);
const context = canvas.getContext('2d');

function drawPaths(paths: Path[], tile: Tile, fillStyle?: string): void {
  context.beginPath();
  for (const path of paths) {
    path.forEach(({ x, y }, index) => {
      const method = index === 0 ? 'moveTo' : 'lineTo';
      context[method]((x * 2 ** tile.z - tile.x) * SIZE, (y * 2 ** tile.z - tile.y) * SIZE);
    });
    if (fillStyle) {
      context.closePath();
    }
  }
  if (fillStyle) {
    context.fillStyle = fillStyle;
    context.fill('evenodd');
  }
  context.strokeStyle = GREY_LEVELS.outline;
  context.stroke();
}

function packPixels(rgba: Uint8Array): Uint8Array {
  const packed = new Uint8Array((SIZE * SIZE) / PIXELS_PER_BYTE);
  for (let pixelIndex = 0; pixelIndex < SIZE * SIZE; pixelIndex++) {
    const paletteIndex = Math.round((rgba[pixelIndex * 4]! / 255) * (PALETTE.length - 1));
    const byteIndex = Math.floor(pixelIndex / PIXELS_PER_BYTE);
    packed[byteIndex] = packed[byteIndex]! * 2 ** BITS_PER_PIXEL + paletteIndex;
  }
  return packed;
}

/** Returns an indexed PNG. */
export function renderTile(geography: Geography, tile: Tile): Uint8Array {
  context.reset();
  context.fillStyle = GREY_LEVELS.water;
  context.fillRect(0, 0, SIZE, SIZE);
  drawPaths(geography.land, tile, GREY_LEVELS.land);
  drawPaths(geography.borders, tile);
  drawPaths(geography.lakes, tile, GREY_LEVELS.water);
  const data = packPixels(canvas.data());
  return encode(
    { width: SIZE, height: SIZE, data, channels: 1, depth: BITS_PER_PIXEL, palette: PALETTE },
    { zlib: { level: 9 } },
  );
}
