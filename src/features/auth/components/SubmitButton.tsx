import { FailureBanner } from '../../../components/FailureBanner';
import { Button } from '../../../components/ui';

interface SubmitButtonProps {
  label: string;
  variant?: 'primary' | 'secondary';
  failureMessage?: string;
  loading: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Shows `failureMessage` next to the button, since the top of the form may be scrolled away. */
export function SubmitButton({ failureMessage, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <FailureBanner message={failureMessage} />
      <Button {...buttonProps} />
    </>
  );
}
