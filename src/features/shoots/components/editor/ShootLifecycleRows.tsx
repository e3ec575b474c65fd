import CalendarX from 'lucide-react-native/icons/calendar-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Shoot } from '../../../../api/generated';
import { ListGroup, ListRow } from '../../../../components/ui';
import { DeleteShootDialog } from './DeleteShootDialog';

interface ShootLifecycleRowsProps {
  shoot: Shoot;
  onSetCancelled: (cancelled: boolean) => void;
  onDelete: () => void;
}

export function ShootLifecycleRows({ shoot, onSetCancelled, onDelete }: ShootLifecycleRowsProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isCancelled = shoot.status === 'cancelled';
  return (
    <>
      <ListGroup>
        <ListRow
          title={isCancelled ? 'Restore shoot' : 'Cancel shoot'}
          icon={isCancelled ? RotateCcw : CalendarX}
          accessory="none"
          onPress={() => onSetCancelled(!isCancelled)}
        />
        <ListRow
          title="Delete shoot"
          icon={Trash}
          destructive
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <DeleteShootDialog
          shoot={shoot}
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
