import { act } from '@testing-library/react-native';

/** Advances Jest's fake timers by `durationMs` and flushes the renders that follow. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
