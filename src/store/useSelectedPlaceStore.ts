import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSessionEnd } from '../api/session';
import { deviceStorage } from './storage';

const selectionSchema = z.object({
  place: z
    .object({ name: z.string(), lat: z.number(), lon: z.number(), timezone: z.string() })
    .optional(),
  /** Set when `place` was a saved location at the time it was selected. */
  locationId: z.string().optional(),
});

export const useSelectedPlaceStore = create<z.infer<typeof selectionSchema>>()(
  persist(() => ({}), {
    name: 'selectedPlace',
    storage: createJSONStorage(() => deviceStorage),
    merge: (storedState, state) => selectionSchema.safeParse(storedState).data ?? state,
  }),
);

onSessionEnd(() => useSelectedPlaceStore.setState({}, true));
