export { TideScreen } from './screens/TideScreen';
