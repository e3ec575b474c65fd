import { Linking } from 'react-native';
import type { SystemSettings } from '../systemSettings';

export const nativeSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
