export { useCountdownStore, useCountdownUpkeep } from './hooks/useCountdown';
export { SunScoutScreen } from './screens/SunScoutScreen';
