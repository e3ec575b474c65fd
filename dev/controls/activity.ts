import { create } from 'zustand';

export interface Activity {
  /** What the phone would have done, such as "Share sheet" or "Notification". */
  kind: string;
  text: string;
  /** Shown as a thumbnail. */
  imageUri?: string;
  /** Makes the entry a button, for example to tap a notification. */
  onPress?: () => void;
}

export const useActivityStore = create<{ activities: Activity[] }>(() => ({ activities: [] }));

/** Appends a call of a fake to the panel's activity log. */
export function recordActivity(activity: Activity): void {
  useActivityStore.setState(({ activities }) => ({ activities: [...activities, activity] }));
}
