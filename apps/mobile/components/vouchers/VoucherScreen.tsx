import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsOnline, usePolling, useTranslation } from '../../hooks';
import { useGetVouchersQuery } from '../../store/vouchersApi';
import { VoucherGiftActions } from '../gifts/VoucherGiftActions';
import {
  CardSkeleton,
  DetailHeader,
  EmptyState,
  Group,
  ListRow,
  QueryFallback,
  ScrollScreen,
} from '../ui';
import { StampCard } from './StampCard';
import { VoucherQrPass } from './VoucherQrPass';

const POLL_INTERVAL_MS = 5_000;

export function VoucherScreen(): ReactNode {
  const { t } = useTranslation();
  const { voucherId } = useLocalSearchParams<{ voucherId: string }>();
  const isOnline = useIsOnline();
  const vouchersQuery = useGetVouchersQuery();
  const voucher = vouchersQuery.data?.find(({ id }) => id === voucherId);

  // Shows the new balance after staff redeem an amount.
  usePolling(() => isOnline && vouchersQuery.refetch(), POLL_INTERVAL_MS);

  if (!voucher) {
    return (
      <ScrollScreen header={<DetailHeader title={t('vouchers.detailTitle')} />}>
        {vouchersQuery.data ? (
          <EmptyState
            illustration="voucher"
            title={t('vouchers.notFoundTitle')}
            message={t('vouchers.notFoundMessage')}
            action={{ label: t('vouchers.viewAll'), onPress: () => router.dismissTo('/vouchers') }}
          />
        ) : (
          <QueryFallback queries={[vouchersQuery]} skeleton={<CardSkeleton />} />
        )}
      </ScrollScreen>
    );
  }

  const { venueId, venue } = voucher;
  return (
    <ScrollScreen
      header={<DetailHeader title={t('vouchers.detailTitle')} />}
      onRefresh={vouchersQuery.refetch}
    >
      <VoucherQrPass voucher={voucher} onRetry={vouchersQuery.refetch} />
      <VoucherGiftActions voucher={voucher} />
      <StampCard voucher={voucher} />
      <Group>
        <ListRow
          icon="plus-circle-outline"
          title={t('vouchers.addValue')}
          onPress={() => router.navigate({ pathname: '/buy-voucher', params: { venueId } })}
        />
        <ListRow
          icon="map-marker-outline"
          title={venue.address}
          onPress={() => router.navigate(`/venues/${venueId}`)}
        />
      </Group>
    </ScrollScreen>
  );
}
