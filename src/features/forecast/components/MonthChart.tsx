import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { AxisLabels } from '../../../components/charts/AxisLabels';
import { ScrubArea } from '../../../components/charts/ScrubArea';
import { Column, Text } from '../../../components/ui';
import { type DaySummary, WINDOW_MIN_SCORE } from '../../../domain/scoring';
import { formatDate } from '../../../domain/time';
import type { ColorName } from '../../../theme';

const PLOT_HEIGHT = 176;
const MAX_BAR_HEIGHT = 150;
const MIN_BAR_HEIGHT = 4;
const LABEL_INTERVAL_DAYS = 7;
/** A label needs the width of this many bars. */
const LABEL_SPAN_DAYS = 4;

interface MonthChartProps {
  days: readonly DaySummary[];
  selectedIndex: number;
  /** What a screen reader says for the selected day. */
  selectionSummary: string;
  muted: boolean;
  onSelect: (day: DaySummary) => void;
}

function getBarHeight(score: number | null): number {
  return Math.max(MIN_BAR_HEIGHT, ((score ?? 0) / 100) * MAX_BAR_HEIGHT);
}

/** A bar for each day's best score. A tap or a horizontal drag selects a day. */
export function MonthChart({
  days,
  selectedIndex,
  selectionSummary,
  muted,
  onSelect,
}: MonthChartProps) {
  const { colors } = useTheme();
  const lowConfidenceIndex = days.findIndex(day => day.isLowConfidence);
  const thresholdY = PLOT_HEIGHT - getBarHeight(WINDOW_MIN_SCORE);

  function selectIndex(index: number) {
    const day = days[index];
    if (day) {
      onSelect(day);
    }
  }

  function getBarColor(day: DaySummary, index: number): ColorName {
    if (index === selectedIndex) {
      return 'primary';
    }
    const meetsWindowScore = day.isLowConfidence
      ? (day.score ?? 0) >= WINDOW_MIN_SCORE
      : day.bestWindow;
    if (!meetsWindowScore) {
      return 'track';
    }
    return muted ? 'neutral' : 'success';
  }

  return (
    <Column gap="sm">
      <ScrubArea
        height={PLOT_HEIGHT}
        aria-label="Daily scores"
        aria-valuemin={1}
        aria-valuemax={days.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={selectionSummary}
        onScrub={fraction => selectIndex(Math.floor(fraction * days.length))}
        onStep={direction => selectIndex(selectedIndex + direction)}
      >
        {width => (
          <>
            {lowConfidenceIndex >= 0 && (
              <LowConfidenceZone style={{ left: `${(100 * lowConfidenceIndex) / days.length}%` }} />
            )}
            {lowConfidenceIndex >= 0 && (
              <ZoneLabel
                variant="caption"
                weight="semibold"
                color="textMuted"
                maxFontSizeMultiplier={1.2}
              >
                Low confidence
              </ZoneLabel>
            )}
            {days.map((day, index) => (
              <Bar
                key={day.localDate}
                $color={getBarColor(day, index)}
                $isFaded={
                  day.isLowConfidence &&
                  index !== selectedIndex &&
                  (day.score ?? 0) >= WINDOW_MIN_SCORE
                }
                style={{ height: getBarHeight(day.score) }}
              >
                {index === selectedIndex && <SelectionMark />}
              </Bar>
            ))}
            <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
              <Line
                x1="0"
                x2={width}
                y1={thresholdY}
                y2={thresholdY}
                stroke={colors.textMuted}
                strokeDasharray="2 4"
              />
            </Svg>
          </>
        )}
      </ScrubArea>
      <AxisLabels
        labels={days.map((day, index) =>
          index % LABEL_INTERVAL_DAYS === 0 && index + LABEL_SPAN_DAYS <= days.length
            ? formatDate(day.localDate, 'monthDay')
            : undefined,
        )}
      />
    </Column>
  );
}

const LowConfidenceZone = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  border-radius: ${({ theme }) => theme.radii.badge}px;
  background-color: ${({ theme }) => theme.colors.neutralTint};
`;

const ZoneLabel = styled(Text)`
  position: absolute;
  top: 6px;
  right: ${({ theme }) => theme.spacing.sm}px;
`;

const Bar = styled.View<{ $color: ColorName; $isFaded: boolean }>`
  flex: 1;
  margin: 0 1.5px;
  border-radius: 4px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
  opacity: ${({ $isFaded }) => ($isFaded ? 0.4 : 1)};
`;

const SelectionMark = styled.View`
  position: absolute;
  right: 0;
  bottom: -7px;
  left: 0;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
