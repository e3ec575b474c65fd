import { useState } from 'react';
import styled from 'styled-components/native';
import {
  Button,
  Card,
  Column,
  joinPhrases,
  ListGroup,
  Row,
  ScoreBadge,
  SectionTitle,
  Text,
  useIsStacked,
} from '../../../components/ui';
import type { DaySummary } from '../../../domain/scoring';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DayListProps } from '../types';
import { describeDay, formatDayName, summarizeDay } from '../utils/dayText';
import { DayRow } from './DayRow';
import { Footnote } from './Footnote';
import { MonthChart } from './MonthChart';

const BEST_DAY_COUNT = 5;

/** Returns the days that have a window, highest score first and earliest on a tie. */
function rankDays(days: readonly DaySummary[]): DaySummary[] {
  return days
    .filter(day => day.bestWindow)
    .sort((a, b) => (b.score ?? 0) - (a.score ?? 0) || a.start - b.start);
}

export function MonthTab(props: DayListProps) {
  const { forecast, now, onOpenDay, onPlan } = props;
  const { scored, isStale } = forecast;
  const { clock } = useFormatters(scored.location.timezone);
  // A heading that wrapped for some days would move the chart during a drag.
  const fitProps = useIsStacked() ? {} : { numberOfLines: 1, adjustsFontSizeToFit: true };
  const [selectedDate, setSelectedDate] = useState<string>();
  const bestDays = rankDays(scored.days).slice(0, BEST_DAY_COUNT);
  const day =
    scored.days.find(({ localDate }) => localDate === selectedDate) ??
    bestDays[0] ??
    scored.days[0];
  if (!day) {
    return null;
  }
  const { bestWindow } = day;
  const name = formatDayName(scored, day, now, 'long');

  return (
    <>
      <ChartCard>
        <Row gap="md">
          <Column flex>
            <Text variant="title" {...fitProps}>
              {name}
            </Text>
            <Text variant="small" color="textMuted" {...fitProps}>
              {joinPhrases(describeDay(day, clock))}
            </Text>
          </Column>
          <ScoreBadge
            score={day.score}
            solid={bestWindow !== null}
            muted={isStale || day.isLowConfidence}
          />
        </Row>
        <MonthChart
          days={scored.days}
          selectedIndex={scored.days.indexOf(day)}
          selectionSummary={summarizeDay(name, day, clock)}
          muted={isStale}
          onSelect={({ localDate }) => setSelectedDate(localDate)}
        />
        <Row wrap gap="sm" align="stretch">
          <ActionButton
            label="See hours"
            variant="tinted"
            size="small"
            onPress={() => onOpenDay(day.localDate)}
          />
          {bestWindow && (
            <ActionButton label="Plan shoot" size="small" onPress={() => onPlan(bestWindow)} />
          )}
        </Row>
      </ChartCard>
      {bestDays.length > 0 && (
        <>
          <SectionTitle title="Best days ahead" />
          <ListGroup>
            {bestDays.map(bestDay => (
              <DayRow key={bestDay.localDate} day={bestDay} {...props} />
            ))}
          </ListGroup>
        </>
      )}
      <Footnote>
        The dotted line marks a score of 70. Beyond day 15, scores show only a trend. Sky colour and
        fog are estimates.
      </Footnote>
    </>
  );
}

const ChartCard = styled(Card)`
  gap: ${({ theme }) => theme.spacing.md}px;
`;

const ActionButton = styled(Button)`
  min-width: 45%;
  flex-grow: 1;
`;
