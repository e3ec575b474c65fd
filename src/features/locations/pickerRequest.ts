import { createStore } from 'zustand';
import type { Place } from '../../api/generated';

export type SelectPlaceHandler = (place: Place) => void;

/** Holds the handler of the picker that opened the search screen; route params cannot carry one. */
export const pickerRequestStore = createStore<{ onSelect?: SelectPlaceHandler }>(() => ({}));
