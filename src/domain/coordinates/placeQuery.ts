import type { Coordinates } from '../geo';

/** What the text of the search field asks for. `message` is a sentence for the user. */
export type PlaceQuery =
  | { kind: 'name'; name: string }
  | { kind: 'position'; position: Coordinates; name?: string }
  | { kind: 'invalid'; message: string };
