import { useWindowDimensions } from 'react-native';

const MIN_INLINE_WIDTH = 300;

/** Whether system text is so large for the screen that parts of a row need lines of their own. */
export function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_INLINE_WIDTH;
}
