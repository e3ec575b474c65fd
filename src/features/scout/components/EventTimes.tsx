import { useMemo } from 'react';
import { Column, Row } from '../../../components/ui';
import { describeEventTimes } from '../../../domain/scout';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Scene } from '../types';
import { HudText } from './Hud';

/** The rises and sets of the scene's date, side by side. */
export function EventTimes({ scene: { place, path, marker } }: { scene: Scene }) {
  const { clock } = useFormatters(place.timezone);
  const times = useMemo(
    () => describeEventTimes(marker.body, place, path.localDate, clock),
    [marker.body, place, path.localDate, clock],
  );
  return (
    <Row gap="xs" align="flex-start">
      {times.map(({ label, value, detail }) => (
        <Column key={label + value} accessible flex align="center">
          <HudText variant="caption" color="onSkyGolden">
            {label}
          </HudText>
          <HudText align="center">{value}</HudText>
          <HudText variant="caption" color="onSkyMuted">
            {detail}
          </HudText>
        </Column>
      ))}
    </Row>
  );
}
