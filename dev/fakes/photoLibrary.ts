import type { PhotoLibrary } from '../../src/services/photoLibrary';
import { defineControl, recordActivity } from '../controls';
import { capturedTexts } from './viewCapture';

const libraryControl = defineControl('Photo library', ['granted', 'denied', 'full']);

export const fakePhotoLibrary: PhotoLibrary = {
  requestPermission: async () => libraryControl.getValue() !== 'denied',
  async savePhoto(imageUri) {
    if (libraryControl.getValue() === 'full') {
      throw new Error('No space left on device.');
    }
    recordActivity({ kind: 'Photo saved', text: capturedTexts.get(imageUri) ?? '', imageUri });
  },
};
