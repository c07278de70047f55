import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { ALWAYS_REFETCH } from '../../store/api';
import { flattenPages } from '../../store/pagination';
import { useGetReceiptsInfiniteQuery } from '../../store/receiptsApi';
import { DetailHeader, EmptyState, IconButton, ListScreen, RowSkeleton } from '../ui';
import { ReceiptCard } from './ReceiptCard';

function openScanner(): void {
  router.navigate('/scan-receipt');
}

export function ReceiptsScreen(): ReactNode {
  const { t } = useTranslation();
  const receiptsQuery = useGetReceiptsInfiniteQuery(undefined, ALWAYS_REFETCH);

  return (
    <ListScreen
      header={
        <DetailHeader
          title={t('receipts.title')}
          actions={
            <IconButton
              icon="qrcode-scan"
              accessibilityLabel={t('receipts.scan')}
              onPress={openScanner}
            />
          }
        />
      }
      query={receiptsQuery}
      items={flattenPages(receiptsQuery.data)}
      renderItem={(receipt) => <ReceiptCard receipt={receipt} />}
      skeleton={<RowSkeleton count={6} />}
      emptyState={
        <EmptyState
          illustration="receipt"
          title={t('receipts.emptyTitle')}
          message={t('receipts.emptyMessage')}
          action={{ label: t('receipts.scanFirst'), onPress: openScanner }}
        />
      }
    />
  );
}
