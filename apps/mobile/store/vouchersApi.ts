import type { Voucher } from '@cocuyo/core';
import { api } from './api';
import { fetchAllPages } from './pagination';
import { collectQrSecrets, omitQrSecret } from './qrSecrets';
import type { StoreDependencies } from './storeDependencies';

export const VOUCHER_SECRET_NAMESPACE = 'voucher';

export type CachedVoucher = Omit<Voucher, 'qrSecret'>;

export const vouchersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getVouchers: build.query<CachedVoucher[], void>({
      async queryFn(_argument, { extra }, _options, sendRequest) {
        const { data: vouchers, error } = await fetchAllPages<Voucher>(sendRequest, {
          url: '/vouchers',
        });
        if (error) return { error };
        const { storage } = extra as StoreDependencies;
        await storage.secrets.replace(VOUCHER_SECRET_NAMESPACE, collectQrSecrets(vouchers));
        return {
          data: vouchers
            .map(omitQrSecret)
            .sort((left, right) => right.balanceCop - left.balanceCop),
        };
      },
      // A change to a ticket can be an admission, which adds a stamp.
      providesTags: ['Vouchers', 'Tickets'],
    }),
  }),
});

export const { useGetVouchersQuery } = vouchersApi;
