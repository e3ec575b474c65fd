import { Column, Row, Text, useIsStacked } from '../../../components/ui';
import { formatDate } from '../../../domain/time';
import { listWeekDates } from '../comparison';

export function WeekdayLabels({ firstDate, today }: { firstDate: string; today: string }) {
  const isStacked = useIsStacked();

  function formatLabel(date: string): string {
    const weekday = formatDate(date, 'weekday');
    // With large text, a column has room for two letters.
    if (isStacked) {
      return weekday.slice(0, 2);
    }
    return date === today ? 'Today' : weekday;
  }

  return (
    <Row aria-hidden>
      {listWeekDates(firstDate).map(date => (
        <Column key={date} flex>
          <Text
            variant="caption"
            weight={date === today ? 'bold' : 'semibold'}
            color={date === today ? 'text' : 'textMuted'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatLabel(date)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
