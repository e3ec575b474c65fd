import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { request } from 'react-native-permissions';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import type { CameraPreviewHandle } from '../../camera';
import { nativeCamera } from '../camera';

jest.mock('react-native-device-info', () => ({
  getBrand: () => 'Apple',
  getModel: () => 'iPhone 15 Pro',
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  VisionCamera: { createDeviceFactory: jest.fn() },
  useCameraDevices: () => [{ id: 'main' }],
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/cache/photo.jpg' }) }),
}));

const main = {
  id: 'main',
  position: 'back',
  type: 'wide-angle',
  focalLength: 24,
  minZoom: 1,
  maxZoom: 8,
};
const ultraWide = { ...main, id: 'ultraWide', type: 'ultra-wide-angle', focalLength: 13 };
const telephoto = { ...main, id: 'telephoto', type: 'telephoto', focalLength: 77 };

function listLenses(cameraDevices: object[]) {
  (VisionCamera.createDeviceFactory as jest.Mock).mockResolvedValue({
    cameraDevices,
    getDefaultCamera: () => cameraDevices[0],
  });
  return nativeCamera.listLenses();
}

function renderPreview() {
  const ref = createRef<CameraPreviewHandle>();
  const onError = jest.fn();
  const lens = { magnification: 2, focalLength: 48, deviceId: 'main', zoom: 2 };
  render(<nativeCamera.Preview ref={ref} lens={lens} isActive onError={onError} />);
  return { ref, onError };
}

const getCameraProps = () => (Camera as unknown as jest.Mock).mock.lastCall[0];

test('each physical camera keeps its own focal length', async () => {
  expect(await listLenses([main, ultraWide, telephoto])).toMatchObject([
    { magnification: 0.5, focalLength: 13, deviceId: 'ultraWide', zoom: 1 },
    { magnification: 1, focalLength: 24, deviceId: 'main', zoom: 1 },
    { magnification: 2, focalLength: 48, deviceId: 'main', zoom: 2 },
    { magnification: 3, focalLength: 77, deviceId: 'telephoto', zoom: 1 },
  ]);
});

test('a lens carries the model of the phone', async () => {
  const [lens] = await listLenses([main]);

  expect(lens?.phoneModel).toBe('iPhone 15 Pro');
});

test.each([
  { minZoom: 0.62, maxZoom: 8, expected: [0.6, 1, 2, 3] },
  { minZoom: 1, maxZoom: 2, expected: [1, 2] },
  { minZoom: 0, maxZoom: 0, expected: [1] },
])('a zoom range of $minZoom to $maxZoom offers $expected', async ({ expected, ...zoomRange }) => {
  const lenses = await listLenses([{ ...main, ...zoomRange }]);

  expect(lenses.map(lens => lens.magnification)).toEqual(expected);
});

test('a device without a back camera has no lenses', async () => {
  expect(await listLenses([])).toEqual([]);
});

test('a blocked permission is not granted', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await nativeCamera.requestPermission()).toBe(false);
});

test('takePhoto returns a file URI', async () => {
  expect(await renderPreview().ref.current?.takePhoto()).toBe('file:///cache/photo.jpg');
});

test('the zoom is set once the camera runs', () => {
  renderPreview();
  expect(getCameraProps().zoom).toBeUndefined();

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().zoom).toBe(2);
});

test('an error before the camera runs is reported', () => {
  const { onError } = renderPreview();

  getCameraProps().onError(new Error('The camera is in use.'));

  expect(onError).toHaveBeenCalledTimes(1);
});
