import type { Shoot } from '../../../../api/generated';
import { Dialog } from '../../../../components/ui';

interface DeleteShootDialogProps {
  shoot: Shoot;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteShootDialog({ shoot, ...handlers }: DeleteShootDialogProps) {
  const audience = shoot.boardId ? ' for everyone on its board' : '';
  return (
    <Dialog
      {...handlers}
      visible
      title="Delete this shoot?"
      message={`“${shoot.title}” and its notes will be deleted${audience}. This can’t be undone.`}
      confirmLabel="Delete"
      cancelLabel="Keep shoot"
      destructive
    />
  );
}
