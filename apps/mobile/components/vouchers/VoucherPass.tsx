import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getVenueGradient } from '../../constants/gradients';
import { useTranslation } from '../../hooks';
import type { CachedVoucher } from '../../store/vouchersApi';
import { Column, PassCard, Text } from '../ui';
import { VENUE_CATEGORY_ICONS } from '../venues/venueFormatting';
import { StampRow } from './StampRow';

export function VoucherPass({ voucher }: { voucher: CachedVoucher }): ReactNode {
  const { t, formatCop } = useTranslation();
  return (
    <PassCard
      gradient={getVenueGradient(voucher.venueId)}
      icon={VENUE_CATEGORY_ICONS[voucher.venue.category]}
      title={voucher.venue.name}
      subtitle={t('vouchers.stampCount', { stamps: voucher.stamps, goal: voucher.stampGoal })}
      onPress={() => router.navigate(`/vouchers/${voucher.id}`)}
    >
      <Column>
        <View>
          <Text variant="label" color="onMedia">
            {t('vouchers.balance')}
          </Text>
          <Text variant="title" color="onMedia" numberOfLines={1} adjustsFontSizeToFit>
            {formatCop(voucher.balanceCop)}
          </Text>
        </View>
        <StampRow voucher={voucher} variant="pass" />
      </Column>
    </PassCard>
  );
}
