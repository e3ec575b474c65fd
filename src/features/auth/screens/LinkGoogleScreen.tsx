import { signInWithGoogle } from '../../../api/generated';
import { startSession } from '../../../api/session';
import { useSubmission } from '../../../hooks/useSubmission';
import type { ScreenProps } from '../../../types/routes';
import { LinkGoogleView } from './LinkGoogleScreen.view';

export function LinkGoogleScreen({ navigation, route }: ScreenProps<'LinkGoogle'>) {
  const { email, idToken } = route.params;
  const submission = useSubmission(async ({ password }: { password: string }) => {
    startSession(await signInWithGoogle({ idToken, password }));
  });

  return (
    <LinkGoogleView
      email={email}
      submission={submission}
      onForgotPassword={() => navigation.navigate('ResetPassword', { email })}
      onBack={navigation.goBack}
    />
  );
}
