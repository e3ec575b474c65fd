/** The extent of the bundled tiles. Run `npm run generate:map` after a change. */
export const BASE_MAP = {
  minZoom: 3,
  maxZoom: 6,
  /** Twice the usual size, so a level has the detail of the next one in a quarter of the files. */
  tileSizePixels: 512,
  /** 79°N and 66°S as WorldPoint y. Both are tile edges at minZoom. */
  top: 1 / 8,
  bottom: 6 / 8,
};
