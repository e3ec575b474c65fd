export { useShoots, useUnsyncedEditCount } from './hooks/useShoots';
export { useShootSync } from './hooks/useShootSync';
export { MyShootsScreen } from './screens/MyShootsScreen';
export { ShootDetailScreen } from './screens/ShootDetailScreen';
export { ShootEditorScreen } from './screens/ShootEditorScreen';
