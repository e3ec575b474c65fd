import type { Place } from '../api/generated';

export const PLACE_NAME_MAX_LENGTH = 80;

/** Drops the fields that a saved location or a search match has beyond those of a place. */
export function toPlace({ name, lat, lon, timezone }: Place): Place {
  return { name, lat, lon, timezone };
}
