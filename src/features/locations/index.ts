export { LocationPickerSheet } from './components/LocationPickerSheet';
export { PlaceSearch } from './components/PlaceSearch';
export { useCurrentPlace } from './hooks/useCurrentPlace';
export { useSavePlace } from './hooks/useSavePlace';
export { LocationSearchScreen } from './screens/LocationSearchScreen';
