import { z } from 'zod';
import type { BoardName } from '../../../api/generated';
import { FailureBanner } from '../../../components/FailureBanner';
import { Dialog, FormTextField } from '../../../components/ui';
import { useSubmission } from '../../../hooks/useSubmission';
import { useSubmissionForm } from '../../../hooks/useSubmissionForm';

const NAME_MAX_LENGTH = 60;

const boardNameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the board a name.')
    .max(NAME_MAX_LENGTH, `Keep the name to ${NAME_MAX_LENGTH} characters.`),
});

interface BoardNameDialogProps {
  /** False hides the dialog and keeps what was typed. */
  visible?: boolean;
  title: string;
  confirmLabel: string;
  initialName?: string;
  onSubmit: (values: BoardName) => Promise<void>;
  onCancel: () => void;
}

export function BoardNameDialog({
  visible = true,
  initialName = '',
  onSubmit,
  ...dialogProps
}: BoardNameDialogProps) {
  const submission = useSubmission(onSubmit);
  const form = useSubmissionForm(boardNameSchema, { name: initialName }, submission);
  return (
    <Dialog
      {...dialogProps}
      visible={visible}
      loading={submission.isPending}
      onConfirm={form.submitForm}
    >
      <FailureBanner message={form.bannerMessage} />
      <FormTextField
        control={form.control}
        name="name"
        label="Board name"
        placeholder="Studio crew"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </Dialog>
  );
}
