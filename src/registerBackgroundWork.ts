import { queryClient } from './api/queryClient';
import { restoreForecasts } from './api/queryPersistence';
import { calendarFeedQuery, syncCalendars } from './features/calendar';
import { deliverNotices, startNotificationCleanup, syncReminders } from './features/notifications';
import { applyQueuedEdits, shootListQuery } from './features/shoots';
import { notificationSettingsQuery } from './hooks/useNotificationSettings';
import type { Services } from './services';
import { startApp } from './startApp';
import { useSessionStore } from './store/useSessionStore';

// React Query postpones a retry until the app has focus, which a background task cannot wait for.
const FETCH_OPTIONS = { retry: false, staleTime: 0 };

async function refreshInBackground(services: Services): Promise<void> {
  await startApp(services);
  const user = useSessionStore.getState().session?.user;
  if (!user) {
    return;
  }
  await deliverNotices(services.push);
  const [serverShoots, settings, feed] = await Promise.all([
    queryClient.fetchQuery({ ...shootListQuery, ...FETCH_OPTIONS }),
    queryClient.fetchQuery({ ...notificationSettingsQuery, ...FETCH_OPTIONS }),
    queryClient.fetchQuery({ ...calendarFeedQuery, ...FETCH_OPTIONS }),
  ]);
  await restoreForecasts();
  const shoots = applyQueuedEdits(serverShoots, user);
  await Promise.all([
    syncReminders(services, shoots, settings),
    syncCalendars(services, shoots, feed.filter),
  ]);
}

/** Registers the work that must run without a screen. Each entry point calls it once on load. */
export function registerBackgroundWork(services: Services): void {
  startNotificationCleanup(services.push);
  services.backgroundFetch.registerTask(() => refreshInBackground(services));
}
