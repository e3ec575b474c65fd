import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

/** The factor by which the system's text size enlarges body text, for sizes that must follow it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useTheme().maxFontScales.body);
}
