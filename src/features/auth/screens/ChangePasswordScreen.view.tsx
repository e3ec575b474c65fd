import KeyRound from 'lucide-react-native/icons/key-round';
import type { PasswordChange } from '../../../api/generated';
import { FormTextField, IconTile, TextButton } from '../../../components/ui';
import type { Submission } from '../../../hooks/useSubmission';
import { useSubmissionForm } from '../../../hooks/useSubmissionForm';
import { AuthPage, EMBLEM_SIZE } from '../components/AuthPage';
import {
  currentPasswordFieldProps,
  getNextKeyProps,
  getSubmitKeyProps,
  newPasswordFieldProps,
} from '../components/fieldProps';
import { SubmitButton } from '../components/SubmitButton';
import { changePasswordSchema } from '../schemas';

const EMPTY_VALUES = { currentPassword: '', newPassword: '' };

interface ChangePasswordViewProps {
  submission: Submission<PasswordChange>;
  onForgotPassword: () => void;
  onBack: () => void;
}

export function ChangePasswordView({
  submission,
  onForgotPassword,
  onBack,
}: ChangePasswordViewProps) {
  const form = useSubmissionForm(changePasswordSchema, EMPTY_VALUES, submission);

  return (
    <AuthPage
      emblem={<IconTile icon={KeyRound} gradient="sunset" size={EMBLEM_SIZE} />}
      title="Change your password"
      message="You stay signed in on this phone. Every other device is signed out."
      onBack={onBack}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...currentPasswordFieldProps}
        {...getNextKeyProps(() => form.setFocus('newPassword'))}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        {...newPasswordFieldProps}
        {...getSubmitKeyProps(form.submitForm)}
      />
      <SubmitButton
        failureMessage={form.bannerMessage}
        label="Change password"
        loading={submission.isPending}
        onPress={form.submitForm}
      />
      <TextButton label="Forgot password?" onPress={onForgotPassword} />
    </AuthPage>
  );
}
