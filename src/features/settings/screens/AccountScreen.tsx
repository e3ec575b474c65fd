import { useState } from 'react';
import type { UserUpdate } from '../../../api/generated';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useUpdateUser } from '../../../hooks/useUpdateUser';
import type { ScreenProps } from '../../../types/routes';
import { NameDialog } from '../components/NameDialog';
import { AccountView } from './AccountScreen.view';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const user = useCurrentUser();
  const { mutateAsync: updateUser } = useUpdateUser();
  const [isEditingName, setIsEditingName] = useState(false);

  async function saveProfile(profile: UserUpdate) {
    await updateUser(profile);
    setIsEditingName(false);
  }

  return (
    <>
      <AccountView
        user={user}
        onEditName={() => setIsEditingName(true)}
        onChangePassword={() => navigation.navigate('ChangePassword')}
        onBack={navigation.goBack}
      />
      {isEditingName && (
        <NameDialog
          displayName={user.displayName}
          onSave={saveProfile}
          onCancel={() => setIsEditingName(false)}
        />
      )}
    </>
  );
}
