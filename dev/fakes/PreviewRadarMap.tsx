import { TileMap } from '../../src/components/map/TileMap';
import type { RadarMapProps } from '../../src/services/radarMap';

/** The plain tile view, on the base map that the preview's page server provides. */
export function PreviewRadarMap(props: RadarMapProps) {
  return <TileMap {...props} baseTileUrl="/base-map/{z}-{x}-{y}.png" />;
}
