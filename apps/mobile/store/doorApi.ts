import type {
  DoorConflict,
  DoorScanRequest,
  DoorScanResult,
  GuestLookupRequest,
  GuestLookupResult,
  GuestTicket,
  Page,
} from '@cocuyo/core';
import type { ApiRequest } from '../services/api/apiClient';
import { hasErrorCode, isRequestError } from '../services/api/requestError';
import { type FetchJson, refreshManifest, uploadQueuedScans } from '../services/door/doorSync';
import { api, type IdempotentRequest } from './api';
import type { AppDispatch, AppThunk } from './createStore';
import { runDoorOperation } from './doorSlice';
import { type Cursor, CURSOR_PAGINATION } from './pagination';

const SCAN_TIMEOUT_MS = 2_000;

type TicketRequest = IdempotentRequest<{ ticketId: string }>;

function syncDoorData(fetchJson: FetchJson): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    await dispatch(
      runDoorOperation(({ door, now }) => {
        if (door.manifest.hasLastEventEnded(now)) storage.door.clearManifest();
      }),
    );
    await dispatch(
      runDoorOperation(async ({ door, now }) => {
        if (!getState().connectivity.isOnline) return;
        await uploadQueuedScans(fetchJson, door);
        await refreshManifest(fetchJson, door, now);
      }),
    );
  };
}

export const doorApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A query, keyed by venue id, so that it runs one at a time, on foreground and on reconnect.
    syncDoor: build.query<null, string>({
      async queryFn(_venueId, { dispatch }, _options, sendRequest) {
        async function fetchJson(request: ApiRequest): Promise<unknown> {
          const { data, error } = await sendRequest(request);
          if (error) throw error;
          return data;
        }

        try {
          await (dispatch as AppDispatch)(syncDoorData(fetchJson));
          return { data: null };
        } catch (error) {
          if (!isRequestError(error)) throw error;
          // The user was removed from the venue's team.
          if (hasErrorCode(error, 'forbidden')) dispatch(api.util.invalidateTags(['User']));
          return { error };
        }
      },
    }),
    scanTicket: build.mutation<DoorScanResult, IdempotentRequest<DoorScanRequest>>({
      query: (request) => ({
        url: '/door/scan',
        method: 'POST',
        timeoutMs: SCAN_TIMEOUT_MS,
        ...request,
      }),
    }),
    lookUpGuest: build.mutation<GuestLookupResult, GuestLookupRequest>({
      query: (body) => ({ url: '/door/lookup', method: 'POST', body }),
    }),
    admitManually: build.mutation<DoorScanResult, TicketRequest>({
      query: ({ body, idempotencyKey }) => ({
        url: `/door/tickets/${body.ticketId}/admit`,
        method: 'POST',
        idempotencyKey,
      }),
    }),
    reverseAdmission: build.mutation<GuestTicket, TicketRequest>({
      query: ({ body, idempotencyKey }) => ({
        url: `/door/tickets/${body.ticketId}/reverse-admission`,
        method: 'POST',
        idempotencyKey,
      }),
    }),
    getDoorConflicts: build.infiniteQuery<Page<DoorConflict>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam: cursor }) => ({ url: '/door/conflicts', params: { cursor } }),
    }),
  }),
});

export const {
  useAdmitManuallyMutation,
  useGetDoorConflictsInfiniteQuery,
  useLookUpGuestMutation,
  useReverseAdmissionMutation,
} = doorApi;
