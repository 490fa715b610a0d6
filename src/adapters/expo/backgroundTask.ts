import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'tallyroute-sync';

// Android's lower limit. A registered task keeps its options, so another value needs another TASK_NAME.
const MINIMUM_INTERVAL_MINUTES = 15;

export function registerBackgroundTask(task: () => Promise<boolean>): Promise<void> {
  defineTask(TASK_NAME, async () =>
    (await task()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
