import type { ViewProps } from 'react-native';
import styled, { css } from 'styled-components/native';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  padded?: boolean;
  onPress?: () => void;
}

export function Card({ padded = true, onPress, ...viewProps }: CardProps) {
  return onPress ? (
    <PressableSurface $isPadded={padded} onPress={onPress} {...viewProps} />
  ) : (
    <Surface $isPadded={padded} {...viewProps} />
  );
}

const surface = css<{ $isPadded: boolean }>`
  overflow: hidden;
  padding: ${({ theme, $isPadded }) => ($isPadded ? theme.spacing.lg : 0)}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Surface = styled.View<{ $isPadded: boolean }>`
  ${surface}
`;

const PressableSurface = styled(Touchable)<{ $isPadded: boolean }>`
  ${surface}
`;
