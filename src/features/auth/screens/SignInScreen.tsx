import { getErrorBody } from '../../../api/errors';
import { signInWithPassword, type Credentials } from '../../../api/generated';
import { startSession } from '../../../api/session';
import {
  describeFailure,
  useSubmission,
  type SubmissionFailure,
} from '../../../hooks/useSubmission';
import type { ScreenProps } from '../../../types/routes';
import { useGoogleSignIn } from '../hooks/useGoogleSignIn';
import { SignInView } from './SignInScreen.view';

function describeSignInFailure(error: unknown): SubmissionFailure {
  const failure = describeFailure(error);
  return getErrorBody(error)?.code === 'invalid_credentials'
    ? { ...failure, fields: { password: failure.message } }
    : failure;
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const submission = useSubmission(async (credentials: Credentials) => {
    startSession(await signInWithPassword(credentials));
  }, describeSignInFailure);
  const googleSubmission = useGoogleSignIn(identity => navigation.navigate('LinkGoogle', identity));

  return (
    <SignInView
      submission={submission}
      googleSubmission={googleSubmission}
      onForgotPassword={email => navigation.navigate('ResetPassword', { email })}
      onCreateAccount={() => navigation.navigate('CreateAccount')}
    />
  );
}
