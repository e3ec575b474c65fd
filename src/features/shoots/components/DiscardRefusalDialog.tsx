import { Dialog } from '../../../components/ui';
import type { Refusal } from '../hooks/useRefusals';

interface DiscardRefusalDialogProps {
  refusal: Refusal;
  onCancel: () => void;
}

export function DiscardRefusalDialog({ refusal, onCancel }: DiscardRefusalDialogProps) {
  return (
    <Dialog
      visible
      title={refusal.isNewShoot ? 'Discard this shoot?' : 'Discard this change?'}
      message={
        refusal.isNewShoot
          ? 'It exists only on this phone, so it will be gone for good.'
          : 'The shoot goes back to how it was last saved.'
      }
      confirmLabel="Discard"
      cancelLabel="Keep"
      destructive
      onConfirm={refusal.discard}
      onCancel={onCancel}
    />
  );
}
