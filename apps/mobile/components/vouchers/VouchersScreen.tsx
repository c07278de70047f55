import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { useGetVouchersQuery } from '../../store/vouchersApi';
import { GiftsButton } from '../gifts/GiftsButton';
import { CardSkeleton, EmptyState, LargeTitleHeader, ListScreen } from '../ui';
import { VoucherPass } from './VoucherPass';

export function VouchersScreen(): ReactNode {
  const { t } = useTranslation();
  const vouchersQuery = useGetVouchersQuery();

  return (
    <ListScreen
      header={<LargeTitleHeader title={t('vouchers.title')} actions={<GiftsButton />} />}
      query={vouchersQuery}
      items={vouchersQuery.data}
      renderItem={(voucher) => <VoucherPass voucher={voucher} />}
      skeleton={<CardSkeleton count={2} />}
      emptyState={
        <EmptyState
          illustration="voucher"
          title={t('vouchers.emptyTitle')}
          message={t('vouchers.emptyMessage')}
          action={{ label: t('tickets.findVenue'), onPress: () => router.navigate('/explore') }}
        />
      }
    />
  );
}
