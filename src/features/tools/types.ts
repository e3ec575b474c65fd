import type { Place } from '../../api/generated';
import type { ProToolName } from './proTools';

export interface LoadedToolState<Data> {
  status: 'loaded';
  place: Place;
  data: Data;
  /** Set when `data` comes from the cache because it could not be refreshed. */
  refreshFailure?: 'offline' | 'error';
}

export type ToolState<Data> =
  | { status: 'offline' | 'loading'; place?: Place }
  | { status: 'locked' | 'noPlace'; place?: undefined }
  | { status: 'error'; place?: Place; message: string }
  | LoadedToolState<Data>;

/** The state and the actions that the view of a Pro tool receives. */
export interface Tool<Data = unknown> {
  name: ProToolName;
  state: ToolState<Data>;
  /** True during a refresh that the user started. */
  isRefreshing: boolean;
  isPickerVisible: boolean;
  onBack: () => void;
  onRefresh: () => void;
  onUpgrade: () => void;
  onOpenPicker: () => void;
  onClosePicker: () => void;
  onSelectPlace: (place: Place) => void;
}
