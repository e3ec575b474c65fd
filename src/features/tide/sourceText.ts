import type { TideDatum, TideReport } from '../../api/generated';
import { formatDistance, type Units } from '../../domain/units';

/** The server's coastline is too coarse for a shorter distance to mean anything. */
const MIN_COAST_DISTANCE_METRES = 5000;

const DATUM_NAMES: Record<TideDatum, string> = {
  meanLowerLowWater: 'mean lower low water (MLLW)',
  chartDatum: 'chart datum',
  meanSeaLevel: 'mean sea level, so they read lower than in tide tables',
};

/** "Bergen station · 2 km", or where the model was read. */
export function describeSource({ station, distance = 0 }: TideReport, units: Units): string {
  if (station) {
    return `${station.name} station · ${formatDistance(distance, units)}`;
  }
  return distance < MIN_COAST_DISTANCE_METRES
    ? 'No official station nearby'
    : `Nearest coast · ${formatDistance(distance, units)}`;
}

/** Names the datum, and says how far the figures can be trusted. */
export function describeMethod({ datum, estimated, interpolated }: TideReport): string {
  return [
    datum && `Heights are measured from ${DATUM_NAMES[datum]}.`,
    estimated && 'Times come from an ocean model and can be off by half an hour or more.',
    interpolated && 'The curve is interpolated between this station’s highs and lows.',
    'Not for navigation.',
  ]
    .filter(Boolean)
    .join(' ');
}
