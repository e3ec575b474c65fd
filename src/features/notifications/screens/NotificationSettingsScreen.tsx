import { updateNotificationSettings, type NotificationSettings } from '../../../api/generated';
import { queryClient } from '../../../api/queryClient';
import { useDevicePermission } from '../../../hooks/useDevicePermission';
import { useInstantSetting } from '../../../hooks/useInstantSetting';
import { useLoadState } from '../../../hooks/useLoadState';
import {
  notificationSettingsQuery,
  useNotificationSettings,
} from '../../../hooks/useNotificationSettings';
import type { ScreenProps } from '../../../types/routes';
import { NotificationSettingsView } from './NotificationSettingsScreen.view';

async function saveSettings(settings: NotificationSettings) {
  const savedSettings = await updateNotificationSettings(settings);
  queryClient.setQueryData(notificationSettingsQuery.queryKey, savedSettings);
}

export function NotificationSettingsScreen({ navigation }: ScreenProps<'NotificationSettings'>) {
  const settingsResult = useNotificationSettings();
  const loadState = useLoadState(settingsResult);
  const [settings, setSettings] = useInstantSetting(settingsResult.data, saveSettings);
  const { permission, requestPermission } = useDevicePermission('push');

  return (
    <NotificationSettingsView
      {...loadState}
      settings={settings}
      permission={permission}
      onChange={setSettings}
      onRequestPermission={() => requestPermission()}
      onBack={navigation.goBack}
    />
  );
}
