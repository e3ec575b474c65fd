import { useState } from 'react';
import {
  Card,
  Column,
  joinPhrases,
  Row,
  Text,
  TextButton,
  UnderlineTabs,
} from '../../../components/ui';
import { joinWords } from '../../../components/ui/lineBreaks';
import { LIGHT_PHASE_LABELS } from '../../../domain/astronomy';
import { formatDayLabel, getLocalDate, getZonedInstant } from '../../../domain/time';
import { formatHeight } from '../../../domain/units';
import type { Formatters } from '../../../hooks/useFormatters';
import { CardBody } from '../screens/TideScreen.styles';
import { getLevelAt, type TideDay, type TideLevel } from '../tideDays';
import { TideChart } from './TideChart';

const TREND_LABELS: Record<TideLevel['trend'], string> = {
  High: 'at high tide',
  Low: 'at low tide',
  rising: 'and rising',
  falling: 'and falling',
  steady: 'and steady',
};

interface TideCardProps {
  days: readonly TideDay[];
  /** The day that contains `now`. */
  today: TideDay;
  now: number;
  formatters: Formatters;
}

/** The height now, or at the day and time that the user selects on the chart. */
export function TideCard({ days, today, now, formatters }: TideCardProps) {
  const { timezone } = formatters.clock;
  const [selectedTime, setSelectedTime] = useState<number | null>(null);
  // A selection is dropped once its day has passed.
  const hasSelection = selectedTime !== null && selectedTime >= today.start;
  const time = hasSelection ? selectedTime : now;
  const day = days.find(({ date }) => date === getLocalDate(time, timezone)) ?? today;

  const level = getLevelAt(day, time);
  const light = day.lightIntervals.find(interval => time < interval.end);
  const heightLabel = level ? formatHeight(level.height, formatters.units) : 'No data';
  const trendLabel = level ? TREND_LABELS[level.trend] : '';
  const timeLabel = [
    !hasSelection && 'Now',
    formatters.formatTime(time),
    light && LIGHT_PHASE_LABELS[light.phase],
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card padded={false}>
      <UnderlineTabs
        options={days.map(({ date }) => ({
          value: date,
          label: formatDayLabel(date, today.date, 'weekdayDay'),
        }))}
        value={day.date}
        onChange={date =>
          setSelectedTime(date === today.date ? null : getZonedInstant(date, timezone, 12))
        }
      />
      <CardBody gap="md">
        <Row gap="sm" align="flex-start">
          <Column flex>
            <Text variant="largeTitle">
              {heightLabel} <Text color="textMuted">{joinWords(trendLabel)}</Text>
            </Text>
            <Text variant="small" color="textMuted">
              {joinPhrases(timeLabel)}
            </Text>
          </Column>
          {hasSelection && <TextButton label="Now" onPress={() => setSelectedTime(null)} />}
        </Row>
        <TideChart
          day={day}
          days={days}
          selectedTime={time}
          selectionSummary={`${timeLabel}: ${heightLabel} ${trendLabel}`}
          formatters={formatters}
          onSelect={setSelectedTime}
        />
      </CardBody>
    </Card>
  );
}
