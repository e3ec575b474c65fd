import { useRef } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import styled, { ThemeProvider } from 'styled-components/native';
import { BrandMark } from '../../../components/BrandMark';
import { Sky } from '../../../components/Sky';
import { ThemeTint } from '../../../components/ThemeTint';
import { Column, Row } from '../../../components/ui';
import type { Viewpoint } from '../../../domain/projection';
import { formatDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Lens } from '../../../services/camera';
import { themes } from '../../../theme';
import { describeLens } from '../describeLens';
import { limitFontScale } from '../limitFontScale';
import type { Scene } from '../types';
import { CompassDiagram } from './CompassDiagram';
import { EventTimes } from './EventTimes';
import { HudText } from './Hud';
import { SkyOverlay } from './SkyOverlay';

/** Other people see the image, so it follows neither the user's theme nor their text size. */
const IMAGE_THEME = limitFontScale(themes.dark, 1);

export interface CaptureCanvasProps {
  scene: Scene;
  /** Without one, the compass diagram is drawn. `viewpoint` is null before the first sensor reading. */
  photo?: { uri: string; lens: Lens; viewpoint: Viewpoint | null };
  /** Called once `view` is fully drawn. */
  onReady: (view: View) => void;
  onError: (error: Error) => void;
}

function WatermarkStrip({ scene, lens }: { scene: Scene; lens?: Lens }) {
  const { place, path, marker } = scene;
  const { formatTime, formatZoneLabel } = useFormatters(place.timezone);
  const date = `${formatDate(path.localDate, 'weekday')}, ${formatDate(path.localDate, 'withYear')}`;
  const zoneLabel = formatZoneLabel(marker.time);
  return (
    <Strip gap="md">
      <Column>
        <Row gap="md">
          <Column flex>
            <HudText variant="heading" numberOfLines={3}>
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
        {lens && (
          <HudText variant="caption" color="onSkyMuted">
            {describeLens(lens)}
          </HudText>
        )}
      </Column>
      <EventTimes scene={scene} />
    </Strip>
  );
}

function ScoutingImage({ scene, photo, onReady, onError }: CaptureCanvasProps) {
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
      <WatermarkStrip scene={scene} lens={photo?.lens} />
    </View>
  );
}

/** The image that Capture saves. It covers the screen while it is rasterized, without the tint. */
export function CaptureCanvas(props: CaptureCanvasProps) {
  return (
    <>
      <ThemeProvider theme={IMAGE_THEME}>
        <ScoutingImage {...props} />
      </ThemeProvider>
      <ThemeTint />
    </>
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
