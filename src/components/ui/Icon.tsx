import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName, TextVariant } from '../../theme';
import { Row } from './Flex';
import type { IconComponent } from './types';
import { useFontScale } from './useFontScale';

/** Icons grow less than text, which needs the width more. */
const MAX_FONT_SCALE = 1.5;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  /** Keeps `size` at every system text size, for an icon in a shape or column of fixed size. */
  fixed?: boolean;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'textMuted', fixed }: IconProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const scale = fixed ? 1 : Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View aria-hidden>
      <Glyph size={size * scale} color={colors[color]} />
    </View>
  );
}

/** An Icon centred on the first line of the `variant` text beside it, in a top-aligned row. */
export function FirstLineIcon({ variant, ...iconProps }: IconProps & { variant: TextVariant }) {
  const lineHeight = useTheme().typography[variant].lineHeight * useFontScale();
  return (
    <Row style={{ height: lineHeight }}>
      <Icon {...iconProps} />
    </Row>
  );
}
