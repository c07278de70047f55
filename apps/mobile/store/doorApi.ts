import type { DoorScanRequest, DoorScanResult } from '@cocuyo/core';
import { api, type IdempotentRequest } from './api';

export const doorApi = api.injectEndpoints({
  endpoints: (build) => ({
    scanTicket: build.mutation<DoorScanResult, IdempotentRequest<DoorScanRequest>>({
      query: (request) => ({ url: '/door/scan', method: 'POST', ...request }),
    }),
  }),
});

export const { useScanTicketMutation } = doorApi;
