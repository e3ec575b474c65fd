import Camera from 'lucide-react-native/icons/camera';
import Compass from 'lucide-react-native/icons/compass';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Images from 'lucide-react-native/icons/images';
import Timer from 'lucide-react-native/icons/timer';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Column, Row, Touchable } from '../../../components/ui';
import { formatDuration } from '../../../domain/time';
import type { Lens } from '../../../services/camera';
import type { AttitudeStore } from '../attitudeStore';
import type { CountdownTarget } from '../hooks/useCountdown';
import type { Scene, SheetName } from '../types';
import { HudButton } from './Hud';
import { LensPanel } from './LensPanel';
import { TimeBar } from './TimeBar';

export interface ScoutControlsProps {
  scene: Scene;
  now: number;
  attitudeStore: AttitudeStore;
  showsCompass: boolean;
  /** Set when the phone lacks the hardware for the camera view. */
  missingHardware?: 'camera' | 'compass';
  lenses: Lens[];
  /** Undefined unless the camera is in use. */
  lens?: Lens;
  countdownTarget?: CountdownTarget;
  isCapturing?: boolean;
  onChangeLens: (magnification: number) => void;
  onChangeTime: (time: number) => void;
  onOpenSheet: (name: SheetName) => void;
  onAlign: () => void;
  onCapture: () => void;
  onToggleCompass: () => void;
}

function CameraTools({ lenses, lens, attitudeStore, onChangeLens, onAlign }: ScoutControlsProps) {
  const isCorrected = useStore(attitudeStore, ({ correction }) => correction !== 0);
  if (!lens) {
    return null;
  }
  return (
    <>
      <LensPanel lenses={lenses} lens={lens} onChange={onChangeLens} />
      <HudButton
        icon={Crosshair}
        aria-label="Align the path"
        isHighlighted={isCorrected}
        onPress={onAlign}
      />
    </>
  );
}

export function ScoutControls(props: ScoutControlsProps) {
  const { scene, now, showsCompass, countdownTarget: target, onOpenSheet } = props;
  const countdownStatus =
    target && (target.isRunning ? formatDuration(target.time - now) : 'Reminder');

  return (
    <Column gap="sm">
      <Row gap="xs" align="flex-end" justify="space-between">
        <HudButton icon={Images} aria-label="Captures" onPress={() => onOpenSheet('captures')} />
        <CameraTools {...props} />
      </Row>
      <TimeBar
        scene={scene}
        now={now}
        onChangeTime={props.onChangeTime}
        onPickDate={() => onOpenSheet('date')}
      />
      <Row gap="xs" justify="space-between">
        <SideButton
          icon={Timer}
          label={countdownStatus ?? 'Countdown'}
          aria-label={target && `Countdown to ${target.title}, ${countdownStatus}`}
          isHighlighted={target !== undefined}
          onPress={() => onOpenSheet('countdown')}
        />
        <Shutter
          aria-label="Capture"
          disabled={props.isCapturing || (!showsCompass && !props.lens)}
          onPress={props.onCapture}
        >
          <ShutterDisc />
        </Shutter>
        <SideButton
          icon={showsCompass ? Camera : Compass}
          label={showsCompass ? 'Camera' : 'Compass'}
          disabled={props.missingHardware !== undefined}
          onPress={props.onToggleCompass}
        />
      </Row>
    </Column>
  );
}

const SideButton = styled(HudButton)`
  flex: 1;
  max-width: 144px;
  padding: 0 2px;
`;

const Shutter = styled(Touchable)`
  padding: 3px;
  border: 3px solid ${({ theme }) => theme.colors.onSky};
  border-radius: ${({ theme }) => theme.radii.pill}px;
`;

const ShutterDisc = styled.View`
  width: 54px;
  height: 54px;
  border-radius: 27px;
  background-color: ${({ theme }) => theme.colors.onSky};
`;
