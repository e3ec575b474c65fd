import { useState } from 'react';
import {
  requestPasswordReset,
  resetPassword,
  type PasswordReset,
  type PasswordResetRequest,
} from '../../../api/generated';
import { startSession } from '../../../api/session';
import { showToast } from '../../../components/ui';
import { useSubmission } from '../../../hooks/useSubmission';

/** The two steps of a password reset: mail a code, then exchange it for a password and a session. */
export function usePasswordReset(onSuccess?: () => void) {
  const [codeRecipient, setCodeRecipient] = useState('');

  const requestSubmission = useSubmission(async ({ email }: PasswordResetRequest) => {
    await requestPasswordReset({ email });
    if (email === codeRecipient) {
      showToast({ message: 'A new code is on its way.' });
    }
    setCodeRecipient(email);
  });

  const codeSubmission = useSubmission(async (values: Omit<PasswordReset, 'email'>) => {
    startSession(await resetPassword({ ...values, email: codeRecipient }));
    showToast({ message: 'Your new password is set.', tone: 'success' });
    onSuccess?.();
  });

  return {
    /** Empty until a code has been requested. */
    codeRecipient,
    requestSubmission,
    codeSubmission,
    restart: () => setCodeRecipient(''),
  };
}

export type PasswordResetFlow = ReturnType<typeof usePasswordReset>;
