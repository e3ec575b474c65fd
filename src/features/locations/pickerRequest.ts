import { createStore } from 'zustand';
import type { Place } from '../../api/generated';

/** `locationId` is set when `place` is a saved location. */
export type SelectPlaceHandler = (place: Place, locationId?: string) => void;

/** Holds the handler of the picker that opened the search screen; route params cannot carry one. */
export const pickerRequestStore = createStore<{ onSelect?: SelectPlaceHandler }>(() => ({}));
