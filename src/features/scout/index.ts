export { useCountdownStore, useCountdownLifecycle } from './hooks/useCountdown';
export { SunScoutScreen } from './screens/SunScoutScreen';
