import { FailureBanner } from '../../../components/FailureBanner';
import { Dialog, FormTextField } from '../../../components/ui';
import { useSubmission } from '../../../hooks/useSubmission';
import { useSubmissionForm } from '../../../hooks/useSubmissionForm';
import { profileSchema } from '../../auth';

interface NameDialogProps {
  displayName: string;
  onSave: (profile: { displayName: string }) => Promise<void>;
  onCancel: () => void;
}

export function NameDialog({ displayName, onSave, onCancel }: NameDialogProps) {
  const submission = useSubmission(onSave);
  const form = useSubmissionForm(profileSchema, { displayName }, submission);

  return (
    <Dialog
      visible
      title="Your name"
      message="People on your shared boards see it."
      confirmLabel="Save"
      loading={submission.isPending}
      onConfirm={form.submitForm}
      onCancel={onCancel}
    >
      <FailureBanner message={form.bannerMessage} />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </Dialog>
  );
}
