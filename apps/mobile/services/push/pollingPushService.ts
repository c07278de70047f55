import { AppState } from 'react-native';
import type { BackgroundTask } from '../device/backgroundTask';
import { createSerialQueue } from '../serialQueue';
import type { FetchNewMessages, MessageListener, PushService } from './pushService';

const FOREGROUND_POLL_INTERVAL_MS = 30_000;

/** Polls the inbox on a timer in the foreground, and whenever the system runs `backgroundTask`. */
export function createPollingPushService(
  backgroundTask: BackgroundTask,
  intervalMs = FOREGROUND_POLL_INTERVAL_MS,
): PushService {
  const listeners = new Set<MessageListener>();
  // Overlapping polls would deliver a message twice.
  const enqueueTask = createSerialQueue();

  async function deliverMessages(fetchNewMessages: FetchNewMessages): Promise<void> {
    for (const message of await fetchNewMessages()) {
      await Promise.all([...listeners].map((listener) => listener(message)));
    }
  }

  return {
    register(fetchNewMessages) {
      function pollInbox(): Promise<void> {
        return enqueueTask(() => deliverMessages(fetchNewMessages)).catch(console.warn);
      }

      const unregisterTask = backgroundTask.register(pollInbox);
      const timer = setInterval(() => {
        if (AppState.currentState === 'active') void pollInbox();
      }, intervalMs);

      return () => {
        clearInterval(timer);
        unregisterTask();
      };
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
