import { ListGroup, useWidthClass } from '../../../components/ui';
import type { DayListProps } from '../types';
import { isAstro } from '../utils/dayText';
import { DayRow } from './DayRow';
import { Footnote } from './Footnote';
import { MilkyWayCard } from './MilkyWayCard';

const DAY_COUNT = 7;

export function WeekTab(props: DayListProps) {
  const { forecast, now, onPlan } = props;
  const isNarrow = useWidthClass() === 'narrow';
  return (
    <>
      {isAstro(forecast.scored) && <MilkyWayCard forecast={forecast} now={now} onPlan={onPlan} />}
      <ListGroup>
        {forecast.scored.days.slice(0, DAY_COUNT).map(day => (
          <DayRow key={day.localDate} day={day} showSparkline={!isNarrow} {...props} />
        ))}
      </ListGroup>
      <Footnote>Sky colour and fog are estimates.</Footnote>
    </>
  );
}
