import {
  formatBogotaTime,
  formatPaymentCode,
  isAwaitingVerification,
  type VenuePayment,
} from '@cocuyo/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getVenueGradient } from '../../constants/gradients';
import { useIsOnline, usePolling, useTranslation } from '../../hooks';
import { ALWAYS_REFETCH } from '../../store/api';
import { useGetPaymentQuery, useGetRecentPaymentsQuery } from '../../store/paymentsApi';
import { TenderSummary } from '../orders/TenderSummary';
import {
  Button,
  CardSkeleton,
  Column,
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

const POLL_INTERVAL_MS = 3_000;

function PaymentQrPass({
  payment,
  onPoll,
}: {
  payment: VenuePayment;
  onPoll: () => void;
}): ReactNode {
  const { t, formatCop, formatDateTime } = useTranslation();
  const isOnline = useIsOnline();
  usePolling(() => isOnline && onPoll(), POLL_INTERVAL_MS);

  return (
    <PassCard
      gradient={getVenueGradient(payment.venueId)}
      icon="check-bold"
      title={payment.venueName}
      subtitle={formatDateTime(payment.createdAt)}
    >
      <QrCode payload={formatPaymentCode(payment.id)} />
      <Column gap="tiny">
        <Text variant="title" color="onMedia" align="center">
          {formatCop(payment.totalCop)}
        </Text>
        <Text variant="secondary" color="onMedia" align="center">
          {t('payments.showToStaff')}
        </Text>
      </Column>
    </PassCard>
  );
}

function PaymentOutcome({ payment }: { payment: VenuePayment }): ReactNode {
  const { t, formatCop, formatDateTime } = useTranslation();
  const { kind, status, venueName, verifiedAt, createdAt } = payment;

  if (status === 'voided') {
    return (
      <EmptyState
        illustration="wallet"
        title={t('payments.voidedTitle')}
        message={t('payments.voidedMessage', { venue: venueName })}
      />
    );
  }
  const title =
    kind === 'typed_amount' && verifiedAt
      ? t('payments.verifiedTitle', { time: formatBogotaTime(verifiedAt) })
      : t('payments.paidTitle', { amount: formatCop(payment.totalCop) });
  return (
    <EmptyState
      illustration="success"
      title={title}
      message={`${venueName}\n${formatDateTime(createdAt)}`}
    />
  );
}

/** A payment's QR code until staff verify it, and its confirmation afterwards. */
export function PaymentScreen(): ReactNode {
  const { t, formatCop } = useTranslation();
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  const recentQuery = useGetRecentPaymentsQuery(undefined, ALWAYS_REFETCH);
  const recentPayment = recentQuery.data?.find(({ id }) => id === paymentId);
  const paymentQuery = useGetPaymentQuery(paymentId, { skip: recentPayment !== undefined });
  const payment = recentPayment ?? paymentQuery.currentData;
  const { refetch } = recentPayment ? recentQuery : paymentQuery;
  const header = <DetailHeader title={t('orders.title')} />;

  if (!payment) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback queries={[paymentQuery]} skeleton={<CardSkeleton />} />
      </ScrollScreen>
    );
  }

  const isShowingCode = isAwaitingVerification(payment);
  return (
    <ScrollScreen
      header={header}
      footer={!isShowingCode && <Button label={t('payments.done')} onPress={navigateBack} />}
    >
      {isShowingCode ? (
        <PaymentQrPass payment={payment} onPoll={refetch} />
      ) : (
        <PaymentOutcome payment={payment} />
      )}
      <TenderSummary tenders={payment} status={payment.status} />
      {payment.status === 'paid' && payment.stampEarned && (
        <Notice
          tone="success"
          icon="star-circle-outline"
          message={
            payment.stampRewardCop > 0
              ? t('payments.cardCompleted', { amount: formatCop(payment.stampRewardCop) })
              : t('payments.stampEarned')
          }
        />
      )}
    </ScrollScreen>
  );
}
