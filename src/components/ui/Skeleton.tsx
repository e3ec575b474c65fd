import { type PropsWithChildren, useEffect, useState } from 'react';
import { type DimensionValue, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { useServices } from '../../services';
import { Column, Row } from './Flex';
import { ListGroup } from './ListGroup';

/** A load that ends sooner shows no skeleton, which prevents a flicker. */
const REVEAL_DELAY_MS = 200;
const SHIMMER_DURATION_MS = 1400;

interface SkeletonProps extends PropsWithChildren {
  /** The accessible name, such as "Loading the forecast". */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Reserves the space of its SkeletonBlocks at once and reveals them after a short delay. */
export function Skeleton({ label, style, children }: SkeletonProps) {
  const [isRevealed, setIsRevealed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsRevealed(true), REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      gap="md"
      style={[style, !isRevealed && styles.hidden]}
    >
      {children}
    </Column>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({ width = '100%', height, radius = 8 }: SkeletonBlockProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Block style={{ width, height, borderRadius: radius }}>{!isMotionReduced && <Shimmer />}</Block>
  );
}

function Shimmer() {
  const { LinearGradient } = useServices();
  const { colors } = useTheme();
  const offsetPercent = useSharedValue(-100);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));

  useEffect(() => {
    offsetPercent.set(withRepeat(withTiming(100, { duration: SHIMMER_DURATION_MS }), -1));
  }, [offsetPercent]);

  return (
    <Animated.View style={[styles.fill, sweepStyle]}>
      <LinearGradient
        colors={[colors.skeleton, colors.skeletonHighlight, colors.skeleton]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.fill}
      />
    </Animated.View>
  );
}

/** The loading state of a ListGroup. */
export function ListSkeleton({ label, rowCount = 4 }: { label: string; rowCount?: number }) {
  return (
    <Skeleton label={label}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} gap="md">
            <Column flex gap="sm">
              <SkeletonBlock width="45%" height={14} />
              <SkeletonBlock width="70%" height={10} />
            </Column>
            <SkeletonBlock width={42} height={30} />
          </SkeletonRow>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 }, fill: { flex: 1 } });

const Block = styled.View`
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.skeleton};
`;

const SkeletonRow = styled(Row)`
  padding: ${({ theme }) => theme.spacing.lg}px;
`;
