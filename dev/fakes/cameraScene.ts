import { toRadians } from '../../src/domain/geo';
import {
  getDotProduct,
  getScreenAngle,
  projectDirection,
  toDirection,
  toSkyPosition,
  type Viewpoint,
} from '../../src/domain/projection';
import { traceLine } from '../../src/domain/scout';

const ZENITH = { x: 0, y: 0, z: 1 };
/** The horizon is infinitely far from the centre when the camera points straight up or down. */
const MAX_ALTITUDE = 85;
const MIN_RIDGE_DEPTH = 0.15;

const RIDGES = [
  { color: '#6F8497', peakAltitude: 3.5, phase: 2.1 },
  { color: '#2C3844', peakAltitude: 7, phase: 0.4 },
];

/** The land falls to the sea in the west. */
function getRidgeAltitude(azimuth: number, { peakAltitude, phase }: (typeof RIDGES)[number]) {
  const angle = toRadians(azimuth);
  const land = Math.min(
    1,
    Math.max(0, 14 * (0.985 - Math.cos(angle - toRadians(272 - peakAltitude)))),
  );
  const relief = 0.7 + 0.2 * Math.sin(9 * angle + phase) + 0.08 * Math.sin(31 * angle + 3 * phase);
  return peakAltitude * land * relief;
}

function drawRidge(viewpoint: Viewpoint, ridge: (typeof RIDGES)[number]): string {
  const heading = Math.round(toSkyPosition(viewpoint.forward).azimuth);
  const azimuths = Array.from({ length: 161 }, (_, index) => heading - 80 + index);
  const outline = [
    ...azimuths.map(azimuth =>
      toDirection({ azimuth, altitude: getRidgeAltitude(azimuth, ridge) }),
    ),
    ...azimuths.map(azimuth => toDirection({ azimuth, altitude: 0 })).reverse(),
  ].filter(direction => getDotProduct(direction, viewpoint.forward) > MIN_RIDGE_DEPTH);
  const pathData = traceLine(outline, direction =>
    projectDirection({ ...viewpoint, minDepth: MIN_RIDGE_DEPTH }, direction),
  );
  return `<path d="${pathData}" fill="${ridge.color}"/>`;
}

/** Returns an SVG document of a coast as `viewpoint` sees it. */
export function drawScene(viewpoint: Viewpoint): string {
  const { width, height, forward, focalLengthPoints } = viewpoint;
  const altitude = Math.max(-MAX_ALTITUDE, Math.min(MAX_ALTITUDE, toSkyPosition(forward).altitude));
  const roll = getScreenAngle(viewpoint, forward, ZENITH);
  const horizonOffset = focalLengthPoints * Math.tan(toRadians(altitude));
  const extent = focalLengthPoints * 16;
  const transform = `translate(${width / 2} ${height / 2}) rotate(${roll.toFixed(2)}) translate(0 ${horizonOffset.toFixed(1)})`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <defs>
      <linearGradient id="sceneSky" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="${-focalLengthPoints}">
        <stop offset="0" stop-color="#DDD3C2"/><stop offset="0.22" stop-color="#86A9CC"/><stop offset="0.85" stop-color="#33609F"/>
      </linearGradient>
      <linearGradient id="sceneSea" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="${focalLengthPoints}">
        <stop offset="0" stop-color="#426075"/><stop offset="0.5" stop-color="#1A2631"/>
      </linearGradient>
    </defs>
    <g transform="${transform}">
      <rect x="${-extent}" y="${-extent}" width="${2 * extent}" height="${extent + 1}" fill="url(#sceneSky)"/>
      <rect x="${-extent}" y="0" width="${2 * extent}" height="${extent}" fill="url(#sceneSea)"/>
    </g>
    ${RIDGES.map(ridge => drawRidge(viewpoint, ridge)).join('')}
  </svg>`;
}

export function toSvgDataUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
