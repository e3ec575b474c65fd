export { useNotificationNavigation } from './hooks/useNotificationNavigation';
export { useNotificationSync } from './hooks/useNotificationSync';
export { deliverNotices } from './notices';
export { syncReminders } from './reminders';
export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
export { startNotificationCleanup } from './startNotificationCleanup';
