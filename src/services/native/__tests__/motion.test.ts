import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { getCameraAxes, getHeading } from '../../../domain/projection';
import { nativeMotion } from '../motion';

// Only the native module is replaced, so the library's own subscription logic runs.
jest.mock('react-native-sensors', () => {
  require('react-native').NativeModules.RNSensorsOrientation = {
    isAvailable: async () => true,
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-sensors');
});

const { stopUpdates } = NativeModules.RNSensorsOrientation;
/** A quarter turn about x: upright and facing the platform's y axis. */
const UPRIGHT = { qx: Math.SQRT1_2, qy: 0, qz: 0, qw: Math.SQRT1_2 };

async function emitReading(reading: typeof UPRIGHT) {
  await new Promise<void>(resolve => setImmediate(resolve));
  DeviceEventEmitter.emit('RNSensorsOrientation', reading);
}

async function collectHeadings(reading: typeof UPRIGHT) {
  const headings: number[] = [];
  const stopWatching = nativeMotion.watchAttitude(
    attitude => headings.push(Math.round(getHeading(getCameraAxes(attitude)))),
    jest.fn(),
  );
  await emitReading(reading);
  stopWatching();
  return headings;
}

beforeEach(() => stopUpdates.mockClear());

test.each([
  ['android', 0],
  ['ios', 270],
] as const)('on %s the y axis has a heading of %d°', async (platform, expectedHeading) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await collectHeadings(UPRIGHT)).toEqual([expectedHeading]);
});

test('a quaternion of zeros is skipped', async () => {
  expect(await collectHeadings({ qx: 0, qy: 0, qz: 0, qw: 0 })).toEqual([]);
});

test('stopping turns the sensor off', async () => {
  await collectHeadings(UPRIGHT);

  expect(stopUpdates).toHaveBeenCalledTimes(1);
});

test('stopping during the availability check also turns the sensor off', async () => {
  nativeMotion.watchAttitude(jest.fn(), jest.fn())();

  await emitReading(UPRIGHT);

  expect(stopUpdates).toHaveBeenCalledTimes(1);
});
