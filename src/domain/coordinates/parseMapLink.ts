import { parseCoordinates } from './parseCoordinates';
import type { PlaceQuery } from './placeQuery';

// Shared text often has the place's name before the link, and a link may lack its scheme.
const MAP_LINK = /\b(?:google(?:\.[a-z]+)+\/maps|maps\.google\.|maps\.apple\.com)\S*/i;
const SHORT_LINK = /\b(?:goo\.gl|g\.co|share\.google|apple\.co|maps\.apple(?:\.com)?\/p)\//i;
const ANY_LINK = /\b(?:https?:\/\/|www\.)/i;

const PIN_PARAMETERS = ['coordinate', 'q', 'query', 'destination', 'daddr'];
const VIEWPORT_PARAMETERS = ['ll', 'center', 'viewpoint'];
const NAME_PARAMETERS = ['name', 'q', 'query', 'destination', 'daddr', 'address'];

function decodeComponent(component = ''): string {
  return decodeURIComponent(component.replace(/\+/g, ' ')).trim();
}

function readParameters(link: string, names: string[]): string[] {
  return names.map(name => decodeComponent(new RegExp(`[?&]${name}=([^&#]*)`).exec(link)?.[1]));
}

/** Google's `data` segment lists the places visited; the selected place or destination is last. */
function readGooglePin(link: string): string {
  const place = /.*!3d([\d.-]+)!4d([\d.-]+)/.exec(link);
  if (place) {
    return `${place[1]}, ${place[2]}`;
  }
  const destination = /\/dir\/.*!2m2!1d([\d.-]+)!2d([\d.-]+)/.exec(link);
  return destination ? `${destination[2]}, ${destination[1]}` : '';
}

function readLink(link: string): PlaceQuery {
  const pathQuery = decodeComponent(/\/maps\/(?:place|search)\/([^/?@]+)/.exec(link)?.[1]);
  const name = [pathQuery, ...readParameters(link, NAME_PARAMETERS)]
    .map(removePinDecoration)
    .find(text => text && !text.startsWith('data=') && !parseCoordinates(text));

  // The viewport comes last: its centre can be kilometres from the pin.
  const query = [
    readGooglePin(link),
    pathQuery,
    ...readParameters(link, PIN_PARAMETERS).map(removePinDecoration),
    ...readParameters(link, VIEWPORT_PARAMETERS),
    /@([\d.-]+,[\d.-]+)/.exec(link)?.[1] ?? '',
  ]
    .map(parseCoordinates)
    .find(Boolean);

  if (query) {
    return query.kind === 'position' ? { ...query, name } : query;
  }
  if (name) {
    return { kind: 'name', name };
  }
  return {
    kind: 'invalid',
    message: 'This map link has no coordinates. Drop a pin and copy its coordinates instead.',
  };
}

/** Reduces "loc:37.79,-122.48 (Label)" to its coordinates. */
function removePinDecoration(text: string): string {
  return text.replace(/^(?:loc:)?([\d.,\s-]+)(?:\(.*\))?$/, '$1');
}

/** Reads a Google Maps or Apple Maps link. Returns undefined when `text` contains no link. */
export function parseMapLink(text: string): PlaceQuery | undefined {
  if (SHORT_LINK.test(text)) {
    return {
      kind: 'invalid',
      message:
        'Short links don’t include coordinates. Open it in a browser and copy the full link, or copy the pin’s coordinates.',
    };
  }
  const link = MAP_LINK.exec(text)?.[0];
  if (!link) {
    return ANY_LINK.test(text)
      ? { kind: 'invalid', message: 'Only Google Maps and Apple Maps links can be read.' }
      : undefined;
  }
  try {
    return readLink(link);
  } catch (error) {
    if (error instanceof URIError) {
      return { kind: 'invalid', message: 'This map link is cut off. Copy it again.' };
    }
    throw error;
  }
}
