import { Text } from '../../../components/ui';
import type { Submission } from '../../../hooks/useSubmission';
import { SubmitButton } from './SubmitButton';

interface GoogleSignInSectionProps {
  submission: Submission<void>;
  disabled: boolean;
}

export function GoogleSignInSection({ submission, disabled }: GoogleSignInSectionProps) {
  return (
    <>
      <Text variant="small" color="textMuted" align="center">
        or
      </Text>
      <SubmitButton
        failureMessage={submission.failure?.message}
        variant="secondary"
        label="Continue with Google"
        loading={submission.isPending}
        disabled={disabled}
        onPress={() => submission.submit()}
      />
    </>
  );
}
