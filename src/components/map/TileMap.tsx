import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import {
  BASE_MAP,
  type Camera,
  getInitialCamera,
  getScreenOffset,
  listOverlayTiles,
  listTiles,
  type WorldPoint,
  wrapPoint,
} from '../../domain/map';
import type { RadarMapProps } from '../../services/radarMap';
import { PositionMarker, TownName } from './annotations';
import { TileLayer } from './TileLayer';
import { useMapCamera } from './useMapCamera';

/** A map with pan and zoom, made of Image views. It needs no map SDK. */
export function TileMap({ baseTileUrl, ...props }: RadarMapProps & { baseTileUrl: string }) {
  const { position, viewport, layers, maxLayerZoom, labels } = props;
  const { camera, gesture } = useMapCamera(props);
  const layoutCamera = getInitialCamera(position);
  // A base tile has twice the pixels of an overlay tile, so it comes from one level lower.
  const baseTiles = listTiles(viewport, Math.min(Math.round(viewport.zoom) - 1, BASE_MAP.maxZoom));
  const overlayTiles = listOverlayTiles(viewport, maxLayerZoom);

  const cameraStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenOffset(layoutCamera, camera.get());
    const scale = 2 ** (camera.get().zoom - layoutCamera.zoom);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.map}>
        <Animated.View style={[styles.origin, cameraStyle]}>
          <TileLayer tileUrl={baseTileUrl} tiles={baseTiles} layoutCamera={layoutCamera} />
          {layers.map(layer => (
            <TileLayer
              key={layer.tileUrl}
              {...layer}
              tiles={overlayTiles}
              layoutCamera={layoutCamera}
            />
          ))}
        </Animated.View>
        {labels.map(({ name, x, y }) => (
          <Annotation key={`${x},${y}`} x={x} y={y} camera={camera}>
            <TownName name={name} />
          </Annotation>
        ))}
        <Annotation x={layoutCamera.x} y={layoutCamera.y} camera={camera}>
          <PositionMarker />
        </Annotation>
      </View>
    </GestureDetector>
  );
}

type AnnotationProps = PropsWithChildren<WorldPoint & { camera: SharedValue<Camera> }>;

/** Centres its children on a position, at a constant size. */
function Annotation({ x, y, camera, children }: AnnotationProps) {
  const positionStyle = useAnimatedStyle(() => {
    const offset = getScreenOffset(wrapPoint({ x, y }, camera.get()), camera.get());
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] };
  });
  return <Animated.View style={[styles.annotation, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // A view without an area is not drawn on every platform.
  origin: { position: 'absolute', width: 2, height: 2, pointerEvents: 'none' },
  annotation: { position: 'absolute', pointerEvents: 'none' },
});
