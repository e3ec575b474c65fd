import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import styled from 'styled-components/native';
import { Icon, ListGroup, Row, Text } from '../../../components/ui';
import { POLAR_LABELS } from '../../../domain/astronomy';
import type { GeoLocation } from '../../../domain/geo';
import { type CalendarMonth, listWeeklySunDays } from '../../../domain/seasons';
import { formatDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';

const EVENTS = [
  { name: 'sunrise', icon: Sunrise },
  { name: 'sunset', icon: Sunset },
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
      {listWeeklySunDays(location, month).map(day => {
        const date = formatDate(day.localDate, 'monthDay');
        const polarLabel = day.polarState && POLAR_LABELS[day.polarState];
        const events = EVENTS.map(({ name, icon }) => {
          const time = day[name];
          const text = time === null ? `No ${name}` : formatEventTime(time, day.localDate);
          return { name, icon, text, spokenText: time === null ? text : `${name} ${text}` };
        });
        const summary = polarLabel ?? events.map(({ spokenText }) => spokenText).join(', ');
        return (
          <DayRow key={day.localDate} accessible aria-label={`${date}: ${summary}`} gap="sm">
            <Text variant="label">{date}</Text>
            <Times flex wrap justify="flex-end">
              {polarLabel ? (
                <Text variant="small" color="textMuted">
                  {polarLabel}
                </Text>
              ) : (
                events.map(({ name, icon, text }) => (
                  <Row key={name} gap="xs">
                    <Icon icon={icon} size={16} />
                    <Text variant="small">{text}</Text>
                  </Row>
                ))
              )}
            </Times>
          </DayRow>
        );
      })}
    </ListGroup>
  );
}

const DayRow = styled(Row)`
  padding: 10px ${({ theme }) => theme.spacing.lg}px;
`;

const Times = styled(Row)`
  column-gap: ${({ theme }) => theme.spacing.lg}px;
`;
