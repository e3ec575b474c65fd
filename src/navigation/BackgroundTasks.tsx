import { useEffect, useState } from 'react';
import { restoreForecasts } from '../api/queryPersistence';
import { useCalendarSync } from '../features/calendar';
import { useNotificationSync } from '../features/notifications';
import { usePlanSync } from '../features/paywall';
import { useCountdownLifecycle } from '../features/scout';
import { useShootSync } from '../features/shoots';
import { useUserRefresh } from '../hooks/useUserRefresh';

/** A leaf, so that its updates re-render no screen. */
function RunningTasks() {
  useUserRefresh();
  usePlanSync();
  useShootSync();
  useNotificationSync();
  useCalendarSync();
  useCountdownLifecycle();
  return null;
}

/**
 * Runs while a user is signed in. The tasks start after the first screen has rendered and the
 * stored forecasts, which reminders and prefetching read, are in memory.
 */
export function BackgroundTasks() {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void Promise.allSettled([restoreForecasts()]).then(() => setIsRestored(true));
  }, []);

  return isRestored && <RunningTasks />;
}
