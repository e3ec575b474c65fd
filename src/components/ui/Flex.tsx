import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Theme } from '../../theme';
import { useIsStacked } from './useIsStacked';

interface FlexProps extends ViewProps {
  gap?: keyof Theme['spacing'];
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Share of the parent's free space; `true` is 1. */
  flex?: number | boolean;
  wrap?: boolean;
}

function Flex({
  direction,
  gap,
  align,
  justify,
  flex,
  wrap,
  style,
  ...viewProps
}: FlexProps & { direction: 'row' | 'column' }) {
  const { spacing } = useTheme();
  const layout: ViewStyle = {
    flexDirection: direction,
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: flex ? Number(flex) : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

/** Lays its children out horizontally, centred on the cross axis by default. */
export function Row(props: FlexProps) {
  return <Flex direction="row" align="center" {...props} />;
}

export function Column(props: FlexProps) {
  return <Flex direction="column" {...props} />;
}

/** A Row that becomes a Column of full-width children when the system text is large. */
export function AdaptiveRow(props: FlexProps) {
  return useIsStacked() ? <Column {...props} align="stretch" /> : <Row {...props} />;
}
