export { AccountScreen } from './screens/AccountScreen';
export { AppearanceScreen } from './screens/AppearanceScreen';
export { DataCreditsScreen } from './screens/DataCreditsScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { DisclaimerScreen } from './screens/DisclaimerScreen';
export { SettingsScreen } from './screens/SettingsScreen';
