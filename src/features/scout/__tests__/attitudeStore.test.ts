import { buildAttitude } from '../../../../dev/fixtures/attitude';
import { getCameraAxes, getHeading } from '../../../domain/projection';
import { createAttitudeStore, streamReadings } from '../attitudeStore';

const FRAME_MS = 17;

test('the readings of one frame update the store once, with the last of them', () => {
  jest.useFakeTimers();
  const store = createAttitudeStore();
  const listener = jest.fn();
  store.subscribe(listener);
  const watchAttitude = jest.fn();
  streamReadings({ watchAttitude }, store, jest.fn());
  const [reportReading] = watchAttitude.mock.lastCall;

  for (const azimuth of [10, 50, 90]) {
    reportReading(buildAttitude({ azimuth, altitude: 0 }));
  }
  jest.advanceTimersByTime(FRAME_MS);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(getHeading(getCameraAxes(store.getState().reading!))).toBeCloseTo(90);
});
