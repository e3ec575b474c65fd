import { NotificationToggles } from '../../../components/NotificationToggles';
import { useDevicePermission } from '../../../hooks/useDevicePermission';
import { useNotificationSettings } from '../../../hooks/useNotificationSettings';
import type { NotificationFieldName } from '../shootForm';

const FIELD_NAMES = { preShoot: 'notifyPreShoot', scoreChange: 'notifyScoreChange' } as const;

interface ShootNotificationTogglesProps {
  values: Record<NotificationFieldName, boolean>;
  onChange: (name: NotificationFieldName, isOn: boolean) => void;
}

export function ShootNotificationToggles({ values, onChange }: ShootNotificationTogglesProps) {
  const { permission } = useDevicePermission('push');
  const { data: accountSettings } = useNotificationSettings();
  return (
    <NotificationToggles
      value={{ preShoot: values.notifyPreShoot, scoreChange: values.notifyScoreChange }}
      accountSettings={accountSettings}
      isDenied={permission === 'denied'}
      onChange={(name, isOn) => onChange(FIELD_NAMES[name], isOn)}
    />
  );
}
