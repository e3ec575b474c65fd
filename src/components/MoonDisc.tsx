import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const RADIUS = 50;

interface MoonDiscProps {
  /** The lit part of the disc, 0 to 100. */
  illumination: number;
  /** Where the lit side points, in degrees clockwise from straight up. */
  litSideAngle: number;
  size: number;
}

export function MoonDisc({ illumination, litSideAngle, size }: MoonDiscProps) {
  const { illustration } = useTheme();
  const terminatorRadius = Math.abs(illumination / 50 - 1) * RADIUS;
  const limb = `M${-RADIUS} 0A${RADIUS} ${RADIUS} 0 0 1 ${RADIUS} 0`;
  const terminator = `A${RADIUS} ${terminatorRadius} 0 0 ${illumination > 50 ? 1 : 0} ${-RADIUS} 0`;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
        <Circle r={RADIUS} fill={illustration.moonShadow} />
        <Path
          d={limb + terminator}
          fill={illustration.moon}
          transform={`rotate(${litSideAngle})`}
        />
      </Svg>
    </View>
  );
}
