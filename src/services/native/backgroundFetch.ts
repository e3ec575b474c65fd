import RNBackgroundFetch from 'react-native-background-fetch';
import type { BackgroundFetch } from '../backgroundFetch';

/** The shortest interval that either platform allows. */
const FETCH_INTERVAL_MINUTES = 15;

export const nativeBackgroundFetch: BackgroundFetch = {
  registerTask(task) {
    // The system throttles an app that leaves a task unfinished, so a failed one finishes too.
    async function runTask(taskId: string) {
      await Promise.allSettled([task()]);
      RNBackgroundFetch.finish(taskId);
    }

    RNBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? RNBackgroundFetch.finish(taskId) : runTask(taskId),
    );
    // `configure` rejects when the user has turned Background App Refresh off.
    void Promise.allSettled([
      RNBackgroundFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MINUTES,
          requiredNetworkType: RNBackgroundFetch.NETWORK_TYPE_ANY,
          enableHeadless: true,
          startOnBoot: true,
          stopOnTerminate: false,
        },
        runTask,
        taskId => RNBackgroundFetch.finish(taskId),
      ),
    ]);
  },
};
