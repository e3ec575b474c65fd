import { startApi } from './api/startApi';
import { useChatStore } from './features/assistant';
import { useCalendarSyncStore } from './features/calendar';
import { useCaptureStore } from './features/captures';
import { useCountdownStore } from './features/scout';
import { useEditQueueStore } from './features/shoots';
import type { Services } from './services';
import { useSelectedPlaceStore } from './store/useSelectedPlaceStore';
import { useThemeStore } from './store/useThemeStore';

// Metro evaluates a module on first use. Naming a store here also runs its module's onSessionEnd,
// so sign-out clears the store even if none of its screens was opened.
const PERSISTED_STORES = [
  useCalendarSyncStore,
  useCaptureStore,
  useChatStore,
  useCountdownStore,
  useEditQueueStore,
  useSelectedPlaceStore,
  useThemeStore,
];

let startup: Promise<void> | undefined;

async function restoreApp(services: Services): Promise<void> {
  await Promise.all(PERSISTED_STORES.map(store => store.persist.rehydrate()));
  await startApi(services);
}

/** Restores everything stored on the phone, once per process. The UI and background tasks await it. */
export function startApp(services: Services): Promise<void> {
  startup ??= restoreApp(services);
  return startup;
}
