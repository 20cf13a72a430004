import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'sync';
const MINIMUM_INTERVAL_MINUTES = 30;

/** Must be called when the bundle loads, because the system runs the task without mounting a view. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(error);
      return BackgroundTaskResult.Failed;
    }
  });
}

/** The system chooses when the task runs, and runs it only with a network connection. */
export function scheduleBackgroundTask(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
