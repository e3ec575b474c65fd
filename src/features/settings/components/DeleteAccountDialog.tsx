import { Dialog } from '../../../components/ui';

interface DeleteAccountDialogProps {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteAccountDialog(props: DeleteAccountDialogProps) {
  return (
    <Dialog
      destructive
      title="Delete for good?"
      message="Boards you own are deleted, and your shoots on other boards pass to their owners. This can’t be undone."
      confirmLabel="Delete everything"
      cancelLabel="Keep my account"
      {...props}
    />
  );
}
