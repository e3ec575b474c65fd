import { getErrorMessage } from '../../../api/errors';
import type { Location } from '../../../api/generated';
import { Banner, Dialog } from '../../../components/ui';
import { useDeleteLocation } from '../hooks/useLocationEdits';

interface DeleteLocationDialogProps {
  location: Location;
  onClose: () => void;
}

export function DeleteLocationDialog({ location, onClose }: DeleteLocationDialogProps) {
  const { mutate, isPending, error } = useDeleteLocation(location.id);
  return (
    <Dialog
      visible
      destructive
      title={`Delete ${location.name}?`}
      message="Shoots planned there are kept."
      confirmLabel="Delete"
      loading={isPending}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    >
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </Dialog>
  );
}
