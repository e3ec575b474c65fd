import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_COMPACT_WIDTH = 360;

export type WidthClass = 'regular' | 'compact' | 'narrow';

/** Classifies the room for text, which both a small phone and large system text reduce. */
export function useWidthClass(): WidthClass {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth >= MIN_REGULAR_WIDTH) {
    return 'regular';
  }
  return scaledWidth >= MIN_COMPACT_WIDTH ? 'compact' : 'narrow';
}
