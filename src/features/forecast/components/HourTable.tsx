import { Fragment, useState } from 'react';
import { Card, useIsStacked, useWidthClass } from '../../../components/ui';
import type { ScoredHour } from '../../../domain/scoring';
import { formatDayLabel, getLocalDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { LoadedForecast, PlanHandler } from '../types';
import { groupHours, type HourRun, isInBestWindow } from '../utils/hourSections';
import { ColumnHeadings } from './ColumnHeadings';
import { HourRow } from './HourRow';
import { HourSheet } from './HourSheet';
import { WindowHeading } from './WindowHeading';

interface HourTableProps {
  forecast: LoadedForecast;
  hours: readonly ScoredHour[];
  now: number;
  onPlan: PlanHandler;
}

/** One card of rows for each date in `hours`. A row opens the hour sheet. */
export function HourTable({ forecast, hours, now, onPlan }: HourTableProps) {
  const { scored, isStale } = forecast;
  const { timezone } = scored.location;
  const { formatHour, units } = useFormatters(timezone);
  const widthClass = useWidthClass();
  const isStacked = useIsStacked();
  const [selectedStart, setSelectedStart] = useState<number>();
  const selectedHour = scored.hours.find(hour => hour.start === selectedStart);
  const today = getLocalDate(now, timezone);

  function renderRun(run: HourRun) {
    const runHighlight = run.window ? 'window' : 'none';
    return (
      <Fragment key={run.start}>
        {run.window && (
          <WindowHeading
            window={run.window}
            hours={run.hours}
            forecast={forecast}
            onPlan={onPlan}
          />
        )}
        {run.hours.map(hour => (
          <HourRow
            key={hour.start}
            hour={hour}
            timeLabel={hour === scored.currentHour ? 'Now' : formatHour(hour.start)}
            highlight={isInBestWindow(scored, hour) ? 'best' : runHighlight}
            units={units}
            isStale={isStale}
            widthClass={widthClass}
            isStacked={isStacked}
            onPress={setSelectedStart}
          />
        ))}
      </Fragment>
    );
  }

  return (
    <>
      {groupHours(scored, hours).map(({ localDate, runs }) => (
        <Card key={localDate} padded={false}>
          <ColumnHeadings
            dateLabel={formatDayLabel(localDate, today, 'weekdayDay')}
            units={units}
          />
          {runs.map(renderRun)}
        </Card>
      ))}
      {selectedHour && (
        <HourSheet
          forecast={forecast}
          hour={selectedHour}
          today={today}
          onPlan={onPlan}
          onClose={() => setSelectedStart(undefined)}
        />
      )}
    </>
  );
}
