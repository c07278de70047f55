import type { Services } from '../services/device';
import type { AppStore, RootState } from '../store/createStore';
import { observeState } from '../store/observeState';
import {
  fetchNewMessages,
  handleMessage,
  selectUpcomingTickets,
  syncReminders,
} from './notificationThunks';

function selectIsSignedOut({ session }: RootState): boolean {
  return session.status !== 'restoring' && session.user === null;
}

/**
 * Displays messages and keeps reminders current until the returned function is called. It runs
 * outside React, because a background launch renders nothing.
 */
export function startNotifications(store: AppStore, { push, notifier }: Services): () => void {
  const registerPush = (): (() => void) => push.register(() => store.dispatch(fetchNewMessages()));
  const updateReminders = (): void => void store.dispatch(syncReminders());
  let unregisterPush = registerPush();

  const unsubscribeFunctions = [
    push.onMessage((message) => store.dispatch(handleMessage(message))),
    observeState(store, (state) => selectUpcomingTickets(state).data, updateReminders),
    // Also after a sync that changes nothing: the permission may have been granted since.
    observeState(
      store,
      (state) => selectUpcomingTickets(state).fulfilledTimeStamp,
      updateReminders,
    ),
    observeState(store, (state) => state.preferences.language, updateReminders),
    observeState(store, selectIsSignedOut, (isSignedOut) => {
      if (isSignedOut) {
        unregisterPush();
        notifier.clearNotifications().catch(console.warn);
      } else {
        unregisterPush = registerPush();
      }
    }),
  ];

  return () => {
    unregisterPush();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
