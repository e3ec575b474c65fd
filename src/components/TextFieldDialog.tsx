import type { DefaultValues, FieldPath, FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';
import { useSubmission } from '../hooks/useSubmission';
import { useSubmissionForm } from '../hooks/useSubmissionForm';
import { FailureBanner } from './FailureBanner';
import { Dialog, FormTextField } from './ui';
import type { TextFieldProps } from './ui/TextField';

interface TextFieldDialogProps<Values extends FieldValues> {
  title: string;
  message?: string;
  confirmLabel: string;
  field: TextFieldProps & { name: FieldPath<NoInfer<Values>> };
  schema: ZodType<Values, Values>;
  initialValues: DefaultValues<NoInfer<Values>>;
  onSubmit: (values: NoInfer<Values>) => Promise<unknown>;
  onCancel: () => void;
}

/** A form of one text field in a dialog. A failure of `onSubmit` is shown, and keeps the text. */
export function TextFieldDialog<Values extends FieldValues>({
  field,
  schema,
  initialValues,
  onSubmit,
  ...dialogProps
}: TextFieldDialogProps<Values>) {
  const submission = useSubmission(onSubmit);
  const form = useSubmissionForm(schema, initialValues, submission);

  return (
    <Dialog {...dialogProps} visible loading={submission.isPending} onConfirm={form.submitForm}>
      <FailureBanner message={form.bannerMessage} />
      <FormTextField
        {...field}
        control={form.control}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </Dialog>
  );
}
