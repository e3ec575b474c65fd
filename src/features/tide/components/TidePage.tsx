import { Fragment, useMemo } from 'react';
import type { Place, TideReport } from '../../../api/generated';
import {
  Attribution,
  Badge,
  ErrorState,
  OfflineState,
  SectionTitle,
  Text,
} from '../../../components/ui';
import { formatDayLabel, getLocalDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { type Tool, ToolPage } from '../../tools';
import { describeMethod, describeSource } from '../sourceText';
import { buildTideDays } from '../tideDays';
import type { PlanTide } from '../types';
import { LightMatchBanner } from './LightMatchBanner';
import { TideCard } from './TideCard';
import { TideTable } from './TideTable';

interface TidePageProps {
  tool: Tool;
  place: Place;
  report: TideReport;
  now: number;
  onPlan: PlanTide;
}

/** The screen for a place that has tides. */
export function TidePage({ tool, place, report, now, onPlan }: TidePageProps) {
  const formatters = useFormatters(place.timezone);
  const currentDate = getLocalDate(now, place.timezone);
  const days = useMemo(
    () => buildTideDays(report, place, currentDate),
    [report, place, currentDate],
  );
  const today = days.find(day => day.date === currentDate);
  const zoneLabel = formatters.formatZoneLabel(now);

  if (!today) {
    const message = 'The last predictions received have run out.';
    const isOffline = tool.state.status === 'loaded' && tool.state.refreshFailure === 'offline';
    // In the loaded state, the page would claim to be showing cached data.
    return (
      <ToolPage tool={{ ...tool, state: { status: 'error', place, message } }}>
        {isOffline ? (
          <OfflineState message={message} />
        ) : (
          <ErrorState title="No tides for today" message={message} onRetry={tool.onRefresh} />
        )}
      </ToolPage>
    );
  }

  return (
    <ToolPage
      tool={tool}
      subtitle={describeSource(report, formatters.units)}
      badge={
        report.estimated ? (
          <Badge label="Model estimate" tone="warning" />
        ) : (
          <Badge label="Official station" tone="success" />
        )
      }
    >
      <TideCard days={days} today={today} now={now} formatters={formatters} />
      {zoneLabel ? (
        <Text variant="caption" color="textMuted" align="center">
          {zoneLabel}
        </Text>
      ) : null}
      <LightMatchBanner
        extremes={days.flatMap(day => day.extremes)}
        now={now}
        formatters={formatters}
        onPlan={onPlan}
      />
      {days.map(day => (
        <Fragment key={day.date}>
          <SectionTitle title={formatDayLabel(day.date, currentDate, 'long')} />
          <TideTable extremes={day.extremes} now={now} formatters={formatters} onPlan={onPlan} />
        </Fragment>
      ))}
      <Text variant="caption" color="textMuted" align="center">
        {describeMethod(report)}
      </Text>
      <Attribution sources={report.attributions} />
    </ToolPage>
  );
}
