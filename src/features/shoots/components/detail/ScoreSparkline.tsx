import { curveMonotoneX, line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../../../../theme';

const WIDTH = 104;
const HEIGHT = 46;
const MARGIN = 5;
/** The vertical axis spans at least this many points, so that a small change looks small. */
const MIN_SCORE_SPAN = 25;

/** Draws `scores`, oldest first. It needs two or more. */
export function ScoreSparkline({ scores, tone }: { scores: number[]; tone: Tone }) {
  const color = useTheme().colors[tone];
  const minScore = Math.min(...scores);
  const maxScore = Math.max(...scores);
  const pixelsPerPoint = (HEIGHT - 2 * MARGIN) / Math.max(maxScore - minScore, MIN_SCORE_SPAN);
  const getY = (score: number) => HEIGHT / 2 - (score - (minScore + maxScore) / 2) * pixelsPerPoint;
  const path = line<number>()
    .x((_score, index) => MARGIN + ((WIDTH - 2 * MARGIN) * index) / (scores.length - 1))
    .y(getY)
    .curve(curveMonotoneX)(scores);
  const lastScore = scores.at(-1) ?? 0;

  return (
    <View accessible role="img" aria-label={`Score trend, from ${scores[0]} to ${lastScore}`}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={path ?? ''} fill="none" stroke={color} strokeWidth={2.5} strokeLinecap="round" />
        <Circle cx={WIDTH - MARGIN} cy={getY(lastScore)} r={4} fill={color} />
      </Svg>
    </View>
  );
}
