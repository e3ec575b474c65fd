export { AuroraCurtain } from './components/AuroraCurtain';
export { PlaceSwitcher } from './components/PlaceSwitcher';
export { RefreshFailureBanner } from './components/RefreshFailureBanner';
export { TileGridSkeleton } from './components/TileGridSkeleton';
export { ToolFrame } from './components/ToolFrame';
export { ToolPage } from './components/ToolPage';
export { useTool } from './hooks/useTool';
export { ToolsScreen } from './screens/ToolsScreen';
export type { Tool } from './types';
