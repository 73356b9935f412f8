import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../shared/services/AppServices';

const TASK_NAME = 'refresh';
/** Android's minimum interval. Android and iOS may both run the task less often. */
const INTERVAL_MINUTES = 15;

/** The entry point must call this as it loads, because a background start mounts no component. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const backgroundTask: BackgroundTask = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
