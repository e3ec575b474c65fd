import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeTint } from '../../../components/ThemeTint';
import { Column, Row } from '../../../components/ui';
import type { Size } from '../../../domain/projection';
import { BODY_LABELS, type SkyBody } from '../../../domain/scout';
import { Alignment } from '../components/Alignment';
import { CompassPanel } from '../components/CompassPanel';
import { HeadingTape } from '../components/HeadingTape';
import { HudPanel, HudSwitch, HudText, HudThemeProvider } from '../components/Hud';
import { ScoutControls, type ScoutControlsProps } from '../components/ScoutControls';
import { LiveSkyOverlay } from '../components/SkyOverlay';
import { SunWarning } from '../components/SunWarning';
import { Chrome, PlaceButton, Viewport } from './SunScoutScreen.styles';

const BODY_OPTIONS = [
  { value: 'sun' as const, label: BODY_LABELS.sun, icon: Sun },
  { value: 'moon' as const, label: BODY_LABELS.moon, icon: Moon },
];

/** `children` cover the whole view. */
export interface SunScoutViewProps
  extends Omit<ScoutControlsProps, 'onCapture'>, PropsWithChildren {
  preview?: ReactNode;
  isAligning?: boolean;
  onPickPlace: () => void;
  onChangeBody: (body: SkyBody) => void;
  onFinishAligning: () => void;
  onCapture: (size: Size) => void;
}

function SceneBar({ scene: { place, marker }, onPickPlace, onChangeBody }: SunScoutViewProps) {
  return (
    <Row gap="md" justify="space-between">
      <PlaceButton
        icon={MapPin}
        label={place.name}
        aria-label={`Place, ${place.name}`}
        onPress={onPickPlace}
      />
      <HudPanel>
        <HudSwitch
          label="Path"
          options={BODY_OPTIONS}
          value={marker.body}
          onChange={onChangeBody}
        />
      </HudPanel>
    </Row>
  );
}

export function SunScoutView(props: SunScoutViewProps) {
  const { scene, attitudeStore, lens, showsCompass } = props;
  const { body } = scene.marker;
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const [isWarningDismissed, setIsWarningDismissed] = useState(false);
  const optics = lens && { attitudeStore, size, focalLength: lens.focalLength };

  return (
    <Viewport sky="night" ridgeHeight={0} onLayout={event => setSize(event.nativeEvent.layout)}>
      {props.preview}
      {lens && <ThemeTint />}
      {optics && <LiveSkyOverlay {...optics} scene={scene} />}
      <HudThemeProvider>
        <Chrome flex gap="md" $topInset={insets.top}>
          {!props.isAligning && <SceneBar {...props} />}
          {optics && <HeadingTape attitudeStore={attitudeStore} width={size.width} />}
          {optics && props.isAligning ? (
            <Alignment {...optics} body={body} onDone={props.onFinishAligning} />
          ) : (
            <>
              <Column flex>
                {optics && body === 'sun' && !isWarningDismissed && (
                  <SunWarning onDismiss={() => setIsWarningDismissed(true)} />
                )}
                {showsCompass && <CompassPanel {...props} />}
                {!showsCompass && !lens && (
                  <Column flex justify="center">
                    <HudText color="onSkyMuted" align="center">
                      Starting the camera…
                    </HudText>
                  </Column>
                )}
              </Column>
              <ScoutControls {...props} onCapture={() => props.onCapture(size)} />
            </>
          )}
        </Chrome>
      </HudThemeProvider>
      {props.children}
    </Viewport>
  );
}
