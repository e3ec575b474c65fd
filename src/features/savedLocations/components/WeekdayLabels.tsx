import { Column, Row, Text } from '../../../components/ui';
import { formatDate } from '../../../domain/time';
import { listWeekDates } from '../comparison';

/** Seven columns leave no room for larger text on a 320 pt screen. */
export const GRID_MAX_FONT_SCALE = 1.15;

export function WeekdayLabels({ firstDate, today }: { firstDate: string; today: string }) {
  return (
    <Row aria-hidden>
      {listWeekDates(firstDate).map(date => (
        <Column key={date} flex>
          <Text
            variant="caption"
            weight="semibold"
            color="textMuted"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {date === today ? 'Today' : formatDate(date, 'weekday')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
