import { useRef } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';
import { BrandMark } from '../../../components/BrandMark';
import { Sky } from '../../../components/Sky';
import { Column, Row } from '../../../components/ui';
import type { Viewpoint } from '../../../domain/projection';
import { formatDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Scene } from '../types';
import { CompassDiagram } from './CompassDiagram';
import { EventTimes } from './EventTimes';
import { HudText } from './Hud';
import { SkyOverlay } from './SkyOverlay';

export interface CaptureCanvasProps {
  scene: Scene;
  /** Without one, the compass diagram is drawn. `viewpoint` is null before the first sensor reading. */
  photo?: { uri: string; viewpoint: Viewpoint | null };
  /** Called once `view` is fully drawn. */
  onReady: (view: View) => void;
  onError: (error: Error) => void;
}

function WatermarkStrip({ scene }: { scene: Scene }) {
  const { place, path, marker } = scene;
  const { formatTime, formatZoneLabel } = useFormatters(place.timezone);
  const date = `${formatDate(path.localDate, 'weekday')}, ${formatDate(path.localDate, 'withYear')}`;
  const zoneLabel = formatZoneLabel(marker.time);
  return (
    <Strip gap="md">
      <Row gap="md">
        <Column flex>
          <HudText variant="heading" numberOfLines={2}>
            {place.name}
          </HudText>
          <HudText variant="caption" color="onSkyMuted">
            {date} · {formatTime(marker.time)}
            {zoneLabel && `\n${zoneLabel}`}
          </HudText>
        </Column>
        <Row gap="xs">
          <BrandMark size={32} />
          <HudText weight="bold">Sunslate</HudText>
        </Row>
      </Row>
      <EventTimes scene={scene} />
    </Strip>
  );
}

/** The image that Capture saves. It covers the screen while it is rasterized. */
export function CaptureCanvas({ scene, photo, onReady, onError }: CaptureCanvasProps) {
  const viewRef = useRef<View>(null);
  const { width } = useWindowDimensions();

  function reportReady() {
    // The load and layout events precede the frame that draws their result.
    requestAnimationFrame(() => viewRef.current && onReady(viewRef.current));
  }

  return (
    <View ref={viewRef} collapsable={false} style={[StyleSheet.absoluteFill, styles.canvas]}>
      {photo ? (
        <>
          <Image
            aria-label="Captured frame"
            source={{ uri: photo.uri }}
            resizeMode="cover"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
            onLoad={reportReady}
            onError={() => onError(new Error('Cannot decode photo.uri.'))}
          />
          {photo.viewpoint && <SkyOverlay scene={scene} viewpoint={photo.viewpoint} />}
        </>
      ) : (
        <DiagramSky sky="night" ridgeHeight={0} onLayout={reportReady}>
          <CompassDiagram scene={scene} diameter={width - 16} />
        </DiagramSky>
      )}
      <WatermarkStrip scene={scene} />
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { justifyContent: 'flex-end', overflow: 'hidden' } });

const DiagramSky = styled(Sky)`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

const Strip = styled(Column)`
  padding: ${({ theme }) => theme.spacing.lg}px;
  background-color: ${({ theme }) => theme.illustration.brandBackground};
`;
