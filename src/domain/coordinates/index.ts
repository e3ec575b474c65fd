export { findNearest, findSamePosition, formatCoordinates, roundCoordinates } from './positions';
export { parsePlaceQuery } from './parsePlaceQuery';
export type { PlaceQuery } from './placeQuery';
