import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Shoot } from '../../../api/generated';
import { Column } from '../../../components/ui';
import { formatShootTime, toTimeRange } from '../../../domain/shoots';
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
  const time = formatShootTime(toTimeRange(shoot), clock, now);
  return (
    <Column gap="xs">
      <IconLine icon={Clock} text={zoneLabel ? `${time}\n${zoneLabel}` : time} />
      <IconLine icon={MapPin} text={shoot.location.name} numberOfLines={maxPlaceLineCount} />
    </Column>
  );
}
