import BellOff from 'lucide-react-native/icons/bell-off';
import type { NotificationSettings } from '../api/generated';
import { useServices } from '../services';
import { Banner, ListGroup, SwitchRow } from './ui';

const OVERRIDDEN_HINT = 'Off for all shoots in Settings';

interface NotificationTogglesProps {
  value: NotificationSettings;
  /** Passed with a shoot's `value`, which has no effect where the account's switch is off. */
  accountSettings?: NotificationSettings;
  isDenied: boolean;
  onChange: (name: keyof NotificationSettings, isOn: boolean) => void;
}

/** The two notification switches, of the account or of one shoot. */
export function NotificationToggles({
  value,
  accountSettings,
  isDenied,
  onChange,
}: NotificationTogglesProps) {
  const { systemSettings } = useServices();
  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Remind me 24 h and 2 h before"
          subtitle={accountSettings?.preShoot === false ? OVERRIDDEN_HINT : undefined}
          value={value.preShoot && !isDenied}
          disabled={isDenied}
          onValueChange={isOn => onChange('preShoot', isOn)}
        />
        <SwitchRow
          title="Tell me if the score changes"
          subtitle={accountSettings?.scoreChange === false ? OVERRIDDEN_HINT : undefined}
          value={value.scoreChange && !isDenied}
          disabled={isDenied}
          onValueChange={isOn => onChange('scoreChange', isOn)}
        />
      </ListGroup>
      {isDenied && (
        <Banner
          tone="warning"
          icon={BellOff}
          message="Notifications are off in your phone’s settings"
          action={{ label: 'Open Settings', onPress: () => systemSettings.openAppSettings() }}
        />
      )}
    </>
  );
}
