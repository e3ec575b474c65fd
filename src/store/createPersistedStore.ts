import type { ZodType } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from './storage';

/**
 * Creates a store that is saved under `storageKey`. A stored state that fails `schema` is ignored.
 * The store is restored only if it is listed in src/startApp.ts.
 */
export function createPersistedStore<State>(
  storageKey: string,
  schema: ZodType<State>,
  initialState: NoInfer<State>,
) {
  return create<State>()(
    persist(() => initialState, {
      name: storageKey,
      storage: createJSONStorage(() => deviceStorage),
      merge: (storedState, state) => schema.safeParse(storedState).data ?? state,
      skipHydration: true,
    }),
  );
}
