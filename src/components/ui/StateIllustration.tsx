import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import type { SkyName } from '../../theme';
import { Sky } from '../Sky';
import { Icon } from './Icon';
import type { IconComponent } from './types';

const WIDTH = 208;
const HEIGHT = 148;
const VIEWFINDER_CORNERS =
  'M2 34V26A24 24 0 0 1 26 2H34 M174 2H182A24 24 0 0 1 206 26V34 ' +
  'M206 114V122A24 24 0 0 1 182 146H174 M34 146H26A24 24 0 0 1 2 122V114';

/** A landscape inside viewfinder corners, with `icon` on its lower edge. */
export function StateIllustration({ icon, sky }: { icon: IconComponent; sky: SkyName }) {
  const { colors } = useTheme();
  return (
    <Container aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={VIEWFINDER_CORNERS}
          fill="none"
          stroke={colors.track}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <Landscape sky={sky} ridgeHeight={20} sceneryScale={0.6} showSun={sky === 'golden'} />
      <IconDisc>
        <Icon icon={icon} size={24} fixed color="primary" />
      </IconDisc>
    </Container>
  );
}

const Container = styled.View`
  width: ${WIDTH}px;
  align-items: center;
`;

const Landscape = styled(Sky)`
  position: absolute;
  top: 12px;
  left: 12px;
  width: ${WIDTH - 24}px;
  height: ${HEIGHT - 24}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
`;

const IconDisc = styled.View`
  margin-top: -38px;
  padding: 13px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
