import { ConfirmRequestDialog } from '../../../components/ConfirmRequestDialog';

interface CaptureDialogProps {
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Confirms deleting a capture from this phone. */
export function DeleteCaptureDialog(props: CaptureDialogProps) {
  return (
    <ConfirmRequestDialog
      title="Delete this capture?"
      message="It stays in your photo library and on any shoot you attached it to."
      confirmLabel="Delete"
      {...props}
    />
  );
}

/** Confirms removing a capture from a shoot. */
export function RemoveCaptureDialog(props: CaptureDialogProps) {
  return (
    <ConfirmRequestDialog
      title="Remove this capture?"
      message="Nobody will see it on this shoot any more."
      confirmLabel="Remove"
      {...props}
    />
  );
}
