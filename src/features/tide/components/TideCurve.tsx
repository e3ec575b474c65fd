import { area, line } from 'd3-shape';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { Text } from '../../../components/ui';
import type { LightPhase } from '../../../domain/astronomy';
import { formatHeight, type Units } from '../../../domain/units';
import { withOpacity } from '../../../theme';
import { getLevelAt, type TideDay, type TideSample } from '../tideDays';

export const PLOT_HEIGHT = 196;
/** Leaves room for the labels of the highest and lowest tides. */
const PLOT_PADDING = 36;
const STRIP_HEIGHT = 4;
const LABEL_WIDTH = 76;
const LABEL_OFFSETS = { High: -26, Low: 10 };
/** Keeps the few centimetres of a nearly tideless sea from filling the plot. */
const MIN_HEIGHT_SPAN_METRES = 0.5;
const PHASE_OPACITIES: Record<LightPhase, number> = {
  night: 0.1,
  blue: 0.3,
  golden: 0.34,
  day: 0.12,
};

interface TideCurveProps {
  day: TideDay;
  /** The days that share the vertical scale. */
  days: readonly TideDay[];
  width: number;
  /** The times that the axis labels. */
  gridTimes: number[];
  selectedTime: number;
  units: Units;
}

function buildGeometry(day: TideDay, days: readonly TideDay[], width: number) {
  const heights = days.flatMap(({ curve }) => curve.map(sample => sample.height));
  const [lowest, highest] = [Math.min(...heights), Math.max(...heights)];
  const pointsPerMetre =
    (PLOT_HEIGHT - 2 * PLOT_PADDING) / Math.max(highest - lowest, MIN_HEIGHT_SPAN_METRES);
  const getX = (time: number) => ((time - day.start) / (day.end - day.start)) * width;
  const getY = ({ height }: { height: number }) =>
    PLOT_HEIGHT / 2 - (height - (lowest + highest) / 2) * pointsPerMetre;
  const getSampleX = (sample: TideSample) => getX(sample.time);
  return {
    getX,
    getY,
    linePath: line<TideSample>(getSampleX, getY)(day.curve) ?? '',
    areaPath: area<TideSample>(getSampleX, PLOT_HEIGHT, getY)(day.curve) ?? '',
  };
}

/** Draws one day's tide over its light phases, with a marker at `selectedTime`. */
export function TideCurve({ day, days, width, gridTimes, selectedTime, units }: TideCurveProps) {
  const { colors, lightPhases } = useTheme();
  const { getX, getY, linePath, areaPath } = useMemo(
    () => buildGeometry(day, days, width),
    [day, days, width],
  );
  const level = getLevelAt(day, selectedTime);
  const markerX = getX(selectedTime);

  return (
    <Plot aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Path d={areaPath} fill={colors.primary} fillOpacity={0.16} />
        {day.lightIntervals.map(({ start, end, phase }) => {
          const band = { x: getX(start), width: getX(end) - getX(start), fill: lightPhases[phase] };
          return (
            <G key={start}>
              <Rect {...band} height={PLOT_HEIGHT} fillOpacity={PHASE_OPACITIES[phase]} />
              <Rect {...band} y={PLOT_HEIGHT - STRIP_HEIGHT} height={STRIP_HEIGHT} />
            </G>
          );
        })}
        <Path
          d={gridTimes.map(time => `M${getX(time)} 0V${PLOT_HEIGHT}`).join('')}
          stroke={colors.text}
          strokeOpacity={0.18}
          strokeDasharray="2 3"
        />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {level && (
          <G>
            <Line
              x1={markerX}
              x2={markerX}
              y1={getY(level)}
              y2={PLOT_HEIGHT - STRIP_HEIGHT}
              stroke={colors.primary}
              strokeOpacity={0.35}
            />
            <Circle
              cx={markerX}
              cy={getY(level)}
              r={7}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={3}
            />
          </G>
        )}
      </Svg>
      {day.extremes.map(extreme => (
        <LabelSlot
          key={extreme.time}
          style={{
            left: Math.max(0, Math.min(getX(extreme.time) - LABEL_WIDTH / 2, width - LABEL_WIDTH)),
            top: getY(extreme) + LABEL_OFFSETS[extreme.kind],
          }}
        >
          <HeightLabel
            variant="caption"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {formatHeight(extreme.height, units)}
          </HeightLabel>
        </LabelSlot>
      ))}
    </Plot>
  );
}

const Plot = styled.View`
  overflow: hidden;
  border-top-left-radius: ${({ theme }) => theme.radii.badge}px;
  border-top-right-radius: ${({ theme }) => theme.radii.badge}px;
`;

const LabelSlot = styled.View`
  position: absolute;
  width: ${LABEL_WIDTH}px;
  align-items: center;
`;

// The backing keeps the label legible over a light band or the marker's line.
const HeightLabel = styled(Text)`
  overflow: hidden;
  padding: 0 ${({ theme }) => theme.spacing.xs}px;
  border-radius: 6px;
  background-color: ${({ theme }) => withOpacity(theme.colors.surface, 0.85)};
`;
