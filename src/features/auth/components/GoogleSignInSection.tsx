import { FailureBanner } from '../../../components/FailureBanner';
import { Button, Text } from '../../../components/ui';
import type { Submission } from '../../../hooks/useSubmission';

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
      <FailureBanner message={submission.failure?.message} />
      <Button
        variant="secondary"
        label="Continue with Google"
        loading={submission.isPending}
        disabled={disabled}
        onPress={() => submission.submit()}
      />
    </>
  );
}
