import { refresh as refreshNetworkState } from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../../adapters/platform';
import { logError } from '../../runtime/log-error';

const TASK_NAME = 'background-sync';
/** The shortest interval that Android allows. */
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Call it from the entry point, because a background launch mounts no component. The task shares the
 * app's JavaScript runtime: Android starts or reuses the application's single ReactHost.
 */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      // A suspended process has missed the event that the connection is back.
      await refreshNetworkState();
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError('runBackgroundTask', error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundTask: BackgroundTask = {
  schedule: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  cancel: () => unregisterTaskAsync(TASK_NAME),
};
