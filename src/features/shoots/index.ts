export { useShoots, useUnsyncedEditCount } from './hooks/useShoots';
export { useShootSync } from './hooks/useShootSync';
