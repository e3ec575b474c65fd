import { useMemo } from 'react';
import styled from 'styled-components/native';
import { Column, Row, useIsStacked } from '../../../components/ui';
import { describeEventTimes } from '../../../domain/scout';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Scene } from '../types';
import { HudText } from './Hud';

/** The rises and sets of the scene's date, side by side. */
export function EventTimes({ scene: { place, path, marker } }: { scene: Scene }) {
  const { clock } = useFormatters(place.timezone);
  const isStacked = useIsStacked();
  const times = useMemo(
    () => describeEventTimes(marker.body, place, path.localDate, clock),
    [marker.body, place, path.localDate, clock],
  );
  return (
    <Row wrap gap={isStacked ? 'sm' : 'xs'} align="flex-start">
      {times.map(({ label, value, detail }) => (
        <Cell key={label + value} accessible align="center" $isStacked={isStacked}>
          <HudText variant="caption" color="onSkyGolden">
            {label}
          </HudText>
          <HudText align="center">{value}</HudText>
          {detail && (
            <HudText variant="caption" color="onSkyMuted">
              {detail}
            </HudText>
          )}
        </Cell>
      ))}
    </Row>
  );
}

// With large text, two cells fit on a line.
const Cell = styled(Column)<{ $isStacked: boolean }>`
  flex-grow: 1;
  flex-basis: ${({ $isStacked }) => ($isStacked ? '40%' : '0%')};
`;
