export { RadarScreen } from './screens/RadarScreen';
