import type { VenuePayment } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsOnline, usePolling, useTranslation } from '../../hooks';
import { useGetTonightsPaymentsInfiniteQuery } from '../../store/chargeApi';
import { flattenPages } from '../../store/pagination';
import {
  DetailHeader,
  Group,
  type ListQuery,
  ListRow,
  ListScreen,
  Notice,
  QueryFallback,
  RowSkeleton,
  Section,
} from '../ui';
import { StaffPaymentRow } from './StaffPaymentRow';

const POLL_INTERVAL_MS = 5_000;
const LATEST_PAYMENT_COUNT = 4;

function useTonightsPayments(): { query: ListQuery; payments: VenuePayment[] | undefined } {
  const isOnline = useIsOnline();
  const query = useGetTonightsPaymentsInfiniteQuery();
  usePolling(() => isOnline && query.refetch(), POLL_INTERVAL_MS);
  return { query, payments: flattenPages(query.data) };
}

export function LatestPayments(): ReactNode {
  const { t } = useTranslation();
  const { query, payments } = useTonightsPayments();

  return (
    <Section title={t('charge.tonight')}>
      {!payments && <QueryFallback queries={[query]} skeleton={<RowSkeleton />} />}
      {payments?.length === 0 && <Notice message={t('charge.noPayments')} />}
      {payments && payments.length > 0 && (
        <Group>
          {payments.slice(0, LATEST_PAYMENT_COUNT).map((payment) => (
            <StaffPaymentRow key={payment.id} payment={payment} />
          ))}
          {payments.length > LATEST_PAYMENT_COUNT && (
            <ListRow
              color="accent"
              title={t('charge.seeAll')}
              onPress={() => router.navigate('/charge/payments')}
            />
          )}
        </Group>
      )}
    </Section>
  );
}

export function TonightsPaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, payments } = useTonightsPayments();

  return (
    <ListScreen
      header={<DetailHeader title={t('charge.tonight')} />}
      query={query}
      items={payments}
      renderItem={(payment) => (
        <Group>
          <StaffPaymentRow payment={payment} />
        </Group>
      )}
      skeleton={<RowSkeleton count={8} />}
      emptyState={<Notice message={t('charge.noPayments')} />}
    />
  );
}
