import type { Bill, VenueFunds } from '@cocuyo/core';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { useGetBillQuery, useGetVenueFundsQuery } from '../../store/paymentsApi';
import { PayButton } from '../orders/PayButton';
import {
  Column,
  DetailHeader,
  EmptyState,
  QueryFallback,
  RowSkeleton,
  ScrollScreen,
  Text,
} from '../ui';
import { BalanceGuard } from './BalanceGuard';
import { EarlierPaymentNotice } from './EarlierPaymentNotice';
import { PaymentResolutionScreen } from './PaymentResolutionScreen';
import { type PaymentMutation, usePaymentMutation } from './usePaymentMutation';
import { useVenueTenderSelection } from './useVenueTenderSelection';
import { VenueTenderSelector } from './VenueTenderSelector';

interface OpenBillProps {
  bill: Bill;
  funds: VenueFunds;
  mutation: PaymentMutation;
}

function OpenBill({ bill: { id, totalCop }, funds, mutation }: OpenBillProps): ReactNode {
  const { t, formatCop } = useTranslation();
  const selection = useVenueTenderSelection(funds, mutation.failedRequest);

  return (
    <ScrollScreen
      header={<DetailHeader title={t('payments.billTitle')} />}
      footer={
        <BalanceGuard selection={selection} totalCop={totalCop}>
          <PayButton
            label={t('checkout.pay', { amount: formatCop(totalCop) })}
            offlineMessage={t('payments.offline')}
            mutation={mutation}
            onPress={() =>
              mutation.submitRequest({ billId: id, ...selection.getAgreedTenders(totalCop) })
            }
          />
        </BalanceGuard>
      }
    >
      {mutation.earlierPayment && <EarlierPaymentNotice payment={mutation.earlierPayment} />}
      <Column gap="tiny">
        <Text variant="bodyStrong" color="secondaryText" align="center">
          {funds.venueName}
        </Text>
        <Text variant="display" align="center">
          {formatCop(totalCop)}
        </Text>
      </Column>
      <VenueTenderSelector selection={selection} totalCop={totalCop} />
    </ScrollScreen>
  );
}

export function BillPaymentScreen(): ReactNode {
  const { t } = useTranslation();
  const { billId } = useLocalSearchParams<{ billId: string }>();
  const billQuery = useGetBillQuery(billId);
  const bill = billQuery.currentData;
  const fundsQuery = useGetVenueFundsQuery(bill?.venueId ?? skipToken);
  const mutation = usePaymentMutation(billId);

  if (mutation.unconfirmedBody) return <PaymentResolutionScreen mutation={mutation} />;
  if (bill?.status === 'open' && fundsQuery.currentData) {
    return <OpenBill bill={bill} funds={fundsQuery.currentData} mutation={mutation} />;
  }
  return (
    <ScrollScreen header={<DetailHeader title={t('payments.billTitle')} />}>
      {bill && bill.status !== 'open' ? (
        <EmptyState
          illustration="receipt"
          title={t(`payments.closedBill.${bill.status}`)}
          message={t(bill.status === 'paid' ? 'payments.nothingToPay' : 'payments.askForNewBill')}
          action={{ label: t('payments.scanAnother'), onPress: () => router.replace('/pay/scan') }}
        />
      ) : (
        <QueryFallback queries={[billQuery, fundsQuery]} skeleton={<RowSkeleton count={6} />} />
      )}
    </ScrollScreen>
  );
}
