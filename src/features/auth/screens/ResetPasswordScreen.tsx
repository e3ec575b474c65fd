import type { ScreenProps } from '../../../types/routes';
import { usePasswordReset } from '../hooks/usePasswordReset';
import { ResetPasswordView } from './ResetPasswordScreen.view';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const flow = usePasswordReset();

  return (
    <ResetPasswordView
      title="Reset your password"
      initialEmail={route.params?.email ?? ''}
      isEmailEditable
      flow={flow}
      onBack={navigation.goBack}
    />
  );
}
