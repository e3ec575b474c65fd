import styled from 'styled-components/native';
import type { ColorName } from '../../theme';
import { Column } from '../ui';
import { AxisLabels } from './AxisLabels';

const MIN_BAR_HEIGHT = 3;
/** Below this height the chart is a sparkline, with narrower gaps. */
const SPARKLINE_MAX_HEIGHT = 40;

export interface ScoreBar {
  score: number | null;
  highlighted?: boolean;
  /** Axis label that starts under this bar. */
  label?: string;
}

interface ScoreBarsProps {
  bars: readonly ScoreBar[];
  /** What a screen reader says in place of the chart. */
  summary: string;
  height?: number;
  /** Highlights in grey, for stale data. */
  muted?: boolean;
}

export function ScoreBars({ bars, summary, height = 56, muted }: ScoreBarsProps) {
  const highlightColor = muted ? 'neutral' : 'success';
  return (
    <Column accessible role="img" aria-label={summary} gap="xs">
      <Plot $height={height}>
        {bars.map(({ score, highlighted }, index) => (
          <Bar
            key={index}
            $color={highlighted ? highlightColor : 'track'}
            style={{ height: Math.max(MIN_BAR_HEIGHT, ((score ?? 0) / 100) * height) }}
          />
        ))}
      </Plot>
      {bars.some(bar => bar.label) && <AxisLabels labels={bars.map(bar => bar.label)} />}
    </Column>
  );
}

const Plot = styled.View<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  flex-direction: row;
  align-items: flex-end;
  gap: ${({ $height }) => ($height < SPARKLINE_MAX_HEIGHT ? 1.5 : 3)}px;
`;

const Bar = styled.View<{ $color: ColorName }>`
  flex: 1;
  border-radius: 4px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
