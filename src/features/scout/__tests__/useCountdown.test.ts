import { act } from '@testing-library/react-native';
import { renderHookWithProviders } from '../../../../dev/testing/renderWithProviders';
import { endSession } from '../../../api/session';
import { formatTime, HOUR_MS } from '../../../domain/time';
import type { CountdownOutcome } from '../../../services/countdown';
import { useCountdown, useCountdownLifecycle } from '../hooks/useCountdown';

const PHONE_CLOCK = { timezone: 'America/Phoenix', is24Hour: true };
const sunrise = { title: 'Sunrise', detail: '13:24 UTC', time: Date.parse('2016-09-29T13:24Z') };

async function startCountdownBeforeEvent(hourCount: number, outcome: CountdownOutcome = 'started') {
  jest.useFakeTimers({ now: sunrise.time - hourCount * HOUR_MS });
  const countdown = {
    startCountdown: jest.fn().mockResolvedValue(outcome),
    scheduleReminder: jest.fn().mockResolvedValue(outcome),
    stopCountdown: jest.fn(),
  };
  const { result } = renderHookWithProviders(
    () => {
      useCountdownLifecycle();
      return useCountdown();
    },
    { services: { countdown } },
  );
  await act(() => result.current.startCountdown(sunrise));
  countdown.stopCountdown.mockClear();
  return { countdown, result };
}

const advanceHours = (hourCount: number) =>
  act(() => jest.advanceTimersByTimeAsync(hourCount * HOUR_MS));

test('a countdown of 8 hours to 13:24 UTC ends at 06:24 in Phoenix', async () => {
  const { countdown } = await startCountdownBeforeEvent(8);

  expect(formatTime(countdown.startCountdown.mock.lastCall[0].time, PHONE_CLOCK)).toBe('06:24');
});

test('a more distant event gets a reminder at 04:24 instead', async () => {
  const { countdown } = await startCountdownBeforeEvent(9);

  expect(formatTime(countdown.scheduleReminder.mock.lastCall[1], PHONE_CLOCK)).toBe('04:24');
  expect(countdown.startCountdown).not.toHaveBeenCalled();
});

test('the countdown starts once when the event comes within 8 hours', async () => {
  const { countdown } = await startCountdownBeforeEvent(9);

  await advanceHours(1);
  await advanceHours(1);

  expect(countdown.startCountdown).toHaveBeenCalledTimes(1);
});

test('the countdown ends at the event', async () => {
  const { countdown, result } = await startCountdownBeforeEvent(1);

  await advanceHours(1);

  expect(countdown.stopCountdown).toHaveBeenCalledTimes(1);
  expect(result.current.target).toBeUndefined();
});

test('signing out ends the countdown', async () => {
  const { countdown } = await startCountdownBeforeEvent(1);

  await act(() => endSession('signedOut'));

  expect(countdown.stopCountdown).toHaveBeenCalledTimes(1);
});

test('a denied countdown is not shown as running', async () => {
  const { result } = await startCountdownBeforeEvent(1, 'denied');

  expect(result.current.target).toBeUndefined();
});
