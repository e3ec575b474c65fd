import styled, { useTheme } from 'styled-components/native';
import type { GradientName, Tone } from '../../theme';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import type { IconComponent } from './types';

interface IconTileProps {
  icon: IconComponent;
  /** Takes precedence over `tone`. */
  gradient?: GradientName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, gradient, tone = 'primary', size = 44 }: IconTileProps) {
  const { gradients } = useTheme();
  return (
    <Tile $size={size} $tone={tone}>
      {gradient && <GradientFill colors={gradients[gradient]} />}
      <Icon icon={icon} size={size / 2} fixed color={gradient ? 'onSky' : tone} />
    </Tile>
  );
}

const Tile = styled.View<{ $size: number; $tone: Tone }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${({ $size }) => Math.round($size * 0.28)}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;
