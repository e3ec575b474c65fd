import { queryClient } from './api/queryClient';
import { restoreQuery } from './api/queryPersistence';
import { startApi } from './api/startApi';
import { useChatStore } from './features/assistant';
import { useCalendarSyncStore } from './features/calendar';
import { useCaptureStore } from './features/captures';
import { useCountdownStore } from './features/scout';
import { useEditQueueStore } from './features/shoots';
import { getForecastQuery } from './hooks/useForecast';
import { savedLocationsQuery } from './hooks/useSavedLocations';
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

function restoreSelectedForecast(): Promise<void> {
  const savedLocations = queryClient.getQueryData(savedLocationsQuery.queryKey);
  const place = useSelectedPlaceStore.getState().place ?? savedLocations?.[0];
  return restoreQuery(getForecastQuery(place).queryKey);
}

async function restoreApp(services: Services): Promise<void> {
  await Promise.all(PERSISTED_STORES.map(store => store.persist.rehydrate()));
  await startApi(services);
  await Promise.allSettled([restoreSelectedForecast()]);
}

/**
 * Restores everything stored on the phone but the forecasts of unselected places, once per process.
 * The UI and background tasks await it.
 */
export function startApp(services: Services): Promise<void> {
  startup ??= restoreApp(services);
  return startup;
}
