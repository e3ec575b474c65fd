import { useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { createViewpoint, type Size } from '../../src/domain/projection';
import type { Camera, CameraPreviewProps, Lens } from '../../src/services/camera';
import { defineControl, recordActivity, useControlStore } from '../controls';
import { drawScene, toSvgDataUri } from './cameraScene';
import { getFakeAttitude } from './motion';

const MAGNIFICATIONS = { 'three lenses': [0.5, 1, 2, 3], 'one lens': [1], busy: [1], none: [] };

const permissionControl = defineControl('Camera permission', ['granted', 'denied']);
const hardwareControl = defineControl('Camera', ['three lenses', 'one lens', 'busy', 'none']);

export function buildLens(magnification: number): Lens {
  return {
    phoneModel: 'iPhone 15 Pro',
    magnification,
    focalLength: 26 * magnification,
    deviceId: 'back',
    zoom: magnification,
  };
}

function DrawnPreview({ lens, isActive, onError, ref }: CameraPreviewProps) {
  // Subscribes to the controls that turn the phone.
  useControlStore();
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  const scene = drawScene(createViewpoint(getFakeAttitude(), lens.focalLength, size));
  const isBusy = hardwareControl.getValue() === 'busy';

  useImperativeHandle(ref, () => ({ takePhoto: async () => toSvgDataUri(scene) }));

  useEffect(() => {
    if (isBusy) {
      onError();
    }
  }, [isBusy, onError]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    recordActivity({ kind: 'Camera', text: 'Started' });
    return () => recordActivity({ kind: 'Camera', text: 'Stopped' });
  }, [isActive]);

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {isActive && <SvgXml xml={scene} />}
    </View>
  );
}

const checkPermission = async () => permissionControl.getValue() === 'granted';

export const fakeCamera: Camera = {
  requestPermission: checkPermission,
  checkPermission,
  listLenses: async () => MAGNIFICATIONS[hardwareControl.getValue()].map(buildLens),
  Preview: DrawnPreview,
};
