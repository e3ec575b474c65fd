import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { RadarFrame } from '../../../api/generated';
import type { Tile } from '../../../domain/map';
import { toMillis } from '../../../domain/time';
import { findLatestPastIndex, findNearestIndex } from '../timeline';
import { useFrameTiles } from './useFrameTiles';

const FRAME_DURATION_MS = 350;
const LAST_FRAME_DURATION_MS = 1400;

/** Plays `frames`, of which there is at least one, in a loop that waits for `tiles` to load. */
export function usePlayback(frames: RadarFrame[], tiles: Tile[]) {
  const isFocused = useIsFocused();
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  // A time, unlike an index, stays valid when a refresh shifts the list.
  const [selectedTime, setSelectedTime] = useState<string>();

  const frameIndex = selectedTime
    ? findNearestIndex(frames, toMillis(selectedTime))
    : findLatestPastIndex(frames);
  const frame = frames[frameIndex]!;
  const upcomingFrames = [...frames.slice(frameIndex + 1), ...frames.slice(0, frameIndex)];
  const frameTiles = useFrameTiles(frame, upcomingFrames, tiles);

  const nextTime = upcomingFrames[0]?.time;
  const isAdvancing = isPlaying && isFocused && !frameTiles.isLoading;
  const duration = frameIndex === frames.length - 1 ? LAST_FRAME_DURATION_MS : FRAME_DURATION_MS;
  useEffect(() => {
    if (isAdvancing) {
      const timer = setTimeout(() => setSelectedTime(nextTime), duration);
      return () => clearTimeout(timer);
    }
  }, [isAdvancing, nextTime, duration]);

  return {
    frame,
    frameIndex,
    upcomingFrames,
    frameTiles,
    isPlaying,
    togglePlayback: () => setIsPlaying(!isPlaying),
    selectFrame(index: number) {
      setIsPlaying(false);
      setSelectedTime(frames[index]?.time);
    },
  };
}

export type Playback = ReturnType<typeof usePlayback>;
