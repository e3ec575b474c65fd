import CalendarX from 'lucide-react-native/icons/calendar-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Shoot } from '../../../../api/generated';
import { Dialog, ListGroup, ListRow } from '../../../../components/ui';

interface ShootLifecycleRowsProps {
  shoot: Shoot;
  onSetCancelled: (cancelled: boolean) => void;
  onDelete: () => void;
}

export function ShootLifecycleRows({ shoot, onSetCancelled, onDelete }: ShootLifecycleRowsProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isCancelled = shoot.status === 'cancelled';
  const audience = shoot.boardId ? ' for everyone on its board' : '';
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
      <Dialog
        visible={isConfirming}
        title="Delete this shoot?"
        message={`“${shoot.title}” and its notes will be deleted${audience}. This can’t be undone.`}
        confirmLabel="Delete"
        cancelLabel="Keep shoot"
        destructive
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
