import { useState } from 'react';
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
  const [isPasswordForgotten, setIsPasswordForgotten] = useState(false);

  // The user can leave during the request, and going back again would close another screen.
  function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const resetFlow = usePasswordReset(closeScreen);
  const submission = useSubmission(async (passwords: PasswordChange) => {
    await changePassword(passwords);
    showToast({ message: 'Password changed. Other devices are signed out.', tone: 'success' });
    closeScreen();
  });

  // A mailed code replaces the current password, which an account created with Google lacks.
  return hasPassword && !isPasswordForgotten ? (
    <ChangePasswordView
      submission={submission}
      onForgotPassword={() => setIsPasswordForgotten(true)}
      onBack={navigation.goBack}
    />
  ) : (
    <ResetPasswordView
      title={hasPassword ? 'Reset your password' : 'Set a password'}
      initialEmail={email}
      isEmailEditable={false}
      flow={resetFlow}
      onBack={navigation.goBack}
    />
  );
}
