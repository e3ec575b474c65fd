import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme';
import type { IconComponent } from './types';

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'textMuted' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
