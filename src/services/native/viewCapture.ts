import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../viewCapture';

export const nativeViewCapture: ViewCapture = {
  async captureToFile(view) {
    const location = await captureRef(view, { format: 'jpg', quality: 0.95, result: 'tmpfile' });
    // iOS returns a path, and Android a URI.
    return Platform.OS === 'ios' ? `file://${location}` : location;
  },

  captureToDataUri: (view, { width, height }) =>
    captureRef(view, {
      format: 'jpg',
      quality: 0.75,
      result: 'data-uri',
      width,
      height,
      sizeUnit: 'px',
    }),

  // React Native's FormData takes a descriptor where the generated client expects a Blob.
  createFormPart: async uri =>
    ({ uri, name: 'capture.jpg', type: 'image/jpeg' }) as unknown as Blob,
};
