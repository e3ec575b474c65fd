import NativeSlider from '@react-native-community/slider';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { useControlStore } from '../../../../dev/controls';
import { fakeCamera } from '../../../../dev/fakes/camera';
import { fakeViewCapture } from '../../../../dev/fakes/viewCapture';
import { buildAttitude } from '../../../../dev/fixtures/attitude';
import { FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { buildLocation } from '../../../../dev/fixtures/locations';
import { buildUser } from '../../../../dev/fixtures/user';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderStack, TestStack } from '../../../../dev/testing/renderStack';
import { queryClient } from '../../../api/queryClient';
import { ToastHost } from '../../../components/ui';
import { savedLocationsQuery } from '../../../hooks/useSavedLocations';
import type { Services } from '../../../services';
import type { CameraPreviewProps } from '../../../services/camera';
import { deviceStorage } from '../../../store/storage';
import { selectCaptures, useCaptureStore } from '../../captures/useCaptureStore';
import { SunScoutScreen } from '..';

// The slider is a leaf of the controls, so its calls count their renders.
jest.mock('@react-native-community/slider', () => jest.fn(() => null));

const FRAME_MS = 17;

const viewCapture = {
  ...fakeViewCapture,
  captureToFile: async () => 'file:///cache/capture.jpg',
  captureToDataUri: async () => 'data:image/jpeg;base64,/9j/',
};

const listCaptures = () => selectCaptures(useCaptureStore.getState(), buildUser().id);

/** Every request fails, so each test also shows that the screen works offline. */
async function openSunScout(
  controls: Record<string, string> = {},
  services: Partial<Services> = {},
) {
  useControlStore.setState(controls, true);
  renderStack(
    <TestStack.Screen name="Main">
      {() => (
        <>
          <SunScoutScreen />
          <ToastHost />
        </>
      )}
    </TestStack.Screen>,
    { services: { viewCapture, ...services } },
  );
  // The camera permission, the position and the first frame each wait for a render.
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

async function capturePhoto() {
  await pressButton('Capture');
  fireEvent(await screen.findByLabelText('Captured frame'), 'load');
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => {
  jest.useFakeTimers({ now: FORECAST_NOW });
  useCaptureStore.setState({ capturesByUserId: {} });
});

test('a sensor reading re-renders the overlay, and neither the camera nor the controls', async () => {
  const watchAttitude = jest.fn().mockReturnValue(jest.fn());
  const Preview = jest.fn(() => null);
  await openSunScout({}, { motion: { watchAttitude }, camera: { ...fakeCamera, Preview } });
  const [reportReading] = watchAttitude.mock.lastCall;
  const countRenders = () =>
    [Preview, jest.mocked(NativeSlider)].map(({ mock }) => mock.calls.length);
  const initialCounts = countRenders();
  const setPhoneAzimuth = (azimuth: number) =>
    act(() => {
      reportReading(buildAttitude({ azimuth, altitude: 5 }));
      jest.advanceTimersByTime(FRAME_MS);
    });

  setPhoneAzimuth(90);
  expect(screen.getByText(/^Sunrise 7:1\d/)).toBeOnTheScreen();
  setPhoneAzimuth(250);
  expect(screen.getByText(/^Sunset 6:3\d/)).toBeOnTheScreen();

  expect(initialCounts).not.toContain(0);
  expect(countRenders()).toEqual(initialCounts);
});

test('the heading includes the 13° declination of San Francisco', async () => {
  await openSunScout({ 'Phone heading (magnetic)': '255°' });

  expect(screen.getByText('268° W')).toBeOnTheScreen();
});

describe('scouting Reykjavik from San Francisco', () => {
  const reykjavik = { name: 'Reykjavik', lat: 64.15, lon: -21.94, timezone: 'Atlantic/Reykjavik' };

  beforeEach(async () => {
    await openSunScout({ 'Phone heading (magnetic)': '255°' });
    act(() => {
      queryClient.setQueryData(savedLocationsQuery.queryKey, [buildLocation(0, reykjavik)]);
    });
    await pressButton(/^Place,/);
    await userEvent.press(await screen.findByText('Reykjavik'));
    await screen.findByRole('button', { name: 'Place, Reykjavik' });
  });

  test('keeps the declination of the phone’s position', () => {
    expect(screen.getByText('268° W')).toBeOnTheScreen();
  });

  test('aligns with the sun that the phone sees', async () => {
    await pressButton('Align the path');

    expect(screen.getByText('Drag the marker onto the real sun')).toBeOnTheScreen();
  });
});

test('an arrow points to a sun that is out of view', async () => {
  await openSunScout({ 'Phone heading (magnetic)': '150°', 'Phone tilt': '30°' });

  expect(screen.getByLabelText('Sun is out of view. Turn right.')).toBeOnTheScreen();
});

test('granting the camera in Settings starts it on return', async () => {
  await openSunScout({ 'Camera permission': 'denied' });
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

  act(() => {
    useControlStore.setState({ 'Camera permission': 'granted' });
    focusManager.onFocus();
  });

  expect(await screen.findByRole('radio', { name: '1×', checked: true })).toBeOnTheScreen();
});

test('a camera that cannot start offers Retry', async () => {
  await openSunScout({ Camera: 'busy' });

  act(() => useControlStore.setState({ Camera: 'three lenses' }));
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Capture' })).toBeEnabled();
});

test.each([
  ['Motion sensors', 'unavailable'],
  ['Camera', 'none'],
])('with "%s: %s" the compass diagram replaces the camera', async (label, option) => {
  await openSunScout({ [label]: option });

  expect(screen.getByLabelText(/^Compass diagram\. Sun 39° up/)).toBeOnTheScreen();
});

test('without a position or a saved location it asks for a place', async () => {
  await openSunScout({ 'Location permission': 'denied' });

  expect(screen.getByText('Where are you scouting?')).toBeOnTheScreen();
});

test('aligning is refused while the moon is down', async () => {
  await openSunScout();

  await userEvent.press(screen.getByRole('radio', { name: 'Moon' }));
  await pressButton('Align the path');

  expect(screen.getByText(/^The moon is below the horizon now/)).toBeOnTheScreen();
});

test('a capture at sunset is recorded with that event', async () => {
  await openSunScout();
  await pressButton('Date, Today');
  await pressButton(/^Sunset/);

  await capturePhoto();

  expect(listCaptures()).toMatchObject([
    { lat: 37.7936, eventType: 'sunset', eventTime: expect.stringMatching(/^2027-10-13T01:3/) },
  ]);
});

test('switching the lens shows its focal length beside the phone’s model', async () => {
  await openSunScout();

  await userEvent.press(screen.getByRole('radio', { name: '2×' }));

  expect(screen.getByText('iPhone 15 Pro · 52 mm')).toBeOnTheScreen();
});

test('the scouting image names the phone and the lens', async () => {
  await openSunScout();

  await pressButton('Capture');

  expect(await screen.findByText('iPhone 15 Pro · 1× · 26 mm')).toBeOnTheScreen();
});

test('a saved photo is reported as saved when the app’s copy cannot be stored', async () => {
  await openSunScout();
  const { setItem } = deviceStorage;
  const setItemSpy = jest
    .spyOn(deviceStorage, 'setItem')
    .mockImplementation((key, value) =>
      key.startsWith('scoutCaptureImage:')
        ? Promise.reject(new Error('The disk is full.'))
        : setItem(key, value),
    );

  await capturePhoto();

  expect(await screen.findByText('Saved to your photo library')).toBeOnTheScreen();
  setItemSpy.mockRestore();
});

test('capture works under the midnight sun', async () => {
  jest.setSystemTime(Date.parse('2027-07-16T12:00+02:00'));
  await openSunScout({ Position: 'Tromsø' });

  await capturePhoto();

  expect(listCaptures()).toMatchObject([{ timezone: 'Europe/Oslo', eventType: 'custom' }]);
});

test.each([
  ['denied', 'Not saved. Allow Sunslate to add to your photo library.'],
  ['full', 'Not saved. Check your free storage and try again.'],
])('a photo library that is %s gives a message and no record', async (option, expectedMessage) => {
  await openSunScout({ 'Photo library': option });

  await (option === 'denied' ? pressButton('Capture') : capturePhoto());

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listCaptures()).toEqual([]);
});

test('a failed photo names the camera as the cause', async () => {
  function Preview({ ref }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ takePhoto: () => Promise.reject(new Error('Not ready.')) }));
    return null;
  }
  await openSunScout({}, { camera: { ...fakeCamera, Preview } });

  await pressButton('Capture');

  expect(await screen.findByText(/The camera didn’t take the picture/)).toBeOnTheScreen();
});
