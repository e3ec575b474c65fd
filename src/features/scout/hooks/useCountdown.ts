import { useEffect } from 'react';
import { z } from 'zod';
import { onSessionEnd } from '../../../api/session';
import { canCountDownTo, REMINDER_LEAD_MS } from '../../../domain/scout';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services';
import type { Countdown, CountdownEvent, CountdownOutcome } from '../../../services/countdown';
import { createPersistedStore } from '../../../store/createPersistedStore';
import { useIsInForeground } from './useIsInForeground';

const targetSchema = z.object({
  title: z.string(),
  detail: z.string(),
  time: z.number(),
  /** False while the event is too distant, and only a reminder is scheduled. */
  isRunning: z.boolean(),
});
const stateSchema = z.object({ target: targetSchema.optional() });

export type CountdownTarget = z.infer<typeof targetSchema>;

export const useCountdownStore = createPersistedStore('countdown', stateSchema, {});

function clearTarget(countdown: Countdown): Promise<void> {
  useCountdownStore.setState({ target: undefined });
  return countdown.stopCountdown();
}

async function setTarget(countdown: Countdown, event: CountdownEvent): Promise<CountdownOutcome> {
  await clearTarget(countdown);
  const isRunning = canCountDownTo(event.time, Date.now());
  const outcome = await (isRunning
    ? countdown.startCountdown(event)
    : countdown.scheduleReminder(event, event.time - REMINDER_LEAD_MS));
  if (outcome === 'started') {
    useCountdownStore.setState({ target: { ...event, isRunning } });
  }
  return outcome;
}

/** Leaves the reminder scheduled. After a refusal or a failure, the next minute tries again. */
async function startPendingTarget(countdown: Countdown, target: CountdownTarget): Promise<void> {
  const outcome = await countdown.startCountdown(target).catch(() => null);
  if (outcome === 'started') {
    useCountdownStore.setState({ target: { ...target, isRunning: true } });
  }
}

export function useCountdown() {
  const { countdown } = useServices();
  return {
    target: useCountdownStore(state => state.target),
    startCountdown: (event: CountdownEvent) => setTarget(countdown, event),
    stopCountdown: () => clearTarget(countdown),
  };
}

/** Starts a distant countdown once it is near enough, and ends it after the event or at sign-out. */
export function useCountdownLifecycle(): void {
  const { countdown } = useServices();
  const { target } = useCountdownStore();
  const isInForeground = useIsInForeground();
  const now = useNow();

  useEffect(() => onSessionEnd(() => clearTarget(countdown)), [countdown]);

  useEffect(() => {
    if (!target || !isInForeground) {
      return;
    }
    if (target.time <= now) {
      void clearTarget(countdown);
    } else if (!target.isRunning && canCountDownTo(target.time, now)) {
      void startPendingTarget(countdown, target);
    }
  }, [countdown, target, isInForeground, now]);
}
