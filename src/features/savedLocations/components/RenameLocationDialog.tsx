import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../../api/errors';
import type { Location } from '../../../api/generated';
import { Banner, Dialog, FormTextField } from '../../../components/ui';
import { formatCoordinates } from '../../../domain/coordinates';
import { PLACE_NAME_MAX_LENGTH } from '../../../utils/toPlace';
import { useRenameLocation } from '../hooks/useLocationEdits';

const renameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(PLACE_NAME_MAX_LENGTH, `Use at most ${PLACE_NAME_MAX_LENGTH} characters.`),
});

interface RenameLocationDialogProps {
  location: Location;
  onClose: () => void;
}

export function RenameLocationDialog({ location, onClose }: RenameLocationDialogProps) {
  const { mutate, isPending, error } = useRenameLocation(location.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: location.name },
  });
  const submit = handleSubmit(({ name }) => mutate(name, { onSuccess: onClose }));

  return (
    <Dialog
      visible
      title="Rename location"
      confirmLabel="Save"
      loading={isPending}
      onConfirm={submit}
      onCancel={onClose}
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="name"
        label="Name"
        hint={formatCoordinates(location)}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </Dialog>
  );
}
