export { AuroraScreen } from './screens/AuroraScreen';
