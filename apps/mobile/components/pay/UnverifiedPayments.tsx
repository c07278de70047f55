import {
  HOUR_MS,
  isAwaitingVerification,
  MINUTE_MS,
  toEpochMs,
  type VenuePayment,
} from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServerTime, useTranslation } from '../../hooks';
import { useGetRecentPaymentsQuery } from '../../store/paymentsApi';
import { Group, ListRow } from '../ui';

const HOME_VISIBILITY_MS = 6 * HOUR_MS;

function PaymentLinks({ payments }: { payments: VenuePayment[] }): ReactNode {
  const { t, formatCop } = useTranslation();
  if (payments.length === 0) return null;
  return (
    <Group>
      {payments.map(({ id, totalCop, venueName }) => (
        <ListRow
          key={id}
          icon="qrcode"
          color="accent"
          title={t('payments.showCode')}
          subtitle={`${formatCop(totalCop)} · ${venueName}`}
          onPress={() => router.navigate(`/payments/${id}`)}
        />
      ))}
    </Group>
  );
}

/** Leads back to the QR code of each recent payment that staff have not scanned. */
export function UnverifiedPayments(): ReactNode {
  const { data: payments = [] } = useGetRecentPaymentsQuery();
  return <PaymentLinks payments={payments.filter(isAwaitingVerification)} />;
}

/** For Home: only the newest one, and only for a few hours, because staff may never scan it. */
export function LatestUnverifiedPayment(): ReactNode {
  const { data: payments = [] } = useGetRecentPaymentsQuery();
  const cutoffMs = useServerTime(MINUTE_MS).getTime() - HOME_VISIBILITY_MS;
  const payment = payments.find(isAwaitingVerification);
  return (
    payment && toEpochMs(payment.createdAt) > cutoffMs && <PaymentLinks payments={[payment]} />
  );
}
