import {
  BASE_MAP,
  formatTileUrl,
  getInitialCamera,
  getScreenOffset,
  listOverlayTiles,
  listTiles,
  panCamera,
  parseLabel,
  selectLabels,
  toWorldPoint,
  ZOOM_LEVELS,
  zoomCamera,
} from '..';

const size = { width: 390, height: 600 };
const sanFrancisco = getInitialCamera({ lat: 37.77, lon: -122.42 });
const sanJose = toWorldPoint({ lat: 37.34, lon: -121.89 });

test('a position is in the tile that the XYZ grid gives it', () => {
  expect(listTiles({ ...sanFrancisco, width: 1, height: 1 }, 7)).toEqual([{ z: 7, x: 20, y: 49 }]);
});

test('an overlay has no tiles above its highest level', () => {
  const tiles = listOverlayTiles({ ...sanFrancisco, ...size, zoom: 9 }, 7);

  expect(tiles).toEqual([{ z: 7, x: 20, y: 49 }]);
});

test.each([179.9, -179.9])('tile addresses wrap at longitude %d', lon => {
  const tiles = listTiles({ ...getInitialCamera({ lat: -17, lon }), width: 390, height: 1 }, 7);

  expect(tiles.map(tile => formatTileUrl('{z}/{x}/{y}', tile))).toEqual(['7/127/70', '7/0/70']);
});

test('a pan moves the map with the finger', () => {
  const offset = getScreenOffset(sanFrancisco, panCamera(sanFrancisco, { x: 30, y: -50 }));

  expect(offset).toEqual({ x: expect.closeTo(30), y: expect.closeTo(-50) });
});

test('a pan stops at the edge of the base map', () => {
  expect(panCamera(sanFrancisco, { x: 0, y: 1e6 }).y).toBe(BASE_MAP.top);
});

test('a zoom keeps the position under the fingers in place', () => {
  const focus = getScreenOffset(sanJose, sanFrancisco);

  const offset = getScreenOffset(sanJose, zoomCamera(sanFrancisco, 1.3, focus));

  expect(offset).toEqual({ x: expect.closeTo(focus.x), y: expect.closeTo(focus.y) });
});

test('a zoom stops at the highest level', () => {
  expect(zoomCamera(sanFrancisco, 10, { x: 0, y: 0 }).zoom).toBe(ZOOM_LEVELS.max);
});

test.each([
  ['in view', 'San Jose|37.34|-121.89|7', 1],
  ['of a higher zoom level', 'San Jose|37.34|-121.89|8', 0],
  ['out of view', 'Denver|39.74|-104.98|4', 0],
  ['under the marker', 'San Francisco|37.77|-122.42|4', 0],
])('a label %s (%s) is selected %d times', (_description, row, expectedCount) => {
  const labels = selectLabels([parseLabel(row)], { ...sanFrancisco, ...size }, sanFrancisco);

  expect(labels).toHaveLength(expectedCount);
});
