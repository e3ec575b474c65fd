import { deleteMe } from '../../../api/generated';
import { endSession } from '../../../api/session';
import { showToast } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSubmission } from '../../../hooks/useSubmission';
import type { ScreenProps } from '../../../types/routes';
import { DeleteAccountView } from './DeleteAccountScreen.view';

async function deleteAccount(): Promise<void> {
  await deleteMe();
  await endSession('signedOut');
  showToast({ message: 'Your account has been deleted.' });
}

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { email } = useCurrentUser();
  const submission = useSubmission(deleteAccount);

  return <DeleteAccountView email={email} submission={submission} onBack={navigation.goBack} />;
}
