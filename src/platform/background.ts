import BackgroundFetch from 'react-native-background-fetch';
import type { Background } from '../services/network';
import { DAY_MINUTES } from '../transit/clock';

const finish = (taskId: string) => BackgroundFetch.finish(taskId);

export const background: Background = {
  schedule(task) {
    const options = {
      minimumFetchInterval: DAY_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    };
    BackgroundFetch.configure(options, taskId => task().finally(() => finish(taskId)), finish).catch(() => {
      // iOS rejects while Background App Refresh is off. The check on coming to the front remains.
    });
  },
};

/** What Android runs once the app has been closed. It calls a second time if the task's time runs out. */
export const registerHeadlessTask = (task: () => Promise<void>) =>
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : task().finally(() => finish(taskId)),
  );
