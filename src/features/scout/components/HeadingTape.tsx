import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Column } from '../../../components/ui';
import { formatBearing } from '../../../domain/geo';
import { getCameraAxes, getHeading } from '../../../domain/projection';
import { getTrueAttitude, type AttitudeStore } from '../attitudeStore';
import { HudPanel, HudText } from './Hud';

const TAPE_HEIGHT = 12;
const TICK_DEGREES = 2.5;
const TICK_SPACING = 15;

function traceTicks(heading: number, width: number): string {
  const leftEdge = heading / TICK_DEGREES - width / 2 / TICK_SPACING;
  return Array.from({ length: Math.ceil(width / TICK_SPACING) }, (_, index) => {
    const tick = Math.ceil(leftEdge) + index;
    const x = (tick - leftEdge) * TICK_SPACING;
    return `M${x.toFixed(1)} 0v${tick % 4 === 0 ? TAPE_HEIGHT : TAPE_HEIGHT / 2}`;
  }).join('');
}

export function HeadingTape({
  attitudeStore,
  width,
}: {
  attitudeStore: AttitudeStore;
  width: number;
}) {
  const { colors } = useTheme();
  const attitude = getTrueAttitude(useStore(attitudeStore));
  const heading = attitude && getHeading(getCameraAxes(attitude));
  return (
    <Column align="center" gap="xs">
      <Svg width={width} height={TAPE_HEIGHT}>
        <Path d={traceTicks(heading ?? 0, width)} stroke={colors.onSky} strokeOpacity={0.8} />
      </Svg>
      <Readout>
        <HudText>{heading === null ? 'Finding north…' : formatBearing(heading)}</HudText>
      </Readout>
    </Column>
  );
}

const Readout = styled(HudPanel)`
  padding: 2px 10px;
`;
