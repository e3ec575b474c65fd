import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const MIN_INLINE_WIDTH = 300;

/** Whether system text is so large for the screen that parts of a row need lines of their own. */
export function useIsStacked(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_INLINE_WIDTH;
}
