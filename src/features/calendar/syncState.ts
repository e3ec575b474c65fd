import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { deviceStorage } from '../../store/storage';
import type { SyncProblem } from './syncProblems';

/** One account's Calendar Sync on this phone. */
export interface CalendarSyncState {
  calendarIds: string[];
  problem?: SyncProblem;
}

const INITIAL_STATE: CalendarSyncState = { calendarIds: [] };

/** Keyed by user id, so that sync resumes when an account signs in again. */
export const useCalendarSyncStore = create<Record<string, CalendarSyncState>>()(
  persist(() => ({}), { name: 'calendarSync', storage: createJSONStorage(() => deviceStorage) }),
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
