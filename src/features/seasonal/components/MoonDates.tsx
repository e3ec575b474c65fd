import { useMemo } from 'react';
import styled from 'styled-components/native';
import { MoonDisc } from '../../../components/MoonDisc';
import { ListGroup, ListRow } from '../../../components/ui';
import { type CalendarMonth, findNewAndFullMoons } from '../../../domain/seasons';
import { formatDate, getLocalDate } from '../../../domain/time';

const PHASES = {
  new: { title: 'New moon', subtitle: 'Darkest skies', illumination: 0 },
  full: { title: 'Full moon', subtitle: 'Brightest nights', illumination: 100 },
};

export function MoonDates({ month, timezone }: { month: CalendarMonth; timezone: string }) {
  const events = useMemo(() => findNewAndFullMoons(month, timezone), [month, timezone]);
  return (
    <ListGroup>
      {events.map(({ phase, time }) => {
        const { illumination, ...copy } = PHASES[phase];
        return (
          <ListRow
            key={time}
            leading={
              <Backdrop>
                <MoonDisc size={22} illumination={illumination} litSideAngle={0} />
              </Backdrop>
            }
            value={formatDate(getLocalDate(time, timezone))}
            {...copy}
          />
        );
      })}
    </ListGroup>
  );
}

const Backdrop = styled.View`
  padding: ${({ theme }) => theme.spacing.sm}px;
  border-radius: ${({ theme }) => theme.radii.control}px;
  background-color: ${({ theme }) => theme.skies.night[0]};
`;
