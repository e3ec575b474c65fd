import { useTheme } from 'styled-components/native';
import { Column, Row, SkeletonBlock } from '../../../components/ui';

const TILE_HEIGHT = 88;

/** The shape of four StatTiles, for use inside a Skeleton. */
export function TileGridSkeleton() {
  const { radii } = useTheme();
  const column = (
    <Column flex gap="sm">
      <SkeletonBlock height={TILE_HEIGHT} radius={radii.card} />
      <SkeletonBlock height={TILE_HEIGHT} radius={radii.card} />
    </Column>
  );
  return (
    <Row gap="sm">
      {column}
      {column}
    </Row>
  );
}
