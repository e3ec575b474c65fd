import { AppState, Platform } from 'react-native';
import RNBackgroundFetch from 'react-native-background-fetch';
import { nativeBackgroundFetch } from '../backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(() => Promise.reject(new Error('Background App Refresh is off.'))),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const library = jest.mocked(RNBackgroundFetch);

beforeEach(() => jest.clearAllMocks());

test('finishes a task that fails', async () => {
  nativeBackgroundFetch.registerTask(() => Promise.reject(new Error('Network Error')));

  await library.configure.mock.lastCall?.[1]('fetch');

  expect(library.finish).toHaveBeenCalledWith('fetch');
});

test.each([
  { timeout: false, expectedRunCount: 1 },
  { timeout: true, expectedRunCount: 0 },
])('finishes a headless event with timeout $timeout', async ({ timeout, expectedRunCount }) => {
  const task = jest.fn(async () => {});
  nativeBackgroundFetch.registerTask(task);

  await library.registerHeadlessTask.mock.lastCall?.[0]({ taskId: 'headless', timeout });

  expect(task).toHaveBeenCalledTimes(expectedRunCount);
  expect(library.finish).toHaveBeenCalledWith('headless');
});

test('does not reschedule the job during a headless launch on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  nativeBackgroundFetch.registerTask(async () => {});
  platform.restore();
  expect(library.configure).not.toHaveBeenCalled();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await new Promise<void>(resolve => setImmediate(resolve));

  expect(library.configure).toHaveBeenCalledTimes(1);
});
