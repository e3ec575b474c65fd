import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import type { SkyName } from '../theme';
import { GradientFill } from './ui/GradientFill';

/** The bright stops stay near the horizon, below any text. */
const GRADIENT_OFFSETS = [0, 0.58, 0.86, 1];
const SKYLINE_HEIGHT = 44;
const SUN_GLOW_SIZE = 200;
const FAR_RIDGE = 'M0 26L44 12L78 22L128 2L176 21L218 13L266 27L322 8L358 19L390 14V44H0Z';
const NEAR_RIDGE = 'M0 36C50 26 92 28 140 35S226 42 280 32S360 26 390 31V44H0Z';

// Multiples of irrational numbers scatter the stars evenly, and identically on every render.
const STARS = Array.from({ length: 44 }, (_, index) => ({
  cx: `${((index * index * 0.7549 + 0.13) % 1) * 100}%`,
  cy: `${((index * 0.618 + 0.07) % 1) * 80}%`,
  r: index % 6 === 0 ? 1.1 : 0.7,
  opacity: 0.2 + (index % 4) * 0.13,
}));

const CLOUDS = [
  { cx: '82%', cy: '22%', rx: '42%', ry: '15%' },
  { cx: '12%', cy: '52%', rx: '40%', ry: '13%' },
  { cx: '66%', cy: '78%', rx: '48%', ry: '11%' },
];

interface SkyProps extends ViewProps {
  sky: SkyName;
  /** Height of the solid ground below the skyline. 0 draws neither. */
  ridgeHeight?: number;
  /** Scales the skyline and the sun, for small pictures. */
  sceneryScale?: number;
  showSun?: boolean;
}

/** A view with a drawn sky and mountain ridge behind its children. */
export function Sky({
  sky,
  ridgeHeight = 48,
  sceneryScale = 1,
  showSun,
  children,
  ...viewProps
}: SkyProps) {
  const { skies, illustration } = useTheme();
  return (
    <Container {...viewProps}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Atmosphere>
          <GradientFill colors={skies[sky]} offsets={GRADIENT_OFFSETS} />
          {(sky === 'night' || sky === 'blue') && <Stars />}
          {(sky === 'overcast' || sky === 'day') && <Clouds />}
          {showSun && <Sun size={SUN_GLOW_SIZE * sceneryScale} />}
          {ridgeHeight > 0 && (
            <View>
              <Svg
                width="100%"
                height={SKYLINE_HEIGHT * sceneryScale}
                viewBox={`0 0 390 ${SKYLINE_HEIGHT}`}
                preserveAspectRatio="none"
              >
                <Path d={FAR_RIDGE} fill={skies[sky][2]} />
                <Path d={FAR_RIDGE} fill={skies[sky][1]} opacity={0.7} />
                <Path d={NEAR_RIDGE} fill={illustration.ridge} />
              </Svg>
            </View>
          )}
        </Atmosphere>
        {ridgeHeight > 0 && <Ground $height={ridgeHeight} />}
      </View>
      {children}
    </Container>
  );
}

function Stars() {
  const { illustration } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {STARS.map((star, index) => (
        <Circle key={index} fill={illustration.star} {...star} />
      ))}
    </Svg>
  );
}

function Clouds() {
  const { illustration } = useTheme();
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={illustration.cloud} stopOpacity={0.12} />
          <Stop offset={1} stopColor={illustration.cloud} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {CLOUDS.map((cloud, index) => (
        <Ellipse key={index} fill={`url(#${gradientId})`} {...cloud} />
      ))}
    </Svg>
  );
}

function Sun({ size }: { size: number }) {
  const { illustration } = useTheme();
  const gradientId = useId();
  return (
    <SunPosition $size={size}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.25} stopColor={illustration.sunGlow} stopOpacity={0.7} />
            <Stop offset={0.6} stopColor={illustration.sunGlow} stopOpacity={0.2} />
            <Stop offset={1} stopColor={illustration.sunGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={50} fill={`url(#${gradientId})`} />
        <Circle r={17} fill={illustration.sun} />
      </Svg>
    </SunPosition>
  );
}

const Container = styled.View`
  overflow: hidden;
`;

const Atmosphere = styled.View`
  flex: 1;
  justify-content: flex-end;
  overflow: hidden;
`;

const SunPosition = styled.View<{ $size: number }>`
  position: absolute;
  bottom: ${({ $size }) => -0.4 * $size}px;
  left: 72%;
  margin-left: ${({ $size }) => -$size / 2}px;
`;

// The 1 px overlap hides the anti-aliased seam below the skyline.
const Ground = styled.View<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  margin-top: -1px;
  background-color: ${({ theme }) => theme.illustration.ridge};
`;
