import { isAxiosError } from 'axios';
import { getErrorBody } from '../../../api/errors';
import { signInWithGoogle } from '../../../api/generated';
import { startSession } from '../../../api/session';
import {
  describeFailure,
  useSubmission,
  type Submission,
  type SubmissionFailure,
} from '../../../hooks/useSubmission';
import { useServices } from '../../../services';
import type { GoogleIdentity } from '../../../services/googleSignIn';
import { useRegionUnits } from './useRegionUnits';

function describeGoogleFailure(error: unknown): SubmissionFailure {
  return isAxiosError(error)
    ? describeFailure(error)
    : { message: 'Google sign-in did not work. Try again, or use your email.' };
}

/** Returns undefined when the build has no Google client ID. */
export function useGoogleSignIn(
  onPasswordRequired: (identity: GoogleIdentity) => void,
): Submission<void> | undefined {
  const { googleSignIn } = useServices();
  const units = useRegionUnits();

  const submission = useSubmission(async () => {
    const identity = await googleSignIn.requestIdentity();
    if (!identity) {
      return;
    }
    try {
      startSession(await signInWithGoogle({ idToken: identity.idToken, units }));
    } catch (error) {
      if (getErrorBody(error)?.code !== 'password_required') {
        throw error;
      }
      onPasswordRequired(identity);
    }
  }, describeGoogleFailure);

  return googleSignIn.isConfigured() ? submission : undefined;
}
