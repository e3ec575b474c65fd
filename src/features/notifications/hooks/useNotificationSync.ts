import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { NotificationSettings, Shoot } from '../../../api/generated';
import { subscribeToLiveEvents } from '../../../api/liveUpdates';
import { showToast } from '../../../components/ui';
import { HOUR_MS } from '../../../domain/time';
import { useDevicePermission } from '../../../hooks/useDevicePermission';
import { useNotificationSettings } from '../../../hooks/useNotificationSettings';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services';
import type { Push } from '../../../services/push';
import { useShoots } from '../../shoots';
import { deliverNotices } from '../notices';
import { isShootUpcoming, syncReminders } from '../reminders';

/** Delivers notices at once, on each resume and when the server reports one. */
function startNoticeDelivery(push: Push): () => void {
  void deliverNotices(push);
  const unsubscribeFromFocus = focusManager.subscribe(isFocused => {
    if (isFocused) {
      void deliverNotices(push);
    }
  });
  const unsubscribeFromEvents = subscribeToLiveEvents(({ type }) => {
    if (type === 'ready' || type === 'noticesChanged') {
      void deliverNotices(push);
    }
  });
  return () => {
    unsubscribeFromFocus();
    unsubscribeFromEvents();
  };
}

function hasNotificationsOn(shoot: Shoot, settings: NotificationSettings): boolean {
  return (
    (settings.preShoot && shoot.notifyPreShoot) || (settings.scoreChange && shoot.notifyScoreChange)
  );
}

/** Schedules reminders and delivers notices. Call it once while signed in. */
export function useNotificationSync(): void {
  const services = useServices();
  const now = useNow();
  const { shoots, isLoaded } = useShoots();
  const { data: settings } = useNotificationSettings();
  const { permission, requestPermission } = useDevicePermission('push');

  // The system prompts only once, so the prompt waits until there is a shoot to notify about.
  const shouldPrompt =
    permission === 'undetermined' &&
    settings !== undefined &&
    shoots.some(shoot => hasNotificationsOn(shoot, settings) && isShootUpcoming(shoot, now));
  useEffect(() => {
    if (shouldPrompt) {
      requestPermission();
    }
  }, [shouldPrompt, requestPermission]);

  // The hourly run fills the pending slots that shown reminders have freed.
  const hourIndex = Math.floor(now / HOUR_MS);
  useEffect(() => {
    if (isLoaded && settings) {
      syncReminders(services, shoots, settings).catch(() =>
        showToast({ tone: 'danger', message: 'Couldn’t schedule your shoot reminders.' }),
      );
    }
  }, [services, shoots, isLoaded, settings, permission, hourIndex]);

  useEffect(() => startNoticeDelivery(services.push), [services.push]);
}
