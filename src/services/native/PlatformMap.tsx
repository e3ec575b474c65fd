import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region, UrlTile } from 'react-native-maps';
import { useTheme } from 'styled-components/native';
import { PositionMarker, TownName } from '../../components/map/annotations';
import { type Coordinates, normalizeDegrees } from '../../domain/geo';
import { BASE_MAP, clampZoom, getWorldSize, toWorldPoint, ZOOM_LEVELS } from '../../domain/map';
import type { RadarMapProps } from '../radarMap';

const ANIMATION_DURATION_MS = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lon }: Coordinates) {
  return { latitude: lat, longitude: lon };
}

/** Apple Maps or Google Maps, with the bundled tiles in place of their own content. */
export function PlatformMap({
  ref,
  baseTileUrl,
  position,
  size,
  viewport,
  layers,
  maxLayerZoom,
  labels,
  onCameraChange,
}: RadarMapProps & { baseTileUrl: string }) {
  const { radii } = useTheme();
  const mapRef = useRef<MapView>(null);
  const centerRef = useRef(position);

  // Apple Maps has no zoom level, so both platforms are given regions. The wider span decides.
  function toRegion(center: Coordinates, zoom: number): Region {
    const longitudeDelta = (360 * size.width) / getWorldSize(zoom);
    return { ...toLatLng(center), longitudeDelta, latitudeDelta: longitudeDelta / 10 };
  }

  function moveCamera(center: Coordinates, zoom: number) {
    mapRef.current?.animateToRegion(toRegion(center, zoom), ANIMATION_DURATION_MS);
  }

  function reportRegion({ latitude, longitude, longitudeDelta }: Region) {
    centerRef.current = { lat: latitude, lon: longitude };
    // Android reports a negative span across the antimeridian.
    const worldSize = (360 * size.width) / normalizeDegrees(longitudeDelta);
    // Rounding keeps a whole level, reported as 6.999, from selecting the tiles of the one below.
    const zoom = Number(Math.log2(worldSize / getWorldSize(0)).toFixed(1));
    onCameraChange({ ...toWorldPoint(centerRef.current), zoom: clampZoom(zoom) });
  }

  useImperativeHandle(ref, () => ({
    zoomBy: levelCount => moveCamera(centerRef.current, clampZoom(viewport.zoom + levelCount)),
    resetCamera: () => moveCamera(position, ZOOM_LEVELS.initial),
  }));

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(position, ZOOM_LEVELS.initial)}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="dark"
      minZoomLevel={ZOOM_LEVELS.min}
      maxZoomLevel={ZOOM_LEVELS.max}
      // Keeps the vendor's logo above the corners of the panel that overlaps the map.
      mapPadding={{ top: radii.sheet, bottom: radii.sheet, left: 0, right: 0 }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={reportRegion}
    >
      <UrlTile
        urlTemplate={baseTileUrl}
        tileSize={BASE_MAP.tileSizePixels}
        maximumNativeZ={BASE_MAP.maxZoom}
        shouldReplaceMapContent
        zIndex={1}
      />
      {layers.map(({ tileUrl, opacity }) => (
        <UrlTile
          key={tileUrl}
          urlTemplate={tileUrl}
          maximumNativeZ={maxLayerZoom}
          opacity={opacity}
          zIndex={2}
        />
      ))}
      {labels.map(label => (
        <Marker key={`${label.x},${label.y}`} coordinate={toLatLng(label)} anchor={CENTER_ANCHOR}>
          <TownName name={label.name} />
        </Marker>
      ))}
      <Marker coordinate={toLatLng(position)} anchor={CENTER_ANCHOR} zIndex={1}>
        <PositionMarker />
      </Marker>
    </MapView>
  );
}
