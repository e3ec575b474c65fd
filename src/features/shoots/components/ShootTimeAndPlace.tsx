import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Shoot } from '../../../api/generated';
import { Column } from '../../../components/ui';
import { formatShootTime, toTimeRange } from '../../../domain/shoots';
import { useFormatters } from '../../../hooks/useFormatters';
import { IconLine } from './ShootLabels';

export function ShootTimeAndPlace({ shoot, now }: { shoot: Shoot; now: number }) {
  const { clock, formatZoneLabel } = useFormatters(shoot.location.timezone);
  const zoneLabel = formatZoneLabel(shoot.start);
  const { name } = shoot.location;
  return (
    <Column>
      <IconLine icon={Clock} text={formatShootTime(toTimeRange(shoot), clock, now)} />
      <IconLine icon={MapPin} text={zoneLabel ? `${name} · ${zoneLabel}` : name} />
    </Column>
  );
}
