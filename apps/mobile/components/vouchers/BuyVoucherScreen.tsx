import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { useCreateVoucherPurchaseMutation } from '../../store/purchasesApi';
import { useGetVenueQuery } from '../../store/venuesApi';
import { usePurchase } from '../checkout/usePurchase';
import { UnconfirmedPaymentScreen } from '../orders/UnconfirmedPaymentScreen';
import { DetailHeader, QueryFallback, RowSkeleton, ScrollScreen } from '../ui';
import { BuyVoucherForm } from './BuyVoucherForm';

const DEFAULT_AMOUNT_COP = 50_000;

export function BuyVoucherScreen(): ReactNode {
  const { t } = useTranslation();
  const { venueId, amountCop } = useLocalSearchParams<{ venueId: string; amountCop?: string }>();
  const venueQuery = useGetVenueQuery(venueId);
  const [createVoucherPurchase] = useCreateVoucherPurchaseMutation();
  const { walletQuery, funds, mutation, submitPurchase } = usePurchase(
    'voucher',
    `voucherPurchase.${venueId}`,
    createVoucherPurchase,
  );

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
  if (!venueQuery.currentData || !funds) {
    return (
      <ScrollScreen header={<DetailHeader title={t('vouchers.buy')} />}>
        <QueryFallback queries={[venueQuery, walletQuery]} skeleton={<RowSkeleton count={6} />} />
      </ScrollScreen>
    );
  }

  return (
    <BuyVoucherForm
      venue={venueQuery.currentData}
      funds={funds}
      initialAmountCop={Number(amountCop) || DEFAULT_AMOUNT_COP}
      mutation={mutation}
      onSubmit={submitPurchase}
    />
  );
}
