import { useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevices,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../camera';

export function NativeCameraPreview({ lens, isActive, onError, ref }: CameraPreviewProps) {
  const device = useCameraDevices().find(({ id }) => id === lens.deviceId);
  // The projection assumes the 4:3 frame.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return `file://${filePath}`;
    },
  }));

  function handleError() {
    // A running camera also reports a zoom that a newer zoom cancelled.
    if (!isRunning) {
      onError();
    }
  }

  return (
    device && (
      <Camera
        style={StyleSheet.absoluteFill}
        device={device}
        outputs={[photoOutput]}
        isActive={isActive}
        // CameraX refuses a zoom while it is stopped, and resets the zoom when it stops.
        zoom={isRunning ? lens.zoom : undefined}
        resizeMode="cover"
        // Night Vision's tint cannot blend with the SurfaceView that Android uses by default.
        implementationMode="compatible"
        orientationSource="interface"
        onStarted={() => setIsRunning(true)}
        onStopped={() => setIsRunning(false)}
        onError={handleError}
      />
    )
  );
}
