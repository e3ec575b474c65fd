import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Button, IconButton, Row, TextButton } from '../../../components/ui';
import { createViewpoint, getDragCorrection, type Size } from '../../../domain/projection';
import type { SkyBody } from '../../../domain/scout';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { addCorrection, type AttitudeStore } from '../attitudeStore';
import { HudPanel, HudText } from './Hud';

const CORRECTION_STEP_DEGREES = 0.5;

interface AlignmentProps {
  body: SkyBody;
  attitudeStore: AttitudeStore;
  focalLength: number;
  size: Size;
  onDone: () => void;
}

/** Corrects the compass. A drag may start anywhere, so the finger need not cover the marker. */
export function Alignment({ body, attitudeStore, focalLength, size, onDone }: AlignmentProps) {
  const correction = useStore(attitudeStore, state => state.correction);
  useAndroidBack(onDone);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ absoluteX: x, absoluteY: y, changeX, changeY }) => {
      const { reading } = attitudeStore.getState();
      if (reading) {
        const viewpoint = createViewpoint(reading, focalLength, size);
        addCorrection(
          attitudeStore,
          getDragCorrection(viewpoint, { x: x - changeX, y: y - changeY }, { x, y }),
        );
      }
    });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <DragArea collapsable={false} />
      </GestureDetector>
      <Panel>
        <HudText role="heading" variant="heading">
          Drag the marker onto the real {body}
        </HudText>
        <HudText variant="small" color="onSkyMuted">
          {body === 'sun'
            ? 'Watch the screen only. Looking at the sun can damage your eyes.'
            : 'Step away from cars, tripods and magnetic cases first.'}
        </HudText>
        <Row wrap justify="space-between">
          <TextButton
            label="Reset"
            color="onSky"
            disabled={correction === 0}
            onPress={() => attitudeStore.setState({ correction: 0 })}
          />
          <Row>
            <IconButton
              icon={ChevronLeft}
              label="Move the path left"
              color="onSky"
              onPress={() => addCorrection(attitudeStore, CORRECTION_STEP_DEGREES)}
            />
            <HudText color="onSkyGolden">{Math.abs(correction).toFixed(1)}°</HudText>
            <IconButton
              icon={ChevronRight}
              label="Move the path right"
              color="onSky"
              onPress={() => addCorrection(attitudeStore, -CORRECTION_STEP_DEGREES)}
            />
          </Row>
          <Button label="Done" variant="onSky" size="small" onPress={onDone} />
        </Row>
      </Panel>
    </>
  );
}

const DragArea = styled.View`
  flex: 1;
`;

const Panel = styled(HudPanel)`
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => theme.spacing.lg}px;
`;
