export { applyQueuedEdits, useShoots, useUnsyncedEditCount } from './hooks/useShoots';
export { useShootSync } from './hooks/useShootSync';
export { shootListQuery } from './queries';
export { MyShootsScreen } from './screens/MyShootsScreen';
export { ShootDetailScreen } from './screens/ShootDetailScreen';
export { ShootEditorScreen } from './screens/ShootEditorScreen';
export { useEditQueueStore } from './sync/useEditQueueStore';
