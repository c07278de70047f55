import { formatBillCode, type StaffBill } from '@cocuyo/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { getVenueGradient } from '../../constants/gradients';
import { useAppDispatch, useIsOnline, usePolling, useTranslation } from '../../hooks';
import { api } from '../../store/api';
import { useCancelBillMutation, useGetStaffBillQuery } from '../../store/chargeApi';
import {
  Button,
  CardSkeleton,
  Countdown,
  DetailHeader,
  EmptyState,
  navigateBack,
  Notice,
  PassCard,
  QrCode,
  QueryFallback,
  ScrollScreen,
  Text,
} from '../ui';
import { PaymentResultOverlay } from './PaymentResultOverlay';

const POLL_INTERVAL_MS = 1_500;

function OpenBillScreen({ bill, onPoll }: { bill: StaffBill; onPoll: () => void }): ReactNode {
  const { t, formatCop, translateError } = useTranslation();
  const isOnline = useIsOnline();
  const [cancelBill, cancellation] = useCancelBillMutation();
  usePolling(onPoll, POLL_INTERVAL_MS);

  return (
    <ScrollScreen
      header={<DetailHeader title={t('charge.billTitle')} />}
      footer={
        isOnline ? (
          <>
            {cancellation.isError && (
              <Notice tone="error" message={translateError(cancellation.error)} />
            )}
            <Button
              label={t('charge.cancelBill')}
              variant="secondary"
              isLoading={cancellation.isLoading}
              onPress={() => cancelBill(bill.id)}
            />
          </>
        ) : (
          <Notice tone="error" icon="cloud-off-outline" message={t('charge.cannotConfirm')} />
        )
      }
    >
      <PassCard
        gradient={getVenueGradient(bill.venueId)}
        icon="receipt-text-outline"
        title={t('charge.waiting')}
        subtitle={t('charge.waitingHint')}
      >
        <QrCode payload={formatBillCode(bill.id)} />
        <Text
          variant="display"
          color="onMedia"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatCop(bill.totalCop)}
        </Text>
      </PassCard>
      <Countdown target={bill.expiresAt}>
        {(time) =>
          time && (
            <Text variant="secondary" color="secondaryText" align="center">
              {t('charge.expiresIn', { time })}
            </Text>
          )
        }
      </Countdown>
    </ScrollScreen>
  );
}

export function StaffBillScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { billId } = useLocalSearchParams<{ billId: string }>();
  const billQuery = useGetStaffBillQuery(billId);
  const bill = billQuery.currentData;

  // Tonight's list must include this bill's payment as soon as staff return to it.
  useEffect(() => () => void dispatch(api.util.invalidateTags(['Payments'])), [dispatch]);

  if (bill?.payment)
    return <PaymentResultOverlay result={bill.payment.status} payment={bill.payment} />;
  if (bill?.status === 'open') return <OpenBillScreen bill={bill} onPoll={billQuery.refetch} />;
  return (
    <ScrollScreen header={<DetailHeader title={t('charge.billTitle')} />}>
      {bill ? (
        <EmptyState
          illustration="receipt"
          title={t(`payments.closedBill.${bill.status}`)}
          message={t('charge.nothingCharged')}
          action={{ label: t('charge.newBill'), onPress: navigateBack }}
        />
      ) : (
        <QueryFallback queries={[billQuery]} skeleton={<CardSkeleton />} />
      )}
    </ScrollScreen>
  );
}
