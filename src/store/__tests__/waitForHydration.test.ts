import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { waitForHydration } from '../waitForHydration';

test('resolves once a new store holds its stored state', async () => {
  const storedValue = JSON.stringify({ state: { count: 7 }, version: 0 });
  const slowStorage = {
    getItem: () => new Promise<string>(resolve => setTimeout(() => resolve(storedValue), 10)),
    setItem: jest.fn(),
    removeItem: jest.fn(),
  };
  const store = create(
    persist(() => ({ count: 0 }), {
      name: 'counter',
      storage: createJSONStorage(() => slowStorage),
    }),
  );

  await waitForHydration(store);

  expect(store.getState().count).toBe(7);
});
