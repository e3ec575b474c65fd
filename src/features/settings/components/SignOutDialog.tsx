import { Dialog } from '../../../components/ui';

interface SignOutDialogProps {
  visible: boolean;
  unsyncedEditCount: number;
  onConfirm: () => void;
  onCancel: () => void;
}

export function SignOutDialog({ unsyncedEditCount, ...dialogProps }: SignOutDialogProps) {
  if (unsyncedEditCount === 0) {
    return (
      <Dialog
        title="Sign out?"
        message="Your locations and shoots stay in your account, and are removed from this phone."
        confirmLabel="Sign out"
        {...dialogProps}
      />
    );
  }
  const subject =
    unsyncedEditCount === 1 ? '1 shoot edit has' : `${unsyncedEditCount} shoot edits have`;
  return (
    <Dialog
      destructive
      title="Sign out and lose your edits?"
      message={`${subject} not synced yet. Reconnect before you sign out to keep your work.`}
      confirmLabel="Discard and sign out"
      cancelLabel="Stay signed in"
      {...dialogProps}
    />
  );
}
