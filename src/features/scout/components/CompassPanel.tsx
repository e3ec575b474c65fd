import { useState } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Column } from '../../../components/ui';
import { CompassDiagram } from './CompassDiagram';
import { EventTimes } from './EventTimes';
import { HudText } from './Hud';
import type { ScoutControlsProps } from './ScoutControls';

const MIN_DIAMETER = 200;

/** The largest diagram that fits under the event times. Both scroll when they do not fit. */
export function CompassPanel({
  scene,
  attitudeStore,
  missingHardware,
}: Pick<ScoutControlsProps, 'scene' | 'attitudeStore' | 'missingHardware'>) {
  const [diameter, setDiameter] = useState(MIN_DIAMETER);
  return (
    <Scroller tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Column gap="sm">
        <EventTimes scene={scene} />
        {missingHardware && (
          <HudText variant="caption" color="onSkyMuted" align="center">
            This phone has no {missingHardware}.
          </HudText>
        )}
      </Column>
      <FreeSpace
        onLayout={({ nativeEvent: { layout } }) =>
          setDiameter(Math.min(layout.width, layout.height))
        }
      >
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <CompassDiagram scene={scene} attitudeStore={attitudeStore} diameter={diameter} />
        </Column>
      </FreeSpace>
    </Scroller>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

// The round diagram leaves its corner free for the button in the row below.
const Scroller = styled.ScrollView`
  margin-bottom: -${({ theme }) => theme.sizes.touchTarget + theme.spacing.md}px;
`;

const FreeSpace = styled.View`
  min-height: ${MIN_DIAMETER}px;
  flex-grow: 1;
  overflow: hidden;
  margin-top: ${({ theme }) => theme.spacing.xs}px;
`;
