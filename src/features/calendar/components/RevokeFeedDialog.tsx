import { ConfirmRequestDialog } from '../../../components/ConfirmRequestDialog';

interface RevokeFeedDialogProps {
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function RevokeFeedDialog(handlers: RevokeFeedDialogProps) {
  return (
    <ConfirmRequestDialog
      {...handlers}
      title="Revoke this link?"
      message="Calendars that subscribe to it stop updating. You can create a new link afterwards."
      confirmLabel="Revoke"
    />
  );
}
