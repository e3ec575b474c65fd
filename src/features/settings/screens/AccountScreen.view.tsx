import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type { User } from '../../../api/generated';
import { ListGroup, ListRow, Screen, ScreenHeader, SectionTitle } from '../../../components/ui';

interface AccountViewProps {
  user: User;
  onEditName: () => void;
  onChangePassword: () => void;
  onBack: () => void;
}

export function AccountView({ user, onEditName, onChangePassword, onBack }: AccountViewProps) {
  return (
    <Screen header={<ScreenHeader title="Account" onBack={onBack} />}>
      <SectionTitle title="Profile" />
      <ListGroup>
        <ListRow icon={UserRound} title="Name" subtitle={user.displayName} onPress={onEditName} />
        <ListRow icon={Mail} title="Email" subtitle={user.email} />
      </ListGroup>
      <SectionTitle title="Sign-in" />
      <ListGroup>
        <ListRow
          icon={KeyRound}
          title={user.hasPassword ? 'Change password' : 'Set a password'}
          subtitle={user.hasPassword ? 'Signs out your other devices' : 'You sign in with Google'}
          onPress={onChangePassword}
        />
      </ListGroup>
    </Screen>
  );
}
