export { useCountdownUpkeep } from './hooks/useCountdown';
export { SunScoutScreen } from './screens/SunScoutScreen';
