export { useUpdatePreferences } from './hooks/useUpdatePreferences';
export { PreferencesScreen } from './screens/PreferencesScreen';
