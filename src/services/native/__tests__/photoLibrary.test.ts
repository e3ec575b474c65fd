import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';
import { nativePhotoLibrary } from '../photoLibrary';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

function setPlatform(os: 'ios' | 'android', version: number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.mocked(request).mockReset().mockResolvedValue('blocked');
});

test.each([
  ['ios', 18, PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY],
  ['android', 28, PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE],
] as const)('%s %d needs %s', async (os, version, permission) => {
  setPlatform(os, version);

  expect(await nativePhotoLibrary.requestPermission()).toBe(false);
  expect(request).toHaveBeenCalledWith(permission);
});

test('Android 10 needs no permission', async () => {
  setPlatform('android', 29);

  expect(await nativePhotoLibrary.requestPermission()).toBe(true);
});

test('a photo is saved without an album', async () => {
  await nativePhotoLibrary.savePhoto('file:///cache/capture.jpg');

  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///cache/capture.jpg', { type: 'photo' });
});
