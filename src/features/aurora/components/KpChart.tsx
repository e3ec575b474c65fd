import styled, { useTheme } from 'styled-components/native';
import { AxisLabels } from '../../../components/charts/AxisLabels';
import { Column, Text } from '../../../components/ui';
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
import { withOpacity } from '../../../theme';
import { ChartLegend, EmptyChart } from '../../tools';

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
const MIN_AXIS_KP = 6;
const DAYLIGHT_OPACITY = 0.3;
const TICKS = [2, 4, 6, 8];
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
  const { colors } = useTheme();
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
  const peakKp = getPeakKp(bars);
  if (peakKp === null) {
    return <EmptyChart message="No Kp forecast right now" minHeight={PLOT_HEIGHT} />;
  }

  const axisKp = Math.max(MIN_AXIS_KP, peakKp);
  const getHeight = (kp: number) => Math.max(MIN_BAR_HEIGHT, (kp / axisKp) * PLOT_HEIGHT);
  const calmColor = muted ? colors.neutral : colors.success;
  const stormColor = muted ? colors.text : colors.warning;
  const getBarStyle = (kp: number, isDark: boolean) => ({
    height: getHeight(kp),
    backgroundColor: kp >= STORM_MIN_KP ? stormColor : calmColor,
    opacity: isDark ? 1 : DAYLIGHT_OPACITY,
  });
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
          <StormLine style={{ bottom: getHeight(STORM_MIN_KP), backgroundColor: stormColor }} />
          {bars.map(({ start, kp, isDark }) => (
            <Bar key={start} style={kp !== null && getBarStyle(kp, isDark)} />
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
      <ChartLegend
        items={[
          { label: 'Night', color: calmColor },
          { label: 'Daylight', color: withOpacity(calmColor, DAYLIGHT_OPACITY) },
          { label: `Storm, Kp ${STORM_MIN_KP}+`, color: stormColor, isLine: true },
        ]}
      />
    </Column>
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
  background-color: ${({ theme }) => withOpacity(theme.colors.text, 0.1)};
`;

// Marks a storm in the themes whose two bar colours are alike.
const StormLine = styled(Tick)`
  height: 1.5px;
`;

const TickLabel = styled(Text)`
  position: absolute;
  top: -8px;
  left: -${TICK_COLUMN_WIDTH}px;
`;

const Bar = styled.View`
  flex: 1;
  border-radius: 3px;
`;
