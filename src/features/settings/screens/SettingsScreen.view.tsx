import Bell from 'lucide-react-native/icons/bell';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import Ruler from 'lucide-react-native/icons/ruler';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { ThemeName, Units, User } from '../../../api/generated';
import { SHOOT_TYPE_OPTIONS } from '../../../components/shootTypes';
import {
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SectionTitle,
  useIsStacked,
} from '../../../components/ui';
import { PlanCard } from '../components/PlanCard';
import { UNIT_OPTIONS, UnitsSheet } from '../components/UnitsSheet';
import { THEME_OPTIONS } from '../themeOptions';

/** The screens that a row opens. */
type SettingsRouteName =
  | 'Account'
  | 'Appearance'
  | 'Boards'
  | 'CalendarSync'
  | 'Categories'
  | 'DataCredits'
  | 'DeleteAccount'
  | 'Disclaimer'
  | 'NotificationSettings'
  | 'Paywall'
  | 'Preferences'
  | 'SavedLocations';

interface SettingsViewProps {
  user: User;
  proStatus?: string;
  themeName: ThemeName;
  onOpen: (routeName: SettingsRouteName) => void;
  onChangeUnits: (units: Units) => void;
  onSignOut: () => void;
}

export function SettingsView({
  user,
  proStatus,
  themeName,
  onOpen,
  onChangeUnits,
  onSignOut,
}: SettingsViewProps) {
  const isStacked = useIsStacked();
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);

  return (
    <Screen header={<ScreenHeader large title="Settings" />}>
      <ListGroup>
        <ListRow
          leading={!isStacked && <IconTile icon={UserRound} />}
          truncate
          title={user.displayName}
          subtitle={user.email}
          onPress={() => onOpen('Account')}
        />
      </ListGroup>
      <PlanCard proStatus={proStatus} onPress={() => onOpen('Paywall')} />

      <SectionTitle title="Planning" />
      <ListGroup>
        <ListRow
          icon={SlidersHorizontal}
          title="Preferences"
          value={SHOOT_TYPE_OPTIONS[user.shootType].label}
          onPress={() => onOpen('Preferences')}
        />
        <ListRow icon={MapPin} title="Saved Locations" onPress={() => onOpen('SavedLocations')} />
        <ListRow icon={Tags} title="Categories" onPress={() => onOpen('Categories')} />
        <ListRow icon={Users} title="Shared Boards" onPress={() => onOpen('Boards')} />
        <ListRow icon={Bell} title="Notifications" onPress={() => onOpen('NotificationSettings')} />
        <ListRow
          icon={CalendarSync}
          title="Calendar Sync"
          accessory={user.plan === 'pro' ? 'chevron' : 'lock'}
          onPress={() => onOpen('CalendarSync')}
        />
      </ListGroup>

      <SectionTitle title="Display" />
      <ListGroup>
        <ListRow
          icon={Palette}
          title="Theme"
          value={THEME_OPTIONS[themeName].label}
          onPress={() => onOpen('Appearance')}
        />
        <ListRow
          icon={Ruler}
          title="Units"
          value={UNIT_OPTIONS[user.units].label}
          onPress={() => setIsUnitSheetOpen(true)}
        />
      </ListGroup>

      <SectionTitle title="About" />
      <ListGroup>
        <ListRow icon={Info} title="Disclaimer" onPress={() => onOpen('Disclaimer')} />
        <ListRow icon={Database} title="Data Credits" onPress={() => onOpen('DataCredits')} />
      </ListGroup>

      <SectionTitle title="Your account" />
      <ListGroup>
        <ListRow icon={LogOut} title="Sign out" accessory="none" onPress={onSignOut} />
        <ListRow
          destructive
          icon={Trash}
          title="Delete account"
          onPress={() => onOpen('DeleteAccount')}
        />
      </ListGroup>

      <UnitsSheet
        visible={isUnitSheetOpen}
        value={user.units}
        onSelect={onChangeUnits}
        onClose={() => setIsUnitSheetOpen(false)}
      />
    </Screen>
  );
}
