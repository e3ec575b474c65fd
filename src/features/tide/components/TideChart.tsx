import { useTheme } from 'styled-components/native';
import { AxisLabels } from '../../../components/charts/AxisLabels';
import { ScrubArea } from '../../../components/charts/ScrubArea';
import { Column } from '../../../components/ui';
import { LIGHT_PHASE_LABELS } from '../../../domain/astronomy';
import { getLocalTime, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import type { Formatters } from '../../../hooks/useFormatters';
import { ChartLegend } from '../../tools';
import type { TideDay } from '../tideDays';
import { PLOT_HEIGHT, TideCurve } from './TideCurve';

const SCRUB_STEP_MS = 5 * MINUTE_MS;
const EXTREME_SNAP_MS = 15 * MINUTE_MS;
const LABEL_INTERVAL_HOURS = 6;
const LEGEND_PHASES = ['golden', 'blue', 'night'] as const;

interface TideChartProps {
  day: TideDay;
  days: readonly TideDay[];
  selectedTime: number;
  /** What a screen reader says for `selectedTime`. */
  selectionSummary: string;
  formatters: Formatters;
  onSelect: (time: number) => void;
}

/** Returns the high or low next to `time`, or else the nearest step within `day`. */
function snapTime(day: TideDay, time: number): number {
  const extreme = day.extremes.find(
    candidate => Math.abs(candidate.time - time) <= EXTREME_SNAP_MS,
  );
  const rounded = Math.round(time / SCRUB_STEP_MS) * SCRUB_STEP_MS;
  return extreme?.time ?? Math.max(day.start, Math.min(rounded, day.end - SCRUB_STEP_MS));
}

function listHourLabels(day: TideDay, { clock, formatHour }: Formatters) {
  return Array.from({ length: Math.round((day.end - day.start) / HOUR_MS) }, (_, index) => {
    const time = day.start + index * HOUR_MS;
    const { hour } = getLocalTime(time, clock.timezone);
    return hour % LABEL_INTERVAL_HOURS === 0 ? formatHour(time) : undefined;
  });
}

/** The curve of `day` with its axis and legend. A tap or a horizontal drag selects a time. */
export function TideChart({
  selectionSummary,
  formatters,
  onSelect,
  ...curveProps
}: TideChartProps) {
  const { lightPhases } = useTheme();
  const { day, selectedTime } = curveProps;
  const durationMs = day.end - day.start;
  const hourLabels = listHourLabels(day, formatters);
  const gridTimes = hourLabels.flatMap((label, index) =>
    label ? day.start + index * HOUR_MS : [],
  );

  return (
    <Column gap="sm">
      <ScrubArea
        height={PLOT_HEIGHT}
        aria-label="Tide curve"
        aria-valuemin={0}
        aria-valuemax={durationMs / MINUTE_MS}
        aria-valuenow={Math.round((selectedTime - day.start) / MINUTE_MS)}
        aria-valuetext={selectionSummary}
        onScrub={fraction => onSelect(snapTime(day, day.start + fraction * durationMs))}
        onStep={direction => onSelect(snapTime(day, selectedTime + direction * HOUR_MS))}
      >
        {width => (
          <TideCurve {...curveProps} width={width} gridTimes={gridTimes} units={formatters.units} />
        )}
      </ScrubArea>
      <AxisLabels labels={hourLabels} />
      <ChartLegend
        items={LEGEND_PHASES.map(phase => ({
          label: LIGHT_PHASE_LABELS[phase],
          color: lightPhases[phase],
        }))}
      />
    </Column>
  );
}
