import { useCalendarSync } from '../features/calendar';
import { useNotificationSync } from '../features/notifications';
import { usePlanSync } from '../features/paywall';
import { useCountdownLifecycle } from '../features/scout';
import { useShootSync } from '../features/shoots';
import { useUserRefresh } from '../hooks/useUserRefresh';

/** Runs while a user is signed in. It is a leaf so that its updates re-render no screen. */
export function BackgroundTasks() {
  useUserRefresh();
  usePlanSync();
  useShootSync();
  useNotificationSync();
  useCalendarSync();
  useCountdownLifecycle();
  return null;
}
