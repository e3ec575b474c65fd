import { changePassword, type PasswordChange } from '../../../api/generated';
import { showToast } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSubmission } from '../../../hooks/useSubmission';
import type { ScreenProps } from '../../../types/routes';
import { usePasswordReset } from '../hooks/usePasswordReset';
import { ChangePasswordView } from './ChangePasswordScreen.view';
import { ResetPasswordView } from './ResetPasswordScreen.view';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { email, hasPassword } = useCurrentUser();
  const resetFlow = usePasswordReset(navigation.goBack);
  const submission = useSubmission(async (passwords: PasswordChange) => {
    await changePassword(passwords);
    showToast({ message: 'Password changed. Other devices are signed out.', tone: 'success' });
    navigation.goBack();
  });

  // An account created with Google has no current password to give, so it uses a mailed code.
  return hasPassword ? (
    <ChangePasswordView submission={submission} onBack={navigation.goBack} />
  ) : (
    <ResetPasswordView
      title="Set a password"
      initialEmail={email}
      isEmailEditable={false}
      flow={resetFlow}
      onBack={navigation.goBack}
    />
  );
}
