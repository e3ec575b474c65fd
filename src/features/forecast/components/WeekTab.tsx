import { ListGroup, useWidthClass } from '../../../components/ui';
import type { DayListProps } from '../types';
import { DayRow } from './DayRow';
import { Footnote } from './Footnote';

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
      <Footnote>Sky colour and fog are estimates.</Footnote>
    </>
  );
}
