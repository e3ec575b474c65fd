import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getErrorMessage } from '../../../api/errors';
import type { Units } from '../../../api/generated';
import { signOut } from '../../../api/session';
import { showToast } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useUpdateUser } from '../../../hooks/useUpdateUser';
import { useProStatus } from '../../paywall';
import { useUnsyncedEditCount } from '../../shoots';
import { SignOutDialog } from '../components/SignOutDialog';
import { useThemeChoice } from '../hooks/useThemeChoice';
import { SettingsView } from './SettingsScreen.view';

function reportUnitsFailure(error: Error) {
  showToast({ message: `Units not changed. ${getErrorMessage(error)}`, tone: 'danger' });
}

export function SettingsScreen() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const proStatus = useProStatus();
  const { themeName } = useThemeChoice();
  const { mutate: updateUser } = useUpdateUser();
  const unsyncedEditCount = useUnsyncedEditCount();
  const [isSignOutDialogOpen, setIsSignOutDialogOpen] = useState(false);

  return (
    <>
      <SettingsView
        user={user}
        proStatus={proStatus}
        themeName={themeName}
        onOpen={routeName => navigation.navigate(routeName)}
        onChangeUnits={(units: Units) => updateUser({ units }, { onError: reportUnitsFailure })}
        onSignOut={() => setIsSignOutDialogOpen(true)}
      />
      <SignOutDialog
        visible={isSignOutDialogOpen}
        unsyncedEditCount={unsyncedEditCount}
        onConfirm={signOut}
        onCancel={() => setIsSignOutDialogOpen(false)}
      />
    </>
  );
}
