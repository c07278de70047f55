import { formatVoucherCode } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { getVenueGradient } from '../../constants/gradients';
import { useTranslation } from '../../hooks';
import { type CachedVoucher, VOUCHER_SECRET_NAMESPACE } from '../../store/vouchersApi';
import { PassCard, RotatingQrCode, Text } from '../ui';
import { VENUE_CATEGORY_ICONS } from '../venues/venueFormatting';

interface VoucherQrPassProps {
  voucher: CachedVoucher;
  onRetry: () => void;
}

export function VoucherQrPass({ voucher, onRetry }: VoucherQrPassProps): ReactNode {
  const { t, formatCop } = useTranslation();
  const isActive = voucher.status === 'active';

  return (
    <PassCard
      gradient={getVenueGradient(voucher.venueId)}
      icon={VENUE_CATEGORY_ICONS[voucher.venue.category]}
      title={voucher.venue.name}
      subtitle={isActive ? t('vouchers.showToStaff') : undefined}
    >
      <Text variant="title" color="onMedia" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {formatCop(voucher.balanceCop)}
      </Text>
      {isActive ? (
        <RotatingQrCode
          secretNamespace={VOUCHER_SECRET_NAMESPACE}
          itemId={voucher.id}
          formatPayload={formatVoucherCode}
          onRetry={onRetry}
        />
      ) : (
        <Text variant="secondary" color="onMedia" align="center">
          {t('vouchers.noBalance')}
        </Text>
      )}
    </PassCard>
  );
}
