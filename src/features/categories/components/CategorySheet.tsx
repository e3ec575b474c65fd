import { Controller } from 'react-hook-form';
import { z } from 'zod';
import type { NewCategory } from '../../../api/generated';
import { FailureBanner } from '../../../components/FailureBanner';
import { Button, FormTextField, Sheet } from '../../../components/ui';
import type { Submission } from '../../../hooks/useSubmission';
import { useSubmissionForm } from '../../../hooks/useSubmissionForm';
import { ColorPicker } from './ColorPicker';

const NAME_MAX_LENGTH = 30;

const categorySchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the category a name.')
    .max(NAME_MAX_LENGTH, `Keep the name to ${NAME_MAX_LENGTH} characters.`),
  color: z.string(),
});

interface CategorySheetProps {
  title: string;
  initialValues: NewCategory;
  submission: Submission<NewCategory>;
  onClose: () => void;
}

export function CategorySheet({ initialValues, submission, ...sheetProps }: CategorySheetProps) {
  const form = useSubmissionForm(categorySchema, initialValues, submission);

  return (
    <Sheet
      visible
      {...sheetProps}
      footer={
        <Button label="Save category" loading={submission.isPending} onPress={form.submitForm} />
      }
    >
      <FailureBanner message={form.bannerMessage} />
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Kind of work"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <Controller
        control={form.control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
