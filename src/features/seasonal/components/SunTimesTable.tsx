import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import styled from 'styled-components/native';
import { Column, Icon, ListGroup, Row, Text } from '../../../components/ui';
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

export function SunTimesTable({
  location,
  month,
}: {
  location: GeoLocation;
  month: CalendarMonth;
}) {
  const { formatEventTime } = useFormatters(location.timezone);
  return (
    <ListGroup>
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
      {listWeeklySunDays(location, month).map(day => {
        const date = formatDate(day.localDate, 'monthDay');
        const polarLabel = day.polarState && POLAR_LABELS[day.polarState];
        const events = EVENTS.map(({ name }) => {
          const time = day[name];
          const text = time === null ? `No ${name}` : formatEventTime(time, day.localDate);
          return { name, text, spokenText: time === null ? text : `${name} ${text}` };
        });
        const summary = polarLabel ?? events.map(({ spokenText }) => spokenText).join(', ');
        return (
          <TableRow key={day.localDate} accessible aria-label={`${date}: ${summary}`} gap="sm">
            <Column flex={DATE_FLEX}>
              <Text variant="label">{date}</Text>
            </Column>
            {polarLabel ? (
              <Text variant="small" color="textMuted">
                {polarLabel}
              </Text>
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

const TableRow = styled(Row)`
  padding: 10px ${({ theme }) => theme.spacing.lg}px;
`;
