export { usePlanSync } from './hooks/usePlanSync';
export { useProStatus } from './hooks/useProStatus';
export { PaywallScreen } from './screens/PaywallScreen';
