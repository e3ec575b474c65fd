import type { Location } from '../../../api/generated';
import { ConfirmRequestDialog } from '../../../components/ConfirmRequestDialog';
import { removeLocation } from '../mutations';

interface DeleteLocationDialogProps {
  location: Location;
  onClose: () => void;
}

export function DeleteLocationDialog({ location, onClose }: DeleteLocationDialogProps) {
  return (
    <ConfirmRequestDialog
      title={`Delete “${location.name}”?`}
      message="Shoots planned there are kept."
      confirmLabel="Delete"
      onConfirm={() => removeLocation(location.id)}
      onClose={onClose}
    />
  );
}
