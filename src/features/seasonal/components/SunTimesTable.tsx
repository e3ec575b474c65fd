import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import styled from 'styled-components/native';
import { Column, Icon, ListGroup, ListRow, Row, Text, useIsStacked } from '../../../components/ui';
import { POLAR_LABELS } from '../../../domain/astronomy';
import type { GeoLocation } from '../../../domain/geo';
import { type CalendarMonth, listWeeklySunDays } from '../../../domain/seasons';
import { formatDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';

/** The date column's width, relative to a time column's. */
const DATE_FLEX = 0.8;
const EVENTS = [
  { name: 'sunrise', label: 'Sunrise', icon: Sunrise },
  { name: 'sunset', label: 'Sunset', icon: Sunset },
] as const;

interface SunTimesTableProps {
  location: GeoLocation;
  month: CalendarMonth;
}

/** A table of sun times, which becomes a list when the system text is large. */
export function SunTimesTable({ location, month }: SunTimesTableProps) {
  const { formatEventTime } = useFormatters(location.timezone);
  const isStacked = useIsStacked();
  return (
    <ListGroup>
      {!isStacked && <TableHeader />}
      {listWeeklySunDays(location, month).map(day => {
        const date = formatDate(day.localDate, 'monthDay');
        const polarLabel = day.polarState && POLAR_LABELS[day.polarState];
        const events = EVENTS.map(({ name, label }) => {
          const time = day[name];
          const text = time === null ? `No ${name}` : formatEventTime(time, day.localDate);
          return { name, text, phrase: time === null ? text : `${label} ${text}` };
        });
        const phrases = polarLabel ? [polarLabel] : events.map(({ phrase }) => phrase);
        if (isStacked) {
          return <ListRow key={date} accessible title={date} subtitle={phrases.join('\n')} />;
        }
        return (
          <TableRow key={date} accessible aria-label={`${date}: ${phrases.join(', ')}`} gap="sm">
            <Column flex={DATE_FLEX}>
              <Text variant="label">{date}</Text>
            </Column>
            {polarLabel ? (
              <Column flex={EVENTS.length}>
                <Text variant="small" color="textMuted" align="right">
                  {polarLabel}
                </Text>
              </Column>
            ) : (
              events.map(({ name, text }) => (
                <Column key={name} flex>
                  <Text variant="small" align="right">
                    {text.replace(' (', '\n(')}
                  </Text>
                </Column>
              ))
            )}
          </TableRow>
        );
      })}
    </ListGroup>
  );
}

function TableHeader() {
  return (
    <TableRow aria-hidden gap="sm">
      <Column flex={DATE_FLEX} />
      {EVENTS.map(({ label, icon }) => (
        <Row key={label} flex gap="xs" justify="flex-end">
          <Icon icon={icon} size={16} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </TableRow>
  );
}

const TableRow = styled(Row)`
  padding: 10px ${({ theme }) => theme.spacing.lg}px;
`;
