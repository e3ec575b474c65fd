import { Linking } from 'react-native';
import { nativeSystemSettings } from '../systemSettings';

test('opens the app’s page in the system settings', async () => {
  await nativeSystemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
