import type { Venue } from '@cocuyo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { useGetVouchersQuery } from '../../store/vouchersApi';
import { Group, ListRow, Section } from '../ui';

/** On Venue detail: pay there, buy its voucher, and see its stamp card. */
export function VenueSpendingSection({ venue }: { venue: Venue }): ReactNode {
  const { t, formatCop } = useTranslation();
  const voucher = useGetVouchersQuery().data?.find(({ venueId }) => venueId === venue.id);
  const { stampGoal, stampRewardCop } = voucher ?? venue;

  return (
    <Section title={t('vouchers.venueSection')}>
      <Group>
        <ListRow
          icon="storefront-outline"
          title={t('payments.payHere')}
          onPress={() => router.navigate(`/pay/${venue.id}`)}
        />
        <ListRow
          icon="wallet-giftcard"
          title={t('vouchers.buy')}
          subtitle={
            voucher?.balanceCop
              ? t('checkout.available', { amount: formatCop(voucher.balanceCop) })
              : t('vouchers.buyHint')
          }
          onPress={() =>
            router.navigate({ pathname: '/buy-voucher', params: { venueId: venue.id } })
          }
        />
        <ListRow
          icon="star-circle-outline"
          title={t('vouchers.stampCount', { stamps: voucher?.stamps ?? 0, goal: stampGoal })}
          subtitle={
            stampRewardCop > 0
              ? t('vouchers.visitsToReward', {
                  count: stampGoal - (voucher?.stamps ?? 0),
                  amount: formatCop(stampRewardCop),
                })
              : undefined
          }
          onPress={voucher && (() => router.navigate(`/vouchers/${voucher.id}`))}
        />
      </Group>
    </Section>
  );
}
