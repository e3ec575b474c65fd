import Link from 'lucide-react-native/icons/link';
import { FormTextField, IconTile, TextButton } from '../../../components/ui';
import type { Submission } from '../../../hooks/useSubmission';
import { useSubmissionForm } from '../../../hooks/useSubmissionForm';
import { AuthPage, EMBLEM_SIZE } from '../components/AuthPage';
import { currentPasswordFieldProps, getSubmitKeyProps } from '../components/fieldProps';
import { SubmitButton } from '../components/SubmitButton';
import { linkGoogleSchema } from '../schemas';

interface LinkGoogleViewProps {
  email: string;
  submission: Submission<{ password: string }>;
  onForgotPassword: () => void;
  onBack: () => void;
}

export function LinkGoogleView({
  email,
  submission,
  onForgotPassword,
  onBack,
}: LinkGoogleViewProps) {
  const form = useSubmissionForm(linkGoogleSchema, { password: '' }, submission);

  return (
    <AuthPage
      emblem={<IconTile icon={Link} gradient="azure" size={EMBLEM_SIZE} />}
      title="Link your Google account"
      message={`${email} already has a Sunslate account. Enter its password once, and from then on you can sign in either way.`}
      onBack={onBack}
    >
      <FormTextField
        control={form.control}
        name="password"
        label="Sunslate password"
        {...currentPasswordFieldProps}
        {...getSubmitKeyProps(form.submitForm)}
      />
      <SubmitButton
        failureMessage={form.bannerMessage}
        label="Link and sign in"
        loading={submission.isPending}
        onPress={form.submitForm}
      />
      <TextButton label="Forgot password?" onPress={onForgotPassword} />
    </AuthPage>
  );
}
