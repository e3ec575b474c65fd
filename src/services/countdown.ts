export interface CountdownEvent {
  title: string;
  /** The time and the place of the event. */
  detail: string;
  /** In Unix milliseconds. */
  time: number;
}

/** 'unsupported' means an iOS version without Live Activities. */
export type CountdownOutcome = 'started' | 'denied' | 'unsupported';

/** The phone's one countdown: a Live Activity on iOS and an ongoing notification on Android. */
export interface Countdown {
  /** Replaces the running countdown. The app must be in the foreground. */
  startCountdown(event: CountdownEvent): Promise<CountdownOutcome>;
  /** Replaces the pending reminder with one at `reminderTime`, in Unix milliseconds. */
  scheduleReminder(event: CountdownEvent, reminderTime: number): Promise<CountdownOutcome>;
  /** Removes the countdown and the reminder. */
  stopCountdown(): Promise<void>;
}
