import type { Registration } from '../../../api/generated';
import { BrandMark } from '../../../components/BrandMark';
import { FormTextField } from '../../../components/ui';
import type { Submission } from '../../../hooks/useSubmission';
import { useSubmissionForm } from '../../../hooks/useSubmissionForm';
import { AuthPage, EMBLEM_SIZE } from '../components/AuthPage';
import {
  emailFieldProps,
  getNextKeyProps,
  getSubmitKeyProps,
  newPasswordFieldProps,
} from '../components/fieldProps';
import { GoogleSignInSection } from '../components/GoogleSignInSection';
import { SubmitButton } from '../components/SubmitButton';
import { createAccountSchema } from '../schemas';

const EMPTY_VALUES = { displayName: '', email: '', password: '' };

interface CreateAccountViewProps {
  submission: Submission<Registration>;
  googleSubmission?: Submission<void>;
  onBack: () => void;
}

export function CreateAccountView({
  submission,
  googleSubmission,
  onBack,
}: CreateAccountViewProps) {
  const form = useSubmissionForm(createAccountSchema, EMPTY_VALUES, submission);

  return (
    <AuthPage
      emblem={<BrandMark size={EMBLEM_SIZE} />}
      title="Create your account"
      message="Keep your locations, shoots and preferences on every phone you use."
      onBack={onBack}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        {...getNextKeyProps(() => form.setFocus('email'))}
      />
      <FormTextField
        control={form.control}
        name="email"
        {...emailFieldProps}
        {...getNextKeyProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        {...newPasswordFieldProps}
        {...getSubmitKeyProps(form.submitForm)}
      />
      <SubmitButton
        failureMessage={form.bannerMessage}
        label="Create account"
        loading={submission.isPending}
        disabled={googleSubmission?.isPending}
        onPress={form.submitForm}
      />
      {googleSubmission && (
        <GoogleSignInSection submission={googleSubmission} disabled={submission.isPending} />
      )}
    </AuthPage>
  );
}
