import { Fragment, useState } from 'react';
import { Card } from '../../../components/ui';
import type { ScoredHour } from '../../../domain/scoring';
import { formatDayLabel, getLocalDate } from '../../../domain/time';
import { getWindUnit, type Units } from '../../../domain/units';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWidthClass } from '../hooks/useWidthClass';
import type { LoadedForecast, PlanHandler } from '../types';
import { groupHours, type HourRun, isInBestWindow } from '../utils/hourSections';
import { HourRow } from './HourRow';
import { HourSheet } from './HourSheet';
import { COLUMN_FLEX, DateCell, HeadingRow, ScoreHeading, ValueCell } from './HourTable.styles';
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

function ColumnHeadings({ dateLabel, units }: { dateLabel: string; units: Units }) {
  const isNarrow = useWidthClass() === 'narrow';
  const textProps = { variant: 'caption', color: 'textMuted', 'aria-hidden': true } as const;
  return (
    <HeadingRow>
      <DateCell $isNarrow={isNarrow} role="heading" variant="caption" weight="bold">
        {dateLabel}
      </DateCell>
      {!isNarrow && <ScoreHeading {...textProps}>Score</ScoreHeading>}
      <ValueCell $flex={COLUMN_FLEX.rain} {...textProps}>
        Rain
      </ValueCell>
      <ValueCell $flex={COLUMN_FLEX.cloud} {...textProps}>
        Cloud
      </ValueCell>
      <ValueCell $flex={COLUMN_FLEX.wind} {...textProps}>
        {getWindUnit(units)}
      </ValueCell>
      <ValueCell $flex={COLUMN_FLEX.temp} {...textProps}>
        Temp
      </ValueCell>
      <ValueCell $flex={COLUMN_FLEX.humidity} {...textProps}>
        Hum.
      </ValueCell>
    </HeadingRow>
  );
}
