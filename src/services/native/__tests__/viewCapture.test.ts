import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { nativeViewCapture } from '../viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = {} as View;

test.each([
  ['ios', '/cache/capture.jpg'],
  ['android', 'file:///cache/capture.jpg'],
] as const)('captureToFile returns a file URI on %s', async (os, libraryResult) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.mocked(captureRef).mockResolvedValue(libraryResult);

  expect(await nativeViewCapture.captureToFile(view)).toBe('file:///cache/capture.jpg');
});

test('captureToDataUri gives the size in pixels, since iOS defaults to points', async () => {
  await nativeViewCapture.captureToDataUri(view, { width: 900, height: 1800 });

  expect(captureRef).toHaveBeenLastCalledWith(
    view,
    expect.objectContaining({ format: 'jpg', width: 900, height: 1800, sizeUnit: 'px' }),
  );
});
