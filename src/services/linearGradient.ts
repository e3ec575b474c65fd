import type { ViewProps } from 'react-native';

/** A position in fractions of the view's width and height. */
interface GradientPoint {
  x: number;
  y: number;
}

export interface LinearGradientProps extends ViewProps {
  colors: (string | number)[];
  locations?: number[];
  start?: GradientPoint;
  end?: GradientPoint;
}
