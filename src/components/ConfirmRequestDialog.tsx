import { useSubmission } from '../hooks/useSubmission';
import { FailureBanner } from './FailureBanner';
import { Dialog } from './ui';

interface ConfirmRequestDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Confirms a destructive request. It closes on success, and stays open to show a failure. */
export function ConfirmRequestDialog({ onConfirm, onClose, ...copy }: ConfirmRequestDialogProps) {
  const submission = useSubmission(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Dialog
      {...copy}
      visible
      destructive
      loading={submission.isPending}
      onConfirm={() => submission.submit()}
      onCancel={onClose}
    >
      <FailureBanner message={submission.failure?.message} />
    </Dialog>
  );
}
