import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { ApiRequest } from '../services/api/apiClient';
import { hasErrorCode, isConnectivityError, type RequestError } from '../services/api/requestError';
import { clockOffsetMeasured } from './clockSlice';
import { connectivityChanged } from './connectivitySlice';
import { sessionEnded, type SessionState } from './sessionSlice';
import type { StoreDependencies } from './storeDependencies';

const TAG_TYPES = [
  'Events',
  'Gifts',
  'Notifications',
  'Payments',
  'PendingOrders',
  'Receipts',
  'Reservations',
  'Tickets',
  'User',
  'Vouchers',
  'Wallet',
] as const;
type Tag = (typeof TAG_TYPES)[number];

/** What to refetch when a purchase or another card order is created or settles. */
export const TAGS_CHANGED_BY_ORDER: Tag[] = [
  'Events',
  'PendingOrders',
  'Tickets',
  'Vouchers',
  'Wallet',
];

const STALE_AFTER_SECONDS = 30;

// A response that takes longer was held while the app was suspended, so its time is outdated.
const MAX_CLOCK_SYNC_ROUND_TRIP_MS = 15_000;

/** Query options for a screen whose data must be current when it opens. */
export const ALWAYS_REFETCH = { refetchOnMountOrArgChange: true };

/** Query options for a screen that opens without a request if its data is cached. */
export const PREFER_CACHE = { refetchOnMountOrArgChange: false };

/** The argument of a mutation that is sent through `useIdempotentMutation`. */
export interface IdempotentRequest<Body> {
  body: Body;
  idempotencyKey: string;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = async (
  request,
  { dispatch, getState, extra, signal },
) => {
  const { apiClient, services } = extra as StoreDependencies;
  const getToken = (): string | null => (getState() as { session: SessionState }).session.token;

  const token = getToken();
  const sentAtMs = services.clock.getTimeMs();
  const { data, error, serverTimeMs } = await apiClient.sendRequest(request, token);
  if (signal.aborted || getToken() !== token) {
    return { error: { kind: 'discarded' } };
  }

  dispatch(connectivityChanged(error && isConnectivityError(error) ? 'offline' : 'online'));
  const receivedAtMs = services.clock.getTimeMs();
  if (serverTimeMs && receivedAtMs - sentAtMs <= MAX_CLOCK_SYNC_ROUND_TRIP_MS) {
    dispatch(clockOffsetMeasured(serverTimeMs - receivedAtMs));
  }
  if (token && hasErrorCode(error, 'invalid_session')) {
    dispatch(sessionEnded('expired'));
  }
  return error ? { error } : { data };
};

/** Each feature adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  endpoints: (build) => ({
    getHealth: build.query<unknown, void>({ query: () => ({ url: '/health' }) }),
  }),
});
