import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import type { BackgroundTaskAdapter } from '../system.types';

/** The system stores this name, so it must stay the same across releases. */
const TASK_NAME = 'pawflare.sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTaskAdapter = {
  defineTask(runTask) {
    TaskManager.defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },
  scheduleTask: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  cancelTask: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
