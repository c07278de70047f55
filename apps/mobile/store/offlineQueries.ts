import { api } from './api';
import type { AppStore, AppThunk, RootState } from './createStore';
import { notificationsApi } from './notificationsApi';
import { observeState } from './observeState';
import { reservationsApi } from './reservationsApi';
import { paymentsApi } from './paymentsApi';
import { ticketsApi } from './ticketsApi';
import { vouchersApi } from './vouchersApi';
import { walletApi } from './walletApi';

/**
 * Queries without an argument that work offline. Each result is stored in the user's cache,
 * restored at launch, and refetched at launch, on foreground and on reconnect.
 */
const OFFLINE_QUERIES: OfflineQuery[] = [
  reservationsApi.endpoints.getUpcomingReservations,
  notificationsApi.endpoints.getNotifications,
  paymentsApi.endpoints.getRecentPayments,
  ticketsApi.endpoints.getUpcomingTickets,
  ticketsApi.endpoints.getPastTickets,
  vouchersApi.endpoints.getVouchers,
  walletApi.endpoints.getWallet,
];

interface OfflineQuery {
  name: string;
  select(argument: undefined): (state: RootState) => { data?: unknown };
  initiate(argument: undefined, options: { forceRefetch: true }): AppThunk<{ unsubscribe(): void }>;
}

type QueryEntries = Parameters<typeof api.util.upsertQueryEntries>[0];

/** Loads the stored result of each offline query that has none in memory. */
export function restoreOfflineQueries(userId: string): AppThunk {
  return (dispatch, getState, { storage }) => {
    const cache = storage.getUserCache(userId);
    const missingQueries = OFFLINE_QUERIES.filter(
      (query) => query.select(undefined)(getState()).data === undefined,
    );
    const entries = missingQueries
      .map(({ name }) => ({
        endpointName: name,
        arg: undefined,
        value: cache.read(name),
      }))
      .filter(({ value }) => value !== undefined);
    // The type of `api` does not include the endpoints that features inject.
    dispatch(api.util.upsertQueryEntries(entries as QueryEntries));
  };
}

/** Fetches the offline queries and keeps them subscribed until the returned function is called. */
export function subscribeToOfflineQueries(): AppThunk<() => void> {
  return (dispatch, getState) => {
    // The store outlives the screens in a background task, and drops results that have no subscriber.
    const { user } = getState().session;
    if (user) dispatch(restoreOfflineQueries(user.id));

    const subscriptions = OFFLINE_QUERIES.map((query) =>
      dispatch(query.initiate(undefined, { forceRefetch: true })),
    );
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  };
}

export function persistOfflineQueries(store: AppStore): AppThunk {
  return (_dispatch, getState, { storage }) => {
    for (const query of OFFLINE_QUERIES) {
      const selectResult = query.select(undefined);
      observeState(
        store,
        (state) => selectResult(state).data,
        (data) => {
          const { user } = getState().session;
          if (user && data !== undefined) storage.getUserCache(user.id).write(query.name, data);
        },
      );
    }
  };
}
