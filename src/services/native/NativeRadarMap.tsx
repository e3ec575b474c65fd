import { useQuery } from '@tanstack/react-query';
import { Platform, type TurboModule, TurboModuleRegistry } from 'react-native';
import Config from 'react-native-config';
import styled from 'styled-components/native';
import { TileMap } from '../../components/map/TileMap';
import { Banner } from '../../components/ui';
import type { RadarMapProps } from '../radarMap';
import { PlatformMap } from './PlatformMap';

/** Implemented in ios/BaseMap and in android/app/src/main/java/app/sunslate/basemap. */
interface BaseMapModule extends TurboModule {
  /** Resolves to the file URL, with a trailing slash, of the directory that holds the tiles. */
  getTileDirectory(): Promise<string>;
}

export function NativeRadarMap(props: RadarMapProps) {
  const directory = useQuery({
    queryKey: ['baseMapDirectory'],
    queryFn: () => TurboModuleRegistry.getEnforcing<BaseMapModule>('BaseMap').getTileDirectory(),
    staleTime: Infinity,
    // The directory moves when the app is updated.
    meta: { persist: false },
  });

  if (directory.isPending) {
    return null;
  }
  if (directory.isError) {
    return (
      <Centered>
        <Banner
          tone="danger"
          title="The map could not be opened"
          message="Free up some storage on this phone and try again."
          action={{ label: 'Retry', onPress: () => directory.refetch() }}
        />
      </Centered>
    );
  }
  // Without a key, Google Maps crashes even when it shows only our tiles.
  const MapComponent = Platform.OS === 'ios' || Config.GOOGLE_MAPS_API_KEY ? PlatformMap : TileMap;
  return <MapComponent {...props} baseTileUrl={`${directory.data}{z}-{x}-{y}.png`} />;
}

const Centered = styled.View`
  flex: 1;
  justify-content: center;
  padding: ${({ theme }) => theme.spacing.lg}px;
`;
