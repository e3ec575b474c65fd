import styled from 'styled-components/native';
import { WINDOW_MIN_SCORE } from '../../domain/scoring';
import type { ColorName, Tone } from '../../theme';
import { Text } from './Text';

const MAX_FONT_SCALE = 1.3;

const SIZES = {
  small: { width: 38, height: 28, padding: 2, radius: 8, variant: 'label' },
  regular: { width: 42, height: 30, padding: 6, radius: 8, variant: 'heading' },
  large: { width: 60, height: 50, padding: 8, radius: 14, variant: 'largeTitle' },
} as const;

type Size = keyof typeof SIZES;

interface ScoreBadgeProps {
  /** 0 to 100, or null for "No data". */
  score: number | null;
  /** Reserved for the best window. */
  solid?: boolean;
  /** Grey regardless of the score, for stale or low-confidence data. */
  muted?: boolean;
  size?: Size;
}

export function getScoreTone(score: number | null): Tone {
  if (score === null || score < 50) {
    return 'neutral';
  }
  return score < WINDOW_MIN_SCORE ? 'warning' : 'success';
}

export function ScoreBadge({ score, solid, muted, size = 'regular' }: ScoreBadgeProps) {
  const tone = muted ? 'neutral' : getScoreTone(score);
  return (
    <Container
      accessible
      role="img"
      aria-label={score === null ? 'No data' : `Score ${score}`}
      $size={size}
      $fill={solid ? tone : `${tone}Tint`}
    >
      <Text
        variant={score === null ? 'caption' : SIZES[size].variant}
        weight={score === null ? 'medium' : 'bold'}
        color={solid ? 'onSolid' : tone}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {score ?? 'No data'}
      </Text>
    </Container>
  );
}

const Container = styled.View<{ $size: Size; $fill: ColorName }>`
  min-width: ${({ $size }) => SIZES[$size].width}px;
  min-height: ${({ $size }) => SIZES[$size].height}px;
  justify-content: center;
  padding: 0 ${({ $size }) => SIZES[$size].padding}px;
  border-radius: ${({ $size }) => SIZES[$size].radius}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;
