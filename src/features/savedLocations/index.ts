export { SavedLocationsScreen } from './screens/SavedLocationsScreen';
