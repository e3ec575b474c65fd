import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Shoot } from '../../../api/generated';
import { Column, useIsStacked } from '../../../components/ui';
import {
  formatShootDate,
  formatShootHours,
  formatShootTime,
  toTimeRange,
} from '../../../domain/shoots';
import { useFormatters } from '../../../hooks/useFormatters';
import { IconLine } from './ShootLabels';

interface ShootTimeAndPlaceProps {
  shoot: Shoot;
  now: number;
  maxPlaceLineCount?: number;
}

export function ShootTimeAndPlace({ shoot, now, maxPlaceLineCount }: ShootTimeAndPlaceProps) {
  const { clock, formatZoneLabel } = useFormatters(shoot.location.timezone);
  const zoneLabel = formatZoneLabel(shoot.start);
  const range = toTimeRange(shoot);
  const time = useIsStacked()
    ? `${formatShootDate(range.start, clock.timezone, now)}\n${formatShootHours(range, clock)}`
    : formatShootTime(range, clock, now);
  return (
    <Column gap="xs">
      <IconLine icon={Clock} text={zoneLabel ? `${time}\n${zoneLabel}` : time} />
      <IconLine icon={MapPin} text={shoot.location.name} numberOfLines={maxPlaceLineCount} />
    </Column>
  );
}
