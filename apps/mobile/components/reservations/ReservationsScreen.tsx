import { MINUTE_MS } from '@cocuyo/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SECOND_MS, usePolling, useServerTime, useTranslation } from '../../hooks';
import { ALWAYS_REFETCH } from '../../store/api';
import { flattenPages } from '../../store/pagination';
import {
  useGetPastReservationsInfiniteQuery,
  useGetUpcomingReservationsQuery,
} from '../../store/reservationsApi';
import {
  CardSkeleton,
  DetailHeader,
  EmptyState,
  IconButton,
  ListScreen,
  SegmentedControl,
} from '../ui';
import { ReservationCard } from './ReservationCard';

const PERIODS = ['upcoming', 'past'] as const;
const PENDING_POLL_INTERVAL_MS = 20 * SECOND_MS;

function openReserve(): void {
  router.navigate('/reserve');
}

export function ReservationsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime(MINUTE_MS);
  const period = useLocalSearchParams().period === 'past' ? 'past' : 'upcoming';
  const upcomingQuery = useGetUpcomingReservationsQuery(undefined, ALWAYS_REFETCH);
  const pastQuery = useGetPastReservationsInfiniteQuery(undefined, { skip: period !== 'past' });
  const lists = {
    upcoming: { query: upcomingQuery, items: upcomingQuery.data },
    past: { query: pastQuery, items: flattenPages(pastQuery.data) },
  };

  usePolling(() => {
    if (upcomingQuery.data?.some(({ status }) => status === 'pending'))
      void upcomingQuery.refetch();
  }, PENDING_POLL_INTERVAL_MS);

  const reserveLabel = t('reservations.reserveTable');
  return (
    <ListScreen
      {...lists[period]}
      header={
        <DetailHeader
          title={t('reservations.title')}
          actions={
            <IconButton icon="plus" accessibilityLabel={reserveLabel} onPress={openReserve} />
          }
        />
      }
      listHeader={
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`reservations.${value}`) }))}
          value={period}
          onChange={(value) => router.setParams({ period: value })}
        />
      }
      renderItem={(reservation) => <ReservationCard reservation={reservation} now={now} />}
      skeleton={<CardSkeleton count={2} />}
      emptyState={
        // Right after a first reservation, the cached list is still empty.
        lists[period].query.isFetching ? (
          <CardSkeleton />
        ) : (
          <EmptyState
            illustration="table"
            title={t(`reservations.empty.${period}`)}
            message={t('reservations.emptyMessage')}
            action={{ label: t('reservations.findTable'), onPress: openReserve }}
          />
        )
      }
    />
  );
}
