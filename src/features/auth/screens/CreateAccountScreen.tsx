import { registerUser, type Registration } from '../../../api/generated';
import { startSession } from '../../../api/session';
import { useSubmission } from '../../../hooks/useSubmission';
import type { ScreenProps } from '../../../types/routes';
import { useGoogleSignIn } from '../hooks/useGoogleSignIn';
import { useRegionUnits } from '../hooks/useRegionUnits';
import { CreateAccountView } from './CreateAccountScreen.view';

export function CreateAccountScreen({ navigation }: ScreenProps<'CreateAccount'>) {
  const units = useRegionUnits();
  const submission = useSubmission(async (registration: Registration) => {
    startSession(await registerUser({ ...registration, units }));
  });
  const googleSubmission = useGoogleSignIn(identity => navigation.navigate('LinkGoogle', identity));

  return (
    <CreateAccountView
      submission={submission}
      googleSubmission={googleSubmission}
      onBack={navigation.goBack}
    />
  );
}
