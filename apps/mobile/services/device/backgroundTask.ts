import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createSerialQueue } from '../serialQueue';

export interface BackgroundTask {
  /** Lets the system run `task` while the app is closed, until the returned function is called. */
  register(task: () => Promise<void>): () => void;
}

const TASK_NAME = 'cocuyo-background-task';

// Android's minimum. Both systems treat it as a lower bound, and iOS often waits for hours.
const MINIMUM_INTERVAL_MINUTES = 15;

const enqueueTask = createSerialQueue();
let registeredTask: (() => Promise<void>) | undefined;

// At module scope, because a background launch evaluates the bundle without rendering the app.
defineTask(TASK_NAME, async () => {
  await registeredTask?.();
  return BackgroundTaskResult.Success;
});

export const backgroundTask: BackgroundTask = {
  register(task) {
    registeredTask = task;
    const options = { minimumInterval: MINIMUM_INTERVAL_MINUTES };
    enqueueTask(() => registerTaskAsync(TASK_NAME, options)).catch(console.warn);

    return () => {
      registeredTask = undefined;
      enqueueTask(() => unregisterTaskAsync(TASK_NAME)).catch(console.warn);
    };
  },
};
