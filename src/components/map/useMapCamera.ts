import { useImperativeHandle } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampZoom,
  getInitialCamera,
  panCamera,
  quantizeCamera,
  zoomCamera,
} from '../../domain/map';
import type { RadarMapProps } from '../../services/radarMap';

/** Moves a camera on the UI thread, by gesture and through `ref`. */
export function useMapCamera({ ref, position, size, onCameraChange }: RadarMapProps) {
  const camera = useSharedValue(getInitialCamera(position));

  useImperativeHandle(ref, () => ({
    zoomBy(levelCount) {
      const zoom = clampZoom(Math.round(camera.get().zoom) + levelCount);
      camera.set(withTiming({ ...camera.get(), zoom }));
    },
    resetCamera: () => camera.set(withTiming(getInitialCamera(position))),
  }));

  useAnimatedReaction(
    () => quantizeCamera(camera.get()),
    (next, previous) => {
      if (
        previous &&
        (next.x !== previous.x || next.y !== previous.y || next.zoom !== previous.zoom)
      ) {
        scheduleOnRN(onCameraChange, next);
      }
    },
  );

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focus = { x: focalX - size.width / 2, y: focalY - size.height / 2 };
    camera.set(zoomCamera(camera.get(), Math.log2(scaleChange), focus));
  });

  return { camera, gesture: Gesture.Simultaneous(pan, pinch) };
}
