export type PushPermission = 'granted' | 'denied' | 'undetermined';

export const NOTIFICATION_KINDS = ['reminder', 'scoreChange', 'calendarSync'] as const;

/** What a notification is about, which decides the screen that it opens. */
export interface NotificationSubject {
  kind: (typeof NOTIFICATION_KINDS)[number];
  shootId?: string;
}

export interface NotificationContent {
  id: string;
  title: string;
  body: string;
}

export interface LocalNotification extends NotificationContent, NotificationSubject {
  /** Unix milliseconds. The notification is shown at once when this is absent or past. */
  fireAt?: number;
}

export interface Push {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's prompt if the user has not answered it yet. */
  requestPermission(): Promise<PushPermission>;
  /** Resolves to the device's token at a remote push service, or to null when there is none. */
  getToken(): Promise<string | null>;
  /** Replaces a notification with the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Lists the notifications that have not been shown yet. */
  listScheduled(): Promise<NotificationContent[]>;
  cancel(id: string): Promise<void>;
  /** Removes every notification passed to `schedule`, pending or shown. */
  cancelAll(): Promise<void>;
  /**
   * Reports each notification that the user taps, including one that launched the app.
   * Returns the function that unsubscribes.
   */
  onReceive(listener: (subject: NotificationSubject) => void): () => void;
}
