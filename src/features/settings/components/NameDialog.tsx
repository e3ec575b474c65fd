import { TextFieldDialog } from '../../../components/TextFieldDialog';
import { profileSchema } from '../../auth';

interface NameDialogProps {
  displayName: string;
  onSave: (profile: { displayName: string }) => Promise<void>;
  onCancel: () => void;
}

export function NameDialog({ displayName, onSave, onCancel }: NameDialogProps) {
  return (
    <TextFieldDialog
      title="Your name"
      message="People on your shared boards see it."
      confirmLabel="Save"
      field={{ name: 'displayName', label: 'Name', autoCapitalize: 'words', autoComplete: 'name' }}
      schema={profileSchema}
      initialValues={{ displayName }}
      onSubmit={onSave}
      onCancel={onCancel}
    />
  );
}
