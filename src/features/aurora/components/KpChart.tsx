import styled from 'styled-components/native';
import { AxisLabels } from '../../../components/charts/AxisLabels';
import { Column, Row, Text } from '../../../components/ui';
import { getLightPhaseAt } from '../../../domain/astronomy';
import {
  formatKp,
  getKpRange,
  getPeakKp,
  type KpInterval,
  STORM_MIN_KP,
} from '../../../domain/aurora';
import type { GeoLocation } from '../../../domain/geo';
import { formatDate, getLocalDate } from '../../../domain/time';
import type { ColorName } from '../../../theme';

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
const MIN_AXIS_KP = 6;
const TICKS = [1, 3, 5, 7, 9];
const TICK_COLUMN_WIDTH = 18;
/** A day label needs the width of this many bars. */
const LABEL_SPAN_BARS = 3;

interface KpChartProps {
  location: GeoLocation;
  now: number;
  intervals: readonly KpInterval[];
  /** Draws in grey, for stale data. */
  muted: boolean;
}

/** A bar for each three hours from now. */
export function KpChart({ location, now, intervals, muted }: KpChartProps) {
  const bars = intervals
    .map(interval => ({ ...getKpRange(interval), kp: interval.kp }))
    .filter(({ end }) => end > now)
    .map(({ start, end, kp }) => {
      const midpoint = (start + end) / 2;
      const isDark = getLightPhaseAt(location, midpoint) === 'night';
      return { start, kp, isDark, localDate: getLocalDate(midpoint, location.timezone) };
    });
  const days = [...new Set(bars.map(bar => bar.localDate))].map(localDate => ({
    label: formatDate(localDate, 'weekday'),
    dayBars: bars.filter(bar => bar.localDate === localDate),
  }));
  const axisKp = Math.max(MIN_AXIS_KP, getPeakKp(bars) ?? 0);
  const getHeight = (kp: number) => Math.max(MIN_BAR_HEIGHT, (kp / axisKp) * PLOT_HEIGHT);
  const calmColor = muted ? 'neutral' : 'success';
  const stormColor = muted ? 'text' : 'warning';
  const summary = days
    .map(({ label, dayBars }) => `${label} ${formatKp(getPeakKp(dayBars))}`)
    .join(', ');

  return (
    <Column accessible role="img" aria-label={`Highest Kp by day: ${summary}`} gap="md">
      <PlotArea gap="xs">
        <Plot>
          {TICKS.filter(kp => kp <= axisKp).map(kp => (
            <Tick key={kp} style={{ bottom: getHeight(kp) }}>
              <TickLabel variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
                {kp}
              </TickLabel>
            </Tick>
          ))}
          {bars.map(({ start, kp, isDark }) => (
            <Bar
              key={start}
              $color={kp !== null && kp >= STORM_MIN_KP ? stormColor : calmColor}
              $isFaded={!isDark}
              $height={kp === null ? 0 : getHeight(kp)}
            />
          ))}
        </Plot>
        <AxisLabels
          labels={days.flatMap(({ label, dayBars }, dayIndex) => {
            const text = dayIndex === 0 ? 'Now' : label;
            return dayBars.map((_, index) =>
              index === 0 && dayBars.length >= LABEL_SPAN_BARS ? text : undefined,
            );
          })}
        />
      </PlotArea>
      <Row wrap gap="md">
        <LegendItem color={calmColor} label="Night" />
        <LegendItem color={calmColor} label="Daylight" isFaded />
        <LegendItem color={stormColor} label={`Storm, Kp ${STORM_MIN_KP}+`} />
      </Row>
    </Column>
  );
}

function LegendItem({
  color,
  label,
  isFaded = false,
}: {
  color: ColorName;
  label: string;
  isFaded?: boolean;
}) {
  return (
    <Row gap="xs">
      <Swatch $color={color} $isFaded={isFaded} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

const PlotArea = styled(Column)`
  padding-left: ${TICK_COLUMN_WIDTH}px;
`;

const Plot = styled.View`
  height: ${PLOT_HEIGHT}px;
  flex-direction: row;
  align-items: flex-end;
  gap: 3px;
`;

const Tick = styled.View`
  position: absolute;
  right: 0;
  left: 0;
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const TickLabel = styled(Text)`
  position: absolute;
  top: -8px;
  left: -${TICK_COLUMN_WIDTH}px;
`;

const Swatch = styled.View<{ $color: ColorName; $isFaded: boolean }>`
  width: 10px;
  height: 10px;
  border-radius: 3px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
  opacity: ${({ $isFaded }) => ($isFaded ? 0.3 : 1)};
`;

const Bar = styled(Swatch)<{ $height: number }>`
  flex: 1;
  height: ${({ $height }) => $height}px;
`;
