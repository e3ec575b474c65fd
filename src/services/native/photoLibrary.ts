import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoLibrary } from '../photoLibrary';

/** From Android 10, an app adds to the media store without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

export const nativePhotoLibrary: PhotoLibrary = {
  async requestPermission() {
    if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
      return true;
    }
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY
        : PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
    );
    return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
  },

  async savePhoto(fileUri) {
    // Naming an album would require read access.
    await CameraRoll.saveAsset(fileUri, { type: 'photo' });
  },
};
