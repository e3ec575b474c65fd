import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { NotificationSettings } from '../../../api/generated';
import { IconList, type IconListItem } from '../../../components/IconList';
import { NotificationToggles } from '../../../components/NotificationToggles';
import { PendingList } from '../../../components/PendingList';
import {
  Banner,
  Card,
  ListSkeleton,
  Screen,
  ScreenHeader,
  SectionTitle,
  Text,
} from '../../../components/ui';
import type { LoadState } from '../../../hooks/useLoadState';
import type { PushPermission } from '../../../services/push';
import { NotificationExample } from '../components/NotificationExample';

const DELIVERY_FACTS: IconListItem[] = [
  {
    icon: AlarmClock,
    title: 'Reminders',
    detail: 'They arrive even with no signal, and show the last known score and chance of rain.',
  },
  {
    icon: CloudRain,
    title: 'Score changes',
    detail:
      'Sent when a shoot in the next 7 days gains or loses 15 points, or turns wet or windy. At most one every 6 hours.',
  },
  {
    icon: Smartphone,
    title: 'While Sunslate is closed',
    detail:
      'Your phone decides how often to check, so a score change can arrive late. Open the app before you set off.',
  },
];

interface NotificationSettingsViewProps extends LoadState {
  settings?: NotificationSettings;
  permission?: PushPermission;
  onChange: (settings: NotificationSettings) => void;
  onRequestPermission: () => void;
  onBack: () => void;
}

export function NotificationSettingsView({
  settings,
  permission,
  onChange,
  onRequestPermission,
  onBack,
  ...loadState
}: NotificationSettingsViewProps) {
  return (
    <Screen header={<ScreenHeader title="Notifications" onBack={onBack} />}>
      {settings ? (
        <>
          {permission === 'undetermined' && (
            <Banner
              icon={BellRing}
              message="Sunslate needs your permission to notify you"
              action={{ label: 'Allow', onPress: onRequestPermission }}
            />
          )}
          <NotificationToggles
            value={settings}
            isDenied={permission === 'denied'}
            onChange={(name, isOn) => onChange({ ...settings, [name]: isOn })}
          />
          <Text variant="small" color="textMuted">
            These apply to all your shoots. Each shoot has its own switches too.
          </Text>
          <SectionTitle title="What to expect" />
          <NotificationExample />
          <Card>
            <IconList items={DELIVERY_FACTS} />
          </Card>
        </>
      ) : (
        <PendingList
          subject="notification settings"
          skeleton={<ListSkeleton label="Loading your notification settings" rowCount={2} />}
          {...loadState}
        />
      )}
    </Screen>
  );
}
