import { z } from 'zod';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { createPersistedStore } from '../../store/createPersistedStore';
import { SYNC_PROBLEMS, type SyncProblem } from './syncProblems';

const syncStateSchema = z.object({
  calendarIds: z.array(z.string()),
  problem: z.custom<SyncProblem>(name => String(name) in SYNC_PROBLEMS).optional(),
});

/** One account's Calendar Sync on this phone. */
type CalendarSyncState = z.infer<typeof syncStateSchema>;

const INITIAL_STATE: CalendarSyncState = { calendarIds: [] };

/** Keyed by user id, so that sync resumes when an account signs in again. */
export const useCalendarSyncStore = createPersistedStore(
  'calendarSync',
  z.record(z.string(), syncStateSchema),
  {},
);

export function getSyncState(userId: string): CalendarSyncState {
  return useCalendarSyncStore.getState()[userId] ?? INITIAL_STATE;
}

export function updateSyncState(userId: string, changes: Partial<CalendarSyncState>): void {
  useCalendarSyncStore.setState({ [userId]: { ...getSyncState(userId), ...changes } });
}

export function useSyncState(): CalendarSyncState {
  const { id: userId } = useCurrentUser();
  return useCalendarSyncStore(states => states[userId] ?? INITIAL_STATE);
}
