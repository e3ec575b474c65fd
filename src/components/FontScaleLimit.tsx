import { type PropsWithChildren, useMemo } from 'react';
import { ThemeProvider, useTheme } from 'styled-components/native';
import type { TextVariant } from '../theme';

const MAX_FONT_SCALE = 1.3;

/** Limits the growth of text in a header, panel or overlay that would otherwise hide the content. */
export function FontScaleLimit({ children }: PropsWithChildren) {
  const theme = useTheme();
  const limitedTheme = useMemo(() => {
    const maxFontScales = { ...theme.maxFontScales };
    for (const variant of Object.keys(maxFontScales) as TextVariant[]) {
      maxFontScales[variant] = Math.min(maxFontScales[variant], MAX_FONT_SCALE);
    }
    return { ...theme, maxFontScales };
  }, [theme]);
  return <ThemeProvider theme={limitedTheme}>{children}</ThemeProvider>;
}
