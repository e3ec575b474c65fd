import { ListGroup, Text, useWidthClass } from '../../../components/ui';
import type { DayListProps } from '../types';
import { DayRow } from './DayRow';

const DAY_COUNT = 7;

export function WeekTab(props: DayListProps) {
  const isNarrow = useWidthClass() === 'narrow';
  return (
    <>
      <ListGroup>
        {props.forecast.scored.days.slice(0, DAY_COUNT).map(day => (
          <DayRow key={day.localDate} day={day} showSparkline={!isNarrow} {...props} />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted" align="center">
        Sky colour and fog are estimates.
      </Text>
    </>
  );
}
