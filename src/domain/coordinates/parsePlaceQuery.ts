import { parseCoordinates } from './parseCoordinates';
import { parseMapLink } from './parseMapLink';
import type { PlaceQuery } from './placeQuery';

/** Zero-width spaces and text direction marks, which copied text often carries. */
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** Reads `text` as a map link, as coordinates, or else as a name, which may be empty. */
export function parsePlaceQuery(text: string): PlaceQuery {
  const trimmedText = text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
  return (
    parseMapLink(trimmedText) ??
    parseCoordinates(trimmedText) ?? { kind: 'name', name: trimmedText }
  );
}
