import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler } from '@/services/device-services';

const TASK_NAME = 'store-check';

/** The shortest interval that Android accepts. Both systems treat it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at the entry point's module scope: a background launch mounts no component. */
export function defineBackgroundTask(runStoreCheck: () => Promise<void>) {
  defineTask(TASK_NAME, async () => {
    try {
      await runStoreCheck();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundScheduler: BackgroundScheduler = {
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
