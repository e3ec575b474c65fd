import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { Text } from '../ui';

const STROKE_WIDTH = 8;
const MAX_FONT_SCALE = 1.1;

interface ScoreRingProps {
  /** 0 to 100, or null for an empty ring. */
  score: number | null;
  caption: string;
  size: number;
  /** Grey, for stale or low-confidence data. */
  muted?: boolean;
}

/** A score gauge for use on a Sky. */
export function ScoreRing({ score, caption, size, muted }: ScoreRingProps) {
  const { colors, illustration } = useTheme();
  const gradientId = useId();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <Container
      accessible
      role="img"
      aria-label={score === null ? caption : `Score ${score}, ${caption}`}
      $size={size}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.onSkyGolden} />
            <Stop offset={1} stopColor={illustration.sun} />
          </LinearGradient>
        </Defs>
        <Circle {...circle} r={center - STROKE_WIDTH} fill={illustration.ridge} opacity={0.28} />
        <Circle {...circle} stroke={colors.onSky} opacity={0.22} />
        {score !== null && score > 0 && (
          <Circle
            {...circle}
            stroke={muted ? colors.onSky : `url(#${gradientId})`}
            strokeOpacity={muted ? 0.5 : 1}
            strokeDasharray={`${(circumference * score) / 100} ${circumference}`}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Text
        variant={size < 110 ? 'largeTitle' : 'display'}
        color="onSky"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {score ?? '–'}
      </Text>
      <Caption
        variant="caption"
        weight="semibold"
        color="onSky"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {caption}
      </Caption>
    </Container>
  );
}

const Container = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
`;

const Caption = styled(Text)`
  margin: -3px 0 3px;
`;
