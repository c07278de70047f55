import type {
  BillRequest,
  Page,
  PaymentVerification,
  StaffBill,
  VenuePayment,
  VoucherRedemptionRequest,
  VoucherScan,
} from '@cocuyo/core';
import type { Dispatch } from '@reduxjs/toolkit';
import { api, type IdempotentRequest } from './api';
import { type Cursor, CURSOR_PAGINATION } from './pagination';

/** Shows the bill that a mutation returned without a second request, which could fail. */
async function cacheBill(
  _argument: unknown,
  {
    dispatch,
    queryFulfilled,
  }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: StaffBill }> },
): Promise<void> {
  // The screen shows the mutation's error.
  const bill = (await queryFulfilled.catch(() => undefined))?.data;
  if (!bill) return;
  dispatch(
    chargeApi.util.upsertQueryEntries([
      { endpointName: 'getStaffBill', arg: bill.id, value: bill },
    ]),
  );
}

export const chargeApi = api.injectEndpoints({
  endpoints: (build) => ({
    // No Idempotency-Key: a bill whose response was lost is never shown, so nobody can pay it.
    createBill: build.mutation<StaffBill, BillRequest>({
      query: (body) => ({ url: '/staff/bills', method: 'POST', body }),
      onQueryStarted: cacheBill,
    }),
    getStaffBill: build.query<StaffBill, string>({
      query: (billId) => ({ url: `/staff/bills/${billId}` }),
      providesTags: ['Payments'],
    }),
    cancelBill: build.mutation<StaffBill, string>({
      query: (billId) => ({ url: `/staff/bills/${billId}/cancel`, method: 'POST' }),
      onQueryStarted: cacheBill,
    }),
    verifyPayment: build.mutation<PaymentVerification, IdempotentRequest<{ paymentId: string }>>({
      query: ({ body, idempotencyKey }) => ({
        url: `/staff/payments/${body.paymentId}/verify`,
        method: 'POST',
        idempotencyKey,
      }),
      invalidatesTags: ['Payments'],
    }),
    scanVoucher: build.mutation<VoucherScan, string>({
      query: (payload) => ({ url: '/staff/voucher-scans', method: 'POST', body: { payload } }),
    }),
    redeemVoucher: build.mutation<VenuePayment, IdempotentRequest<VoucherRedemptionRequest>>({
      query: (request) => ({ url: '/staff/voucher-redemptions', method: 'POST', ...request }),
      invalidatesTags: ['Payments'],
    }),
    getTonightsPayments: build.infiniteQuery<Page<VenuePayment>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/staff/payments', params: { cursor: pageParam } }),
      providesTags: ['Payments'],
    }),
  }),
});

export const {
  useCreateBillMutation,
  useGetStaffBillQuery,
  useCancelBillMutation,
  useVerifyPaymentMutation,
  useScanVoucherMutation,
  useRedeemVoucherMutation,
  useGetTonightsPaymentsInfiniteQuery,
} = chargeApi;
