import { Dialog } from '../../../components/ui';

interface ClearChatDialogProps {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ClearChatDialog(props: ClearChatDialogProps) {
  return (
    <Dialog
      title="Clear this chat?"
      message="Your questions and their answers will be removed from this phone."
      confirmLabel="Clear"
      destructive
      {...props}
    />
  );
}
