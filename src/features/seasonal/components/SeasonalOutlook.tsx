import { useMemo } from 'react';
import type { Climate, Place } from '../../../api/generated';
import { Attribution, Text } from '../../../components/ui';
import { getCurrentMonth, getDateInMonth } from '../../../domain/seasons';
import { formatPrecipitation } from '../../../domain/units';
import { useFormatters } from '../../../hooks/useFormatters';
import { type MetricName, summarizeMonths } from '../monthMetrics';
import { MonthAverages } from './MonthAverages';
import { MonthStepper } from './MonthStepper';
import { MoonDates } from './MoonDates';
import { SunTimesTable } from './SunTimesTable';
import { YearCard } from './YearCard';

export interface SeasonalSelection {
  metricName: MetricName;
  /** 1 to 12. The place's current month by default. */
  selectedMonth?: number;
  onSelectMetric: (name: MetricName) => void;
  onSelectMonth: (month: number) => void;
}

interface SeasonalOutlookProps extends SeasonalSelection {
  place: Place;
  climate: Climate;
  now: number;
}

export function SeasonalOutlook({ place, climate, now, ...selection }: SeasonalOutlookProps) {
  const { units, formatZoneLabel } = useFormatters(place.timezone);
  const { year, month } = getCurrentMonth(now, place.timezone);
  const months = useMemo(
    () => summarizeMonths(climate, place, { year, month }),
    [climate, place, year, month],
  );
  const selectedMonth = selection.selectedMonth ?? month;
  const summary = months[selectedMonth - 1];
  const zoneLabel = summary && formatZoneLabel(getDateInMonth(summary, 15));

  return (
    <>
      <YearCard {...selection} months={months} selectedMonth={selectedMonth} />
      {summary && (
        <>
          <MonthStepper value={summary} onSelectMonth={selection.onSelectMonth} />
          <MonthAverages summary={summary} />
          <SunTimesTable location={place} month={summary} />
          <MoonDates month={summary} timezone={place.timezone} />
        </>
      )}
      <Text variant="caption" color="textMuted" align="center">
        {zoneLabel ? `${zoneLabel}. ` : ''}
        {`A clear day averages at most 30% cloud. A rain day has at least ${formatPrecipitation(1, units)} of rain or melted snow.`}
      </Text>
      <Attribution sources={climate.attributions} />
    </>
  );
}
