import styled from 'styled-components/native';
import { withOpacity } from '../../theme';
import { Text } from '../ui';

export function TownName({ name }: { name: string }) {
  return (
    <BackedText
      variant="caption"
      weight="semibold"
      color="onSky"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
    >
      {name}
    </BackedText>
  );
}

export function PositionMarker() {
  return (
    <Halo>
      <Dot />
    </Halo>
  );
}

const BackedText = styled(Text)`
  padding: 1px 5px;
  overflow: hidden;
  border-radius: 6px;
  background-color: ${({ theme }) => withOpacity(theme.map.land, 0.7)};
`;

const Halo = styled.View`
  padding: 7px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => withOpacity(theme.colors.onSkyBlue, 0.3)};
`;

const Dot = styled.View`
  width: 18px;
  height: 18px;
  border: 3px solid ${({ theme }) => theme.colors.onSky};
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.lightPhases.blue};
`;
