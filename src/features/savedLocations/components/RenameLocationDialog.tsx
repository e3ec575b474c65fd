import { z } from 'zod';
import type { Location } from '../../../api/generated';
import { TextFieldDialog } from '../../../components/TextFieldDialog';
import { formatCoordinates } from '../../../domain/coordinates';
import { PLACE_NAME_MAX_LENGTH } from '../../../utils/toPlace';
import { renameLocation } from '../mutations';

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
  return (
    <TextFieldDialog
      title="Rename location"
      confirmLabel="Save"
      field={{
        name: 'name',
        label: 'Name',
        hint: formatCoordinates(location),
        autoCapitalize: 'words',
        selectTextOnFocus: true,
      }}
      schema={renameSchema}
      initialValues={{ name: location.name }}
      onSubmit={({ name }) => renameLocation(location.id, name).then(onClose)}
      onCancel={onClose}
    />
  );
}
