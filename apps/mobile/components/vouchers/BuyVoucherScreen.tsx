import { getSpendableFunds, type VoucherPurchaseRequest } from '@cocuyo/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useIdempotentMutation, useTranslation } from '../../hooks';
import { ALWAYS_REFETCH } from '../../store/api';
import {
  useCreateVoucherPurchaseMutation,
  useGetPendingPurchasesQuery,
} from '../../store/purchasesApi';
import { useGetVenueQuery } from '../../store/venuesApi';
import { useGetWalletQuery } from '../../store/walletApi';
import { UnconfirmedPaymentScreen } from '../orders/UnconfirmedPaymentScreen';
import { useOpenPaymentPage } from '../orders/useOpenPaymentPage';
import { DetailHeader, QueryFallback, RowSkeleton, ScrollScreen } from '../ui';
import { BuyVoucherForm } from './BuyVoucherForm';

const DEFAULT_AMOUNT_COP = 50_000;

export function BuyVoucherScreen(): ReactNode {
  const { t } = useTranslation();
  const { venueId, amountCop } = useLocalSearchParams<{ venueId: string; amountCop?: string }>();
  const venueQuery = useGetVenueQuery(venueId);
  const walletQuery = useGetWalletQuery(undefined, ALWAYS_REFETCH);
  const { data: pendingPurchases } = useGetPendingPurchasesQuery(undefined, ALWAYS_REFETCH);
  const [createVoucherPurchase] = useCreateVoucherPurchaseMutation();
  const mutation = useIdempotentMutation(`voucherPurchase.${venueId}`, createVoucherPurchase);
  const openPaymentPage = useOpenPaymentPage();

  async function submitPurchase(request: VoucherPurchaseRequest): Promise<void> {
    const purchase = await mutation.submit(request);
    if (!purchase) return;
    router.replace(`/purchases/${purchase.id}`);
    openPaymentPage(purchase);
  }

  const { unconfirmedBody } = mutation;
  if (unconfirmedBody) {
    return (
      <UnconfirmedPaymentScreen
        amountCop={unconfirmedBody.amountCop}
        mutation={mutation}
        onRetry={() => submitPurchase(unconfirmedBody)}
      />
    );
  }
  if (!venueQuery.currentData || !walletQuery.data) {
    return (
      <ScrollScreen header={<DetailHeader title={t('vouchers.buy')} />}>
        <QueryFallback queries={[venueQuery, walletQuery]} skeleton={<RowSkeleton count={6} />} />
      </ScrollScreen>
    );
  }

  const replacedPurchase = pendingPurchases?.find(({ item }) => item.kind === 'voucher');
  return (
    <BuyVoucherForm
      venue={venueQuery.currentData}
      funds={getSpendableFunds(walletQuery.data, replacedPurchase)}
      initialAmountCop={Number(amountCop) || DEFAULT_AMOUNT_COP}
      mutation={mutation}
      onSubmit={submitPurchase}
    />
  );
}
