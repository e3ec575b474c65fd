import { Disclaimer } from '../../../components/Disclaimer';
import { FailureBanner } from '../../../components/FailureBanner';
import { Button, Screen } from '../../../components/ui';
import type { Submission } from '../../../hooks/useSubmission';
import { StepHeader } from './StepHeader';

interface DisclaimerStepProps {
  submission: Submission<void>;
  onBack: () => void;
}

export function DisclaimerStep({ submission, onBack }: DisclaimerStepProps) {
  const footer = (
    <>
      <FailureBanner message={submission.failure?.message} />
      <Button
        label="Show my forecast"
        loading={submission.isPending}
        onPress={() => submission.submit()}
      />
    </>
  );
  return (
    <Screen header={<StepHeader stepNumber={3} onBack={onBack} />} footer={footer}>
      <Disclaimer />
    </Screen>
  );
}
