import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { ALWAYS_REFETCH } from '../../store/api';
import { flattenPages } from '../../store/pagination';
import { useGetLedgerEntriesInfiniteQuery } from '../../store/walletApi';
import { DetailHeader, EmptyState, ListScreen, RowSkeleton } from '../ui';
import { ActivityCard } from './ActivityCard';
import { groupLedgerEntries } from './activityItems';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const ledgerQuery = useGetLedgerEntriesInfiniteQuery(undefined, ALWAYS_REFETCH);
  const entries = flattenPages(ledgerQuery.data);

  return (
    <ListScreen
      header={<DetailHeader title={t('wallet.activity')} />}
      query={ledgerQuery}
      items={entries && groupLedgerEntries(entries)}
      renderItem={(item) => <ActivityCard item={item} />}
      skeleton={<RowSkeleton count={8} />}
      emptyState={
        <EmptyState
          illustration="wallet"
          title={t('wallet.noActivityTitle')}
          message={t('wallet.noActivityMessage')}
          action={{ label: t('topUp.title'), onPress: () => router.navigate('/top-up') }}
        />
      }
    />
  );
}
