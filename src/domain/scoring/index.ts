export * from './explain';
export * from './forecast';
export * from './hints';
export * from './labels';
export * from './rainNotice';
export * from './range';
export { buildTimeline, type Timeline } from './timeline';
export * from './types';
export { isRainLikely, isThunderstorm } from './warnings';
export {
  WINDOW_MIN_SCORE,
  findBestPart,
  findBestWindow,
  findPeakHour,
  findWindows,
  isInTimeBands,
} from './windows';
