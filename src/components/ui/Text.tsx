import { Children } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName, FontWeight, TextVariant } from '../../theme';
import { adjustLineBreaks } from './lineBreaks';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  maxFontSizeMultiplier,
  children,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  const { weight: variantWeight, ...metrics } = theme.typography[variant];
  const variantStyle: TextStyle = {
    ...metrics,
    color: theme.colors[color],
    fontFamily: theme.fonts[weight ?? variantWeight],
    // Tabular digits align columns, but leave visible gaps around a 1 in a headline.
    fontVariant: metrics.fontSize < theme.typography.title.fontSize ? ['tabular-nums'] : undefined,
    textAlign: align,
    flexShrink: 1,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? theme.maxFontScales[variant]}
      style={[variantStyle, style]}
      {...textProps}
    >
      {Children.map(children, child =>
        // Selectable text must be copied exactly as it was written.
        typeof child === 'string' && !textProps.selectable ? adjustLineBreaks(child) : child,
      )}
    </NativeText>
  );
}
