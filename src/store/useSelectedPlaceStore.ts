import { z } from 'zod';
import { onSessionEnd } from '../api/session';
import { createPersistedStore } from './createPersistedStore';
import { placeSchema } from './placeSchema';

const selectionSchema = z.object({
  place: placeSchema.optional(),
  /** Set when `place` was a saved location at the time it was selected. */
  locationId: z.string().optional(),
});

export const useSelectedPlaceStore = createPersistedStore('selectedPlace', selectionSchema, {});

onSessionEnd(() => useSelectedPlaceStore.setState({}, true));
