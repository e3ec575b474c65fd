import { useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import type { Place, RadarFrame, RadarReport } from '../../../api/generated';
import { ThemeTint } from '../../../components/ThemeTint';
import { Attribution, Column } from '../../../components/ui';
import {
  getInitialCamera,
  getViewport,
  listOverlayTiles,
  selectLabels,
  type Size,
  toWorldPoint,
} from '../../../domain/map';
import { useServices } from '../../../services';
import type { RadarMapHandle } from '../../../services/radarMap';
import { themes } from '../../../theme';
import type { Tool } from '../../tools';
import { type Playback, usePlayback } from '../hooks/usePlayback';
import { MapArea, Panel } from '../screens/RadarScreen.styles';
import { getTownLabels } from '../townLabels';
import { CameraControls } from './CameraControls';
import { Legend } from './Legend';
import { MapHeader } from './MapHeader';
import { MapPage } from './MapPage';
import { MapStatus } from './MapStatus';
import { PlaybackControls } from './PlaybackControls';

const BASE_MAP_CREDIT = { text: 'Map: Natural Earth, GeoNames' };
const FRAME_OPACITY = 0.78;
const HIDDEN_LAYER_COUNT = 2;

/** Keeps the order of `frames`, because moving a native overlay reloads it. */
function listLayers(frames: RadarFrame[], { frame, upcomingFrames, frameTiles }: Playback) {
  const hiddenFrames = upcomingFrames.slice(0, HIDDEN_LAYER_COUNT);
  // A layer requests its failed tiles again only when it is remounted.
  const mountedFrames = frameTiles.isRetrying ? hiddenFrames : [frame, ...hiddenFrames];
  return frames
    .filter(candidate => mountedFrames.includes(candidate))
    .map(mounted => ({ tileUrl: mounted.tileUrl, opacity: mounted === frame ? FRAME_OPACITY : 0 }));
}

interface RadarPlayerProps {
  tool: Tool;
  place: Place;
  /** Has at least one frame. */
  report: RadarReport;
  now: number;
}

export function RadarPlayer({ tool, place, report, now }: RadarPlayerProps) {
  const { RadarMap } = useServices();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<RadarMapHandle>(null);
  const [size, setSize] = useState<Size>();
  const [camera, setCamera] = useState(() => getInitialCamera(place));

  const viewport = useMemo(() => size && getViewport(camera, size), [camera, size]);
  const labels = useMemo(
    () => (viewport ? selectLabels(getTownLabels(), viewport, toWorldPoint(place)) : []),
    [viewport, place],
  );
  const tiles = viewport ? listOverlayTiles(viewport, report.maxZoom) : [];
  const playback = usePlayback(report.frames, tiles);

  return (
    <MapPage>
      <MapArea testID="radar-map" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        {size && viewport && (
          // The map has one look, which ThemeTint then recolours.
          <ThemeProvider theme={themes.dark}>
            <RadarMap
              ref={mapRef}
              position={place}
              size={size}
              viewport={viewport}
              layers={listLayers(report.frames, playback)}
              maxLayerZoom={report.maxZoom}
              labels={labels}
              onCameraChange={setCamera}
            />
          </ThemeProvider>
        )}
        <ThemeTint />
        <MapHeader tool={tool} />
        <MapStatus tool={tool} frameTiles={playback.frameTiles} />
        <CameraControls mapRef={mapRef} zoom={camera.zoom} />
      </MapArea>
      <Panel $bottomInset={insets.bottom}>
        <PlaybackControls
          playback={playback}
          frames={report.frames}
          timezone={place.timezone}
          now={now}
        />
        <Column>
          <Legend stops={report.legend} />
          <Attribution sources={[...report.attributions, BASE_MAP_CREDIT]} />
        </Column>
      </Panel>
    </MapPage>
  );
}
