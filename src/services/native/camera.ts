import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { VisionCamera, type CameraDevice } from 'react-native-vision-camera';
import type { Camera, Lens } from '../camera';
import { NativeCameraPreview } from './NativeCameraPreview';
import { getPhoneModel } from './phoneModel';

/** The 35 mm equivalent of a typical main camera, for a device that does not report its own. */
const DEFAULT_FOCAL_LENGTH = 26;
/** A "3×" telephoto is up to a tenth longer than three times the main camera. */
const TELEPHOTO_TOLERANCE = 1.1;

const PERMISSION = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

function getFocalLength(device: CameraDevice): number {
  return device.focalLength ?? DEFAULT_FOCAL_LENGTH;
}

function createLens(device: CameraDevice, magnification: number, zoom: number): Lens {
  return {
    phoneModel: getPhoneModel(),
    magnification,
    focalLength: getFocalLength(device) * zoom,
    deviceId: device.id,
    zoom,
  };
}

/** Android reaches its ultra-wide lens by a zoom below 1, and iOS lists it as another device. */
function findWideLens(main: CameraDevice, ultraWide?: CameraDevice): Lens | undefined {
  // Android reports 0 when the range is unknown.
  if (main.minZoom > 0 && main.minZoom < 1) {
    return createLens(main, Math.round(main.minZoom * 10) / 10, main.minZoom);
  }
  return ultraWide && createLens(ultraWide, 0.5, 1);
}

function findLongLens(
  magnification: number,
  main: CameraDevice,
  telephoto?: CameraDevice,
): Lens | undefined {
  if (telephoto) {
    const zoom = (magnification * getFocalLength(main)) / getFocalLength(telephoto);
    if (zoom * TELEPHOTO_TOLERANCE >= 1) {
      return createLens(telephoto, magnification, Math.max(1, zoom));
    }
  }
  return main.maxZoom >= magnification ? createLens(main, magnification, magnification) : undefined;
}

async function listLenses(): Promise<Lens[]> {
  const factory = await VisionCamera.createDeviceFactory();
  const main = factory.getDefaultCamera('back');
  if (!main) {
    return [];
  }
  const otherDevices = factory.cameraDevices.filter(
    device => device.position === 'back' && device.id !== main.id && device.focalLength,
  );
  const ultraWide = otherDevices.find(device => device.type === 'ultra-wide-angle');
  const telephoto = otherDevices.find(device => device.type === 'telephoto');
  return [
    findWideLens(main, ultraWide),
    createLens(main, 1, 1),
    findLongLens(2, main, telephoto),
    findLongLens(3, main, telephoto),
  ].filter(lens => lens !== undefined);
}

export const nativeCamera: Camera = {
  requestPermission: async () => (await request(PERMISSION)) === RESULTS.GRANTED,
  checkPermission: async () => (await check(PERMISSION)) === RESULTS.GRANTED,
  listLenses,
  Preview: NativeCameraPreview,
};
