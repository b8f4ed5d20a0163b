import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'send-pending-actions';

// The shortest interval that expo-background-task documents. Its default is 12 hours or more.
const MIN_INTERVAL_MINUTES = 15;

/** The app's one background task. The system runs it at a time of its choice, when there is a network. */
export const backgroundTask = {
  defineTask(runTask) {
    defineTask(TASK_NAME, async () => {
      await runTask();
      return BackgroundTaskResult.Success;
    });
  },
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
