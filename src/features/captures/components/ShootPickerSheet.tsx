import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { Shoot } from '../../../api/generated';
import { EmptyState, ListGroup, ListRow } from '../../../components/ui';
import { formatDate, getLocalDate } from '../../../domain/time';
import { UploadSheet, type UploadState } from './UploadSheet';

interface ShootPickerSheetProps {
  shoots: Shoot[];
  upload?: UploadState;
  onSelect: (shoot: Shoot) => void;
  onPlanShoot: () => void;
  onClose: () => void;
}

function describeShoot({ start, location }: Shoot): string {
  return `${formatDate(getLocalDate(start, location.timezone))} · ${location.name}`;
}

export function ShootPickerSheet({
  shoots,
  upload,
  onSelect,
  onPlanShoot,
  onClose,
}: ShootPickerSheetProps) {
  return (
    <UploadSheet upload={upload} title="Attach to a shoot" onClose={onClose}>
      {shoots.length === 0 ? (
        <EmptyState
          icon={CalendarPlus}
          title="No upcoming shoots"
          message="Plan one, then attach this capture to it."
          action={{ label: 'Plan a shoot', onPress: onPlanShoot }}
        />
      ) : (
        <ListGroup>
          {shoots.map(shoot => (
            <ListRow
              key={shoot.id}
              title={shoot.title}
              subtitle={describeShoot(shoot)}
              accessory="none"
              disabled={upload?.isPending}
              onPress={() => onSelect(shoot)}
            />
          ))}
        </ListGroup>
      )}
    </UploadSheet>
  );
}
