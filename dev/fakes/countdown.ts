import type { Countdown, CountdownEvent } from '../../src/services/countdown';
import { defineControl, recordActivity } from '../controls';

const outcomeControl = defineControl('Countdown', ['started', 'denied', 'unsupported']);

let isSet = false;

async function recordRequest(kind: string, { title, detail }: CountdownEvent, time: number) {
  const outcome = outcomeControl.getValue();
  if (outcome === 'started') {
    isSet = true;
    recordActivity({ kind, text: `${new Date(time).toISOString()} ${title}, ${detail}` });
  }
  return outcome;
}

export const fakeCountdown: Countdown = {
  startCountdown: event => recordRequest('Countdown', event, event.time),
  scheduleReminder: (event, reminderTime) =>
    recordRequest('Countdown reminder', event, reminderTime),
  async stopCountdown() {
    if (isSet) {
      isSet = false;
      recordActivity({ kind: 'Countdown', text: 'Stopped' });
    }
  },
};
