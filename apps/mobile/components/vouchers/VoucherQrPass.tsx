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
      title={formatCop(voucher.balanceCop)}
      subtitle={t(isActive ? 'vouchers.showToStaff' : 'vouchers.balance')}
    >
      {isActive ? (
        <RotatingQrCode
          secretNamespace={VOUCHER_SECRET_NAMESPACE}
          itemId={voucher.id}
          formatPayload={formatVoucherCode}
          onRetry={onRetry}
        />
      ) : (
        <Text variant="bodyStrong" color="onMedia">
          {t('vouchers.noBalance')}
        </Text>
      )}
    </PassCard>
  );
}
