import { roundCoordinates } from './positions';
import type { PlaceQuery } from './placeQuery';

interface Angle {
  /** Degrees, then minutes and seconds where the text has them. */
  parts: number[];
  hasMinusSign: boolean;
  /** N, S, E, W or the empty string. */
  hemisphere: string;
}

type AnglePair = [Angle, Angle];

/** Applied in order to upper-case text. */
const REPLACEMENTS: [RegExp, string][] = [
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[º˚]|DEG(?:REES)?/g, '°'],
  [/[′’‘´`]/g, "'"],
  [/[″”“]|''/g, '"'],
  [/，/g, ','],
  [/(N)ORTH|(S)OUTH|(E)AST|(W)EST/g, '$1$2$3$4'],
  [/[()[\]]|^GEO:/g, ''],
  // A longitude that is labelled first moves behind the latitude.
  [/^((?:LON|LNG).*?)[ ,;]+(LAT.*)$/, '$2, $1'],
  [/(?:LATITUDE|LAT|LONGITUDE|LONG?|LNG) ?[:=]?/g, ''],
  [/ +/g, ' '],
  [/^ |[ .,;]+$/g, ''],
];

const DECIMAL = '(\\d+(?:[.,]\\d+)?)';
const MAGNITUDE_PATTERNS = [
  new RegExp(`^${DECIMAL} ?°?$`),
  new RegExp(`^(\\d+) ?[°: ] ?${DECIMAL} ?'?$`),
  new RegExp(`^(\\d+) ?[°: ] ?(\\d+) ?[': ] ?${DECIMAL} ?"?$`),
];
const ANGLE_PATTERN = /^([NSEW]?) ?([+-]?) ?(\d.*?) ?([NSEW]?)$/;
/** A separator, or either side of a hemisphere letter. */
const ANGLE_BOUNDARY = /[ ,;/]+|(?=[NSEW])|(?<=[NSEW])/g;
const COORDINATE_CHARACTERS = /^[\d .,;/:°'"+NSEW-]{1,100}$/;
/** Postcodes such as "114 55" and "N1E 2S3" use the same characters, but none of these marks. */
const COORDINATE_MARK = /\d ?[.,°]/;

const EXAMPLE = '37.7936, -122.4836';

function parseAngle(text: string): Angle | undefined {
  const [, prefix = '', sign, magnitude = '', suffix = ''] = ANGLE_PATTERN.exec(text) ?? [];
  const match = MAGNITUDE_PATTERNS.map(pattern => pattern.exec(magnitude)).find(Boolean);
  if (!match || (prefix && suffix)) {
    return undefined;
  }
  return {
    parts: match.slice(1).map(part => Number(part.replace(',', '.'))),
    hasMinusSign: sign === '-',
    hemisphere: prefix || suffix,
  };
}

/**
 * Commas and spaces also occur inside an angle, so every boundary is tried. Two angles in the same
 * notation are preferred: "37 47 122 29" is 37°47' and 122°29'.
 */
function splitAngles(text: string): AnglePair | undefined {
  const pairs: AnglePair[] = [];
  for (const boundary of text.matchAll(ANGLE_BOUNDARY)) {
    const first = parseAngle(text.slice(0, boundary.index));
    const second = parseAngle(text.slice(boundary.index + boundary[0].length));
    if (first && second) {
      pairs.unshift([first, second]);
    }
  }
  return pairs.find(([first, second]) => first.parts.length === second.parts.length) ?? pairs[0];
}

function isLatitude({ hemisphere }: Angle): boolean {
  return hemisphere === 'N' || hemisphere === 'S';
}

function isLongitude({ hemisphere }: Angle): boolean {
  return hemisphere === 'E' || hemisphere === 'W';
}

function convertToDegrees({ parts, hasMinusSign, hemisphere }: Angle): number {
  const [degrees = 0, minutes = 0, seconds = 0] = parts;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return hasMinusSign || hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

function findErrorMessage(latitude: Angle, longitude: Angle): string | undefined {
  const angles = [latitude, longitude];
  if (isLongitude(latitude) || isLatitude(longitude)) {
    return 'Give one latitude (N or S) and one longitude (E or W).';
  }
  if (angles.some(angle => angle.hasMinusSign && ['N', 'E'].includes(angle.hemisphere))) {
    return 'A minus sign means south or west, so it can’t go with N or E.';
  }
  if (angles.some(angle => angle.parts.slice(1).some(part => part >= 60))) {
    return 'Minutes and seconds must be below 60.';
  }
  if (Math.abs(convertToDegrees(latitude)) > 90) {
    return 'Latitude must be between −90 and 90. It comes first, then longitude.';
  }
  if (Math.abs(convertToDegrees(longitude)) > 180) {
    return 'Longitude must be between −180 and 180.';
  }
  return undefined;
}

function readPosition(text: string): PlaceQuery {
  const pair = splitAngles(text);
  if (!pair) {
    return { kind: 'invalid', message: `Enter a latitude and a longitude, such as ${EXAMPLE}.` };
  }
  const [first, second] = pair;
  const [latitude, longitude] = isLongitude(first) && isLatitude(second) ? [second, first] : pair;
  const message = findErrorMessage(latitude, longitude);
  if (message) {
    return { kind: 'invalid', message };
  }
  const position = { lat: convertToDegrees(latitude), lon: convertToDegrees(longitude) };
  return { kind: 'position', position: roundCoordinates(position) };
}

/** Returns undefined when `text` is not meant as coordinates. */
export function parseCoordinates(text: string): PlaceQuery | undefined {
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toUpperCase(),
  );
  if (!COORDINATE_CHARACTERS.test(normalizedText)) {
    return undefined;
  }
  const query = readPosition(normalizedText);
  return query.kind === 'position' || COORDINATE_MARK.test(normalizedText) ? query : undefined;
}
