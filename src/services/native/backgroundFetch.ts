import { AppState, Platform } from 'react-native';
import RNBackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { BackgroundFetch } from '../backgroundFetch';

const FETCH_CONFIG: BackgroundFetchConfig = {
  // In minutes. Neither platform allows less.
  minimumFetchInterval: 15,
  requiredNetworkType: RNBackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

function finishTask(taskId: string) {
  RNBackgroundFetch.finish(taskId);
}

function waitForForeground(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

async function scheduleFetches(runTask: (taskId: string) => void) {
  // Configuring reschedules Android's job, which would end the job that launched a headless app.
  if (Platform.OS === 'android' && AppState.currentState !== 'active') {
    await waitForForeground();
  }
  await RNBackgroundFetch.configure(FETCH_CONFIG, runTask, finishTask);
}

export const nativeBackgroundFetch: BackgroundFetch = {
  registerTask(task) {
    // The system throttles an app that leaves a task unfinished, so a failed one finishes too.
    async function runTask(taskId: string) {
      await Promise.allSettled([task()]);
      finishTask(taskId);
    }

    RNBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    // Scheduling rejects when the user has turned Background App Refresh off.
    void Promise.allSettled([scheduleFetches(runTask)]);
  },
};
