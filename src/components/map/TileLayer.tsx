import { Image, StyleSheet } from 'react-native';
import {
  type Camera,
  formatTileUrl,
  getScreenOffset,
  getWorldSize,
  type Tile,
} from '../../domain/map';

interface TileLayerProps {
  tileUrl: string;
  tiles: Tile[];
  /** The camera for which the tiles are laid out around their parent's origin. */
  layoutCamera: Camera;
  opacity?: number;
}

export function TileLayer({ tileUrl, tiles, layoutCamera, opacity }: TileLayerProps) {
  return tiles.map(tile => {
    const gridSize = 2 ** tile.z;
    const size = getWorldSize(layoutCamera.zoom) / gridSize;
    const { x, y } = getScreenOffset({ x: tile.x / gridSize, y: tile.y / gridSize }, layoutCamera);
    // Whole points leave no seam between neighbours.
    const layout = { left: Math.round(x), top: Math.round(y), width: size, height: size };
    return (
      <Image
        key={`${tile.z}/${tile.x}/${tile.y}`}
        source={{ uri: formatTileUrl(tileUrl, tile) }}
        fadeDuration={0}
        style={[styles.tile, layout, { opacity }]}
      />
    );
  });
}

const styles = StyleSheet.create({ tile: { position: 'absolute' } });
